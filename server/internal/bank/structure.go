package bank

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

// MaxSetItemCount keeps a set well under the size of one stored value on a phone.
const MaxSetItemCount = 500

// maxExamQuestionCount is the API's limit on the questions of a finished exam.
const maxExamQuestionCount = 500

const optionCount = 4

// crossReferencePattern matches an option that depends on the order of the others, which the app shuffles.
var crossReferencePattern = regexp.MustCompile(
	`(?i:\b(all|none|both|neither|either|any) of the (above|below|foregoing|preceding|other (options|answers|choices))\W*$)` +
		`|(?i:^(all|none) of these( (options|answers|choices))?\W*$)` +
		`|(?i:^((both|neither|either|options|answers|choices) )?\(?[a-d]\)?(, \(?[a-d]\)?)*,? (and|or|nor|&) \(?[a-d]\)?( only)?\W*$)`)

// CheckStructure is the Rule that each document matches its schema and that no id repeats.
func CheckStructure(source model.Bank) Problems {
	var problems Problems
	seenKeys := map[DocumentKey]bool{}
	for _, document := range ListDocuments(source) {
		if seenKeys[document.Key] {
			problems.add(document.Key, "", "duplicate %s id %q", document.Key.Kind, document.Key.ID)
		}
		seenKeys[document.Key] = true
		if err := checkDocument(document.Body); err != nil {
			problems.add(document.Key, "", "%s %q: %v", document.Key.Kind, document.Key.ID, err)
		}
	}
	setIDsByItemID := map[string]string{}
	for _, set := range source.Sets {
		for _, item := range set.Items {
			if otherSetID, ok := setIDsByItemID[item.ID]; ok {
				problems.add(getSetKey(set), item.ID, "duplicate item id, also in set %q", otherSetID)
			}
			setIDsByItemID[item.ID] = set.ID
			if err := CheckItem(item); err != nil {
				problems.add(getSetKey(set), item.ID, "%v", err)
			}
		}
	}
	return problems
}

func checkDocument(body any) error {
	switch body := body.(type) {
	case model.Area:
		return contract.Validate(body)
	case model.EssayPrompt:
		return contract.Validate(body)
	case model.ExamFormat:
		totalCount := 0
		for _, section := range body.Sections {
			questionCount := section.McqCount + section.TfCount + section.MatchingCount
			if questionCount+section.EssayCount == 0 {
				return fmt.Errorf("section %q has no questions", section.Name)
			}
			totalCount += questionCount
		}
		if totalCount > maxExamQuestionCount {
			return fmt.Errorf("the format has %d questions: the limit is %d", totalCount, maxExamQuestionCount)
		}
		return contract.Validate(body)
	case model.SetSource:
		return CheckSetHeader(body)
	default:
		return fmt.Errorf("unknown document type %T", body)
	}
}

// CheckSetHeader checks the fields of set and its item count. CheckItem checks the items.
func CheckSetHeader(set model.SetSource) error {
	if len(set.Items) == 0 || len(set.Items) > MaxSetItemCount {
		return fmt.Errorf("the set has %d items: expected 1 to %d", len(set.Items), MaxSetItemCount)
	}
	set.Items = []model.ItemSource{}
	return contract.Validate(set)
}

// CheckItem returns the first structural error of item.
func CheckItem(item model.ItemSource) error {
	if err := contract.Validate(item); err != nil {
		return err
	}
	switch {
	case item.Exhibit != nil && item.Exhibit.AltText == "":
		return errors.New("exhibit.altText is missing")
	case item.Kind == model.ItemKindMcq:
		return checkOptions(item)
	case len(item.Options) > 0:
		return fmt.Errorf("an item of kind %s has no options", item.Kind)
	case item.Kind == model.ItemKindTf && item.Answer != "true" && item.Answer != "false":
		return fmt.Errorf("answer is %q: expected true or false", item.Answer)
	default:
		return nil
	}
}

func checkOptions(item model.ItemSource) error {
	if len(item.Options) != optionCount {
		return fmt.Errorf("the item has %d options: expected %d", len(item.Options), optionCount)
	}
	// Case and punctuation are significant: a grammar question's options may differ in nothing else.
	seenOptions := map[string]bool{}
	for _, option := range item.Options {
		option = strings.Join(strings.Fields(option), " ")
		if seenOptions[option] {
			return fmt.Errorf("option %q is repeated", option)
		}
		seenOptions[option] = true
		if crossReferencePattern.MatchString(option) {
			return fmt.Errorf("option %q refers to other options, which the app shuffles", option)
		}
	}
	if !slices.Contains(item.Options, item.Answer) {
		return fmt.Errorf("answer %q is not one of the options", item.Answer)
	}
	return nil
}
