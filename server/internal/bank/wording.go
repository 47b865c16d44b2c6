package bank

import (
	"regexp"
	"strings"
	"unicode/utf8"

	"pincite/server/internal/model"
	"pincite/server/internal/similarity"
)

const maxDefinitionLength = 140

// optionNamePattern matches a reference to an option by letter or position. It leaves out "first choice"
// and "option to", which are ordinary words in questions about contracts.
var optionNamePattern = regexp.MustCompile(
	`\b(?i:option|choice|answer)s? (\(?[A-D]\b|\([a-d]\))` +
		`|(^|\s)\(?[A-D]\)? is (the )?(correct|incorrect|wrong)\b` +
		`|\b(?i:the (first|second|third|fourth|last) (option|answer choice) (is|was))\b`)

// CheckWording is the Rule for the text of definitions, explanations and authorities.
func CheckWording(source model.Bank) Problems {
	isSubstantive := map[string]bool{}
	for _, area := range source.Areas {
		isSubstantive[area.ID] = area.Group == model.AreaGroupSubstantive
	}
	var problems Problems
	for _, set := range source.Sets {
		for _, item := range set.Items {
			isTerm := item.Kind == model.ItemKindTerm
			if length := utf8.RuneCountInString(item.Answer); isTerm && length > maxDefinitionLength {
				problems.add(getSetKey(set), item.ID, "the definition has %d characters: the limit is %d", length, maxDefinitionLength)
			}
			if isTerm && containsPhrase(item.Answer, item.Prompt) {
				problems.add(getSetKey(set), item.ID, "the definition contains its term %q", item.Prompt)
			}
			if !isTerm && item.Explanation == "" {
				problems.add(getSetKey(set), item.ID, "explanation is missing")
			}
			if (!isTerm || isSubstantive[set.AreaID]) && item.Authority == "" {
				problems.add(getSetKey(set), item.ID, "authority is missing")
			}
			if name := optionNamePattern.FindString(item.Explanation); name != "" && item.Kind == model.ItemKindMcq {
				problems.add(getSetKey(set), item.ID, "the explanation names an option by letter or position: %q", strings.TrimSpace(name))
			}
		}
	}
	return problems
}

func containsPhrase(text, phrase string) bool {
	return strings.Contains(" "+similarity.Normalize(text)+" ", " "+similarity.Normalize(phrase)+" ")
}
