// Package plaintext makes untrusted text safe to show in a terminal or a mail.
package plaintext

import (
	"strconv"
	"strings"
	"unicode"
)

// Escape writes line breaks, control characters and bidirectional controls as Go escapes, such as \x1b.
func Escape(text string) string {
	var builder strings.Builder
	for _, character := range text {
		if unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp, unicode.Bidi_Control) {
			builder.WriteString(strings.Trim(strconv.QuoteRuneToASCII(character), "'"))
		} else {
			builder.WriteRune(character)
		}
	}
	return builder.String()
}

// PrefixLines escapes each line of text and starts it with prefix, so that no line can pass for the program's own.
func PrefixLines(prefix, text string) string {
	var builder strings.Builder
	for line := range strings.Lines(text) {
		builder.WriteString(prefix + Escape(strings.TrimRight(line, "\r\n")) + "\n")
	}
	return builder.String()
}
