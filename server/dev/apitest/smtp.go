package apitest

import (
	"errors"
	"fmt"
	"io"
	"net/netip"
	"regexp"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/app"
)

// The values that an SMTPServer treats specially.
const (
	// RefusedRecipient is refused permanently.
	RefusedRecipient = "refused@example.com"
	// DisconnectingRecipient is accepted, and the connection closes after the reply to its message.
	DisconnectingRecipient = "disconnect@example.com"
	// SMTPPassword is the only password that authenticates.
	SMTPPassword = "smtp-password"
)

var mailedCodePattern = regexp.MustCompile(`code is (\d{6})`)

// SMTPServer is a real SMTP listener. Received holds the raw messages.
type SMTPServer struct {
	Port     int
	Received Log

	t         testing.TB
	configure []func(*smtp.Server)
	server    *smtp.Server
}

// StartSMTPServer listens on loopback until the test ends. If a configure function sets TLSConfig,
// the server offers STARTTLS and demands authentication.
func StartSMTPServer(t testing.TB, configure ...func(*smtp.Server)) *SMTPServer {
	t.Helper()
	result := &SMTPServer{t: t, configure: configure}
	result.Start()
	t.Cleanup(result.Stop)
	return result
}

// Start listens on Port, which is a free one at first.
func (s *SMTPServer) Start() {
	s.t.Helper()
	listener, err := app.Listen(s.t.Context(), fmt.Sprint("127.0.0.1:", s.Port))
	require.NoError(s.t, err)
	s.Port = int(netip.MustParseAddrPort(listener.Addr().String()).Port())
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &smtpSession{connection: connection, output: &s.Received}, nil
	}))
	for _, change := range s.configure {
		change(server)
	}
	s.server = server
	go func() { _ = server.Serve(listener) }()
}

// Stop closes the listener and its connections.
func (s *SMTPServer) Stop() { _ = s.server.Close() }

// GetLatestCode returns the sign-in code of the last message that held one.
func (s *SMTPServer) GetLatestCode() string {
	s.t.Helper()
	matches := mailedCodePattern.FindAllStringSubmatch(s.Received.String(), -1)
	require.NotEmpty(s.t, matches, "no code was mailed")
	return matches[len(matches)-1][1]
}

type smtpSession struct {
	connection      *smtp.Conn
	output          io.Writer
	isAuthenticated bool
	recipient       string
}

func (*smtpSession) Logout() error            { return nil }
func (*smtpSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if s.isAuthenticated = password == SMTPPassword; !s.isAuthenticated {
			return errors.New("incorrect password")
		}
		return nil
	}), nil
}

func (s *smtpSession) Mail(string, *smtp.MailOptions) error {
	if s.connection.Server().TLSConfig != nil && !s.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.recipient = recipient; recipient == RefusedRecipient {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	return nil
}

func (s *smtpSession) Data(message io.Reader) error {
	_, err := io.Copy(s.output, message)
	return err
}

// Reset is called after the reply to a message.
func (s *smtpSession) Reset() {
	if s.recipient == DisconnectingRecipient {
		_ = s.connection.Conn().Close()
	}
}
