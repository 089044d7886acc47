package media

import (
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"slices"
	"strings"

	"github.com/abema/go-mp4"

	"coachline.app/backend/internal/apperror"
)

const maxVideoSeconds = 180

// maxMovieBoxBytes bounds the sample tables that are read into memory.
const maxMovieBoxBytes = 4 << 20

// maxBoxCount bounds the work for a file that consists of empty boxes.
const maxBoxCount = 10_000

// playbackBoxTypes are the boxes that a player needs. Any other box, such as user data,
// XMP or a vendor's own, can hold a location.
var playbackBoxTypes = strings.Fields("ftyp mdat moov mvhd trak tkhd tapt edts mdia mdhd hdlr minf")

type byteRange struct{ offset, length uint64 }

// videoLayout lists the parts of a video that sanitizeVideo erases.
type videoLayout struct {
	durationSeconds float64
	boxCount        int
	mediaTrackCount int
	erasedBoxes     []mp4.BoxInfo
	erasedSamples   []byteRange
}

// sanitizeVideo checks the duration of an MP4 or QuickTime file, and erases its metadata
// boxes and data tracks in place, which keeps every sample offset valid.
func sanitizeVideo(file *os.File, fileSize int64) (durationSeconds int, err error) {
	layout, err := readVideoLayout(file, uint64(fileSize))
	if err != nil {
		return 0, newDamagedFileError(err)
	}
	if math.Round(layout.durationSeconds) > maxVideoSeconds {
		return 0, apperror.New(apperror.TooLarge, "video_too_long", "the video exceeds %d seconds", maxVideoSeconds).
			WithParam("limit", maxVideoSeconds/60)
	}
	for _, box := range layout.erasedBoxes {
		const typeOffset = 4
		if _, err := file.WriteAt([]byte("free"), int64(box.Offset+typeOffset)); err != nil {
			return 0, err
		}
		if err := writeZeros(file, byteRange{box.Offset + box.HeaderSize, box.Size - box.HeaderSize}); err != nil {
			return 0, err
		}
	}
	return int(math.Round(layout.durationSeconds)), writeZeros(file, layout.erasedSamples...)
}

func readVideoLayout(reader io.ReadSeeker, fileSize uint64) (videoLayout, error) {
	var layout videoLayout
	_, err := mp4.ReadBoxStructure(reader, func(handle *mp4.ReadHandle) (any, error) {
		box := handle.BoxInfo
		if box.Size < box.HeaderSize || box.Size > fileSize-box.Offset {
			return nil, errors.New("a box extends beyond the end of the file")
		}
		return nil, layout.addBox(reader, handle)
	})
	if err != nil {
		return layout, err
	}
	if layout.mediaTrackCount == 0 {
		return layout, errors.New("the file has no video or audio track")
	}
	remainingBytes := fileSize
	for _, samples := range layout.erasedSamples {
		if samples.length > remainingBytes || samples.offset > fileSize-samples.length {
			return layout, errors.New("a data track extends beyond the end of the file")
		}
		remainingBytes -= samples.length
	}
	return layout, nil
}

func (l *videoLayout) addBox(reader io.ReadSeeker, handle *mp4.ReadHandle) error {
	box := handle.BoxInfo
	l.boxCount++
	switch depth := len(handle.Path); {
	case l.boxCount > maxBoxCount:
		return fmt.Errorf("the file has more than %d boxes", maxBoxCount)
	case box.Type == mp4.BoxTypeMoof():
		return errors.New("fragmented MP4 is not supported")
	case !slices.Contains(playbackBoxTypes, string(box.Type[:])):
		l.erasedBoxes = append(l.erasedBoxes, box)
	case box.Type == mp4.BoxTypeMoov() && box.Size > maxMovieBoxBytes:
		return errors.New("the moov box exceeds 4 MiB")
	case box.Type == mp4.BoxTypeMoov() && depth == 1, box.Type == mp4.BoxTypeMdia() && depth == 3:
		_, err := handle.Expand()
		return err
	case box.Type == mp4.BoxTypeTrak() && depth == 2:
		return l.addTrack(reader, handle)
	}
	return nil
}

func (l *videoLayout) addTrack(reader io.ReadSeeker, handle *mp4.ReadHandle) error {
	track, err := readTrack(reader, handle.BoxInfo)
	if err != nil {
		return err
	}
	if !track.isAudioOrVideo() {
		// Action cameras and dashcams record their position in data tracks.
		l.erasedBoxes = append(l.erasedBoxes, handle.BoxInfo)
		l.erasedSamples = append(l.erasedSamples, track.listChunks()...)
		return nil
	}
	l.mediaTrackCount++
	l.durationSeconds = max(l.durationSeconds, track.durationSeconds)
	_, err = handle.Expand()
	return err
}

var zeroBlock [32 << 10]byte

func writeZeros(file *os.File, ranges ...byteRange) error {
	for _, target := range ranges {
		for written := uint64(0); written < target.length; written += uint64(len(zeroBlock)) {
			block := zeroBlock[:min(target.length-written, uint64(len(zeroBlock)))]
			if _, err := file.WriteAt(block, int64(target.offset+written)); err != nil {
				return err
			}
		}
	}
	return nil
}
