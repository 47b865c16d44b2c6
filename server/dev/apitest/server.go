// Package apitest starts the real server for a test and calls it over HTTP.
package apitest

import (
	"context"
	"io"
	"log/slog"
	"net/netip"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/standin"
	"pincite/server/dev/subprocess"
	"pincite/server/dev/testdb"
	"pincite/server/internal/app"
	"pincite/server/internal/exhibit"
	"pincite/server/internal/keyedhash"
)

// Timeout bounds every wait of a test. It is generous because it only ends a failing one.
const Timeout = 30 * time.Second

// Secret is the JWT_SECRET of a test server.
const Secret = "a-test-secret-of-at-least-32-bytes"

// Server is a running replica. It trusts loopback as a proxy, so a Client can set its address.
type Server struct {
	*app.App
	app.Options
	URL     string
	Mailbox *standin.Mailbox
	Log     *Log

	t           testing.TB
	clockOffset *atomic.Int64
}

// Start starts a server on a new database. Each configure function may change its options.
func Start(t testing.TB, configure ...func(*app.Options)) *Server {
	t.Helper()
	return StartOn(t, testdb.Create(t), configure...)
}

// StartOn starts a server on the database at databaseURL.
func StartOn(t testing.TB, databaseURL string, configure ...func(*app.Options)) *Server {
	t.Helper()
	server := &Server{t: t, Mailbox: &standin.Mailbox{Output: io.Discard}, Log: &Log{}, clockOffset: &atomic.Int64{}}
	server.Options = app.Options{
		Pool: testdb.Open(t, databaseURL), Secret: keyedhash.Secret(Secret), Mailer: server.Mailbox,
		Storage: exhibit.DiskStorage{Directory: t.TempDir()}, Queue: standin.NewJobQueue(),
		Logger:       slog.New(slog.NewTextHandler(server.Log, nil)),
		Now:          func() time.Time { return time.Now().Add(time.Duration(server.clockOffset.Load())) },
		ClientLimits: app.DefaultClientLimits, TrustedProxies: []netip.Prefix{netip.MustParsePrefix("127.0.0.1/32")},
	}
	for _, change := range configure {
		change(&server.Options)
	}
	server.run()
	return server
}

// StartReplica starts a second server with the same database, storage, queue, mailbox and clock.
func (s *Server) StartReplica() *Server {
	replica := *s
	replica.run()
	return &replica
}

func (s *Server) run() {
	listener, err := app.Listen(s.t.Context(), "127.0.0.1:0")
	require.NoError(s.t, err)
	s.URL, s.App = "http://"+listener.Addr().String(), app.New(s.Options)
	RunInBackground(s.t, func(ctx context.Context) error { return s.Run(ctx, listener) })
	s.NewGuest().Get("/readyz").RequireStatus(200)
}

// FindFreeAddress returns a loopback address that nothing listens on.
func FindFreeAddress(t testing.TB) string {
	t.Helper()
	address, err := subprocess.FindFreeAddress(t.Context())
	require.NoError(t, err)
	return address.String()
}

// RunInBackground calls run until the test ends, then waits for it and expects no error.
func RunInBackground(t testing.TB, run func(context.Context) error) {
	t.Helper()
	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- run(ctx) }()
	t.Cleanup(func() {
		httpClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-result)
	})
}

// AdvanceClock moves the server's clock forward.
func (s *Server) AdvanceClock(duration time.Duration) { s.clockOffset.Add(int64(duration)) }

// CountRows returns the row count of a FROM clause, such as "attempts WHERE correct".
func (s *Server) CountRows(from string) int {
	s.t.Helper()
	var rowCount int
	assert.NoError(s.t, s.Pool.QueryRow(context.Background(), "SELECT count(*) FROM "+from).Scan(&rowCount))
	return rowCount
}

// RunDueTasks does the scheduler's pass and waits until each task's latest run is complete.
func (s *Server) RunDueTasks() {
	s.t.Helper()
	require.NoError(s.t, s.Scheduler.EnqueuePending(s.t.Context()))
	WaitUntil(s.t, func() bool {
		return s.CountRows(`(SELECT DISTINCT ON (task_name) completed_at FROM job_runs ORDER BY task_name, period_start DESC)
			AS latest WHERE completed_at IS NULL`) == 0
	})
}

// WaitUntil fails the test unless condition holds within Timeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, Timeout, 10*time.Millisecond)
}

// Log is a writer that is safe for concurrent use.
type Log struct {
	mutex   sync.Mutex
	builder strings.Builder
}

func (l *Log) Write(data []byte) (int, error) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.builder.Write(data)
}

func (l *Log) String() string {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	return l.builder.String()
}
