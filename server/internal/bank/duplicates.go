package bank

import (
	"strings"

	"pincite/server/internal/model"
	"pincite/server/internal/similarity"
)

const (
	shingleSize = 3
	// Shorter prompts are often parallel on purpose ("Which sentence is punctuated correctly?").
	minComparedWordCount = 15
	minDuplicateScore    = 0.7
)

// CheckDuplicates is the Rule that no item repeats another. Two items do if they have the same prompt
// and answer, are the same term in one set, or have long and nearly equal prompts.
func CheckDuplicates(source model.Bank) Problems {
	var problems Problems
	itemIDsByKey := map[string]string{}
	longPrompts := similarity.NewIndex(shingleSize)
	var longPromptItemIDs []string
	for _, set := range source.Sets {
		for _, item := range set.Items {
			var originalID string
			for _, key := range listDuplicateKeys(set, item) {
				if itemID, ok := itemIDsByKey[key]; ok {
					originalID = itemID
				}
				itemIDsByKey[key] = item.ID
			}
			if len(similarity.SplitWords(item.Prompt)) >= minComparedWordCount {
				if match := longPrompts.FindBestMatch(item.Prompt); match.Score >= minDuplicateScore {
					originalID = longPromptItemIDs[match.Index]
				}
				longPrompts.Add(item.Prompt)
				longPromptItemIDs = append(longPromptItemIDs, item.ID)
			}
			if originalID != "" {
				problems.add(getSetKey(set), item.ID, "near-duplicate of item %s", originalID)
			}
		}
	}
	return problems
}

func listDuplicateKeys(set model.SetSource, item model.ItemSource) []string {
	prompt := similarity.Normalize(item.Prompt)
	keys := []string{strings.Join([]string{"item", prompt, item.Answer}, "\n")}
	if item.Kind == model.ItemKindTerm {
		// Punctuation is kept, because it tells "Its" from "It's".
		keys = append(keys, strings.Join([]string{"term", set.ID, strings.ToLower(item.Prompt)}, "\n"))
	}
	return keys
}
