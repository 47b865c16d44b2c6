package main

import (
	"context"
	"errors"
	"io/fs"
	"net/url"
	"os"
	"path/filepath"
	"strings"

	"pincite/server/internal/editorclient"
)

// serverConnection is the server that --server names, and the token stored for it.
type serverConnection struct {
	url string
}

func (s *serverConnection) newGuestClient() editorclient.Client {
	return editorclient.Client{BaseURL: strings.TrimRight(s.url, "/")}
}

// newEditorClient takes the token from PINCITE_TOKEN, or else from the last login to this server.
func (s *serverConnection) newEditorClient() (editorclient.Client, error) {
	client := s.newGuestClient()
	if client.Token = os.Getenv("PINCITE_TOKEN"); client.Token != "" {
		return client, nil
	}
	path, err := s.getTokenPath()
	if err != nil {
		return client, err
	}
	token, err := os.ReadFile(path)
	if errors.Is(err, fs.ErrNotExist) {
		return client, errors.New("not signed in to " + client.BaseURL + ": run contentctl login <email>")
	}
	client.Token = string(token)
	return client, err
}

// callAsEditor makes one request with the editor's token.
func (s *serverConnection) callAsEditor(ctx context.Context, method, path string, body, result any) error {
	client, err := s.newEditorClient()
	if err != nil {
		return err
	}
	return client.Call(ctx, method, path, body, result)
}

// getTokenPath returns one file per server, so that a token is only sent to its issuer.
func (s *serverConnection) getTokenPath() (string, error) {
	directory, err := os.UserConfigDir()
	return filepath.Join(directory, "pincite", url.QueryEscape(s.newGuestClient().BaseURL)+".token"), err
}

func (s *serverConnection) saveToken(token string) error {
	path, err := s.getTokenPath()
	if err != nil {
		return err
	}
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return err
	}
	return os.WriteFile(path, []byte(token), 0o600)
}

func (s *serverConnection) removeToken() error {
	path, err := s.getTokenPath()
	if err != nil {
		return err
	}
	if err := os.Remove(path); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	return nil
}
