// Package media validates, sanitizes, stores and serves uploaded files.
package media

import (
	"path"
	"slices"

	"coachline.app/backend/internal/apperror"
)

// Size limits of an upload.
const (
	MaxDocumentBytes = 20 << 20
	MaxVideoBytes    = 100 << 20
)

// The MIME types that each kind of record may reference. HEIC is stored with its
// metadata, so it is never allowed as a photo.
var (
	PhotoMIMEs    = []string{"image/jpeg", "image/png"}
	VideoMIMEs    = []string{"video/mp4", "video/quicktime"}
	DocumentMIMEs = []string{"image/jpeg", "image/png", "image/heic", "application/pdf"}
)

var mimeByExtension = map[string]string{
	".jpg":  "image/jpeg",
	".png":  "image/png",
	".heic": "image/heic",
	".heif": "image/heic",
	".pdf":  "application/pdf",
	".mp4":  "video/mp4",
	".m4v":  "video/mp4",
	".mov":  "video/quicktime",
}

// GetMIME returns the MIME type of a media key, or "" for an unsupported extension.
func GetMIME(key string) string {
	return mimeByExtension[path.Ext(key)]
}

// IsVideo reports whether key names a video.
func IsVideo(key string) bool {
	return slices.Contains(VideoMIMEs, GetMIME(key))
}

func isPhoto(key string) bool {
	return slices.Contains(PhotoMIMEs, GetMIME(key))
}

// NewFileTooLargeError reports a file above limitBytes.
func NewFileTooLargeError(limitBytes int64) error {
	limitMiB := limitBytes >> 20
	return apperror.New(apperror.TooLarge, "file_too_large", "the file exceeds %d MiB", limitMiB).WithParam("limit", limitMiB)
}

func newDamagedFileError(cause error) error {
	return apperror.New(apperror.UnsupportedType, "file_damaged", "the file cannot be decoded: %s", cause)
}
