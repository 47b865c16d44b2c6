// Package keyedhash hashes values that must not be readable from a copy of the database.
package keyedhash

import (
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
)

// MinSecretBytes is the output size of HMAC-SHA256; a shorter key would weaken it.
const MinSecretBytes = sha256.Size

// Secret is the server's key, from JWT_SECRET.
type Secret []byte

// NewSecret refuses a key that is too short.
func NewSecret(key string) (Secret, error) {
	if len(key) < MinSecretBytes {
		return nil, fmt.Errorf("JWT_SECRET has %d bytes: expected at least %d", len(key), MinSecretBytes)
	}
	return Secret(key), nil
}

// Hash returns the HMAC of parts. Each part is length-prefixed, so different lists never share an input.
func (s Secret) Hash(parts ...string) []byte {
	mac := hmac.New(sha256.New, s)
	for _, part := range parts {
		_, _ = fmt.Fprintf(mac, "%d:%s", len(part), part)
	}
	return mac.Sum(nil)
}
