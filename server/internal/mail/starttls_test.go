package mail_test

import (
	"crypto/tls"
	"encoding/pem"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/mail"
)

// sendOverStartTLS sends one message with working settings as change leaves them, and returns what the server received.
func sendOverStartTLS(t *testing.T, change func(*mail.SMTPConfig)) (string, error) {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	server := apitest.StartSMTPServer(t, func(server *smtp.Server) {
		server.TLSConfig = &tls.Config{Certificates: certificateSource.TLS.Certificates}
	})
	config := mail.SMTPConfig{
		Host: "127.0.0.1", Port: server.Port, From: "codes@example.com", Security: "starttls",
		Username: "pincite", Password: apitest.SMTPPassword,
		CACertificates: string(pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: certificateSource.Certificate().Raw})),
	}
	change(&config)
	mailer, err := mail.NewSMTPMailer(config)
	require.NoError(t, err)
	err = mailer.Send(t.Context(), mail.Message{To: "ann@example.com", Subject: "Hello", Body: "text"})
	return server.Received.String(), err
}

func TestSendAuthenticatesOverStartTLS(t *testing.T) {
	received, err := sendOverStartTLS(t, func(*mail.SMTPConfig) {})

	require.NoError(t, err)
	assert.Contains(t, received, "Subject: Hello")
}

func TestFailedTLSOrAuthenticationSendsNothing(t *testing.T) {
	for cause, change := range map[string]func(*mail.SMTPConfig){
		"incorrect password":    func(config *mail.SMTPConfig) { config.Password = "another" },
		"SMTP error 502":        func(config *mail.SMTPConfig) { config.Username = "" },
		"certificate":           func(config *mail.SMTPConfig) { config.CACertificates = "" },
		"not support SMTP AUTH": func(config *mail.SMTPConfig) { config.Security = "none" },
	} {
		received, err := sendOverStartTLS(t, change)

		require.ErrorContains(t, err, cause)
		assert.Empty(t, received)
	}
}
