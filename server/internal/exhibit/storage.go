package exhibit

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/natefinch/atomic"
)

// Storage holds files by key. Get returns an error that wraps fs.ErrNotExist for an unknown key.
type Storage interface {
	Put(ctx context.Context, key string, data []byte) error
	Get(ctx context.Context, key string) ([]byte, error)
}

// DiskStorage stores files under Directory. It serves one replica.
type DiskStorage struct {
	Directory string
}

// Put implements Storage.
func (s DiskStorage) Put(_ context.Context, key string, data []byte) error {
	path := filepath.Join(s.Directory, key)
	if err := os.MkdirAll(filepath.Dir(path), 0o750); err != nil {
		return err
	}
	return atomic.WriteFile(path, bytes.NewReader(data))
}

// Get implements Storage.
func (s DiskStorage) Get(_ context.Context, key string) ([]byte, error) {
	return fs.ReadFile(os.DirFS(s.Directory), key)
}

// S3Storage stores files in a bucket of S3 or a compatible store.
type S3Storage struct {
	client *s3.Client
	bucket string
}

// S3Config holds the S3_* settings. An empty Endpoint means Amazon S3.
type S3Config struct {
	Bucket          string `env:"BUCKET"`
	Region          string `env:"REGION"`
	Endpoint        string `env:"ENDPOINT"`
	AccessKeyID     string `env:"ACCESS_KEY_ID"`
	SecretAccessKey string `env:"SECRET_ACCESS_KEY"`
}

// NewS3Storage returns the Storage of config without connecting.
func NewS3Storage(config S3Config) S3Storage {
	options := s3.Options{
		Region: config.Region,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}, nil
		}),
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if config.Endpoint != "" {
		options.BaseEndpoint, options.UsePathStyle = &config.Endpoint, true
	}
	return S3Storage{client: s3.New(options), bucket: config.Bucket}
}

// Put implements Storage.
func (s S3Storage) Put(ctx context.Context, key string, data []byte) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: bytes.NewReader(data)})
	return err
}

// Get implements Storage.
func (s S3Storage) Get(ctx context.Context, key string) ([]byte, error) {
	object, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key})
	if _, ok := errors.AsType[*types.NoSuchKey](err); ok {
		return nil, fmt.Errorf("object %s: %w", key, fs.ErrNotExist)
	} else if err != nil {
		return nil, err
	}
	defer func() { _ = object.Body.Close() }()
	return io.ReadAll(object.Body)
}
