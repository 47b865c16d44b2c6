package apitest

import (
	"io"
	"net"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/app"
)

// RefusedRecipient is the address that an SMTPServer refuses.
const RefusedRecipient = "refused@example.com"

// SMTPServer is a real SMTP listener without TLS. Received holds the raw messages.
type SMTPServer struct {
	Port     int
	Received Log
}

// StartSMTPServer listens on loopback until the test ends.
func StartSMTPServer(t testing.TB) *SMTPServer {
	t.Helper()
	listener, err := app.Listen(t.Context(), "127.0.0.1:0")
	require.NoError(t, err)
	address, _ := listener.Addr().(*net.TCPAddr)
	result := &SMTPServer{Port: address.Port}
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return smtpSession{&result.Received}, nil }))
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return result
}

type smtpSession struct {
	output io.Writer
}

func (smtpSession) Reset()                               {}
func (smtpSession) Logout() error                        { return nil }
func (smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s smtpSession) Data(message io.Reader) error {
	_, err := io.Copy(s.output, message)
	return err
}
