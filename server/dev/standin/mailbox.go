// Package standin holds the development and test replacements for SMTP and Redis.
package standin

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"slices"
	"strings"
	"sync"

	"pincite/server/internal/auth"
	"pincite/server/internal/mail"
	"pincite/server/internal/model"
)

var codeSubjectPattern = regexp.MustCompile(`^[0-9]{6}\b`)

// Mailbox is a mail.Mailer that prints each message to Output and keeps it in memory.
type Mailbox struct {
	Output io.Writer

	mutex       sync.Mutex
	byRecipient map[string][]mail.Message
}

// Send implements mail.Mailer.
func (m *Mailbox) Send(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.byRecipient == nil {
		m.byRecipient = map[string][]mail.Message{}
	}
	m.byRecipient[message.To] = append(m.byRecipient[message.To], message)
	text := fmt.Sprintf("Mail to %s: %s\n", message.To, message.Subject)
	if !codeSubjectPattern.MatchString(message.Subject) {
		text += message.Body
	}
	_, _ = io.WriteString(m.Output, text)
	return nil
}

// ListMessages returns the messages sent to email, oldest first.
func (m *Mailbox) ListMessages(email string) []mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return slices.Clone(m.byRecipient[auth.FoldEmail(email)])
}

// GetLatestCode returns the last sign-in code sent to email, or "".
func (m *Mailbox) GetLatestCode(email string) string {
	for _, message := range slices.Backward(m.ListMessages(email)) {
		if code := codeSubjectPattern.FindString(message.Subject); code != "" {
			return code
		}
	}
	return ""
}

// ServeHTTP answers GET /dev/mail?email= with the latest code of that address.
func (m *Mailbox) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	w.Header().Set("Content-Type", "application/json")
	w.Header().Set("Cache-Control", "no-store")
	// An address has no spaces, so one in the query was an unescaped plus sign.
	code := m.GetLatestCode(strings.ReplaceAll(strings.TrimSpace(r.URL.Query().Get("email")), " ", "+"))
	if code == "" {
		w.WriteHeader(http.StatusNotFound)
		_ = json.NewEncoder(w).Encode(model.Error{ErrorCode: model.ErrorCodeNotFound, Message: "no code was sent to this address"})
		return
	}
	_ = json.NewEncoder(w).Encode(map[string]string{"code": code})
}
