// Package subprocess runs throwaway servers on loopback, for the fault tests and the benchmarks.
package subprocess

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/netip"
	"os"
	"os/exec"
	"strings"
	"time"
)

const (
	startTimeout = time.Minute
	stopTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

// Process is a running server.
type Process struct {
	command *exec.Cmd
	exited  chan struct{}
}

// FindFreeAddress returns a loopback address that nothing listens on.
func FindFreeAddress(ctx context.Context) (netip.AddrPort, error) {
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", "127.0.0.1:0")
	if err != nil {
		return netip.AddrPort{}, err
	}
	return netip.MustParseAddrPort(listener.Addr().String()), listener.Close()
}

// Run runs command to its end and returns its output, which a failure's error includes.
func Run(command *exec.Cmd) (string, error) {
	output, err := command.CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("%s: %w\n%s", command.Path, err, output)
	}
	return string(output), nil
}

// Start starts command with its output appended to logPath, and waits until it accepts connections at address.
func Start(ctx context.Context, command *exec.Cmd, address netip.AddrPort, logPath string) (*Process, error) {
	logFile, err := os.OpenFile(logPath, os.O_CREATE|os.O_WRONLY|os.O_APPEND, 0o600)
	if err != nil {
		return nil, err
	}
	command.Stdout, command.Stderr = logFile, logFile
	if err := errors.Join(command.Start(), logFile.Close()); err != nil {
		return nil, err
	}
	process := &Process{command: command, exited: make(chan struct{})}
	go func() {
		_ = command.Wait()
		close(process.exited)
	}()
	if err := process.waitForListener(ctx, address); err != nil {
		process.Stop(os.Interrupt)
		log, _ := os.ReadFile(logPath)
		return nil, fmt.Errorf("%s did not listen at %s: %w\n%s", command.Path, address, err, log)
	}
	return process, nil
}

func (p *Process) waitForListener(ctx context.Context, address netip.AddrPort) error {
	ctx, cancel := context.WithTimeout(ctx, startTimeout)
	defer cancel()
	for {
		if connection, err := new(net.Dialer).DialContext(ctx, "tcp", address.String()); err == nil {
			return connection.Close()
		}
		select {
		case <-p.exited:
			return errors.New(p.command.ProcessState.String())
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(pollInterval):
		}
	}
}

// Stop sends signal and waits for the process to exit. It kills one that outlasts stopTimeout.
func (p *Process) Stop(signal os.Signal) {
	_ = p.command.Process.Signal(signal) // It fails only if the process has exited.
	timer := time.AfterFunc(stopTimeout, func() { _ = p.command.Process.Kill() })
	defer timer.Stop()
	<-p.exited
}

// ReadPeakMemoryBytes returns the highest resident set size that the process has had. It needs Linux.
func (p *Process) ReadPeakMemoryBytes() (int, error) {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", p.command.Process.Pid))
	if err != nil {
		return 0, err
	}
	_, value, _ := strings.Cut(string(status), "VmHWM:")
	var kibibyteCount int
	_, err = fmt.Sscan(value, &kibibyteCount)
	return kibibyteCount << 10, err
}
