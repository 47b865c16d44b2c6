package main

import (
	"fmt"
	"net/http"
	"net/url"

	"github.com/spf13/cobra"

	"pincite/server/internal/model"
	"pincite/server/internal/plaintext"
	"pincite/server/internal/report"
)

func newListReportsCommand(server *serverConnection) *cobra.Command {
	var isResolved bool
	command := &cobra.Command{
		Use:   "list-reports",
		Short: "List learners' open reports and support messages",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			var list model.ReportList
			if err := server.callAsEditor(command.Context(), http.MethodGet, fmt.Sprintf("/editor/reports?resolved=%t", isResolved), nil, &list); err != nil {
				return err
			}
			for _, stored := range list.Reports {
				command.Println(report.Format(stored))
			}
			command.Printf("%d of %d reports shown.\n", len(list.Reports), list.TotalCount)
			return nil
		},
	}
	command.Flags().BoolVar(&isResolved, "resolved", false, "list resolved reports instead")
	return command
}

func newResolveReportCommand(server *serverConnection) *cobra.Command {
	var resolution model.ReportResolution
	command := &cobra.Command{
		Use:   "resolve-report <id>...",
		Short: "Mark reports as resolved",
		Args:  cobra.MinimumNArgs(1),
		RunE: func(command *cobra.Command, reportIDs []string) error {
			for _, reportID := range reportIDs {
				path := "/editor/reports/" + url.PathEscape(reportID) + "/resolve"
				if err := server.callAsEditor(command.Context(), http.MethodPost, path, resolution, nil); err != nil {
					return fmt.Errorf("report %s: %w", reportID, err)
				}
				command.Printf("Resolved %s.\n", reportID)
			}
			return nil
		},
	}
	command.Flags().StringVar(&resolution.Note, "note", "", "what was done, for other editors")
	return command
}

func newAnalyzeItemsCommand(server *serverConnection) *cobra.Command {
	var maxRowCount uint16
	command := &cobra.Command{
		Use:   "analyze-items",
		Short: "List the items that learners most often get wrong at first",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			var analysis model.ItemAnalysis
			if err := server.callAsEditor(command.Context(), http.MethodGet, "/editor/item-analysis", nil, &analysis); err != nil {
				return err
			}
			if len(analysis.Items) == 0 {
				command.Printf("No item had answers from %d learners at the last daily analysis.\n", analysis.MinimumLearnerCount)
				return nil
			}
			table := newTable(command.OutOrStdout())
			_, _ = fmt.Fprintln(table, "Right at first\tLearners\tItem\tPrompt")
			for _, item := range analysis.Items[:min(len(analysis.Items), int(maxRowCount))] {
				_, _ = fmt.Fprintf(table, "%.0f%%\t%d\t%s\t%.70s\n", 100*item.CorrectShare, item.LearnerCount, item.ItemID, plaintext.Escape(item.Prompt))
			}
			return table.Flush()
		},
	}
	command.Flags().Uint16Var(&maxRowCount, "limit", 30, "number of items to list")
	return command
}
