package main

import (
	"fmt"
	"net/http"

	"github.com/spf13/cobra"

	"pincite/server/internal/bank"
	"pincite/server/internal/model"
)

func newPublishCommand(server *serverConnection) *cobra.Command {
	var request model.PublishRequest
	command := &cobra.Command{
		Use:   "publish <directory>",
		Short: "Publish the changes in a content directory, all or none",
		Args:  cobra.ExactArgs(1),
		RunE: func(command *cobra.Command, arguments []string) error {
			// The server checks references, since the directory may hold only a part of the bank.
			directory, err := bank.Load(arguments[0], bank.CheckStructure)
			if err != nil {
				return err
			}
			if len(bank.ListDocuments(directory.Bank)) == 0 {
				return fmt.Errorf("%s holds no content files", arguments[0])
			}
			client, err := server.newEditorClient()
			if err != nil {
				return err
			}
			if !request.DryRun {
				for _, file := range directory.Exhibits {
					if err := client.UploadExhibit(command.Context(), file.Data); err != nil {
						return fmt.Errorf("%s: %w", file.Path, err)
					}
				}
			}
			request.Bank = directory.Bank
			var result model.PublishResult
			if err := client.Call(command.Context(), http.MethodPost, "/editor/publish", request, &result); err != nil {
				return err
			}
			printChanges(command, result.Changes, request.DryRun)
			return nil
		},
	}
	command.Flags().BoolVar(&request.DryRun, "dry-run", false, "show what would change and publish nothing")
	command.Flags().BoolVar(&request.DeleteMissing, "delete-missing", false,
		"delete the published sets, areas, exam formats and essays that the directory lacks")
	return command
}

func printChanges(command *cobra.Command, changes []model.DocumentChange, isDryRun bool) {
	for _, change := range changes {
		command.Printf("%s %s %s\n", change.Action, change.Kind, change.ID)
		for _, itemChange := range change.ItemChanges {
			command.Printf("  %s item %s\n", itemChange.Action, itemChange.ID)
		}
	}
	switch {
	case len(changes) == 0:
		command.Println("No changes.")
	case isDryRun:
		command.Println("Dry run: nothing was published.")
	default:
		command.Println("Published.")
	}
}
