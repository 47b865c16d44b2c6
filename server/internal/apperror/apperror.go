// Package apperror defines the errors that a client is allowed to see.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"pincite/server/internal/model"
)

// Error is a refusal with an API error code. Only Cause is withheld from the client.
type Error struct {
	Code            model.ErrorCode
	Message         string
	RejectedRecords []model.RejectedRecord
	RetryAfter      time.Duration
	Cause           error
}

// New returns an Error with a formatted message.
func New(code model.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewInvalidRequest returns an invalid_request Error with a formatted message.
func NewInvalidRequest(format string, arguments ...any) *Error {
	return New(model.ErrorCodeInvalidRequest, format, arguments...)
}

// NewAccountDeleted returns the Error for a token whose user no longer exists.
func NewAccountDeleted() *Error {
	return New(model.ErrorCodeAccountDeleted, "the account was deleted")
}

// HasCode reports whether err is an Error with the given code.
func HasCode(err error, code model.ErrorCode) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return e.Message + ": " + e.Cause.Error()
	}
	return e.Message
}

func (e *Error) Unwrap() error { return e.Cause }
