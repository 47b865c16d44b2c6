package apitest

import (
	"context"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// OpenEventSocket connects to GET /events of the server at serverURL.
func OpenEventSocket(ctx context.Context, serverURL string) (*websocket.Conn, error) {
	connection, response, err := websocket.DefaultDialer.DialContext(ctx, "ws"+strings.TrimPrefix(serverURL, "http")+"/events", nil)
	if err != nil {
		return nil, err
	}
	return connection, response.Body.Close()
}

// DialEvents is OpenEventSocket for a socket that closes when the test ends.
func DialEvents(t testing.TB, serverURL string) *websocket.Conn {
	t.Helper()
	connection, err := OpenEventSocket(t.Context(), serverURL)
	require.NoError(t, err)
	t.Cleanup(func() { _ = connection.Close() })
	return connection
}
