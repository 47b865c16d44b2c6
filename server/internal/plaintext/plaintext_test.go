package plaintext_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"pincite/server/internal/plaintext"
)

func TestEscapeKeepsTextAndEscapesControls(t *testing.T) {
	assert.Equal(t, `§ “é” ✅ \x1b[2J\r\n\u009b\u202e`, plaintext.Escape("§ “é” ✅ \x1b[2J\r\n\u009b\u202e"))
}

func TestPrefixLinesQuotesEveryLine(t *testing.T) {
	assert.Equal(t, "> one\n> two\\rthree\n", plaintext.PrefixLines("> ", "one\r\ntwo\rthree"))
}
