package api

import (
	"errors"
	"io"
	"net/http"
	"net/netip"
	"slices"
	"strings"

	"pincite/server/internal/apperror"
	"pincite/server/internal/contract"
	"pincite/server/internal/model"
)

// Limits of request bodies.
const (
	maxSmallBodyBytes    = 32 << 10
	maxAttemptBodyBytes  = 512 << 10
	maxDocumentBodyBytes = 2 << 20
	maxPublishBodyBytes  = 64 << 20
)

// ipv6ClientBits is the prefix length of one IPv6 subscriber's network.
const ipv6ClientBits = 64

// readBody refuses a body over maxBytes, and reads none of one whose declared length is over it.
func readBody(w http.ResponseWriter, r *http.Request, maxBytes int64) ([]byte, error) {
	if r.ContentLength > maxBytes {
		return nil, describeReadError(&http.MaxBytesError{Limit: maxBytes})
	}
	// The request's context does not interrupt a read, so a stalled body needs the connection's deadline.
	deadline, _ := r.Context().Deadline()
	if err := http.NewResponseController(w).SetReadDeadline(deadline); err != nil {
		return nil, err
	}
	body, err := io.ReadAll(http.MaxBytesReader(w, r.Body, maxBytes))
	if err != nil {
		return nil, describeReadError(err)
	}
	return body, nil
}

func describeReadError(err error) error {
	if maxBytesError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(model.ErrorCodeBodyTooLarge, "the request body is over the limit of %d bytes", maxBytesError.Limit)
	}
	return apperror.NewInvalidRequest("the request body is incomplete")
}

// decodeBody returns the body as a T that matches its schema. If ok is false, it has written the refusal.
func decodeBody[T any](h *handlers, w http.ResponseWriter, r *http.Request, maxBytes int64) (value T, ok bool) {
	body, err := readBody(w, r, maxBytes)
	if err != nil {
		h.writeError(w, r, err)
		return value, false
	}
	if value, err = contract.Decode[T](body); err != nil {
		h.writeError(w, r, apperror.NewInvalidRequest("%v", err))
	}
	return value, err == nil
}

// identifyClient returns the key of a client's rate limits: the nearest address that is not a trusted proxy.
// Entries of X-Forwarded-For before that one are the client's own claims.
func (h *handlers) identifyClient(r *http.Request) string {
	client := parseAddress(r.RemoteAddr)
	forwarded := strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")
	for _, entry := range slices.Backward(forwarded) {
		isProxy := slices.ContainsFunc(h.TrustedProxies, func(network netip.Prefix) bool { return network.Contains(client) })
		previousHop := parseAddress(strings.TrimSpace(entry))
		if !isProxy || !previousHop.IsValid() {
			break
		}
		client = previousHop
	}
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6ClientBits).Masked().String()
	}
	return client.String()
}

// parseAddress parses an IP address with or without a port, and returns the zero Addr for anything else.
func parseAddress(text string) netip.Addr {
	if addressPort, err := netip.ParseAddrPort(text); err == nil {
		return addressPort.Addr().Unmap()
	}
	address, _ := netip.ParseAddr(text)
	return address.Unmap()
}
