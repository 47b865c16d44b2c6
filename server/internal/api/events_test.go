package api_test

import (
	"net/http"
	"strings"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/internal/model"
)

type eventSocket struct {
	t          *testing.T
	connection *websocket.Conn
	received   chan model.EventType
}

// openSocket returns once the server has handled the token, which it does before it answers a later ping.
func openSocket(t *testing.T, serverURL, token string) eventSocket {
	t.Helper()
	connection := apitest.DialEvents(t, serverURL)
	socket := eventSocket{t, connection, make(chan model.EventType, 100)}
	var hasPong atomic.Bool
	connection.SetPongHandler(func(string) error { hasPong.Store(true); return nil })
	go func() {
		defer close(socket.received)
		for event := (model.Event{}); connection.ReadJSON(&event) == nil; {
			socket.received <- event.Type
		}
	}()
	if token != "" {
		require.NoError(t, connection.WriteJSON(map[string]string{"token": token}))
	}
	require.NoError(t, connection.WriteMessage(websocket.PingMessage, nil))
	apitest.WaitUntil(t, hasPong.Load)
	return socket
}

// readEvent returns the next event, or "" if the server closed the socket.
func (s eventSocket) readEvent() model.EventType {
	s.t.Helper()
	select {
	case eventType := <-s.received:
		return eventType
	case <-time.After(apitest.Timeout):
		require.FailNow(s.t, "no event arrived")
		return ""
	}
}

// assertNoEvent publishes a set and expects its event to be the next one, since events keep their order.
func assertNoEvent(t *testing.T, server *apitest.Server, sockets ...eventSocket) {
	t.Helper()
	server.SignInEditor().Publish(apitest.NewBank("marker")).RequireStatus(200)
	for _, socket := range sockets {
		assert.Equal(t, model.EventTypeContentUpdated, socket.readEvent())
	}
}

func TestUploadReachesOnlyTheAccountsSocketsAcrossReplicas(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	replica := server.StartReplica()
	learner := server.SignIn(learnerEmail)
	ownSocket := openSocket(t, replica.URL, learner.Token)
	otherSocket := openSocket(t, replica.URL, server.SignIn("bob@example.com").Token)
	guestSocket, refusedSocket := openSocket(t, replica.URL, ""), openSocket(t, replica.URL, "not-a-token")

	learner.Post("/attempts", apitest.NewAttemptBatch(1)).RequireStatus(200)

	assert.Equal(t, model.EventTypeProgressUpdated, ownSocket.readEvent())
	assertNoEvent(t, server, ownSocket, otherSocket, guestSocket, refusedSocket)
}

func TestUnchangedRowsSendNoEvent(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	socket := openSocket(t, server.URL, learner.Token)
	batch := apitest.NewAttemptBatch(1)

	learner.Post("/attempts", batch).RequireStatus(200)
	learner.Post("/attempts", batch).RequireStatus(200)

	assert.Equal(t, model.EventTypeProgressUpdated, socket.readEvent())
	assertNoEvent(t, server, socket)
}

func TestResetAndDeletionSendEvents(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	learner := server.SignIn(learnerEmail)
	socket := openSocket(t, server.URL, learner.Token)

	resetProgress(learner, uuid.New())
	learner.Send(http.MethodDelete, "/account", "").RequireStatus(204)

	assert.Equal(t, model.EventTypeProgressUpdated, socket.readEvent())
	assert.Equal(t, model.EventTypeAccountDeleted, socket.readEvent())
	assert.Equal(t, model.EventTypeAccountDeleted, openSocket(t, server.URL, learner.Token).readEvent())
}

func TestLogoutEndsAccountEvents(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	phone, tablet := server.SignIn(learnerEmail), server.SignIn(learnerEmail)
	socket := openSocket(t, server.URL, phone.Token)

	phone.Post("/auth/logout", "").RequireStatus(204)
	tablet.Post("/attempts", apitest.NewAttemptBatch(1)).RequireStatus(200)

	assertNoEvent(t, server, socket)
}

func TestOversizedMessageClosesSocket(t *testing.T) {
	t.Parallel()
	socket := openSocket(t, apitest.Start(t).URL, "")

	require.NoError(t, socket.connection.WriteJSON(map[string]string{"token": strings.Repeat("a", 3000)}))

	assert.Empty(t, socket.readEvent())
}

func TestListenerReconnectsAndPromptsSync(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	socket := openSocket(t, server.URL, server.SignIn(learnerEmail).Token)

	_, err := server.Pool.Exec(t.Context(),
		`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN %'`)
	require.NoError(t, err)

	assert.Equal(t, model.EventTypeContentUpdated, socket.readEvent())
	assert.Equal(t, model.EventTypeProgressUpdated, socket.readEvent())
	assertNoEvent(t, server, socket)
}
