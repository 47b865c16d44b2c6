package importer

import (
	"errors"
	"fmt"
	"maps"
	"slices"
	"strings"

	"pincite/server/internal/bank"
	"pincite/server/internal/model"
)

var kindsByName = map[string]model.ItemKind{
	"term": model.ItemKindTerm,
	"tf":   model.ItemKindTf, "truefalse": model.ItemKindTf, "trueorfalse": model.ItemKindTf,
	"mcq": model.ItemKindMcq, "mc": model.ItemKindMcq, "multiplechoice": model.ItemKindMcq,
}

var booleansByName = map[string]string{
	"true": "true", "t": "true", "yes": "true", "false": "false", "f": "false", "no": "false",
}

// parseItem converts a data row. The item's ID is empty unless the sheet gives one.
func (h header) parseItem(record row) (item bank.FileItem, err error) {
	if len(record.cells) > len(h.cells) {
		return item, fmt.Errorf("the row has %d cells, expected at most %d: put a cell that holds the delimiter in quotes",
			len(record.cells), len(h.cells))
	}
	item = bank.FileItem{
		ID: h.getField(record, idColumn), Prompt: h.getField(record, promptColumn), Answer: h.getField(record, answerColumn),
		Explanation: h.getField(record, explanationColumn), Authority: h.getField(record, authorityColumn),
	}
	if item.Prompt == "" {
		return item, errors.New("the question or term is blank")
	} else if item.Answer == "" {
		return item, errors.New("the answer or definition is blank")
	}
	for _, label := range slices.Sorted(maps.Keys(h.optionIndexes)) {
		if option := record.getCell(h.optionIndexes[label]); option != "" {
			item.Options = append(item.Options, option)
		}
	}
	if len(item.Options) > 0 {
		if item.Answer, err = h.resolveAnswer(record, item); err != nil {
			return item, err
		}
	}
	if len(item.Options) == 2 && strings.EqualFold(item.Options[0], "true") && strings.EqualFold(item.Options[1], "false") {
		item.Options = nil
	}
	if item.Kind, err = h.getKind(record, item); err != nil || item.Kind != model.ItemKindTf {
		return item, err
	}
	answer, ok := booleansByName[strings.ToLower(item.Answer)]
	if !ok {
		return item, fmt.Errorf("the answer is %q: expected true or false, four options, or the kind \"term\"", item.Answer)
	}
	item.Answer = answer
	return item, nil
}

func (h header) getKind(record row, item bank.FileItem) (model.ItemKind, error) {
	name := h.getField(record, kindColumn)
	kind, ok := kindsByName[normalizeName(name)]
	switch {
	case ok:
		return kind, nil
	case name != "":
		return "", fmt.Errorf("the kind is %q: expected term, tf or mcq", name)
	case len(item.Options) > 0:
		return model.ItemKindMcq, nil
	case h.isTermList:
		return model.ItemKindTerm, nil
	default:
		return model.ItemKindTf, nil
	}
}

// resolveAnswer returns the option that the answer cell gives by its text or by its column's label.
func (h header) resolveAnswer(record row, item bank.FileItem) (string, error) {
	matches := slices.DeleteFunc(slices.Clone(item.Options), func(option string) bool { return !strings.EqualFold(option, item.Answer) })
	if slices.Contains(matches, item.Answer) {
		matches = []string{item.Answer}
	}
	if index, ok := h.optionIndexes[strings.Trim(strings.ToLower(item.Answer), "().")]; ok {
		if option := record.getCell(index); option != "" && !slices.Contains(matches, option) {
			matches = append(matches, option)
		}
	}
	switch len(matches) {
	case 0:
		return "", fmt.Errorf("the answer %q is neither the text of an option nor the label of its column", item.Answer)
	case 1:
		return matches[0], nil
	default:
		return "", fmt.Errorf("the answer %q could mean any of %q: label the option columns A to D and give the letter", item.Answer, matches)
	}
}
