// Package auth signs learners in by email code and checks their bearer tokens.
package auth

import (
	"context"
	"errors"
	netmail "net/mail"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/keyedhash"
	"pincite/server/internal/mail"
	"pincite/server/internal/ratelimit"
)

// Service issues and checks sign-in codes and tokens.
type Service struct {
	Pool    *pgxpool.Pool
	Secret  keyedhash.Secret
	Mailer  mail.Mailer
	Limiter *ratelimit.Limiter
	Now     func() time.Time
	// MaxCodesPerClient is the number of codes that one client may request per ratelimit.Window.
	MaxCodesPerClient int
}

// FoldEmail trims and lowercases text, which gives the form in which addresses are stored and compared.
func FoldEmail(text string) string { return strings.ToLower(strings.TrimSpace(text)) }

// NormalizeEmail folds a bare address, and refuses anything else.
func NormalizeEmail(text string) (string, error) {
	email := FoldEmail(text)
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return "", apperror.NewInvalidRequest("email: expected an address such as name@example.com")
	}
	return email, nil
}

// SetEditorRole grants or revokes the editor role of an address, which needs no account yet.
func SetEditorRole(ctx context.Context, db database.Querier, email string, isEditor bool) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	statement := `DELETE FROM editors WHERE email = $1`
	if isEditor {
		statement = `INSERT INTO editors (email) VALUES ($1) ON CONFLICT DO NOTHING`
	}
	_, err = db.Exec(ctx, statement, email)
	return err
}

// PurgeExpired deletes expired codes and tokens.
func (s *Service) PurgeExpired(ctx context.Context) error {
	return errors.Join(
		database.DeleteExpiredRows(ctx, s.Pool, "sign_in_codes", s.Now()),
		database.DeleteExpiredRows(ctx, s.Pool, "tokens", s.Now()))
}
