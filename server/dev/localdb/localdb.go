// Package localdb creates databases for development and tests on a running PostgreSQL server.
package localdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"pincite/server/internal/database"
)

// DefaultURL names the pincite_dev database on this computer. The user defaults to the OS user.
const DefaultURL = "postgres://localhost:5432/pincite_dev"

const connectTimeout = 5 * time.Second

// NewTemporaryURL returns the URL of a database whose name is namePrefix and a random suffix.
// TEST_DATABASE_URL, or else DATABASE_URL, gives the server.
func NewTemporaryURL(namePrefix string) (string, error) {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("TEST_DATABASE_URL"), os.Getenv("DATABASE_URL"), DefaultURL))
	if err != nil || !strings.HasPrefix(databaseURL.Scheme, "postgres") || databaseURL.Query().Has("dbname") {
		return "", errors.New("TEST_DATABASE_URL or DATABASE_URL must be a postgres:// URL with the database name in its path")
	}
	databaseURL.Path = "/" + namePrefix + strings.ToLower(rand.Text())
	return databaseURL.String(), nil
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != pgerrcode.InvalidCatalogName {
		return database.DescribeConnectError(err)
	}
	if err := executeOnServer(ctx, config, "CREATE DATABASE %s"); err != nil {
		return fmt.Errorf("create database %s, or set DATABASE_URL to one that exists: %w", config.Database, err)
	}
	return nil
}

// Drop removes the database that databaseURL names.
func Drop(ctx context.Context, databaseURL string) error {
	config, err := parseURL(databaseURL)
	if err != nil {
		return err
	}
	return executeOnServer(ctx, config, "DROP DATABASE IF EXISTS %s WITH (FORCE)")
}

func parseURL(databaseURL string) (*pgx.ConnConfig, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = connectTimeout
	return config.ConnConfig, nil
}

// executeOnServer formats a statement with the database name of config and runs it in the postgres database.
func executeOnServer(ctx context.Context, config *pgx.ConnConfig, format string) error {
	serverConfig := config.Copy()
	serverConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, serverConfig)
	if err != nil {
		return database.DescribeConnectError(err)
	}
	_, err = connection.Exec(ctx, fmt.Sprintf(format, pgx.Identifier{config.Database}.Sanitize()))
	return errors.Join(err, connection.Close(ctx))
}
