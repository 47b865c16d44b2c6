package importer_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/bank"
	"pincite/server/internal/importer"
	"pincite/server/internal/model"
)

func mergeSheet(t *testing.T, text string, previous []bank.FileItem) importer.MergeResult {
	t.Helper()
	sheet, err := importer.ParseSheet([]byte(text), "utf-8")
	require.NoError(t, err)
	return sheet.Merge(bank.SetFile{SetHeader: bank.SetHeader{ID: "set"}, Items: previous})
}

func listIDs(items []bank.FileItem) []string {
	var ids []string
	for _, item := range items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestNewIDsAreReadableAndUnique(t *testing.T) {
	result := mergeSheet(t, "Précis,first\nIts,second\nIts’,third\n§,fourth", nil)

	assert.Equal(t, []string{"set-precis", "set-its", "set-its-2", "set"}, listIDs(result.Items))
}

func TestEditedAndReorderedRowsKeepTheirIDs(t *testing.T) {
	first := mergeSheet(t, "Depositoin,Sworn testimony taken out of court\nDocket,A list\nBrief,An argument", nil)

	second := mergeSheet(t, "Venue,The proper county\nDocket,The record of filings\nDeposition,Sworn testimony taken out of court", first.Items)

	assert.Equal(t, []string{"set-venue", "set-docket", "set-depositoin"}, listIDs(second.Items))
	assert.Equal(t, []string{"set-brief"}, listIDs(second.MissingItems))
	assert.Equal(t, 1, second.CreatedCount)
}

func TestQuestionsWithOnePromptKeepTheirOwnIDs(t *testing.T) {
	first := mergeSheet(t, questionHeader+"Which?,e,f,g,h,A\nWhich?,w,x,y,z,A", nil)

	second := mergeSheet(t, questionHeader+"Which?,w,x,y,z,B\nWhich?,e,f,g,h,B", first.Items)

	assert.Equal(t, []string{"set-which-2", "set-which"}, listIDs(second.Items))
}

func TestIDColumnKeepsRewrittenItemWithItsOtherFields(t *testing.T) {
	previous := bank.FileItem{
		ID: "kept", Kind: model.ItemKindTerm, Prompt: "Old", Answer: "old", Authority: "Rule 1", Exhibit: &bank.FileExhibit{File: "a.png"},
	}
	expected := previous
	expected.Prompt, expected.Answer = "New", "new"

	result := mergeSheet(t, "Id,Term,Definition\nkept,New,new", []bank.FileItem{previous})

	assert.Equal(t, []bank.FileItem{expected}, result.Items)
}
