// Package content publishes the question bank and serves it to apps.
package content

import (
	"context"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

const latestPublicationSQL = `SELECT coalesce(max(published_at), 'epoch') FROM publications`

// readDocuments returns the current documents of one kind in display order.
func readDocuments[T any](ctx context.Context, db database.Querier, kind model.DocumentKind) ([]T, error) {
	return database.QueryRows(ctx, db, pgx.RowTo[T], `
		SELECT body FROM content_documents WHERE kind = $1 AND body IS NOT NULL ORDER BY body->'order', id`, kind)
}

// ReadSets returns every published set.
func ReadSets(ctx context.Context, db database.Querier) ([]model.SetSource, error) {
	return readDocuments[model.SetSource](ctx, db, model.DocumentKindSet)
}

// readCatalog returns every published document except the sets.
func readCatalog(ctx context.Context, db database.Querier) (catalog model.Bank, err error) {
	if catalog.Areas, err = readDocuments[model.Area](ctx, db, model.DocumentKindArea); err != nil {
		return catalog, err
	}
	if catalog.ExamFormats, err = readDocuments[model.ExamFormat](ctx, db, model.DocumentKindExamFormat); err != nil {
		return catalog, err
	}
	catalog.EssayPrompts, err = readDocuments[model.EssayPrompt](ctx, db, model.DocumentKindEssayPrompt)
	return catalog, err
}

type setRow struct {
	ID        string
	Body      *model.SetSource
	Version   int
	UpdatedAt time.Time
}

// readContent returns what was published after since, or everything if since is zero.
func readContent(ctx context.Context, tx pgx.Tx, since time.Time) (model.Content, error) {
	content := model.Content{
		Areas: []model.Area{}, Sets: []model.StudySet{}, Items: []model.Item{}, DeletedSetIds: []string{},
		ExamFormats: []model.ExamFormat{}, EssayPrompts: []model.EssayPrompt{}, IsComplete: since.IsZero(),
	}
	err := tx.QueryRow(ctx, latestPublicationSQL).Scan(&content.UpdatedAt)
	if err != nil || content.UpdatedAt.Time().Equal(since) {
		return content, err
	}
	catalog, err := readCatalog(ctx, tx)
	if err != nil {
		return content, err
	}
	content.Areas, content.ExamFormats, content.EssayPrompts = catalog.Areas, catalog.ExamFormats, catalog.EssayPrompts
	rows, err := database.QueryRows(ctx, tx, pgx.RowToStructByPos[setRow], `
		SELECT id, body, version, updated_at FROM content_documents
		WHERE kind = $1 AND updated_at > $2 ORDER BY body->>'areaId', body->'order', id`, model.DocumentKindSet, since)
	for _, row := range rows {
		if row.Body != nil {
			appendSet(&content, row)
		} else if !content.IsComplete {
			content.DeletedSetIds = append(content.DeletedSetIds, row.ID)
		}
	}
	return content, err
}

func appendSet(content *model.Content, row setRow) {
	set := row.Body
	content.Sets = append(content.Sets, model.StudySet{
		ID: set.ID, AreaID: set.AreaID, Title: set.Title, Order: set.Order, IsPremium: set.IsPremium,
		KeyRules: set.KeyRules, Version: row.Version, UpdatedAt: model.Timestamp(row.UpdatedAt),
	})
	for _, source := range set.Items {
		item := model.Item{
			ID: source.ID, SetID: set.ID, Kind: source.Kind, Prompt: source.Prompt, Answer: source.Answer,
			Options: append([]string{}, source.Options...), Exhibit: source.Exhibit,
			Explanation: source.Explanation, Authority: source.Authority,
		}
		if source.Kind == model.ItemKindMcq {
			item.CorrectIndex = new(slices.Index(source.Options, source.Answer))
		}
		content.Items = append(content.Items, item)
	}
}
