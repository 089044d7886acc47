package media

import (
	"io"

	"github.com/abema/go-mp4"
)

// track holds the handler, duration and sample tables of one trak box.
type track struct {
	handlerType     string
	durationSeconds float64
	chunkOffsets    []uint64
	chunkRuns       []mp4.StscEntry
	sampleSizes     mp4.Stsz
}

func readTrack(reader io.ReadSeeker, trak mp4.BoxInfo) (track, error) {
	paths := []mp4.BoxPath{{mp4.BoxTypeMdia(), mp4.BoxTypeHdlr()}, {mp4.BoxTypeMdia(), mp4.BoxTypeMdhd()}}
	for _, table := range []mp4.BoxType{mp4.BoxTypeStco(), mp4.BoxTypeCo64(), mp4.BoxTypeStsc(), mp4.BoxTypeStsz()} {
		paths = append(paths, mp4.BoxPath{mp4.BoxTypeMdia(), mp4.BoxTypeMinf(), mp4.BoxTypeStbl(), table})
	}
	boxes, err := mp4.ExtractBoxesWithPayload(reader, &trak, paths)

	var result track
	for _, box := range boxes {
		switch payload := box.Payload.(type) {
		case *mp4.Hdlr:
			result.handlerType = string(payload.HandlerType[:])
		case *mp4.Mdhd:
			result.durationSeconds = float64(payload.GetDuration()) / float64(max(payload.Timescale, 1))
		case *mp4.Stco:
			for _, offset := range payload.ChunkOffset {
				result.chunkOffsets = append(result.chunkOffsets, uint64(offset))
			}
		case *mp4.Co64:
			result.chunkOffsets = payload.ChunkOffset
		case *mp4.Stsc:
			result.chunkRuns = payload.Entries
		case *mp4.Stsz:
			result.sampleSizes = *payload
		}
	}
	return result, err
}

func (t track) isAudioOrVideo() bool {
	return t.handlerType == "vide" || t.handlerType == "soun"
}

// listChunks returns the byte range of each chunk of samples.
func (t track) listChunks() []byteRange {
	var chunks []byteRange
	var samplesPerChunk int
	runs, sizes := t.chunkRuns, t.sampleSizes.EntrySize
	for chunkIndex, offset := range t.chunkOffsets {
		// FirstChunk is 1-based.
		for len(runs) > 0 && int(runs[0].FirstChunk) <= chunkIndex+1 {
			samplesPerChunk, runs = int(runs[0].SamplesPerChunk), runs[1:]
		}
		// Either SampleSize applies to every sample, or it is 0 and sizes has one entry each.
		length := uint64(samplesPerChunk) * uint64(t.sampleSizes.SampleSize)
		sizeCount := min(samplesPerChunk, len(sizes))
		for _, size := range sizes[:sizeCount] {
			length += uint64(size)
		}
		sizes = sizes[sizeCount:]
		chunks = append(chunks, byteRange{offset, length})
	}
	return chunks
}
