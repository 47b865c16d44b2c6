package events

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"pincite/server/internal/apperror"
	"pincite/server/internal/model"
)

const (
	pingInterval        = 45 * time.Second
	readTimeout         = 2 * pingInterval
	writeTimeout        = 10 * time.Second
	authenticateTimeout = 10 * time.Second
	maxMessageBytes     = 2048
	maxQueuedEvents     = 32
)

// AuthenticateFunc returns the identity of a bearer token.
type AuthenticateFunc func(ctx context.Context, token string) (Identity, error)

type socket struct {
	connection *websocket.Conn
	queue      chan model.EventType
}

// Serve starts the reader and the writer of connection and returns at once,
// which frees the buffers and the goroutine of the HTTP request.
func (h *Hub) Serve(connection *websocket.Conn, authenticate AuthenticateFunc) {
	client := &socket{connection: connection, queue: make(chan model.EventType, maxQueuedEvents)}
	h.register(client, Identity{})
	go client.writeEvents()
	go func() {
		h.readMessages(client, authenticate)
		h.unregister(client)
		close(client.queue)
	}()
}

// readMessages returns when the connection has failed, timed out or sent a malformed message.
func (h *Hub) readMessages(client *socket, authenticate AuthenticateFunc) {
	connection := client.connection
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	connection.SetReadLimit(maxMessageBytes)
	connection.SetPongHandler(extendDeadline)
	var message struct {
		Token string `json:"token"`
	}
	if extendDeadline("") != nil || connection.ReadJSON(&message) != nil || !h.attachAccount(client, message.Token, authenticate) {
		return
	}
	// Later messages are discarded, but reading is what handles pongs and close frames.
	for {
		if _, _, err := connection.NextReader(); err != nil {
			return
		}
	}
}

// attachAccount reports whether the socket stays open. A refused token leaves a guest's socket;
// a server failure closes it, so that the client connects again.
func (h *Hub) attachAccount(client *socket, token string, authenticate AuthenticateFunc) bool {
	ctx, cancel := context.WithTimeout(context.Background(), authenticateTimeout)
	defer cancel()
	identity, err := authenticate(ctx, token)
	switch {
	case err == nil:
		h.register(client, identity)
	case apperror.HasCode(err, model.ErrorCodeAccountDeleted):
		client.queueEvent(model.EventTypeAccountDeleted)
	case !apperror.HasCode(err, model.ErrorCodeUnauthorized):
		return false
	}
	return true
}

// queueEvent disconnects a client that has stopped reading.
func (s *socket) queueEvent(eventType model.EventType) {
	select {
	case s.queue <- eventType:
	default:
		_ = s.connection.Close()
	}
}

// writeEvents is the connection's only writer. It closes the connection when it returns.
func (s *socket) writeEvents() {
	defer func() { _ = s.connection.Close() }()
	ticker := time.NewTicker(pingInterval)
	defer ticker.Stop()
	for {
		select {
		case eventType, isOpen := <-s.queue:
			if !isOpen || s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)) != nil ||
				s.connection.WriteJSON(model.Event{Type: eventType}) != nil {
				return
			}
		case <-ticker.C:
			if s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
				return
			}
		}
	}
}
