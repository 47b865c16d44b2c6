package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
)

func writeSheet(t *testing.T, text string) string {
	t.Helper()
	return apitest.WriteFile(t, t.TempDir(), "sheet.csv", text)
}

func TestImportCreatesValidSetFile(t *testing.T) {
	root := apitest.WriteContent(t)
	setPath := filepath.Join(root, "sets", "torts", "mixed.yaml")

	requireOutput(t, "import", "../../internal/importer/testdata/questions.csv", setPath, "--title", "Mixed", "--premium")

	text, err := os.ReadFile(setPath)
	require.NoError(t, err)
	assert.Contains(t, string(text), "id: torts-mixed\nareaId: torts\ntitle: Mixed\nisPremium: true\n")
	assert.Contains(t, string(text), "answer: true\n")
	assert.Regexp(t, `(?m)^Total +2 +1 +5 `, requireOutput(t, "validate", root))
}

func TestImportDeletesItemsOnlyWhenTold(t *testing.T) {
	setPath := filepath.Join(apitest.WriteContent(t), apitest.SetFileName)
	sheetPath := writeSheet(t, "Term,Definition\nBattery,Harmful contact")

	assert.Contains(t, requireOutput(t, "import", sheetPath, setPath), "Items: 2, new: 1.")
	assert.Contains(t, requireOutput(t, "import", sheetPath, setPath, "--delete-missing"), "Items: 1, new: 0.")
}

func TestFailedImportLeavesSetFileUnchanged(t *testing.T) {
	setPath := filepath.Join(apitest.WriteContent(t), apitest.SetFileName)

	_, err := runCommand(t, nil, "import", writeSheet(t, "Question,Answer\nOne,true\nTwo,"), setPath)

	require.ErrorContains(t, err, "line 3")
	text, err := os.ReadFile(setPath)
	require.NoError(t, err)
	assert.Equal(t, apitest.SetFileText, string(text))
}
