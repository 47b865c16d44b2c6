package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/encoding/htmlindex"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// delimiters lists tab first, which wins a tie because a tab is never part of a sentence.
var delimiters = []rune{'\t', ',', ';', '|'}

// row is a record with at least one non-blank cell. Cells are trimmed, and trailing blank ones dropped.
type row struct {
	line  int
	cells []string
}

// table is a text split at one delimiter, up to its first quoting error.
type table struct {
	rows     []row
	quoteErr error
}

// decodeText decodes data, letting a byte-order mark override encodingName, and refuses text that did not decode.
func decodeText(data []byte, encodingName string) (string, error) {
	encoding, err := htmlindex.Get(encodingName)
	if err != nil {
		return "", fmt.Errorf("unknown encoding %q", encodingName)
	}
	decoded, _, err := transform.Bytes(textunicode.BOMOverride(encoding.NewDecoder()), data)
	if err != nil {
		return "", fmt.Errorf("decode as %s: %w", encodingName, err)
	}
	text := strings.NewReplacer("\r\n", "\n", "\r", "\n").Replace(string(decoded))
	getLine := func(index int) int { return strings.Count(text[:index], "\n") + 1 }
	if index := strings.IndexRune(text, utf8.RuneError); index >= 0 {
		return "", fmt.Errorf(`line %d is not %s text: save the sheet as "CSV UTF-8", or pass --encoding (Excel's plain CSV is windows-1252)`,
			getLine(index), encodingName)
	}
	isUnprintable := func(character rune) bool {
		return unicode.IsControl(character) && character != '\n' && character != '\t'
	}
	if index := strings.IndexFunc(text, isUnprintable); index >= 0 {
		character, _ := utf8.DecodeRuneInString(text[index:])
		return "", fmt.Errorf(`line %d holds the control character %U: remove it, or save the sheet as "CSV UTF-8"`, getLine(index), character)
	}
	return text, nil
}

func splitTable(text string, delimiter rune) table {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	var result table
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return result
		} else if err != nil {
			result.quoteErr = describeQuoteError(err)
			return result
		}
		for index, cell := range cells {
			cells[index] = strings.TrimSpace(cell)
		}
		for len(cells) > 0 && cells[len(cells)-1] == "" {
			cells = cells[:len(cells)-1]
		}
		if len(cells) > 0 {
			line, _ := reader.FieldPos(0)
			result.rows = append(result.rows, row{line: line, cells: cells})
		}
	}
}

func describeQuoteError(err error) error {
	if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
		return fmt.Errorf(`line %d: a quote is unclosed or misplaced: put the whole cell in quotes and write each quote inside it as ""`,
			parseError.StartLine)
	}
	return err
}

// findLayout returns the header and data rows of text. The delimiter is the one that reveals a header row or,
// in a list without a header, the one that splits the most rows into a term and a definition.
func findLayout(text string) (header, []row, error) {
	var best table
	bestPairCount, isAmbiguous := 0, false
	for _, delimiter := range delimiters {
		candidate := splitTable(text, delimiter)
		if index := slices.IndexFunc(candidate.rows, isHeaderRow); index >= 0 {
			columns, err := parseHeader(candidate.rows[index], candidate.rows[:index])
			return columns, candidate.rows[index+1:], errors.Join(err, candidate.quoteErr)
		}
		if pairCount := countPairs(candidate); pairCount > bestPairCount || best.rows == nil && bestPairCount == 0 {
			best, bestPairCount, isAmbiguous = candidate, pairCount, false
		} else if pairCount == bestPairCount && best.quoteErr == nil && candidate.quoteErr == nil {
			isAmbiguous = !strings.Contains(text, "\t")
		}
	}
	switch {
	case best.quoteErr != nil:
		return header{}, nil, best.quoteErr
	case len(best.rows) == 0:
		return header{}, nil, errors.New("the sheet has no rows")
	case bestPairCount*2 < len(best.rows):
		return header{}, nil, fmt.Errorf("line %d: expected a header row with Question and Answer columns, "+
			"or two columns of terms and definitions", best.rows[0].line)
	case isAmbiguous:
		return header{}, nil, fmt.Errorf("line %d: more than one delimiter gives two columns: add a Term and Definition header row",
			best.rows[0].line)
	default:
		return newTermListHeader(), best.rows, nil
	}
}

func countPairs(candidate table) int {
	pairCount := 0
	for _, row := range candidate.rows {
		if len(row.cells) == 2 {
			pairCount++
		}
	}
	return pairCount
}
