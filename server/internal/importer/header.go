package importer

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"pincite/server/internal/similarity"
)

type column string

const (
	idColumn          column = "id"
	kindColumn        column = "kind"
	promptColumn      column = "prompt"
	answerColumn      column = "answer"
	explanationColumn column = "explanation"
	authorityColumn   column = "authority"
)

// columnsByName is keyed by header cells without case, spaces and punctuation.
var columnsByName = map[string]column{
	"id": idColumn, "itemid": idColumn,
	"kind": kindColumn, "type": kindColumn, "questiontype": kindColumn,
	"prompt": promptColumn, "question": promptColumn, "questions": promptColumn, "questiontext": promptColumn, "statement": promptColumn,
	"term": promptColumn, "terms": promptColumn, "word": promptColumn, "front": promptColumn,
	"answer": answerColumn, "answers": answerColumn, "correctanswer": answerColumn, "correct": answerColumn,
	"definition": answerColumn, "definitions": answerColumn, "meaning": answerColumn, "back": answerColumn,
	"explanation": explanationColumn, "rationale": explanationColumn,
	"authority": authorityColumn, "citation": authorityColumn,
}

var (
	termColumnNames = []string{"term", "terms", "word", "front", "definition", "definitions", "meaning", "back"}
	optionPattern   = regexp.MustCompile(`^(?:option|choice|answer)([a-z1-9])$|^([a-f])$`)
)

// header maps columns to cell indexes.
type header struct {
	cells   []string
	indexes map[column]int
	// optionIndexes is keyed by an option column's letter or digit.
	optionIndexes map[string]int
	isTermList    bool
	notices       []string
}

func newTermListHeader() header {
	return header{
		cells: make([]string, 2), indexes: map[column]int{promptColumn: 0, answerColumn: 1}, isTermList: true,
		notices: []string{"no header row: every row is read as a term, then its definition"},
	}
}

func normalizeName(cell string) string { return strings.Join(similarity.SplitWords(cell), "") }

func isHeaderRow(candidate row) bool {
	hasColumn := func(expected column) bool {
		return slices.ContainsFunc(candidate.cells, func(cell string) bool { return columnsByName[normalizeName(cell)] == expected })
	}
	return hasColumn(promptColumn) && hasColumn(answerColumn)
}

func parseHeader(headerRow row, titleRows []row) (header, error) {
	result := header{cells: headerRow.cells, indexes: map[column]int{}, optionIndexes: map[string]int{}}
	for _, title := range titleRows {
		result.notices = append(result.notices, fmt.Sprintf("line %d: skipped, above the header row", title.line))
	}
	for index, cell := range headerRow.cells {
		name := normalizeName(cell)
		var isRepeated bool
		if field, ok := columnsByName[name]; ok {
			_, isRepeated = result.indexes[field]
			result.indexes[field] = index
			result.isTermList = result.isTermList || slices.Contains(termColumnNames, name)
		} else if match := optionPattern.FindStringSubmatch(name); match != nil {
			_, isRepeated = result.optionIndexes[match[1]+match[2]]
			result.optionIndexes[match[1]+match[2]] = index
		} else {
			result.notices = append(result.notices, fmt.Sprintf("line %d: ignored column %d, %q", headerRow.line, index+1, cell))
		}
		if isRepeated {
			return result, fmt.Errorf("line %d: column %q repeats an earlier column", headerRow.line, cell)
		}
	}
	return result, nil
}

// getField returns the cell of a column, or "" if the sheet or the row lacks it.
func (h header) getField(record row, field column) string {
	if index, ok := h.indexes[field]; ok {
		return record.getCell(index)
	}
	return ""
}

func (r row) getCell(index int) string {
	if index < len(r.cells) {
		return r.cells[index]
	}
	return ""
}
