package media

import (
	"context"
	"image"
	"image/png"
	"io"
	"os"

	"github.com/kovidgoyal/imaging"
	"golang.org/x/sync/semaphore"

	"coachline.app/backend/internal/apperror"
)

const (
	maxMegapixels = 25
	maxPixelCount = maxMegapixels * 1_000_000
	maxLongEdge   = 2048

	originalQuality = 85
	variantQuality  = 72
)

// variantWidths is in descending order, because each variant is scaled from the previous one.
var variantWidths = []int{1080, 320}

// decodedPixels bounds the memory of all concurrent photo uploads in this process.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

// writePhoto stores content upright, in sRGB and within maxLongEdge, with its variants.
// Encoding from pixels drops all metadata.
func writePhoto(ctx context.Context, storage *Storage, key string, content *io.SectionReader) error {
	header, _, err := image.DecodeConfig(rewindContent(content))
	if err != nil {
		return newDamagedFileError(err)
	}
	pixelCount := int64(header.Width) * int64(header.Height)
	if pixelCount > maxPixelCount {
		return apperror.New(apperror.TooLarge, "image_too_large", "the image exceeds %d megapixels", maxMegapixels).
			WithParam("limit", maxMegapixels)
	}
	if err := decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return err
	}
	defer decodedPixels.Release(pixelCount)

	photo, err := imaging.Decode(rewindContent(content), imaging.Backends(imaging.GO_IMAGE))
	if err != nil {
		return newDamagedFileError(err)
	}
	photo = imaging.Fit(photo, maxLongEdge, maxLongEdge, imaging.CatmullRom)
	if err := encodePhoto(storage, key, originalWidth, photo, originalQuality); err != nil {
		return err
	}
	for _, width := range variantWidths {
		photo = imaging.Fit(photo, width, maxLongEdge, imaging.CatmullRom)
		if err := encodePhoto(storage, key, width, photo, variantQuality); err != nil {
			return err
		}
	}
	return nil
}

func encodePhoto(storage *Storage, key string, width int, photo image.Image, quality int) error {
	format, err := imaging.FormatFromFilename(key)
	if err != nil {
		return err
	}
	return storage.writeFile(key, width, func(file *os.File) error {
		return imaging.Encode(file, photo, format, imaging.JPEGQuality(quality), imaging.PNGCompressionLevel(png.BestSpeed))
	})
}
