package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"pincite/server/internal/auth"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

// EditorEmail is the address that SignInEditor uses.
const EditorEmail = "editor@example.com"

var httpClient = &http.Client{Timeout: Timeout, Transport: &http.Transport{}}

// Client calls one server.
type Client struct {
	model.Credentials
	URL string

	t      testing.TB
	header http.Header
}

// NewClient returns a Client without a token for the server at url.
func NewClient(t testing.TB, url string) Client {
	t.Helper()
	return Client{t: t, URL: url, header: http.Header{}}
}

// NewGuest returns a Client without a token.
func (s *Server) NewGuest() Client { return NewClient(s.t, s.URL) }

// RequestCode returns a new sign-in code of email.
func (s *Server) RequestCode(client Client, email string) string {
	s.t.Helper()
	client.Post("/auth/code", model.CodeRequest{Email: email}).RequireStatus(http.StatusAccepted)
	return s.Mailbox.GetLatestCode(email)
}

// SignIn returns a Client with a new token of email.
func (s *Server) SignIn(email string) Client {
	s.t.Helper()
	client := s.NewGuest()
	client.Credentials = Decode[model.Credentials](client.VerifyCode(email, s.RequestCode(client, email)))
	return client
}

// SignInEditor grants the editor role to EditorEmail and signs it in.
func (s *Server) SignInEditor() Client {
	s.t.Helper()
	require.NoError(s.t, auth.SetEditorRole(s.t.Context(), s.Pool, EditorEmail, true))
	return s.SignIn(EditorEmail)
}

// WithHeader returns a copy of the client that sends a header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithAddress returns a copy of the client that appears to connect from address.
func (c Client) WithAddress(address string) Client { return c.WithHeader("X-Forwarded-For", address) }

// VerifyCode posts to /auth/verify.
func (c Client) VerifyCode(email, code string) Response {
	return c.Post("/auth/verify", model.VerifyRequest{Email: email, Code: code})
}

// Get sends a GET request.
func (c Client) Get(path string) Response { return c.Send(http.MethodGet, path, "") }

// Post sends a POST request.
func (c Client) Post(path string, body any) Response { return c.Send(http.MethodPost, path, body) }

// Send sends a string body as it is, and any other body as JSON.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	data, err := json.Marshal(body)
	require.NoError(c.t, err)
	if text, ok := body.(string); ok {
		data = []byte(text)
	}
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, bytes.NewReader(data))
	require.NoError(c.t, err)
	maps.Copy(request.Header, c.header)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := httpClient.Do(request)
	require.NoError(c.t, err)
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(c.t, err)
	return Response{t: c.t, Status: response.StatusCode, Header: response.Header, Body: responseBody}
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// RequireStatus fails the test unless the response has status.
func (r Response) RequireStatus(status int) Response {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, string(r.Body))
	return r
}

// RequireError fails the test unless the response is an error with status and code.
func (r Response) RequireError(status int, code model.ErrorCode) model.Error {
	r.t.Helper()
	refusal, err := contract.Decode[model.Error](r.RequireStatus(status).Body)
	require.NoError(r.t, err)
	require.Equal(r.t, code, refusal.ErrorCode, refusal.Message)
	return refusal
}

// Decode returns the body of a successful response, which must match T's schema in openapi.yaml.
func Decode[T any](r Response) T {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, string(r.Body))
	value, err := contract.Decode[T](r.Body)
	require.NoError(r.t, err)
	return value
}
