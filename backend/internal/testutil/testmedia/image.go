// Package testmedia builds the smallest valid files of each upload type.
package testmedia

import (
	"bytes"
	"image"
	"image/jpeg"
	"image/png"
	"slices"

	"github.com/samber/lo"
)

// LocationMarker is in every metadata block of the built files.
const LocationMarker = "+52.0900+005.1200/"

// BuildJPEG returns an image whose left half is black and whose right half is white.
func BuildJPEG(width, height int) []byte {
	var content bytes.Buffer
	lo.Must0(jpeg.Encode(&content, drawImage(width, height), nil))
	return content.Bytes()
}

// BuildRotatedJPEG adds LocationMarker and EXIF orientation 6 (90° clockwise) to BuildJPEG.
func BuildRotatedJPEG(width, height int) []byte {
	const (
		tiffHeader     = "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08"
		orientationIFD = "\x00\x01" + "\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" + "\x00\x00\x00\x00"
		payload        = tiffHeader + orientationIFD + LocationMarker
	)
	content := BuildJPEG(width, height)
	return slices.Concat(content[:2], []byte{0xff, 0xe1, 0, byte(len(payload) + 2)}, []byte(payload), content[2:])
}

// BuildPNG returns the image of BuildJPEG as a PNG.
func BuildPNG(width, height int) []byte {
	var content bytes.Buffer
	encoder := png.Encoder{CompressionLevel: png.BestSpeed}
	lo.Must0(encoder.Encode(&content, drawImage(width, height)))
	return content.Bytes()
}

// BuildPDF returns a file that is detected as a PDF.
func BuildPDF() []byte {
	return []byte("%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\ntrailer <</Root 1 0 R>>\n%%EOF\n")
}

// BuildHEIC returns a file that is detected as HEIC.
func BuildHEIC() []byte {
	return slices.Concat(BuildBox("ftyp", []byte("heic\x00\x00\x00\x00mif1heic")), BuildBox("meta", []byte(LocationMarker)))
}

func drawImage(width, height int) image.Image {
	canvas := image.NewGray(image.Rect(0, 0, width, height))
	canvas.Pix = bytes.Repeat(append(make([]byte, width-width/2), bytes.Repeat([]byte{0xff}, width/2)...), height)
	return canvas
}
