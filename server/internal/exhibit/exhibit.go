// Package exhibit stores the pictures that questions show.
package exhibit

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/model"
	"pincite/server/internal/picture"
)

const (
	originalPrefix  = "originals/"
	processedPrefix = "processed/"
)

// Service keeps an exhibit's status in PostgreSQL and its files in Storage.
type Service struct {
	Pool    *pgxpool.Pool
	Storage Storage
}

// Upload checks and stores an original image, and marks it pending unless it is already processed.
func (s *Service) Upload(ctx context.Context, data []byte) (model.ExhibitUpload, error) {
	if err := picture.Check(data); err != nil {
		return model.ExhibitUpload{}, apperror.NewInvalidRequest("file: %v", err)
	}
	upload := model.ExhibitUpload{ID: picture.ComputeID(data), Status: model.ExhibitUploadStatusReady}
	_, err := s.Storage.Get(ctx, processedPrefix+upload.ID)
	if errors.Is(err, fs.ErrNotExist) {
		upload.Status = model.ExhibitUploadStatusPending
		err = s.Storage.Put(ctx, originalPrefix+upload.ID, data)
	}
	if err != nil {
		return upload, fmt.Errorf("store exhibit %s: %w", upload.ID, err)
	}
	return upload, s.saveStatus(ctx, upload)
}

// Process converts an uploaded image. A malformed image fails the exhibit and not the call, since a retry cannot help.
func (s *Service) Process(ctx context.Context, exhibitID string) error {
	original, err := s.Storage.Get(ctx, originalPrefix+exhibitID)
	if err != nil {
		return fmt.Errorf("read exhibit %s: %w", exhibitID, err)
	}
	processed, err := picture.Process(original)
	if err != nil {
		return s.saveStatus(ctx, model.ExhibitUpload{ID: exhibitID, Status: model.ExhibitUploadStatusFailed, FailureReason: err.Error()})
	}
	if err := s.Storage.Put(ctx, processedPrefix+exhibitID, processed); err != nil {
		return fmt.Errorf("store exhibit %s: %w", exhibitID, err)
	}
	return s.saveStatus(ctx, model.ExhibitUpload{ID: exhibitID, Status: model.ExhibitUploadStatusReady})
}

// GetUpload returns the processing status of an exhibit.
func (s *Service) GetUpload(ctx context.Context, exhibitID string) (model.ExhibitUpload, error) {
	upload := model.ExhibitUpload{ID: exhibitID}
	if !picture.IsID(exhibitID) {
		return upload, newNotFoundError()
	}
	err := s.Pool.QueryRow(ctx, `SELECT status, failure_reason FROM exhibits WHERE id = $1`, exhibitID).
		Scan(&upload.Status, &upload.FailureReason)
	if errors.Is(err, pgx.ErrNoRows) {
		return upload, newNotFoundError()
	}
	return upload, err
}

// GetImage returns a processed image. Originals, which hold metadata, are never served.
func (s *Service) GetImage(ctx context.Context, exhibitID string) ([]byte, error) {
	if !picture.IsID(exhibitID) {
		return nil, newNotFoundError()
	}
	data, err := s.Storage.Get(ctx, processedPrefix+exhibitID)
	if errors.Is(err, fs.ErrNotExist) {
		return nil, newNotFoundError()
	}
	return data, err
}

// ListIDs returns the ids of the exhibits that have status.
func ListIDs(ctx context.Context, db database.Querier, status model.ExhibitUploadStatus) ([]string, error) {
	return database.QueryRows(ctx, db, pgx.RowTo[string], `SELECT id FROM exhibits WHERE status = $1`, status)
}

func (s *Service) saveStatus(ctx context.Context, upload model.ExhibitUpload) error {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO exhibits (id, status, failure_reason) VALUES ($1, $2, $3)
		ON CONFLICT (id) DO UPDATE SET status = excluded.status, failure_reason = excluded.failure_reason`,
		upload.ID, upload.Status, upload.FailureReason)
	return err
}

func newNotFoundError() error {
	return apperror.New(model.ErrorCodeNotFound, "no exhibit has this id")
}
