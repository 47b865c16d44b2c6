package main

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"github.com/natefinch/atomic"
	"github.com/spf13/cobra"

	"pincite/server/internal/bank"
	"pincite/server/internal/importer"
)

type importFlags struct {
	setID, areaID, title, encoding string
	isPremium, deleteMissing       bool
}

func newImportCommand() *cobra.Command {
	var flags importFlags
	command := &cobra.Command{
		Use:   "import <sheet> <set-file>",
		Short: "Create or update a set file from a CSV or TSV sheet, offline",
		Args:  cobra.ExactArgs(2),
		RunE: func(command *cobra.Command, arguments []string) error {
			return importSheet(command, arguments[0], arguments[1], flags)
		},
	}
	command.Flags().StringVar(&flags.title, "title", "", "title of the set (required for a new set file)")
	command.Flags().StringVar(&flags.areaID, "area", "", "area id (default: the name of the set file's directory)")
	command.Flags().StringVar(&flags.setID, "id", "", "set id (default: <area id>-<file name>)")
	command.Flags().BoolVar(&flags.isPremium, "premium", false, "make the set premium")
	command.Flags().StringVar(&flags.encoding, "encoding", "utf-8", "encoding of a sheet that has no byte-order mark")
	command.Flags().BoolVar(&flags.deleteMissing, "delete-missing", false, "delete the set file's items that the sheet lacks")
	return command
}

func importSheet(command *cobra.Command, sheetPath, setPath string, flags importFlags) error {
	sheet, err := readSheet(sheetPath, flags.encoding)
	for _, notice := range sheet.Notices {
		command.PrintErrln(notice)
	}
	if err != nil {
		return fmt.Errorf("%s was not imported:\n%w", sheetPath, err)
	}
	file, err := openSetFile(setPath, flags)
	if err != nil {
		return fmt.Errorf("%s: %w", setPath, err)
	}
	if file.IsPremium == nil || command.Flags().Changed("premium") {
		file.IsPremium = &flags.isPremium
	}
	merged := sheet.Merge(file)
	file.Items = merged.Items
	missingItemOutcome := "deleted"
	if !flags.deleteMissing {
		file.Items = append(file.Items, merged.MissingItems...)
		missingItemOutcome = "kept (--delete-missing deletes it)"
	}
	if err := writeSetFile(setPath, file); err != nil {
		return err
	}
	for _, item := range merged.MissingItems {
		command.PrintErrf("item %s is not in the sheet: %s\n", item.ID, missingItemOutcome)
	}
	command.Printf("Wrote %s. Items: %d, new: %d.\n", setPath, len(file.Items), merged.CreatedCount)
	return nil
}

func readSheet(path, encoding string) (importer.Sheet, error) {
	file, err := os.Open(path)
	if err != nil {
		return importer.Sheet{}, err
	}
	defer func() { _ = file.Close() }()
	data, err := io.ReadAll(io.LimitReader(file, importer.MaxSheetBytes+1))
	if err != nil {
		return importer.Sheet{}, err
	}
	return importer.ParseSheet(data, encoding)
}

// openSetFile reads the set file at path, or starts a new one, and applies the flags that were given.
func openSetFile(path string, flags importFlags) (bank.SetFile, error) {
	file, err := bank.ReadSetFile(path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return file, err
	}
	absolutePath, err := filepath.Abs(path)
	if err != nil {
		return file, err
	}
	file.AreaID = cmp.Or(flags.areaID, file.AreaID, filepath.Base(filepath.Dir(absolutePath)))
	file.ID = cmp.Or(flags.setID, file.ID, file.AreaID+"-"+strings.TrimSuffix(filepath.Base(path), filepath.Ext(path)))
	if file.Title = cmp.Or(flags.title, file.Title); file.Title == "" {
		return file, errors.New("a new set needs --title")
	}
	return file, nil
}

func writeSetFile(path string, file bank.SetFile) error {
	if err := bank.CheckSetHeader(file.ToSource()); err != nil {
		return fmt.Errorf("set %q: %w", file.ID, err)
	}
	text, err := file.Encode()
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	return atomic.WriteFile(path, bytes.NewReader(text))
}
