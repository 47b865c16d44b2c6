//go:build faults

// Package faults_test stops the production binary and the services it needs, all started by the tests themselves.
package faults_test

import (
	"context"
	"errors"
	"net/netip"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/subprocess"
	"pincite/server/internal/auth"
	"pincite/server/internal/model"
	"pincite/server/internal/process"
)

var serverBinaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "pincite-faults-")
	process.ExitOnError(err)
	if serverBinaryPath, err = subprocess.BuildServer(context.Background(), directory); err == nil {
		m.Run()
	}
	process.ExitOnError(errors.Join(err, os.RemoveAll(directory)))
}

// stack is one replica with its own PostgreSQL, Redis and SMTP servers.
type stack struct {
	t            *testing.T
	postgres     *cluster
	smtp         *apitest.SMTPServer
	redis        *subprocess.Process
	redisAddress netip.AddrPort
	server       *subprocess.Process
	config       subprocess.ReplicaConfig
}

func startStack(t *testing.T) *stack {
	t.Helper()
	s := &stack{t: t, postgres: startCluster(t), smtp: apitest.StartSMTPServer(t), redisAddress: findFreeAddress(t)}
	s.startRedis()
	t.Cleanup(func() { s.redis.Stop(syscall.SIGKILL) })
	s.config = subprocess.ReplicaConfig{
		BinaryPath: serverBinaryPath, Directory: t.TempDir(), Address: findFreeAddress(t), Secret: apitest.Secret,
		DatabaseURL: s.postgres.getURL(), RedisURL: "redis://" + s.redisAddress.String(), SMTPPort: s.smtp.Port,
	}
	s.startServer()
	t.Cleanup(func() { s.server.Stop(syscall.SIGKILL) })
	return s
}

func (s *stack) startRedis() {
	s.t.Helper()
	port := strconv.Itoa(int(s.redisAddress.Port()))
	s.redis = startProcess(s.t, newCommand("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""), s.redisAddress)
}

func (s *stack) startServer() {
	s.t.Helper()
	server, err := subprocess.StartReplica(s.t.Context(), s.config)
	require.NoError(s.t, err)
	s.server = server
}

func (s *stack) readServerLog() string {
	s.t.Helper()
	log, err := os.ReadFile(s.config.GetLogPath())
	require.NoError(s.t, err)
	return string(log)
}

func (s *stack) newGuest() apitest.Client { return apitest.NewClient(s.t, s.config.GetURL()) }

func (s *stack) signIn(email string) apitest.Client {
	s.t.Helper()
	client := s.newGuest()
	client.Post("/auth/code", model.CodeRequest{Email: email}).RequireStatus(202)
	client.Credentials = apitest.Decode[model.Credentials](client.VerifyCode(email, s.smtp.GetLatestCode()))
	return client
}

func (s *stack) signInEditor() apitest.Client {
	s.t.Helper()
	require.NoError(s.t, auth.SetEditorRole(s.t.Context(), s.postgres.connect(), apitest.EditorEmail, true))
	return s.signIn(apitest.EditorEmail)
}

func findFreeAddress(t *testing.T) netip.AddrPort {
	t.Helper()
	return netip.MustParseAddrPort(apitest.FindFreeAddress(t))
}

// newCommand has no test context, whose end would kill PostgreSQL before it has stopped its children.
func newCommand(program string, arguments ...string) *exec.Cmd {
	return exec.CommandContext(context.Background(), program, arguments...)
}

func startProcess(t *testing.T, command *exec.Cmd, address netip.AddrPort) *subprocess.Process {
	t.Helper()
	started, err := subprocess.Start(t.Context(), command, address, filepath.Join(t.TempDir(), "output.log"))
	require.NoError(t, err)
	return started
}
