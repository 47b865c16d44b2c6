// Package report stores learners' reports and support messages for editors.
package report

import (
	"context"
	"log/slog"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/auth"
	"pincite/server/internal/database"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
	"pincite/server/internal/ratelimit"
)

const (
	maxListedReports = 500
	reportColumns    = `id, item_id, reason, message, reply_email, created_at, resolved_at, resolution_note`
)

// Service reads and writes reports.
type Service struct {
	Pool    *pgxpool.Pool
	Limiter *ratelimit.Limiter
	Mailer  mail.Mailer
	Logger  *slog.Logger
	// MaxReportsPerClient is the number of reports that one client may send per ratelimit.Window.
	MaxReportsPerClient int
}

// Create stores report, unless its id is already stored.
func (s *Service) Create(ctx context.Context, report model.Report, client string) error {
	if report.ItemID == nil && strings.TrimSpace(report.Message) == "" {
		return apperror.NewInvalidRequest("message: a report without an itemId needs a message")
	}
	if err := s.Limiter.Consume(ctx, ratelimit.Quota{Key: []string{"report", client}, MaxRequests: s.MaxReportsPerClient}); err != nil {
		return err
	}
	// replyEmail is only shown to editors and never mailed to, so a mistyped one does not cost the report.
	var replyEmail string
	if report.ReplyEmail != nil {
		replyEmail = auth.FoldEmail(*report.ReplyEmail)
	}
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO reports (id, item_id, reason, message, reply_email) VALUES ($1, $2, $3, $4, nullif($5, ''))
		ON CONFLICT DO NOTHING`, report.ID, report.ItemID, report.Reason, report.Message, replyEmail)
	return err
}

// List returns the oldest open reports, or the latest resolved ones.
func (s *Service) List(ctx context.Context, isResolved bool) (model.ReportList, error) {
	var list model.ReportList
	err := database.ReadSnapshot(ctx, s.Pool, func(tx pgx.Tx) error {
		const filter = ` FROM reports WHERE (resolved_at IS NOT NULL) = $1`
		err := tx.QueryRow(ctx, `SELECT count(*)`+filter, isResolved).Scan(&list.TotalCount)
		if err != nil {
			return err
		}
		list.Reports, err = database.QueryRows(ctx, tx, pgx.RowToStructByName[model.StoredReport],
			`SELECT `+reportColumns+filter+` ORDER BY resolved_at DESC, created_at LIMIT $2`, isResolved, maxListedReports)
		return err
	})
	return list, err
}

// Resolve closes a report with a note for other editors.
func (s *Service) Resolve(ctx context.Context, reportID uuid.UUID, note string) error {
	updated, err := s.Pool.Exec(ctx, `
		UPDATE reports
		SET resolved_at = coalesce(resolved_at, now()), resolution_note = coalesce(nullif($2, ''), resolution_note)
		WHERE id = $1`, reportID, note)
	if err == nil && updated.RowsAffected() == 0 {
		return apperror.New(model.ErrorCodeNotFound, "no report has the id %s", reportID)
	}
	return err
}
