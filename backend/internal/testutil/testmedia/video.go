package testmedia

import (
	"encoding/binary"
	"slices"

	"github.com/samber/lo"
)

// VideoSample is the only sample of the video track of BuildMP4.
const VideoSample = "video sample data"

// BuildMP4 returns a video with LocationMarker in a udta box, a vendor's box and a data track.
func BuildMP4(durationSeconds uint32) []byte {
	const boxHeaderSize = 8
	fileType := BuildBox("ftyp", []byte("isom\x00\x00\x02\x00isommp41"))
	videoOffset := len(fileType) + boxHeaderSize
	return slices.Concat(
		fileType,
		BuildBox("mdat", []byte(VideoSample+LocationMarker)),
		BuildBox("moov",
			buildTrack("vide", durationSeconds, videoOffset, len(VideoSample)),
			buildTrack("meta", durationSeconds, videoOffset+len(VideoSample), len(LocationMarker)),
			BuildBox("udta", BuildBox("\xa9xyz", []byte(LocationMarker))),
		),
		BuildBox("gps0", []byte(LocationMarker)),
	)
}

// BuildBox returns an ISO base media box.
func BuildBox(boxType string, parts ...[]byte) []byte {
	payload := slices.Concat(parts...)
	return slices.Concat(encodeWords(uint32(len(payload)+8)), []byte(boxType), payload)
}

func buildTrack(handlerType string, durationSeconds uint32, sampleOffset, sampleSize int) []byte {
	const timescale = 1000
	return BuildBox("trak", BuildBox("mdia",
		BuildBox("mdhd", encodeWords(0, 0, 0, timescale, durationSeconds*timescale, 0)),
		BuildBox("hdlr", encodeWords(0, 0), []byte(handlerType), encodeWords(0, 0, 0), []byte{0}),
		BuildBox("minf", BuildBox("stbl",
			BuildBox("stsc", encodeWords(0, 1, 1, 1, 1)),
			BuildBox("stsz", encodeWords(0, 0, 1, uint32(sampleSize))),
			BuildBox("stco", encodeWords(0, 1, uint32(sampleOffset))),
		)),
	))
}

func encodeWords(words ...uint32) []byte {
	return lo.Must(binary.Append(nil, binary.BigEndian, words))
}
