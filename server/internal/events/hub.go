package events

import (
	"sync"

	"github.com/google/uuid"

	"pincite/server/internal/model"
)

// MaxSocketCount is the number of sockets that one replica accepts.
const MaxSocketCount = 20_000

// Identity is the account and token of a socket. The zero value is a guest.
type Identity struct {
	UserID  uuid.UUID
	TokenID uuid.UUID
}

// Hub holds the sockets of one replica. Its zero value is empty and ready.
type Hub struct {
	mutex      sync.Mutex
	identities map[*socket]Identity
	byUserID   map[uuid.UUID]map[*socket]bool
}

// IsFull reports whether the hub holds MaxSocketCount sockets.
func (h *Hub) IsFull() bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	return len(h.identities) >= MaxSocketCount
}

// Dispatch queues the event of notification on the sockets that it concerns. It never blocks on a client.
func (h *Hub) Dispatch(notification Notification) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if notification.UserID == uuid.Nil {
		for client := range h.identities {
			client.queueEvent(notification.Type)
		}
		return
	}
	for client := range h.byUserID[notification.UserID] {
		if notification.Type != "" {
			client.queueEvent(notification.Type)
		}
		if h.identities[client].TokenID == notification.RevokedTokenID {
			h.detachAccount(client)
		}
	}
}

// PromptSync asks every client to sync, after a time in which notifications may have been missed.
func (h *Hub) PromptSync() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client, identity := range h.identities {
		client.queueEvent(model.EventTypeContentUpdated)
		if identity.UserID != uuid.Nil {
			client.queueEvent(model.EventTypeProgressUpdated)
		}
	}
}

// CloseSockets disconnects every client, so that it reconnects to another replica.
func (h *Hub) CloseSockets() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for client := range h.identities {
		_ = client.connection.Close()
	}
}

// register adds client, or replaces its identity.
func (h *Hub) register(client *socket, identity Identity) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.identities == nil {
		h.identities, h.byUserID = map[*socket]Identity{}, map[uuid.UUID]map[*socket]bool{}
	}
	h.detachAccount(client)
	h.identities[client] = identity
	if identity.UserID == uuid.Nil {
		return
	}
	if h.byUserID[identity.UserID] == nil {
		h.byUserID[identity.UserID] = map[*socket]bool{}
	}
	h.byUserID[identity.UserID][client] = true
}

func (h *Hub) unregister(client *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.detachAccount(client)
	delete(h.identities, client)
}

// detachAccount makes client a guest. The caller holds the mutex.
func (h *Hub) detachAccount(client *socket) {
	userID := h.identities[client].UserID
	h.identities[client] = Identity{}
	delete(h.byUserID[userID], client)
	if len(h.byUserID[userID]) == 0 {
		delete(h.byUserID, userID)
	}
}
