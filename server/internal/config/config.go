// Package config reads the production server's settings from its environment.
package config

import (
	"errors"
	"log/slog"
	"net/netip"

	"github.com/caarlos0/env/v11"

	"pincite/server/internal/exhibit"
	"pincite/server/internal/mail"
)

// Database is the setting that every subcommand needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of a replica.
type Server struct {
	Database
	HTTPAddress      string           `env:"HTTP_ADDR" envDefault:":8080"`
	JWTSecret        string           `env:"JWT_SECRET,notEmpty"`
	RedisURL         string           `env:"REDIS_URL,notEmpty"`
	SMTP             mail.SMTPConfig  `envPrefix:"SMTP_"`
	ExhibitDirectory string           `env:"EXHIBIT_DIR"`
	S3               exhibit.S3Config `envPrefix:"S3_"`
	TrustedProxies   []netip.Prefix   `env:"TRUSTED_PROXIES"`
	LogLevel         slog.Level       `env:"LOG_LEVEL" envDefault:"info"`
}

// LoadServer parses environment, given as by os.Environ. Its error names every missing or malformed setting.
func LoadServer(environment []string) (Server, error) {
	var config Server
	err := env.ParseWithOptions(&config, env.Options{Environment: env.ToMap(environment)})
	if (config.ExhibitDirectory == "") == (config.S3.Bucket == "") {
		err = errors.Join(err, errors.New("exactly one of EXHIBIT_DIR and S3_BUCKET must be set"))
	}
	if s3 := config.S3; s3.Bucket != "" && (s3.Region == "" || s3.AccessKeyID == "" || s3.SecretAccessKey == "") {
		err = errors.Join(err, errors.New("S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY must be set with S3_BUCKET"))
	}
	return config, err
}

// LoadDatabase parses environment, given as by os.Environ.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}
