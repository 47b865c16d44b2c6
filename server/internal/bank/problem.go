package bank

import (
	"cmp"
	"fmt"
	"strings"

	"pincite/server/internal/model"
)

// DocumentKey identifies an area, set, exam format or essay prompt.
type DocumentKey struct {
	Kind model.DocumentKind
	ID   string
}

// Problem is one violation of a content rule. A bank-wide problem has only a Message.
type Problem struct {
	Document DocumentKey
	Path     string
	ItemID   string
	Message  string
}

func (p Problem) String() string {
	var parts []string
	if location := cmp.Or(p.Path, strings.TrimSpace(string(p.Document.Kind)+" "+p.Document.ID)); location != "" {
		parts = append(parts, location)
	}
	if p.ItemID != "" {
		parts = append(parts, "item "+p.ItemID)
	}
	return strings.Join(append(parts, p.Message), ": ")
}

// Problems is an error that lists one problem per line.
type Problems []Problem

func (p Problems) Error() string {
	lines := make([]string, len(p))
	for index, problem := range p {
		lines[index] = problem.String()
	}
	return strings.Join(lines, "\n")
}

func (p *Problems) add(document DocumentKey, itemID, format string, arguments ...any) {
	*p = append(*p, Problem{Document: document, ItemID: itemID, Message: fmt.Sprintf(format, arguments...)})
}

// Rule returns the problems that it finds in a bank.
type Rule func(model.Bank) Problems

// AllRules are the rules of a complete bank. Publishing needs only the first two.
var AllRules = []Rule{CheckStructure, CheckReferences, CheckWording, CheckDuplicates, CheckBalance}

// Check applies rules to source and returns their Problems, or nil if there are none.
func Check(source model.Bank, rules ...Rule) Problems {
	var problems Problems
	for _, rule := range rules {
		problems = append(problems, rule(source)...)
	}
	return problems
}

// Document is one versioned part of a bank.
type Document struct {
	Key  DocumentKey
	Body any
}

// ListDocuments returns every document of source.
func ListDocuments(source model.Bank) []Document {
	var documents []Document
	for _, area := range source.Areas {
		documents = append(documents, Document{DocumentKey{model.DocumentKindArea, area.ID}, area})
	}
	for _, set := range source.Sets {
		documents = append(documents, Document{getSetKey(set), set})
	}
	for _, format := range source.ExamFormats {
		documents = append(documents, Document{DocumentKey{model.DocumentKindExamFormat, format.ID}, format})
	}
	for _, essay := range source.EssayPrompts {
		documents = append(documents, Document{DocumentKey{model.DocumentKindEssayPrompt, essay.ID}, essay})
	}
	return documents
}

func getSetKey(set model.SetSource) DocumentKey {
	return DocumentKey{model.DocumentKindSet, set.ID}
}
