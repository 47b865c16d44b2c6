package bank_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/bank"
	"pincite/server/internal/model"
)

const longPrompt = "A shopper slips on a grape that lay on the floor of a store for two hours and breaks her wrist. Which tort applies?"

func TestRulesRefuseFaultyItems(t *testing.T) {
	const term, mcq = 0, 2
	for expected, edit := range map[string]func(items []model.ItemSource){
		"duplicate item id":             func(items []model.ItemSource) { items[mcq].ID = items[term].ID },
		"id: string doesn't match":      func(items []model.ItemSource) { items[mcq].ID = "Not An Id" },
		"has 3 options":                 func(items []model.ItemSource) { items[mcq].Options = items[mcq].Options[:3] },
		`"Battery" is repeated`:         func(items []model.ItemSource) { items[mcq].Options[0] = "Battery " },
		`"All of the above." refers`:    func(items []model.ItemSource) { items[mcq].Options[3] = "All of the above." },
		`"Both A and B" refers`:         func(items []model.ItemSource) { items[mcq].Options[3] = "Both A and B" },
		"kind term has no options":      func(items []model.ItemSource) { items[term].Options = []string{"a"} },
		"definition contains its term":  func(items []model.ItemSource) { items[term].Answer = "A battery is contact." },
		"definition has 141 characters": func(items []model.ItemSource) { items[term].Answer = strings.Repeat("§", 141) },
		`position: "Option B"`:          func(items []model.ItemSource) { items[mcq].Explanation = "Option B needs intent." },
		`position: "C is correct"`:      func(items []model.ItemSource) { items[mcq].Explanation = "So C is correct." },
		"explanation is missing":        func(items []model.ItemSource) { items[mcq].Explanation = "" },
		"authority is missing":          func(items []model.ItemSource) { items[term].Authority = "" },
	} {
		source := apitest.NewBank("a")
		edit(source.Sets[0].Items)

		problems := bank.Check(source, bank.AllRules...)

		require.Len(t, problems, 1, expected)
		assert.Contains(t, problems[0].Message, expected)
	}
}

func TestRulesAcceptLookalikes(t *testing.T) {
	source := apitest.NewBank("a")
	items := source.Sets[0].Items
	items[0].Prompt, items[0].Answer = "Tort", "A wrong such as extortion."
	items[2].Options = []string{"Neither of them", "The court's", "The courts'", "Negligence"}
	items[2].Explanation = "An option a buyer pays for is irrevocable. The first option to buy had lapsed."

	assert.Empty(t, bank.Check(source, bank.AllRules...))
}

func TestDuplicates(t *testing.T) {
	newQuestion := func(prompt, answer string) model.ItemSource {
		return model.ItemSource{ID: answer, Kind: model.ItemKindMcq, Prompt: prompt, Answer: answer}
	}
	newTerm := func(prompt, answer string) model.ItemSource {
		return model.ItemSource{ID: answer, Kind: model.ItemKindTerm, Prompt: prompt, Answer: answer}
	}
	for name, test := range map[string]struct {
		first, second model.ItemSource
		expectedCount int
	}{
		"long prompt with one word changed": {newQuestion(longPrompt, "a"), newQuestion(strings.Replace(longPrompt, "wrist", "ankle", 1), "b"), 1},
		"same short prompt and answer":      {newQuestion("Who decides?", "a"), newQuestion("who decides", "a"), 1},
		"same term in one set":              {newTerm("Assault", "a"), newTerm("assault", "b"), 1},
		"same short prompt, other answer":   {newQuestion("Which sentence is correct?", "a"), newQuestion("Which sentence is correct?", "b"), 0},
		"parallel short prompts":            {newQuestion("How many days to answer?", "a"), newQuestion("How many days to appeal?", "a"), 0},
	} {
		source := model.Bank{Sets: []model.SetSource{{Items: []model.ItemSource{test.first, test.second}}}}

		assert.Len(t, bank.CheckDuplicates(source), test.expectedCount, name)
	}
}

func TestBalanceAppliesOnlyToLargeBanks(t *testing.T) {
	assert.Empty(t, bank.CheckBalance(apitest.NewBank(make([]string, 199)...)))

	assert.EqualError(t, bank.CheckBalance(apitest.NewBank(make([]string, 400)...)), ""+
		"answers that are the single longest option: 100.0% (400 of 400), expected 18% to 30%\n"+
		"answers that are the single shortest option: 0.0% (0 of 400), expected 15% to 30%\n"+
		"true/false statements that are true: 0.0% (0 of 400), expected 45% to 55%")
}

func TestFormatOverTheQuestionLimitIsRefused(t *testing.T) {
	source := apitest.NewBank("a")
	weights := []model.AreaWeight{{AreaID: source.Areas[0].ID, Weight: 1}}
	section := model.ExamFormatSection{Name: "Part", TimeLimitMin: 60, McqCount: 251, AreaWeights: weights}
	source.ExamFormats = []model.ExamFormat{{ID: "long", Name: "Long", Sections: []model.ExamFormatSection{section, section}}}

	assert.ErrorContains(t, bank.Check(source, bank.AllRules...), "has 502 questions: the limit is 500")
}
