package exhibit_test

import (
	"io/fs"
	"net/http/httptest"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/exhibit"
)

func startS3(t *testing.T) exhibit.Storage {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket("exhibits"))
	server := httptest.NewServer(gofakes3.New(backend).Server())
	t.Cleanup(server.Close)
	return exhibit.NewS3Storage(exhibit.S3Config{
		Bucket: "exhibits", Region: "us-east-1", Endpoint: server.URL, AccessKeyID: "test", SecretAccessKey: "test",
	})
}

func TestStorageReturnsTheLatestBytesOrErrNotExist(t *testing.T) {
	for name, storage := range map[string]exhibit.Storage{"disk": exhibit.DiskStorage{Directory: t.TempDir()}, "s3": startS3(t)} {
		t.Run(name, func(t *testing.T) {
			_, err := storage.Get(t.Context(), "processed/a")
			require.ErrorIs(t, err, fs.ErrNotExist)

			require.NoError(t, storage.Put(t.Context(), "processed/a", []byte("first")))
			require.NoError(t, storage.Put(t.Context(), "processed/a", []byte("\x00second")))

			data, err := storage.Get(t.Context(), "processed/a")
			require.NoError(t, err)
			assert.Equal(t, []byte("\x00second"), data)
		})
	}
}
