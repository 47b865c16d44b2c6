package bank_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/bank"
)

func TestLoadReadsBooleanAnswerAndExhibit(t *testing.T) {
	directory, err := bank.Load(apitest.WriteContent(t), bank.AllRules...)

	require.NoError(t, err)
	item := directory.Bank.Sets[0].Items[0]
	assert.Equal(t, "false", item.Answer)
	assert.Equal(t, apitest.EncodePNG(t, 8, 8), directory.Exhibits[item.Exhibit.ID].Data)
}

func TestLoadKeepsNumbersAsWritten(t *testing.T) {
	root := apitest.WriteContent(t)
	apitest.WriteFile(t, root, apitest.SetFileName,
		strings.NewReplacer("kind: tf", "kind: mcq", "answer: false", "options: [1.50, 010, 1e3, No]\n    answer: 1.50").Replace(apitest.SetFileText))

	directory, err := bank.Load(root, bank.AllRules...)

	require.NoError(t, err)
	assert.Equal(t, []string{"1.50", "010", "1e3", "No"}, directory.Bank.Sets[0].Items[0].Options)
}

func TestLoadNamesFileAndItem(t *testing.T) {
	for _, test := range []struct{ original, replacement, expected string }{
		{"answer: false", "answer: maybe", `item torts-basics-contact: answer is "maybe"`},
		{"answer: false", "answer: [a]", `item torts-basics-contact: line 9: cannot unmarshal`},
		{"answer: false", "anwser: false", `item torts-basics-contact: unknown field "anwser"`},
		{"kind: tf", "kind: essay", `item torts-basics-contact: kind: value is not one of`},
		{"- id: torts-basics-contact\n   ", "-", `item at line 6: id is missing`},
		{"scene.png", "missing.png", `item torts-basics-contact: exhibit "missing.png"`},
		{"scene.png", "scene.svg", `item torts-basics-contact: exhibit "scene.svg": the file is not a JPEG or PNG`},
		{"scene.png", "../areas.yaml", `item torts-basics-contact: exhibit "../areas.yaml": file must name`},
		{", altText: Two people", "", `item torts-basics-contact: exhibit.altText is missing`},
		{"isPremium: false\n", "", `isPremium is missing`},
		{"title: Basics", "name: Basics", `line 3: field name not found`},
		{"title: Basics", "title: ''", `set "torts-basics": title`},
		{"title: Basics", "title: [", `yaml: line`},
		{"areaId: torts", "areaId: maritime", `areaId "maritime" is not in areas.yaml`},
		{"Two people}\n", "Two people}\n---\nid: second", `the file holds more than one YAML document`},
	} {
		root := apitest.WriteContent(t)
		path := apitest.WriteFile(t, root, apitest.SetFileName, strings.Replace(apitest.SetFileText, test.original, test.replacement, 1))

		_, err := bank.Load(root, bank.AllRules...)

		assert.ErrorContains(t, err, path+": "+test.expected)
	}
}

func TestLoadRefusesMisplacedFile(t *testing.T) {
	root := apitest.WriteContent(t)
	path := apitest.WriteFile(t, root, "set/basics.yaml", apitest.SetFileText)

	_, err := bank.Load(root)

	assert.ErrorContains(t, err, path+": unexpected file")
}
