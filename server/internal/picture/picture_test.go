package picture_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pincite/server/internal/picture"
)

func processAndDecode(t *testing.T, data []byte) (processed []byte, decoded image.Image, format string) {
	t.Helper()
	processed, err := picture.Process(data)
	require.NoError(t, err)
	decoded, format, err = image.Decode(bytes.NewReader(processed))
	require.NoError(t, err)
	return processed, decoded, format
}

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, source))
	return buffer.Bytes()
}

func TestProcessOrientsAndStripsMetadata(t *testing.T) {
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, 40, 20)), nil))
	// An APP1 segment with one tag: orientation 6, a quarter turn.
	const exif = "\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00"

	processed, decoded, _ := processAndDecode(t, slices.Concat(buffer.Bytes()[:2], []byte(exif), buffer.Bytes()[2:]))

	assert.Equal(t, image.Pt(20, 40), decoded.Bounds().Size())
	assert.NotContains(t, string(processed), "Exif")
}

func TestProcessKeepsNoiseUnderTheByteLimit(t *testing.T) {
	noise := image.NewGray(image.Rect(0, 0, 1000, 1000))
	_, _ = rand.NewChaCha8([32]byte{}).Read(noise.Pix)

	processed, _, format := processAndDecode(t, encodePNG(t, noise))

	assert.Less(t, len(processed), picture.MaxProcessedBytes)
	assert.Equal(t, "jpeg", format)
}

func TestProcessDrawsTransparencyOnWhite(t *testing.T) {
	_, decoded, format := processAndDecode(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 2, 2))))

	assert.Equal(t, "png", format)
	assert.Equal(t, color.RGBA{255, 255, 255, 255}, decoded.At(0, 0))
}

func TestCheckRefusesOtherFormats(t *testing.T) {
	for _, signature := range []string{"GIF89a", "II*\x00", "BM", "<svg/>", ""} {
		assert.ErrorContains(t, picture.Check([]byte(signature)), "not a JPEG or PNG")
	}
}

func TestCheckRefusesTooManyPixelsFromTheHeader(t *testing.T) {
	data := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(data[16:], 50_000)
	binary.BigEndian.PutUint32(data[20:], 50_000)
	binary.BigEndian.PutUint32(data[29:], crc32.ChecksumIEEE(data[12:29]))

	assert.ErrorContains(t, picture.Check(data), "50000 by 50000 pixels")
}
