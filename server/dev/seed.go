package main

import (
	"context"
	"fmt"

	"pincite/server/internal/app"
	"pincite/server/internal/auth"
	"pincite/server/internal/bank"
	"pincite/server/internal/content"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/model"
)

const editorEmail = "editor@example.com"

// seedDatabase grants the editor role to editorEmail and makes the published content match contentDirectory.
func seedDatabase(ctx context.Context, options app.Options, contentDirectory string) error {
	if err := auth.SetEditorRole(ctx, options.Pool, editorEmail, true); err != nil {
		return err
	}
	directory, err := bank.Load(contentDirectory, bank.CheckStructure, bank.CheckReferences)
	if err != nil {
		return err
	}
	exhibits := exhibit.Service{Pool: options.Pool, Storage: options.Storage}
	for _, file := range directory.Exhibits {
		upload, err := exhibits.Upload(ctx, file.Data)
		if err == nil && upload.Status == model.ExhibitUploadStatusPending {
			err = exhibits.Process(ctx, upload.ID)
		}
		if err != nil {
			return fmt.Errorf("%s: %w", file.Path, err)
		}
	}
	_, err = content.Publish(ctx, options.Pool, model.PublishRequest{Bank: directory.Bank, DeleteMissing: true})
	return err
}
