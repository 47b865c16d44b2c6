package mail_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/mail"
)

func sendMessage(t *testing.T, server *apitest.SMTPServer, security, recipient string) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig{Host: "127.0.0.1", Port: server.Port, From: "Pincite <codes@example.com>", Security: security})
	require.NoError(t, err)
	return mailer.Send(t.Context(), mail.Message{To: recipient, Subject: "Hello", Body: "<b>text</b>"})
}

func TestSendDeliversPlainText(t *testing.T) {
	server := apitest.StartSMTPServer(t)

	require.NoError(t, sendMessage(t, server, "none", "ann@example.com"))

	for _, expected := range []string{"To: <ann@example.com>", "Subject: Hello", "Content-Type: text/plain", "<b>text</b>"} {
		assert.Contains(t, server.Received.String(), expected)
	}
}

func TestRefusalHoldsNoAddress(t *testing.T) {
	err := sendMessage(t, apitest.StartSMTPServer(t), "none", apitest.RefusedRecipient)

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "@")
}

func TestStartTLSIsMandatory(t *testing.T) {
	server := apitest.StartSMTPServer(t)

	require.ErrorContains(t, sendMessage(t, server, "starttls", "ann@example.com"), "STARTTLS")
	assert.Empty(t, server.Received.String())
}

func TestAcceptedMessageSucceedsDespiteDisconnection(t *testing.T) {
	assert.NoError(t, sendMessage(t, apitest.StartSMTPServer(t), "none", apitest.DisconnectingRecipient))
}
