package importer_test

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"pincite/server/dev/apitest"
	"pincite/server/internal/bank"
	"pincite/server/internal/importer"
	"pincite/server/internal/model"
)

const questionHeader = "Question,A,B,C,D,Answer\n"

func parseItems(t *testing.T, text string) []bank.FileItem {
	t.Helper()
	sheet, err := importer.ParseSheet([]byte(text), "utf-8")
	require.NoError(t, err, text)
	return sheet.Items
}

func readSample(t testing.TB, name string) string {
	t.Helper()
	data, err := os.ReadFile(filepath.Join("testdata", name))
	require.NoError(t, err)
	return string(data)
}

func TestQuestionsAreParsed(t *testing.T) {
	items := parseItems(t, readSample(t, "questions.csv"))

	require.Len(t, items, 4)
	assert.Equal(t, bank.FileItem{
		Kind: model.ItemKindMcq, Prompt: "Is a contract to sell land enforceable?", Answer: "Yes, if written",
		Options:     []string{"Yes, if written", "Yes, if witnessed", "Only if notarized", "Only if recorded"},
		Explanation: "The statute of frauds requires a signed writing.", Authority: "Restatement (Second) of Contracts § 110",
	}, items[0])
	assert.Equal(t, []string{"25", "true", "false"}, []string{items[1].Answer, items[2].Answer, items[3].Answer})
}

func TestSavedFormsGiveTheSameItems(t *testing.T) {
	utf16Text, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("Term\tDefinition\r\n§ 1983\tA “civil rights” claim, in short\r\n")
	require.NoError(t, err)
	expected := []bank.FileItem{{Kind: model.ItemKindTerm, Prompt: "§ 1983", Answer: "A “civil rights” claim, in short"}}

	for _, text := range []string{
		"Term,Definition\n§ 1983,\"A “civil rights” claim, in short\"",
		"\ufeff TERM ;definition\r\n;\r\n\r\n§ 1983;A “civil rights” claim, in short;;\r\n",
		"My terms\r\rDefinition,Notes,Term\r\"A “civil rights” claim, in short\",check, § 1983\r",
		"sep=;\nTerm;Definition\n§ 1983;A “civil rights” claim, in short\nTerm;Definition\n",
		"§ 1983\tA “civil rights” claim, in short\n",
		utf16Text,
	} {
		assert.Equal(t, expected, parseItems(t, text), text)
	}
}

func TestColonIsNotADelimiter(t *testing.T) {
	assert.Equal(t, []bank.FileItem{{Kind: model.ItemKindTerm, Prompt: "9:00", Answer: "wake up"}}, parseItems(t, "9:00,wake up"))
}

func TestTrueFalseSpellings(t *testing.T) {
	for _, cells := range []string{",,,,TRUE", ",,,,true", ",,,,T", "True,False,,,A"} {
		assert.Equal(t, []bank.FileItem{{Kind: model.ItemKindTf, Prompt: "Q", Answer: "true"}}, parseItems(t, questionHeader+"Q,"+cells))
	}
}

func TestWindows1252NeedsItsEncodingNamed(t *testing.T) {
	data := []byte("Term,Definition\n\xa7 1983,A \x93claim\x94\n")

	_, err := importer.ParseSheet(data, "utf-8")
	require.ErrorContains(t, err, "line 2 is not utf-8 text")

	sheet, err := importer.ParseSheet(data, "windows-1252")
	require.NoError(t, err)
	assert.Equal(t, []bank.FileItem{{Kind: model.ItemKindTerm, Prompt: "§ 1983", Answer: "A “claim”"}}, sheet.Items)
}

func TestErrorNamesLineAndCause(t *testing.T) {
	for expected, text := range map[string]string{
		"line 3: the answer or definition is blank": "Question,Answer\nOne,true\nTwo,\n",
		"line 4: the answer is \"maybe\"":           "Question,Answer\n\"One\nline more\",true\nTwo,maybe\n",
		"line 2: a quote is unclosed":               "Term,Definition\nOne,\"first\nTwo,second\n",
		"line 1: a quote is unclosed":               "One,\"first\nTwo,second\n",
		"line 3: a quote is unclosed":               "One,first\nTwo,second\nThree,\"third\nFour,\"fourth\"\n",
		"line 2: the row has 3 cells":               "Term,Definition\nOne,first, unquoted\n",
		"line 2: the item has 3 options":            questionHeader + "Q,w,x,y,,A\n",
		"line 2: the answer \"E\" is neither":       questionHeader + "Q,w,x,y,z,E\n",
		"line 2: the answer \"2\" could mean":       "Question,Option 1,Option 2,Option 3,Option 4,Answer\nQ,2,4,6,8,2\n",
		"line 1: column \"Answer\" repeats":         "Term,Definition,Answer\nOne,first,second\n",
		"line 3: id \"a\" is also on line 2":        "Id,Term,Definition\na,One,first\na,Two,second\n",
		"line 1: more than one delimiter":           "One;first, really\n",
		"line 1: expected a header row":             "One,first,extra\n",
		"line 2 holds the control character U+0000": "Term,Definition\nOne,\x00\n",
		"the sheet has 501 data rows":               strings.Repeat("One,first\n", 501),
		"the sheet has no rows":                     "\n\n",
		"the sheet is over the limit of 5242880":    strings.Repeat("a", importer.MaxSheetBytes+1),
	} {
		_, err := importer.ParseSheet([]byte(text), "utf-8")

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzImportedSheetIsAValidSetFile(f *testing.F) {
	for _, seed := range []string{readSample(f, "questions.csv"), readSample(f, "terms.csv"), "9:00,wake up", "a\t\"b\nc\"", "null;~", "\xff\xfea\x00,\x00b\x00"} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, data []byte) {
		sheet, err := importer.ParseSheet(data, "utf-8")
		if err != nil {
			return
		}
		file := bank.SetFile{SetHeader: bank.SetHeader{ID: "set", AreaID: "area", Title: "Title", IsPremium: new(false)}}
		file.Items = sheet.Merge(file).Items
		text, err := file.Encode()
		require.NoError(t, err)

		reloaded, err := bank.ReadSetFile(apitest.WriteFile(t, t.TempDir(), "set.yaml", string(text)))

		require.NoError(t, err)
		assert.Equal(t, file, reloaded)
		assert.Empty(t, bank.CheckStructure(model.Bank{Sets: []model.SetSource{reloaded.ToSource()}}))
		assert.Equal(t, file.Items, sheet.Merge(reloaded).Items)
	})
}
