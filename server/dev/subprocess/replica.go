package subprocess

import (
	"context"
	"fmt"
	"net/netip"
	"os/exec"
	"path/filepath"
)

// BuildServer compiles cmd/server into directory and returns the binary's path.
func BuildServer(ctx context.Context, directory string) (string, error) {
	path := filepath.Join(directory, "server")
	_, err := Run(exec.CommandContext(ctx, "go", "build", "-o", path, "pincite/server/cmd/server"))
	return path, err
}

// ReplicaConfig holds the settings of the production binary. Directory gets its log and exhibits.
type ReplicaConfig struct {
	BinaryPath  string
	Directory   string
	Address     netip.AddrPort
	DatabaseURL string
	RedisURL    string
	Secret      string
	SMTPPort    int
}

// GetURL returns the base URL of the API.
func (c ReplicaConfig) GetURL() string { return "http://" + c.Address.String() }

// GetLogPath returns the file that the replica logs to.
func (c ReplicaConfig) GetLogPath() string {
	return filepath.Join(c.Directory, fmt.Sprintf("server-%d.log", c.Address.Port()))
}

// StartReplica starts the production binary.
func StartReplica(ctx context.Context, config ReplicaConfig) (*Process, error) {
	command := exec.CommandContext(ctx, config.BinaryPath)
	command.Env = []string{
		"HTTP_ADDR=" + config.Address.String(), "DATABASE_URL=" + config.DatabaseURL, "REDIS_URL=" + config.RedisURL,
		"JWT_SECRET=" + config.Secret, "EXHIBIT_DIR=" + filepath.Join(config.Directory, "exhibits"),
		"SMTP_HOST=127.0.0.1", "SMTP_SECURITY=none", "SMTP_FROM=codes@example.com",
	}
	if config.SMTPPort != 0 {
		command.Env = append(command.Env, fmt.Sprint("SMTP_PORT=", config.SMTPPort))
	}
	return Start(ctx, command, config.Address, config.GetLogPath())
}
