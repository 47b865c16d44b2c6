//go:build faults

package faults_test

import (
	"net/netip"
	"os"
	"os/exec"
	"os/user"
	"path/filepath"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"pincite/server/dev/apitest"
	"pincite/server/dev/subprocess"
)

// cluster is a throwaway PostgreSQL server with the default durability settings.
type cluster struct {
	*subprocess.Process
	t               *testing.T
	address         netip.AddrPort
	binaryDirectory string
	directory       string
	credential      *syscall.Credential
}

func startCluster(t *testing.T) *cluster {
	t.Helper()
	binaryDirectory, err := subprocess.Run(exec.CommandContext(t.Context(), "pg_config", "--bindir"))
	require.NoError(t, err)
	directory, err := os.MkdirTemp("", "pincite-faults-") //nolint:usetesting // The postgres user cannot enter t.TempDir.
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(directory)) })
	c := &cluster{t: t, address: findFreeAddress(t), binaryDirectory: strings.TrimSpace(binaryDirectory), directory: directory}
	if os.Geteuid() == 0 {
		c.credential = lookUpPostgresUser(t)
		require.NoError(t, os.Chown(directory, int(c.credential.Uid), int(c.credential.Gid)))
	}
	_, err = subprocess.Run(c.newCommand("initdb", "--username=pincite", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"))
	require.NoError(t, err)
	c.start()
	t.Cleanup(func() { c.Stop(syscall.SIGQUIT) })
	return c
}

// lookUpPostgresUser returns the user to run as, because PostgreSQL refuses to run as root.
func lookUpPostgresUser(t *testing.T) *syscall.Credential {
	t.Helper()
	account, err := user.Lookup("postgres")
	require.NoError(t, err)
	userID, err := strconv.ParseUint(account.Uid, 10, 32)
	require.NoError(t, err)
	groupID, err := strconv.ParseUint(account.Gid, 10, 32)
	require.NoError(t, err)
	return &syscall.Credential{Uid: uint32(userID), Gid: uint32(groupID)}
}

func (c *cluster) newCommand(program string, arguments ...string) *exec.Cmd {
	command := newCommand(filepath.Join(c.binaryDirectory, program), append(arguments, "-D", "data")...)
	command.Dir, command.SysProcAttr = c.directory, &syscall.SysProcAttr{Credential: c.credential}
	return command
}

func (c *cluster) getURL() string { return "postgres://pincite@" + c.address.String() + "/postgres" }

// start returns once recovery has ended.
func (c *cluster) start() {
	c.t.Helper()
	command := c.newCommand("postgres", "-h", "127.0.0.1", "-p", strconv.Itoa(int(c.address.Port())), "-k", "")
	c.Process = startProcess(c.t, command, c.address)
	apitest.WaitUntil(c.t, func() bool {
		connection, err := pgx.Connect(c.t.Context(), c.getURL())
		return err == nil && connection.Close(c.t.Context()) == nil
	})
}

// connect returns a connection that closes when the test ends.
func (c *cluster) connect() *pgx.Conn {
	c.t.Helper()
	connection, err := pgx.Connect(c.t.Context(), c.getURL())
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close(c.t.Context()) })
	return connection
}

// countRows returns the row count of a FROM clause.
func (c *cluster) countRows(from string) int {
	c.t.Helper()
	connection := c.connect()
	var rowCount int
	require.NoError(c.t, connection.QueryRow(c.t.Context(), "SELECT count(*) FROM "+from).Scan(&rowCount))
	require.NoError(c.t, connection.Close(c.t.Context()))
	return rowCount
}
