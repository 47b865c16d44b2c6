package app

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/editorclient"
)

func TestShutdownFinishesRequestInProgress(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	listener, err := Listen(ctx, "127.0.0.1:0")
	require.NoError(t, err)
	handler := http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
		cancel()
		assert.Eventually(t, func() bool {
			connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", listener.Addr().String())
			return err != nil || connection.Close() != nil
		}, time.Minute, time.Millisecond, "the listener did not close")
		w.WriteHeader(http.StatusNoContent)
	})
	result := make(chan error, 1)
	go func() { result <- serveHTTP(ctx, listener, handler, slog.New(slog.DiscardHandler)) }()

	client := editorclient.Client{BaseURL: "http://" + listener.Addr().String()}

	require.NoError(t, client.Call(t.Context(), http.MethodGet, "/", nil, nil))
	assert.NoError(t, <-result)
}
