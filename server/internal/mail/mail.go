// Package mail sends plain-text mail over SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	sendTimeout           = 10 * time.Second
	minPermanentErrorCode = 500
)

// ErrRecipientRefused is the mail server's permanent refusal of a recipient.
var ErrRecipientRefused = errors.New("recipient refused")

// Message is a plain-text mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Mailer sends mail. Its errors hold no recipient address, so they are safe to log.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// SMTPConfig holds the SMTP_* settings.
type SMTPConfig struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	From     string `env:"FROM,notEmpty"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	// Security is starttls, tls or none.
	Security string `env:"SECURITY" envDefault:"starttls"`
	// CACertificates is the PEM text of the authorities to trust in place of the system's.
	CACertificates string `env:"CA_FILE,file"`
}

// SMTPMailer opens one SMTP connection per message.
type SMTPMailer struct {
	client *gomail.Client
	from   string
}

// NewSMTPMailer checks config without connecting.
func NewSMTPMailer(config SMTPConfig) (*SMTPMailer, error) {
	options := []gomail.Option{gomail.WithPort(config.Port), gomail.WithTimeout(sendTimeout)}
	switch config.Security {
	case "starttls":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "tls":
		options = append(options, gomail.WithSSL())
	case "none":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("SMTP_SECURITY is %q: expected starttls, tls or none", config.Security)
	}
	if config.CACertificates != "" {
		roots := x509.NewCertPool()
		if !roots.AppendCertsFromPEM([]byte(config.CACertificates)) {
			return nil, errors.New("SMTP_CA_FILE holds no PEM certificate")
		}
		options = append(options, gomail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: roots}))
	}
	if config.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(config.Username), gomail.WithPassword(config.Password))
	}
	if err := gomail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM: %w", err)
	}
	client, err := gomail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &SMTPMailer{client: client, from: config.From}, nil
}

// Send implements Mailer.
func (m *SMTPMailer) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if outgoing.From(m.from) != nil || outgoing.To(message.To) != nil {
		return errors.New("malformed sender or recipient address")
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)
	err := m.client.DialAndSendWithContext(ctx, outgoing)
	// The text of a SendError repeats the recipient, so only its code and reason are returned.
	switch sendError, ok := errors.AsType[*gomail.SendError](err); {
	case outgoing.IsDelivered():
		return nil // A failed RSET or QUIT does not recall an accepted message.
	case !ok:
		return err
	case sendError.Reason == gomail.ErrSMTPRcptTo && sendError.ErrorCode() >= minPermanentErrorCode:
		return fmt.Errorf("%w: SMTP error %d", ErrRecipientRefused, sendError.ErrorCode())
	default:
		return fmt.Errorf("SMTP error %d while %s", sendError.ErrorCode(), sendError.Reason)
	}
}
