// Package events fans PostgreSQL notifications out to WebSocket clients.
package events

import (
	"context"
	"encoding/json"

	"github.com/google/uuid"

	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

// Channel is the LISTEN/NOTIFY channel that every replica listens on.
const Channel = "pincite_events"

// Notification is the payload on Channel.
type Notification struct {
	// Type is the event to send, if any.
	Type model.EventType `json:"type,omitzero"`
	// UserID limits the notification to one account's sockets.
	UserID uuid.UUID `json:"userId,omitzero"`
	// RevokedTokenID detaches the sockets that used this token from their account.
	RevokedTokenID uuid.UUID `json:"revokedTokenId,omitzero"`
}

// Encode returns the payload for pg_notify.
func (n Notification) Encode() string {
	payload, _ := json.Marshal(n) // Strings and UUIDs always encode.
	return string(payload)
}

// Notify sends notification to every replica when the transaction of db commits.
func Notify(ctx context.Context, db database.Querier, notification Notification) error {
	_, err := db.Exec(ctx, `SELECT pg_notify($1, $2)`, Channel, notification.Encode())
	return err
}
