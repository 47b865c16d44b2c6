package auth

import (
	"context"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pincite/server/internal/apperror"
	"pincite/server/internal/events"
	"pincite/server/internal/model"
)

const (
	tokenLifetime = 365 * 24 * time.Hour
	tokenIssuer   = "pincite"
)

// Session is an authenticated token.
type Session struct {
	UserID   uuid.UUID
	TokenID  uuid.UUID
	IsEditor bool
}

func (s *Service) issueToken(ctx context.Context, tx pgx.Tx, email string) (model.Credentials, error) {
	expiresAt := s.Now().Add(tokenLifetime)
	var tokenID, userID string
	err := tx.QueryRow(ctx, `
		WITH account AS (
			INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING id
		)
		INSERT INTO tokens (user_id, expires_at) SELECT id, $2 FROM account RETURNING id, user_id`,
		email, expiresAt).Scan(&tokenID, &userID)
	if err != nil {
		return model.Credentials{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID: tokenID, Subject: userID, Issuer: tokenIssuer, ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString([]byte(s.Secret))
	return model.Credentials{Token: token, UserID: userID}, err
}

// Authenticate checks the signature and expiry of token, and that it is neither revoked nor of a deleted account.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	session, err := s.parseToken(token)
	if err != nil {
		return Session{}, err
	}
	var isActive bool
	err = s.Pool.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM tokens WHERE id = $2 AND user_id = users.id),
			EXISTS (SELECT FROM editors WHERE email = users.email)
		FROM users WHERE id = $1`, session.UserID, session.TokenID).Scan(&isActive, &session.IsEditor)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return Session{}, apperror.NewAccountDeleted()
	case err != nil:
		return Session{}, err
	case !isActive:
		return Session{}, apperror.New(model.ErrorCodeUnauthorized, "the token was revoked")
	default:
		return session, nil
	}
}

func (s *Service) parseToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return []byte(s.Secret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}), jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer), jwt.WithTimeFunc(s.Now))
	if errors.Is(err, jwt.ErrTokenExpired) {
		return Session{}, apperror.New(model.ErrorCodeUnauthorized, "the token has expired")
	}
	userID, userIDErr := uuid.Parse(claims.Subject)
	tokenID, tokenIDErr := uuid.Parse(claims.ID)
	if errors.Join(err, userIDErr, tokenIDErr) != nil {
		return Session{}, apperror.New(model.ErrorCodeUnauthorized, "the token is malformed or was not issued by this server")
	}
	return Session{UserID: userID, TokenID: tokenID}, nil
}

// RevokeToken ends session, and the account events of its sockets.
func (s *Service) RevokeToken(ctx context.Context, session Session) error {
	return pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error {
		if _, err := tx.Exec(ctx, `DELETE FROM tokens WHERE id = $1`, session.TokenID); err != nil {
			return err
		}
		return events.Notify(ctx, tx, events.Notification{UserID: session.UserID, RevokedTokenID: session.TokenID})
	})
}

// DeleteCodes deletes the outstanding sign-in codes of email. It locks them in the same order as countTry.
func (s *Service) DeleteCodes(ctx context.Context, tx pgx.Tx, email string) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM sign_in_codes WHERE email_hash = $1 AND client_hash IN (
			SELECT client_hash FROM sign_in_codes WHERE email_hash = $1 ORDER BY client_hash FOR UPDATE
		)`, s.hashEmail(email))
	return err
}
