// Package picture checks and converts exhibit images.
package picture

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"errors"
	"fmt"
	"image"
	"image/color"
	"net/http"
	"regexp"

	"github.com/disintegration/imaging"
)

// Limits of an uploaded image and of its processed form.
const (
	MaxUploadBytes    = 10 << 20
	MaxPixelCount     = 25_000_000
	MaxProcessedBytes = 400_000
	MaxProcessedSide  = 1600
)

const jpegQuality = 85

var idPattern = regexp.MustCompile(`^[0-9a-f]{32}$`)

// IsID reports whether text has the form of an exhibit id.
func IsID(text string) bool { return idPattern.MatchString(text) }

// ComputeID returns the exhibit id of an uploaded file.
func ComputeID(data []byte) string {
	digest := sha256.Sum256(data)
	return hex.EncodeToString(digest[:16])
}

// Check refuses a file that is not a JPEG or PNG within the limits. It decodes no pixels.
func Check(data []byte) error {
	if len(data) > MaxUploadBytes {
		return fmt.Errorf("the file has %d bytes: the limit is %d", len(data), MaxUploadBytes)
	}
	// The signature is checked first, because imaging registers further decoders with package image.
	if contentType := http.DetectContentType(data); contentType != "image/jpeg" && contentType != "image/png" {
		return errors.New("the file is not a JPEG or PNG image")
	}
	config, _, err := image.DecodeConfig(bytes.NewReader(data))
	if err != nil {
		return fmt.Errorf("malformed image header: %w", err)
	}
	if pixelCount := int64(config.Width) * int64(config.Height); pixelCount == 0 || pixelCount > MaxPixelCount {
		return fmt.Errorf("the image is %d by %d pixels: expected 1 to %d in all", config.Width, config.Height, MaxPixelCount)
	}
	return nil
}

// Process orients and resizes an image and encodes it again, which drops its metadata.
// A PNG stays a PNG if it fits in MaxProcessedBytes; everything else becomes a JPEG that does.
func Process(data []byte) ([]byte, error) {
	if err := Check(data); err != nil {
		return nil, err
	}
	original, err := imaging.Decode(bytes.NewReader(data), imaging.AutoOrientation(true))
	if err != nil {
		return nil, fmt.Errorf("malformed image: %w", err)
	}
	format := imaging.JPEG
	if http.DetectContentType(data) == "image/png" {
		format = imaging.PNG
	}
	for side := MaxProcessedSide; ; {
		encoded, err := encodeResized(original, side, format)
		switch {
		case err != nil || len(encoded) < MaxProcessedBytes:
			return encoded, err
		case format == imaging.PNG:
			format = imaging.JPEG
		default:
			side = side * 3 / 4
		}
	}
}

// encodeResized draws the image on white, so that a transparent drawing stays legible in dark mode.
func encodeResized(original image.Image, maxSide int, format imaging.Format) ([]byte, error) {
	resized := imaging.Fit(original, maxSide, maxSide, imaging.Lanczos)
	background := imaging.New(resized.Bounds().Dx(), resized.Bounds().Dy(), color.White)
	var buffer bytes.Buffer
	err := imaging.Encode(&buffer, imaging.OverlayCenter(background, resized, 1), format, imaging.JPEGQuality(jpegQuality))
	return buffer.Bytes(), err
}
