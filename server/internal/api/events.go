package api

import (
	"context"
	"net/http"
	"sync"

	"github.com/gorilla/websocket"

	"pincite/server/internal/apperror"
	"pincite/server/internal/events"
	"pincite/server/internal/model"
)

// socketBufferBytes is small because messages are, and because every open socket keeps its read buffer.
const socketBufferBytes = 512

var socketWriteBuffers sync.Pool

func (h *handlers) GetEvents(w http.ResponseWriter, r *http.Request) {
	if h.Hub.IsFull() {
		h.writeError(w, r, apperror.New(model.ErrorCodeUnavailable, "this replica holds its limit of %d sockets", events.MaxSocketCount))
		return
	}
	upgrader := websocket.Upgrader{
		ReadBufferSize: socketBufferBytes, WriteBufferSize: socketBufferBytes, WriteBufferPool: &socketWriteBuffers,
		// No cookie is used, so another origin gains nothing, and React Native sends an Origin of its own.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			h.writeError(w, r, apperror.NewInvalidRequest("%v", reason))
		},
	}
	if connection, err := upgrader.Upgrade(w, r, nil); err == nil {
		h.Hub.Serve(connection, h.authenticateSocket)
	}
}

func (h *handlers) authenticateSocket(ctx context.Context, token string) (events.Identity, error) {
	session, err := h.Auth.Authenticate(ctx, token)
	return events.Identity{UserID: session.UserID, TokenID: session.TokenID}, err
}
