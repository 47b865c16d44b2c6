package bank

import (
	"slices"
	"unicode/utf8"

	"pincite/server/internal/model"
)

// Counts tallies sets and their items.
type Counts struct {
	Sets, FreeSets           int
	Items, FreeItems         int
	Terms, TrueFalse, Choice int

	trueAnswers, longestAnswers, shortestAnswers int
}

// Share is a bank-wide proportion that a test-wise guesser could exploit if it left its range.
type Share struct {
	Name                   string
	Count, Total           int
	MinPercent, MaxPercent float64
	// MinTotal is the Total below which chance alone often puts the share out of range.
	MinTotal int
}

// Percent returns Count as a percentage of Total, or 0 if Total is 0.
func (s Share) Percent() float64 { return 100 * float64(s.Count) / float64(max(s.Total, 1)) }

// CountSets tallies the sets of the area areaID, or every set if areaID is empty.
func CountSets(source model.Bank, areaID string) Counts {
	var counts Counts
	for _, set := range source.Sets {
		if areaID != "" && set.AreaID != areaID {
			continue
		}
		counts.Sets++
		counts.Items += len(set.Items)
		if !set.IsPremium {
			counts.FreeSets++
			counts.FreeItems += len(set.Items)
		}
		for _, item := range set.Items {
			counts.addItem(item)
		}
	}
	return counts
}

func (c *Counts) addItem(item model.ItemSource) {
	switch item.Kind {
	case model.ItemKindTerm:
		c.Terms++
	case model.ItemKindTf:
		c.TrueFalse++
		if item.Answer == "true" {
			c.trueAnswers++
		}
	case model.ItemKindMcq:
		c.Choice++
		var distractorLengths []int
		for _, option := range item.Options {
			if option != item.Answer {
				distractorLengths = append(distractorLengths, utf8.RuneCountInString(option))
			}
		}
		answerLength := utf8.RuneCountInString(item.Answer)
		if !slices.ContainsFunc(distractorLengths, func(length int) bool { return length >= answerLength }) {
			c.longestAnswers++
		}
		if !slices.ContainsFunc(distractorLengths, func(length int) bool { return length <= answerLength }) {
			c.shortestAnswers++
		}
	}
}

// ListShares returns the shares that CheckBalance limits.
func (c Counts) ListShares() []Share {
	return []Share{
		{"answers that are the single longest option", c.longestAnswers, c.Choice, 18, 30, 400},
		{"answers that are the single shortest option", c.shortestAnswers, c.Choice, 15, 30, 400},
		{"true/false statements that are true", c.trueAnswers, c.TrueFalse, 45, 55, 200},
	}
}

// CheckBalance is the Rule that each Share with enough questions is within its range.
func CheckBalance(source model.Bank) Problems {
	var problems Problems
	for _, share := range CountSets(source, "").ListShares() {
		if percent := share.Percent(); share.Total >= share.MinTotal && (percent < share.MinPercent || percent > share.MaxPercent) {
			problems.add(DocumentKey{}, "", "%s: %.1f%% (%d of %d), expected %.0f%% to %.0f%%",
				share.Name, percent, share.Count, share.Total, share.MinPercent, share.MaxPercent)
		}
	}
	return problems
}
