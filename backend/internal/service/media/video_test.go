package media

import (
	"bytes"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"coachline.app/backend/internal/testutil/testmedia"
)

func TestReadVideoLayout_RejectsUnsupportedStructure(t *testing.T) {
	t.Parallel()
	video := testmedia.BuildMP4(1)

	for expectedError, content := range map[string][]byte{
		"fragmented":     slices.Concat(video, testmedia.BuildBox("moof")),
		"boxes":          slices.Concat(video, bytes.Repeat(testmedia.BuildBox("free"), maxBoxCount)),
		"no video":       testmedia.BuildBox("moov"),
		"beyond the end": video[:len(video)-1],
	} {
		_, err := readVideoLayout(bytes.NewReader(content), uint64(len(content)))

		assert.ErrorContains(t, err, expectedError)
	}
}

func FuzzReadVideoLayout(f *testing.F) {
	f.Add(testmedia.BuildMP4(1))
	f.Add(testmedia.BuildHEIC())

	f.Fuzz(func(t *testing.T, content []byte) {
		fileSize := uint64(len(content))
		layout, err := readVideoLayout(bytes.NewReader(content), fileSize)
		if err != nil {
			return
		}
		for _, box := range layout.erasedBoxes {
			assert.LessOrEqual(t, box.Offset+box.Size, fileSize)
		}
		for _, samples := range layout.erasedSamples {
			assert.LessOrEqual(t, samples.offset+samples.length, fileSize)
		}
	})
}
