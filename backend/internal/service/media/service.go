package media

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"io"
	"os"

	"github.com/gabriel-vasile/mimetype"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

// Service stores and serves files.
type Service struct {
	DB         *gorm.DB
	Storage    *Storage
	QuotaBytes int64
}

// StoreFile sanitizes content and returns its key once the file is complete on disk.
func (s *Service) StoreFile(ctx context.Context, uploaderID uuid.UUID, content *io.SectionReader) (api.Media, error) {
	key, err := generateKey(content)
	if err != nil {
		return api.Media{}, err
	}
	if limit := lo.Ternary[int64](IsVideo(key), MaxVideoBytes, MaxDocumentBytes); content.Size() > limit {
		return api.Media{}, NewFileTooLargeError(limit)
	}

	// The row comes first, so that the purge finds the files of an interrupted upload.
	db := s.DB.WithContext(context.WithoutCancel(ctx))
	file := model.MediaFile{Key: key, UploaderID: &uploaderID, MIME: GetMIME(key), SizeBytes: content.Size(), LastReferencedAt: db.NowFunc()}
	if err := db.Transaction(func(tx *gorm.DB) error { return s.insertWithinQuota(tx, &file) }); err != nil {
		return api.Media{}, err
	}
	if err := s.writeContent(ctx, &file, content); err != nil {
		return api.Media{}, errors.Join(fmt.Errorf("store file %s: %w", key, err), s.Storage.deleteFiles(key), db.Delete(&file).Error)
	}
	stored, err := os.Stat(s.Storage.buildPath(key, originalWidth))
	if err != nil {
		return api.Media{}, err
	}
	file.SizeBytes = stored.Size()
	return api.Media{MediaKey: key, MIME: file.MIME, SizeBytes: file.SizeBytes}, database.UpdateRow(db, &file, "file")
}

// OpenFile opens the variant of key for width (0 for the original) if viewer may read it.
func (s *Service) OpenFile(ctx context.Context, viewer model.User, key string, width int) (*os.File, access.MediaRight, error) {
	right, err := access.CheckMediaRead(s.DB.WithContext(ctx), viewer, key)
	if err != nil {
		return nil, 0, err
	}
	file, err := os.Open(s.Storage.buildPath(key, width))
	return file, right, err
}

// generateKey returns a random key whose extension is that of the detected type.
func generateKey(content *io.SectionReader) (string, error) {
	detected, err := mimetype.DetectReader(rewindContent(content))
	if err != nil {
		return "", fmt.Errorf("detect file type: %w", err)
	}
	id := uuid.New()
	key := hex.EncodeToString(id[:]) + detected.Extension()
	if GetMIME(key) == "" {
		return "", apperror.New(apperror.UnsupportedType, "unsupported_file_type",
			"type %s is not PDF, JPEG, PNG, HEIC, MP4 or QuickTime", detected)
	}
	return key, nil
}

func (s *Service) insertWithinQuota(tx *gorm.DB, file *model.MediaFile) error {
	if err := database.LockKey(tx, "media:"+file.UploaderID.String()); err != nil {
		return err
	}
	usedBytes, err := database.FindOne[int64](
		tx.Raw("SELECT coalesce(sum(size_bytes), 0) FROM media_files WHERE uploader_id = ?", file.UploaderID), "media usage")
	if err != nil {
		return err
	}
	if usedBytes+file.SizeBytes > s.QuotaBytes {
		return apperror.New(apperror.TooLarge, "media_quota", "the limit of %d stored bytes per user is reached", s.QuotaBytes).
			WithParam("limit", s.QuotaBytes>>20)
	}
	return database.WrapError(tx.Create(file).Error, "create file row")
}

func (s *Service) writeContent(ctx context.Context, file *model.MediaFile, content *io.SectionReader) error {
	if isPhoto(file.Key) {
		return writePhoto(ctx, s.Storage, file.Key, content)
	}
	return s.Storage.writeFile(file.Key, originalWidth, func(output *os.File) error {
		if _, err := io.Copy(output, rewindContent(content)); err != nil || !IsVideo(file.Key) {
			return err
		}
		durationSeconds, err := sanitizeVideo(output, content.Size())
		file.DurationSeconds = &durationSeconds
		return err
	})
}
