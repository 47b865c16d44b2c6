package content

import (
	"bytes"
	"encoding/json"
	"slices"

	"pincite/server/internal/bank"
	"pincite/server/internal/model"
)

// documentUpdate is a change with the body to store, which is nil for a deletion.
type documentUpdate struct {
	model.DocumentChange
	body any
}

// mergeBanks returns incoming plus the published documents that it does not replace.
func mergeBanks(published, incoming model.Bank) model.Bank {
	return model.Bank{
		Areas:        mergeByID(published.Areas, incoming.Areas, func(area model.Area) string { return area.ID }),
		Sets:         mergeByID(published.Sets, incoming.Sets, func(set model.SetSource) string { return set.ID }),
		ExamFormats:  mergeByID(published.ExamFormats, incoming.ExamFormats, func(format model.ExamFormat) string { return format.ID }),
		EssayPrompts: mergeByID(published.EssayPrompts, incoming.EssayPrompts, func(essay model.EssayPrompt) string { return essay.ID }),
	}
}

func mergeByID[T any](published, incoming []T, getID func(T) string) []T {
	incomingIDs := map[string]bool{}
	for _, value := range incoming {
		incomingIDs[getID(value)] = true
	}
	kept := slices.DeleteFunc(slices.Clone(published), func(value T) bool { return incomingIDs[getID(value)] })
	return append(kept, incoming...)
}

func diffBanks(before, after model.Bank) []documentUpdate {
	var updates []documentUpdate
	getKey := func(document bank.Document) bank.DocumentKey { return document.Key }
	visitChanges(bank.ListDocuments(before), bank.ListDocuments(after), getKey,
		func(key bank.DocumentKey, action model.ChangeAction, previous, current bank.Document) {
			change := model.DocumentChange{Kind: key.Kind, ID: key.ID, Action: action}
			previousSet, wasSet := previous.Body.(model.SetSource)
			if currentSet, isSet := current.Body.(model.SetSource); wasSet && isSet {
				change.ItemChanges = diffItems(previousSet.Items, currentSet.Items)
			}
			updates = append(updates, documentUpdate{change, current.Body})
		})
	return updates
}

func diffItems(before, after []model.ItemSource) []model.ItemChange {
	var changes []model.ItemChange
	visitChanges(before, after, func(item model.ItemSource) string { return item.ID },
		func(id string, action model.ChangeAction, _, _ model.ItemSource) {
			changes = append(changes, model.ItemChange{ID: id, Action: action})
		})
	return changes
}

// visitChanges calls visit for each key whose value differs. An absent side is the zero value.
func visitChanges[K comparable, T any](before, after []T, getKey func(T) K, visit func(K, model.ChangeAction, T, T)) {
	unmatched := map[K]T{}
	for _, value := range before {
		unmatched[getKey(value)] = value
	}
	for _, current := range after {
		key := getKey(current)
		if previous, ok := unmatched[key]; !ok {
			visit(key, model.ChangeActionCreated, previous, current)
		} else if !hasSameJSON(previous, current) {
			visit(key, model.ChangeActionUpdated, previous, current)
		}
		delete(unmatched, key)
	}
	for _, previous := range before {
		if _, ok := unmatched[getKey(previous)]; ok {
			var absent T
			visit(getKey(previous), model.ChangeActionDeleted, previous, absent)
		}
	}
}

// hasSameJSON compares encodings, so that an empty optional list equals an absent one.
func hasSameJSON(first, second any) bool {
	firstJSON, firstErr := json.Marshal(first)
	secondJSON, secondErr := json.Marshal(second)
	return firstErr == nil && secondErr == nil && bytes.Equal(firstJSON, secondJSON)
}
