package main

import (
	"fmt"
	"io"
	"text/tabwriter"

	"github.com/spf13/cobra"

	"pincite/server/internal/bank"
	"pincite/server/internal/model"
)

func newValidateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "validate <directory>",
		Short: "Check a content directory offline and print its counts",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			directory, err := bank.Load(arguments[0], bank.AllRules...)
			if directory != nil {
				printCounts(command, directory.Bank)
			}
			return err
		},
	}
}

func printCounts(command *cobra.Command, source model.Bank) {
	table := newTable(command.OutOrStdout())
	_, _ = fmt.Fprintln(table, "Area\tSets\tFree sets\tItems\tFree items\tTerms\tTrue/false\tMultiple choice")
	printRow := func(name string, counts bank.Counts) {
		_, _ = fmt.Fprintf(table, "%s\t%d\t%d\t%d\t%d\t%d\t%d\t%d\n",
			name, counts.Sets, counts.FreeSets, counts.Items, counts.FreeItems, counts.Terms, counts.TrueFalse, counts.Choice)
	}
	for _, area := range source.Areas {
		printRow(area.ID, bank.CountSets(source, area.ID))
	}
	total := bank.CountSets(source, "")
	printRow("Total", total)
	_ = table.Flush()
	command.Printf("\n%d exam formats, %d essay prompts\n", len(source.ExamFormats), len(source.EssayPrompts))
	for _, share := range total.ListShares() {
		command.Printf("%.1f%% %s (%.0f%% to %.0f%% required from %d questions on)\n",
			share.Percent(), share.Name, share.MinPercent, share.MaxPercent, share.MinTotal)
	}
}

func newTable(output io.Writer) *tabwriter.Writer {
	return tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
}
