package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"pincite/server/internal/apperror"
	"pincite/server/internal/database"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
	"pincite/server/internal/ratelimit"
)

const (
	codeLifetime    = 10 * time.Minute
	maxTriesPerCode = 5

	// One client can use up only a quarter of an address's codes, and can void only three
	// codes of another client by guessing, so it cannot lock the learner out.
	maxCodesPerEmailAndClient = 5
	maxCodesPerEmail          = 20
	maxTriesPerEmailAndClient = 15
)

const codeMailBody = `Your Pincite sign-in code is %s.

It works once, within %.0f minutes. If you didn't ask for it, you can ignore this email.
`

var codePattern = regexp.MustCompile(`^[0-9]{6}$`)

// SendCode mails a code to email. It replaces only the code that the same client requested before.
func (s *Service) SendCode(ctx context.Context, email, client string) error {
	email, err := NormalizeEmail(email)
	if err != nil {
		return err
	}
	quotas := []ratelimit.Quota{
		{Key: []string{"send", "pair", email, client}, MaxRequests: maxCodesPerEmailAndClient},
		{Key: []string{"send", "client", client}, MaxRequests: s.MaxCodesPerClient},
		{Key: []string{"send", "email", email}, MaxRequests: maxCodesPerEmail},
	}
	if err := s.Limiter.Consume(ctx, quotas...); err != nil {
		return err
	}
	// A client that disconnects must not turn a delivered mail into a refund.
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), time.Minute)
	defer cancel()
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", number)
	message := mail.Message{
		To: email, Subject: code + " is your Pincite code", Body: fmt.Sprintf(codeMailBody, code, codeLifetime.Minutes()),
	}
	if err := s.Mailer.Send(ctx, message); err != nil {
		// A refused recipient is not refunded, or a client could send the mail server any number of them.
		if !errors.Is(err, mail.ErrRecipientRefused) {
			err = errors.Join(err, s.Limiter.Refund(ctx, quotas...))
		}
		return &apperror.Error{Code: model.ErrorCodeMailUnavailable, Message: "the sign-in code could not be mailed", Cause: err}
	}
	_, err = s.Pool.Exec(ctx, `
		INSERT INTO sign_in_codes (email_hash, client_hash, code_hash, expires_at) VALUES ($1, $2, $3, $4)
		ON CONFLICT (email_hash, client_hash) DO UPDATE
		SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, try_count = 0`,
		s.hashEmail(email), s.Secret.Hash("client", client), s.hashCode(email, code), s.Now().Add(codeLifetime))
	return err
}

// VerifyCode exchanges a code for a token, and creates the account at its first sign-in.
func (s *Service) VerifyCode(ctx context.Context, request model.VerifyRequest, client string) (model.Credentials, error) {
	email, err := NormalizeEmail(request.Email)
	if err != nil {
		return model.Credentials{}, err
	}
	code := strings.Join(strings.Fields(request.Code), "")
	if !codePattern.MatchString(code) {
		return model.Credentials{}, apperror.New(model.ErrorCodeCodeIncorrect, "code: expected 6 digits")
	}
	err = s.Limiter.Consume(ctx,
		ratelimit.Quota{Key: []string{"verify", "pair", email, client}, MaxRequests: maxTriesPerEmailAndClient},
		ratelimit.Quota{Key: []string{"verify", "client", client}, MaxRequests: s.MaxCodesPerClient * maxTriesPerCode})
	if err != nil {
		return model.Credentials{}, err
	}
	codeHash := s.hashCode(email, code)
	if err := s.countTry(ctx, email, codeHash); err != nil {
		return model.Credentials{}, err
	}
	var credentials model.Credentials
	err = pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) (err error) {
		// The user's row is locked before the code's, in the same order as by account deletion.
		if credentials, err = s.issueToken(ctx, tx, email); err != nil {
			return err
		}
		// Of concurrent requests with the right code, only one deletes its row; the others roll back.
		deleted, err := tx.Exec(ctx, `DELETE FROM sign_in_codes WHERE email_hash = $1 AND code_hash = $2`,
			s.hashEmail(email), codeHash)
		if err == nil && deleted.RowsAffected() == 0 {
			return newCodeExpiredError()
		}
		return err
	})
	if err != nil {
		return model.Credentials{}, err
	}
	return credentials, nil
}

// countTry uses one try of every live code of email, and fails unless codeHash is one of them.
func (s *Service) countTry(ctx context.Context, email string, codeHash []byte) error {
	liveHashes, err := database.QueryRows(ctx, s.Pool, pgx.RowTo[[]byte], `
		WITH live AS (
			SELECT client_hash FROM sign_in_codes
			WHERE email_hash = $1 AND expires_at > $2 AND try_count < $3
			ORDER BY client_hash FOR UPDATE
		)
		UPDATE sign_in_codes SET try_count = try_count + 1
		WHERE email_hash = $1 AND client_hash IN (SELECT client_hash FROM live)
		RETURNING code_hash`, s.hashEmail(email), s.Now(), maxTriesPerCode)
	switch {
	case err != nil:
		return err
	case len(liveHashes) == 0:
		return newCodeExpiredError()
	case !slices.ContainsFunc(liveHashes, func(liveHash []byte) bool { return hmac.Equal(liveHash, codeHash) }):
		return apperror.New(model.ErrorCodeCodeIncorrect, "the code is incorrect")
	default:
		return nil
	}
}

func newCodeExpiredError() error {
	return apperror.New(model.ErrorCodeCodeExpired, "the code has expired, was used or has no tries left")
}

func (s *Service) hashEmail(email string) []byte { return s.Secret.Hash("email", email) }

func (s *Service) hashCode(email, code string) []byte { return s.Secret.Hash("code", email, code) }
