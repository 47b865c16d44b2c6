// Package importer turns a spreadsheet's CSV or TSV export into the items of a set file.
package importer

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"pincite/server/internal/bank"
)

// MaxSheetBytes is the size limit of a sheet.
const MaxSheetBytes = 5 << 20

// Sheet is a parsed spreadsheet.
type Sheet struct {
	Items []bank.FileItem
	// Notices name the rows and columns that were left out.
	Notices []string

	header header
}

// ParseSheet parses data, which is text in encodingName. Its error names every line at fault.
func ParseSheet(data []byte, encodingName string) (Sheet, error) {
	if len(data) > MaxSheetBytes {
		return Sheet{}, fmt.Errorf("the sheet is over the limit of %d bytes", MaxSheetBytes)
	}
	text, err := decodeText(data, encodingName)
	if err != nil {
		return Sheet{}, err
	}
	columns, rows, err := findLayout(text)
	if err != nil {
		return Sheet{}, err
	}
	rows = slices.DeleteFunc(rows, func(record row) bool { return slices.Equal(record.cells, columns.cells) })
	if len(rows) == 0 || len(rows) > bank.MaxSetItemCount {
		return Sheet{}, fmt.Errorf("the sheet has %d data rows: expected 1 to %d", len(rows), bank.MaxSetItemCount)
	}
	sheet := Sheet{Notices: columns.notices, header: columns}
	var rowErrors []error
	linesByID := map[string]int{}
	for _, record := range rows {
		item, err := columns.parseItem(record)
		if err == nil {
			err = checkItem(item)
		}
		if line, ok := linesByID[item.ID]; ok && item.ID != "" {
			err = fmt.Errorf("id %q is also on line %d", item.ID, line)
		}
		if err != nil {
			rowErrors = append(rowErrors, fmt.Errorf("line %d: %w", record.line, err))
		}
		linesByID[item.ID] = record.line
		sheet.Items = append(sheet.Items, item)
	}
	return sheet, errors.Join(rowErrors...)
}

// checkItem applies the structural rules to an item that may not have an id yet.
func checkItem(item bank.FileItem) error {
	item.ID = cmp.Or(item.ID, "unassigned")
	return bank.CheckItem(item.ToSource())
}
