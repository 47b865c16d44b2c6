package api_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/auth"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

// visitOperations calls visit for each operation of openapi.yaml, with a UUID for each path parameter.
func visitOperations(visit func(method, path string)) {
	for path, item := range contract.LoadDocument().Paths.Map() {
		for method := range item.Operations() {
			visit(method, regexp.MustCompile(`\{\w+\}`).ReplaceAllString(path, uuid.Nil.String()))
		}
	}
}

func TestOnlyPublicRoutesWorkWithoutToken(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t).NewGuest()
	var publicPaths []string

	visitOperations(func(method, path string) {
		if guest.Send(method, path, "{}").Status != http.StatusUnauthorized {
			publicPaths = append(publicPaths, path)
		}
	})

	assert.ElementsMatch(t, []string{
		"/healthz", "/readyz", "/content", "/exhibits/" + uuid.Nil.String(), "/auth/code", "/auth/verify", "/events", "/reports",
	}, publicPaths)
}

func TestLearnerIsForbiddenOnEveryEditorRoute(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	routeCount := 0

	visitOperations(func(method, path string) {
		if strings.HasPrefix(path, "/editor/") {
			learner.Send(method, path, "{}").RequireError(403, model.ErrorCodeForbidden)
			routeCount++
		}
	})

	assert.Equal(t, 6, routeCount)
}

func TestRevokedRoleTakesEffectAtOnce(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	editor := server.SignInEditor()
	require.NoError(t, auth.SetEditorRole(t.Context(), server.Pool, apitest.EditorEmail, false))

	editor.Get("/editor/reports").RequireError(403, model.ErrorCodeForbidden)
}

func TestForeignTokensAreRefused(t *testing.T) {
	t.Parallel()
	learner := apitest.Start(t).SignIn(learnerEmail)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(learner.Token, &claims)
	require.NoError(t, err)
	signToken := func(method jwt.SigningMethod, claims jwt.RegisteredClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	withoutExpiry := claims
	withoutExpiry.ExpiresAt = nil

	for _, learner.Token = range []string{
		"not-a-token",
		signToken(jwt.SigningMethodHS256, claims, []byte("another-secret-of-at-least-32-bytes")),
		signToken(jwt.SigningMethodHS512, claims, []byte(apitest.Secret)),
		signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		signToken(jwt.SigningMethodHS256, withoutExpiry, []byte(apitest.Secret)),
	} {
		learner.Get("/usage").RequireError(401, model.ErrorCodeUnauthorized)
	}
}

func TestExpiredTokenIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	server.AdvanceClock(366 * 24 * time.Hour)

	assert.Equal(t, "the token has expired", learner.Get("/usage").RequireError(401, model.ErrorCodeUnauthorized).Message)
}

func TestLogoutRevokesOnlyItsToken(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone, tablet := server.SignIn(learnerEmail), server.SignIn(learnerEmail)

	phone.Post("/auth/logout", "").RequireStatus(204)

	phone.Get("/usage").RequireError(401, model.ErrorCodeUnauthorized)
	tablet.Get("/usage").RequireStatus(200)
}
