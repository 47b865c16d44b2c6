//go:build faults

package faults_test

import (
	"bufio"
	"fmt"
	"io"
	"net"
	"net/http"
	"net/http/httputil"
	"strings"
	"syscall"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
)

const (
	mebibyte       = 1 << 20
	refusalTimeout = 3 * time.Second
	// A refusal may raise the server's peak memory by baseMemoryBytes, plus a multiple of a larger route limit.
	baseMemoryBytes = 24 * mebibyte
	fileHeader      = "--boundary\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n"
)

// sendRaw writes the head of a request, lets writeRest write the remainder, and returns the status.
// Unlike http.Client, it reads the response while the request is still being written.
func sendRaw(t *testing.T, client apitest.Client, route string, timeout time.Duration, writeRest func(io.Writer)) int {
	t.Helper()
	connection, err := new(net.Dialer).DialContext(t.Context(), "tcp", strings.TrimPrefix(client.URL, "http://"))
	require.NoError(t, err)
	defer func() { _ = connection.Close() }()
	require.NoError(t, connection.SetDeadline(time.Now().Add(timeout)))
	_, err = fmt.Fprintf(connection, "%s HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer %s\r\n"+
		"Content-Type: multipart/form-data; boundary=boundary\r\n", route, client.Token)
	require.NoError(t, err)
	go writeRest(connection)
	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	return response.StatusCode
}

// writeUntilError writes prefix and then letters, until the reader disconnects.
func writeUntilError(output io.Writer, prefix string) {
	padding := []byte(strings.Repeat("a", 32<<10))
	for _, err := io.WriteString(output, prefix); err == nil; {
		_, err = output.Write(padding)
	}
}

func newEndlessBody(prefix string) func(io.Writer) {
	return func(output io.Writer) {
		_, _ = io.WriteString(output, "Transfer-Encoding: chunked\r\n\r\n")
		writeUntilError(httputil.NewChunkedWriter(output), prefix)
	}
}

// newBody declares byteCount bytes and sends only body.
func newBody(byteCount int, body string) func(io.Writer) {
	return func(output io.Writer) { _, _ = fmt.Fprintf(output, "Content-Length: %d\r\n\r\n%s", byteCount, body) }
}

func newCompleteBody(body string) func(io.Writer) { return newBody(len(body), body) }

// requireBoundedMemory restarts the server, calls send, and limits the rise of the server's peak memory.
func (s *stack) requireBoundedMemory(t *testing.T, maxBytes int, send func()) {
	t.Helper()
	s.server.Stop(syscall.SIGKILL)
	s.startServer()
	s.newGuest().Get("/readyz").RequireStatus(200)
	initialBytes, err := s.server.ReadPeakMemoryBytes()
	require.NoError(t, err)
	startedAt := time.Now()
	send()
	peakBytes, err := s.server.ReadPeakMemoryBytes()
	require.NoError(t, err)
	t.Logf("refused in %s, peak memory rose by %d MiB", time.Since(startedAt).Round(time.Millisecond), (peakBytes-initialBytes)/mebibyte)
	require.Less(t, peakBytes-initialBytes, maxBytes)
}

func TestInputPastEachLimitIsRefusedQuicklyInBoundedMemory(t *testing.T) {
	s := startStack(t)
	editor := s.signInEditor()
	emptyObjects := func(count int) string { return "[" + strings.Repeat("{},", count) + "{}]" }
	for _, test := range []struct {
		name, route string
		writeRest   func(io.Writer)
		status      int
		extraBytes  int
	}{
		{"endless header", "GET /content", func(output io.Writer) { writeUntilError(output, "X-Padding: ") }, 431, 0},
		{"endless small body", "POST /auth/code", newEndlessBody(`{"email":"`), 413, 0},
		{"endless attempts", "POST /attempts", newEndlessBody(`{"attempts":"`), 413, 0},
		{"endless documents", "POST /essay-responses", newEndlessBody(`{"essayResponses":"`), 413, 0},
		{"endless exhibit", "POST /editor/exhibits", newEndlessBody(fileHeader), 413, 3 * 10 * mebibyte},
		{"endless publish", "POST /editor/publish", newEndlessBody(`{"bank":"`), 413, 3 * 64 * mebibyte},
		{"declared length", "POST /editor/publish", newBody(1<<30, ""), 413, 0},
		{"attempt count", "POST /attempts", newCompleteBody(`{"attempts":` + emptyObjects(170_000) + `}`), 413, 0},
		{"document count", "POST /hard-marks", newCompleteBody(`{"hardMarks":` + emptyObjects(690_000) + `}`), 413, 0},
		{"question count", "POST /exam-sessions", newCompleteBody(`{"examSessions":[{"questions":` + emptyObjects(690_000) + `}]}`), 422, 0},
		{"nesting depth", "POST /exam-sessions", newCompleteBody(strings.Repeat("[", 2_000_000)), 400, 0},
		{"pixel count", "POST /editor/exhibits", newCompleteBody(fileHeader + string(apitest.EncodePNG(t, 8000, 8000)) + "\r\n--boundary--"), 400, 0},
	} {
		t.Run(test.name, func(t *testing.T) {
			s.requireBoundedMemory(t, baseMemoryBytes+test.extraBytes, func() {
				assert.Equal(t, test.status, sendRaw(t, editor, test.route, refusalTimeout, test.writeRest))
			})
		})
	}
}

func TestEndlessSocketMessageIsRefusedQuicklyInBoundedMemory(t *testing.T) {
	s := startStack(t)
	s.requireBoundedMemory(t, baseMemoryBytes, func() {
		socket := apitest.DialEvents(t, s.config.GetURL())
		require.NoError(t, socket.SetReadDeadline(time.Now().Add(refusalTimeout)))
		message, err := socket.NextWriter(websocket.TextMessage)
		require.NoError(t, err)
		go writeUntilError(message, `{"token":"`)

		_, _, err = socket.ReadMessage()

		assert.True(t, websocket.IsCloseError(err, websocket.CloseMessageTooBig), err)
	})
}

func TestStalledBodyIsRefusedAtTheRequestTimeout(t *testing.T) {
	t.Parallel()
	learner := startStack(t).signIn("ann@example.com")

	assert.Equal(t, 400, sendRaw(t, learner, "POST /attempts", 15*time.Second+refusalTimeout, newBody(100, "{")))
}
