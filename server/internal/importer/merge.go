package importer

import (
	"fmt"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"pincite/server/internal/bank"
	"pincite/server/internal/similarity"
)

const (
	minEditScore     = 0.6
	maxSlugWordCount = 6
	maxSlugLength    = 60
)

// MergeResult is a sheet merged into a set file.
type MergeResult struct {
	// Items are the sheet's items, each with an id.
	Items []bank.FileItem
	// MissingItems are the items of the set file that no row matched.
	MissingItems []bank.FileItem
	CreatedCount int
}

// Merge gives each item of the sheet the id of the item of previous that it is an edit of, or a new id.
// A matched item keeps its exhibit, and any field for which the sheet has no column.
func (s Sheet) Merge(previous bank.SetFile) MergeResult {
	items := slices.Clone(s.Items)
	matchIdentical(items, previous.Items, func(item bank.FileItem) string { return item.Prompt + "\n" + item.Answer })
	matchSimilar(items, previous.Items)
	matchIdentical(items, previous.Items, func(item bank.FileItem) string { return similarity.Normalize(item.Prompt) })
	result := MergeResult{Items: items, MissingItems: listUnmatched(items, previous.Items)}
	for index := range items {
		item := &items[index]
		if previousIndex := findItem(previous.Items, item.ID); previousIndex >= 0 {
			s.copyAbsentFields(item, previous.Items[previousIndex])
			continue
		}
		result.CreatedCount++
		if item.ID == "" {
			item.ID = generateID(previous.ID, item.Prompt, slices.Concat(items, previous.Items))
		}
	}
	return result
}

func (s Sheet) copyAbsentFields(item *bank.FileItem, previous bank.FileItem) {
	item.Exhibit = previous.Exhibit
	if _, ok := s.header.indexes[explanationColumn]; !ok {
		item.Explanation = previous.Explanation
	}
	if _, ok := s.header.indexes[authorityColumn]; !ok {
		item.Authority = previous.Authority
	}
}

func findItem(items []bank.FileItem, id string) int {
	return slices.IndexFunc(items, func(item bank.FileItem) bool { return item.ID == id })
}

func listUnmatched(items, previous []bank.FileItem) []bank.FileItem {
	return slices.DeleteFunc(slices.Clone(previous), func(item bank.FileItem) bool { return findItem(items, item.ID) >= 0 })
}

func matchIdentical(items, previous []bank.FileItem, getKey func(bank.FileItem) string) {
	idsByKey := map[string][]string{}
	for _, item := range listUnmatched(items, previous) {
		idsByKey[getKey(item)] = append(idsByKey[getKey(item)], item.ID)
	}
	for index, item := range items {
		if ids := idsByKey[getKey(item)]; item.ID == "" && len(ids) > 0 {
			items[index].ID, idsByKey[getKey(item)] = ids[0], ids[1:]
		}
	}
}

// matchSimilar gives each unmatched previous id to the row that shares the most words with its item.
func matchSimilar(items, previous []bank.FileItem) {
	getText := func(item bank.FileItem) string {
		return strings.Join(append([]string{item.Prompt, item.Answer}, item.Options...), " ")
	}
	candidates := listUnmatched(items, previous)
	candidateIndex := similarity.NewIndex(1)
	for _, candidate := range candidates {
		candidateIndex.Add(getText(candidate))
	}
	bestRows := map[string]similarity.Match{}
	for index, item := range items {
		match := candidateIndex.FindBestMatch(getText(item))
		if item.ID == "" && match.Score >= minEditScore && match.Score > bestRows[candidates[match.Index].ID].Score {
			bestRows[candidates[match.Index].ID] = similarity.Match{Index: index, Score: match.Score}
		}
	}
	for id, row := range bestRows {
		items[row.Index].ID = id
	}
}

// generateID joins setID and the first words of prompt, with a number if takenItems has that id.
func generateID(setID, prompt string, takenItems []bank.FileItem) string {
	// Decomposing first keeps the base letter of an accented one.
	asciiPrompt := strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII {
			return -1
		}
		return character
	}, norm.NFKD.String(prompt))
	words := similarity.SplitWords(asciiPrompt)
	slug := strings.Join(words[:min(len(words), maxSlugWordCount)], "-")
	baseID := strings.TrimRight(setID+"-"+slug[:min(len(slug), maxSlugLength)], "-")
	id := baseID
	for number := 2; findItem(takenItems, id) >= 0; number++ {
		id = fmt.Sprintf("%s-%d", baseID, number)
	}
	return id
}
