package account

import (
	"archive/zip"
	"cmp"
	"fmt"
	"io"
	"path"
	"regexp"
	"strings"
	"time"

	"coachline.app/backend/internal/service/media"
)

// unsafeNamePattern matches path separators and the characters that Windows forbids in a file name.
var unsafeNamePattern = regexp.MustCompile(`[/\\:*?"<>|\p{Cc}]`)

// archive writes a ZIP whose paths are safe and unique, also on case-insensitive file systems.
type archive struct {
	writer     *zip.Writer
	storage    *media.Storage
	modifiedAt time.Time
	usedPaths  map[string]bool
	copiedKeys []string
}

func newArchive(output io.Writer, storage *media.Storage, modifiedAt time.Time) *archive {
	return &archive{writer: zip.NewWriter(output), storage: storage, modifiedAt: modifiedAt, usedPaths: map[string]bool{}}
}

// reservePath returns an unused path in directory for a name that the user typed.
func (a *archive) reservePath(directory, name, extension string) string {
	base := directory + "/" + cmp.Or(strings.Trim(unsafeNamePattern.ReplaceAllString(name, "_"), ". "), "_")
	candidate := base + extension
	for copyNumber := 2; a.usedPaths[strings.ToLower(candidate)]; copyNumber++ {
		candidate = fmt.Sprintf("%s (%d)%s", base, copyNumber, extension)
	}
	a.usedPaths[strings.ToLower(candidate)] = true
	return candidate
}

func (a *archive) createTextFile(filePath string) (io.Writer, error) {
	return a.writer.CreateHeader(&zip.FileHeader{Name: filePath, Method: zip.Deflate, Modified: a.modifiedAt})
}

// copyMediaFile stores the file of key as name, adding the key's extension if name lacks it.
func (a *archive) copyMediaFile(directory, name, key string) error {
	source, err := a.storage.OpenOriginal(key)
	if err != nil {
		return err
	}
	defer source.Close()

	extension := path.Ext(key)
	if typedExtension := path.Ext(name); strings.EqualFold(typedExtension, extension) {
		name, extension = strings.TrimSuffix(name, typedExtension), typedExtension
	}
	// Media files are already compressed.
	target, err := a.writer.CreateHeader(&zip.FileHeader{Name: a.reservePath(directory, name, extension), Method: zip.Store, Modified: a.modifiedAt})
	if err != nil {
		return err
	}
	a.copiedKeys = append(a.copiedKeys, key)
	_, err = io.Copy(target, source)
	return err
}

// copyUnnamedFiles stores files under their keys, by which the JSON records refer to them.
func (a *archive) copyUnnamedFiles(directory string, keys []string) error {
	for _, key := range keys {
		if err := a.copyMediaFile(directory, key, key); err != nil {
			return err
		}
	}
	return nil
}
