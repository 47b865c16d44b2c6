package database

import (
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"

	"pincite/server/migrations"
)

// NewMigrator returns a migrator for the embedded migrations. The caller closes it.
func NewMigrator(config *pgx.ConnConfig) (*migrate.Migrate, error) {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return nil, fmt.Errorf("read migrations: %w", err)
	}
	db := stdlib.OpenDB(*config)
	driver, err := migratepgx.WithInstance(db, &migratepgx.Config{})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("open migration driver: %w", err), db.Close())
	}
	return migrate.NewWithInstance("iofs", source, "pgx5", driver)
}

func applyMigrations(config *pgx.ConnConfig) error {
	migrator, err := NewMigrator(config)
	if err != nil {
		return err
	}
	defer func() { _, _ = migrator.Close() }()
	switch err := migrator.Up(); {
	case err == nil || errors.Is(err, migrate.ErrNoChange):
		return nil
	case errors.Is(err, fs.ErrNotExist):
		return fmt.Errorf("the database's schema is newer than this build: run the build that migrated it (%w)", err)
	default:
		return fmt.Errorf("apply migrations: %w", err)
	}
}
