package report

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pincite/server/internal/database"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
	"pincite/server/internal/plaintext"
)

const maxDigestReports = 100

// Format returns a report as plain text, with the learner's message escaped and quoted.
func Format(report model.StoredReport) string {
	var builder strings.Builder
	fmt.Fprintf(&builder, "%s  %s  %s\n", report.ID, report.CreatedAt.Time().UTC().Format("2006-01-02 15:04 MST"), report.Reason)
	writeField := func(label string, value *string) {
		if value != nil {
			fmt.Fprintf(&builder, "  %s: %s\n", label, plaintext.Escape(*value))
		}
	}
	writeField("Item", report.ItemID)
	writeField("Reply to", report.ReplyEmail)
	writeField("Resolution", report.ResolutionNote)
	return builder.String() + plaintext.PrefixLines("  > ", report.Message)
}

// SendDigest mails each editor the open reports that no digest has covered. It fails only if
// no editor could be mailed, so that one dead mailbox does not make the others get it twice.
func (s *Service) SendDigest(ctx context.Context) error {
	editors, err := database.QueryRows(ctx, s.Pool, pgx.RowTo[string], `SELECT email FROM editors ORDER BY email`)
	if err != nil || len(editors) == 0 {
		return err
	}
	reports, err := database.QueryRows(ctx, s.Pool, pgx.RowToStructByName[model.StoredReport],
		`SELECT `+reportColumns+` FROM reports WHERE resolved_at IS NULL AND NOT is_digested ORDER BY created_at`)
	if err != nil || len(reports) == 0 {
		return err
	}
	message := composeDigest(reports)
	var sendErrors []error
	for _, editor := range editors {
		message.To = editor
		if err := s.Mailer.Send(ctx, message); err != nil {
			s.Logger.WarnContext(ctx, "digest not delivered to an editor", "error", err)
			sendErrors = append(sendErrors, err)
		}
	}
	if len(sendErrors) == len(editors) {
		return errors.Join(sendErrors...)
	}
	reportIDs := make([]uuid.UUID, len(reports))
	for index, report := range reports {
		reportIDs[index] = report.ID
	}
	_, err = s.Pool.Exec(ctx, `UPDATE reports SET is_digested = true WHERE id = ANY($1)`, reportIDs)
	return err
}

func composeDigest(reports []model.StoredReport) mail.Message {
	var sections []string
	for _, report := range reports[:min(len(reports), maxDigestReports)] {
		sections = append(sections, Format(report))
	}
	sections = append(sections, "Run `contentctl list-reports` to see every open report.\n")
	return mail.Message{Subject: fmt.Sprintf("New Pincite reports: %d", len(reports)), Body: strings.Join(sections, "\n")}
}
