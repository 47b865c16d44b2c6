package content

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"sync/atomic"
	"time"

	"github.com/hashicorp/golang-lru/v2/expirable"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/sync/singleflight"

	"pincite/server/internal/database"
	"pincite/server/internal/model"
)

const (
	maxCachedResponses = 16
	buildTimeout       = time.Minute
	// maxStaleness bounds how long a full download is served without a query. A stale one is safe,
	// because its updatedAt makes the next request fetch the rest.
	maxStaleness = time.Second
)

// Response is an encoded model.Content.
type Response struct {
	GzipBody []byte
	ETag     string
}

type checkedResponse struct {
	Response
	checkedAt time.Time
}

// Cache holds compressed responses by their range of publications.
type Cache struct {
	pool           *pgxpool.Pool
	responses      *expirable.LRU[string, Response]
	builds         singleflight.Group
	latestComplete atomic.Pointer[checkedResponse]
}

// NewCache returns an empty Cache.
func NewCache(pool *pgxpool.Pool) *Cache {
	return &Cache{pool: pool, responses: expirable.NewLRU[string, Response](maxCachedResponses, nil, 0)}
}

// Invalidate makes the next full download check for a newer publication.
func (c *Cache) Invalidate() { c.latestComplete.Store(nil) }

// GetResponse returns the changes after since, or all content if since is nil or not a publication time.
func (c *Cache) GetResponse(ctx context.Context, since *model.Timestamp) (Response, error) {
	if since != nil {
		return c.queryResponse(ctx, since.Time())
	}
	if latest := c.latestComplete.Load(); latest != nil && time.Since(latest.checkedAt) < maxStaleness {
		return latest.Response, nil
	}
	checkedAt := time.Now()
	response, err := c.queryResponse(ctx, time.Time{})
	if err == nil {
		c.latestComplete.Store(&checkedResponse{response, checkedAt})
	}
	return response, err
}

func (c *Cache) queryResponse(ctx context.Context, since time.Time) (Response, error) {
	var latest time.Time
	var isSinceKnown bool
	err := c.pool.QueryRow(ctx, `SELECT (`+latestPublicationSQL+`), EXISTS (SELECT FROM publications WHERE published_at = $1)`,
		since).Scan(&latest, &isSinceKnown)
	if err != nil {
		return Response{}, fmt.Errorf("read latest publication: %w", err)
	}
	if !isSinceKnown {
		since = time.Time{}
	}
	key := fmt.Sprint(since.UnixMilli(), latest.UnixMilli())
	if response, ok := c.responses.Get(key); ok {
		return response, nil
	}
	result, err, _ := c.builds.Do(key, func() (any, error) {
		// Other requests wait for this build, so it must outlive the request that started it.
		buildContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), buildTimeout)
		defer cancel()
		response, err := c.buildResponse(buildContext, since)
		if err == nil {
			c.responses.Add(key, response)
		}
		return response, err
	})
	response, _ := result.(Response)
	return response, err
}

func (c *Cache) buildResponse(ctx context.Context, since time.Time) (Response, error) {
	var content model.Content
	err := database.ReadSnapshot(ctx, c.pool, func(tx pgx.Tx) (err error) {
		content, err = readContent(ctx, tx, since)
		return err
	})
	if err != nil {
		return Response{}, fmt.Errorf("read content: %w", err)
	}
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	if err := json.NewEncoder(writer).Encode(content); err != nil {
		return Response{}, fmt.Errorf("encode content: %w", err)
	}
	if err := writer.Close(); err != nil {
		return Response{}, fmt.Errorf("compress content: %w", err)
	}
	digest := sha256.Sum256(buffer.Bytes())
	// The ETag is weak because the gzip and identity encodings share it.
	return Response{GzipBody: buffer.Bytes(), ETag: fmt.Sprintf(`W/"%x"`, digest[:16])}, nil
}
