package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"time"

	"github.com/google/renameio/v2"
)

const (
	originalWidth = 0
	directoryMode = 0o750
)

// Storage keeps files on disk, in subdirectories named after the key's first two characters.
type Storage struct {
	directory          string
	temporaryDirectory string
}

// NewStorage creates mediaDirectory if it is missing.
func NewStorage(mediaDirectory string) (*Storage, error) {
	storage := &Storage{directory: mediaDirectory, temporaryDirectory: filepath.Join(mediaDirectory, "tmp")}
	if err := os.MkdirAll(storage.temporaryDirectory, directoryMode); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIR: %w", err)
	}
	return storage, nil
}

// OpenOriginal opens the full-size file of key.
func (s *Storage) OpenOriginal(key string) (*os.File, error) {
	return os.Open(s.buildPath(key, originalWidth))
}

func (s *Storage) buildPath(key string, width int) string {
	name := key
	if width != originalWidth && isPhoto(key) {
		name = fmt.Sprintf("w%d-%s", width, key)
	}
	return filepath.Join(s.directory, key[:2], name)
}

// writeFile lets write fill a temporary file, then syncs and renames it, so that the
// final path never holds a partial file.
func (s *Storage) writeFile(key string, width int, write func(file *os.File) error) (err error) {
	path := s.buildPath(key, width)
	if err := os.MkdirAll(filepath.Dir(path), directoryMode); err != nil {
		return err
	}
	pending, err := renameio.NewPendingFile(path, renameio.WithTempDir(s.temporaryDirectory))
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, pending.Cleanup()) }()

	if err := write(pending.File); err != nil {
		return err
	}
	if err := pending.CloseAtomicallyReplace(); err != nil {
		return err
	}
	return syncDirectory(filepath.Dir(path))
}

// deleteFiles removes key and its variants. A missing file is not an error.
func (s *Storage) deleteFiles(key string) error {
	for _, width := range append([]int{originalWidth}, variantWidths...) {
		if err := os.Remove(s.buildPath(key, width)); err != nil && !errors.Is(err, fs.ErrNotExist) {
			return err
		}
	}
	return nil
}

// deleteTemporaryFiles removes what interrupted uploads left before cutoff.
func (s *Storage) deleteTemporaryFiles(cutoff time.Time) error {
	entries, err := os.ReadDir(s.temporaryDirectory)
	for _, entry := range entries {
		if info, infoErr := entry.Info(); infoErr == nil && info.ModTime().Before(cutoff) {
			err = errors.Join(err, os.Remove(filepath.Join(s.temporaryDirectory, entry.Name())))
		}
	}
	return err
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

// rewindContent returns a reader of content from its first byte.
func rewindContent(content *io.SectionReader) io.Reader {
	return io.NewSectionReader(content, 0, content.Size())
}
