package garage

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/media"
)

var documentKeyset = database.Keyset[api.Document]{
	Columns:   []string{"documents.created_at", "id"},
	GetValues: func(row api.Document) []any { return []any{row.UploadedAt, row.ID} },
}

// ListDocuments returns the vehicle's documents, newest first.
func (s *Service) ListDocuments(ctx context.Context, scope Scope, request database.PageRequest) (api.DocumentPage, error) {
	query, err := s.readRecords(ctx, scope, access.ReadShared)
	if err != nil {
		return api.DocumentPage{}, err
	}
	page, err := documentKeyset.FindPage(selectDocuments(query), request)
	return api.DocumentPage{Items: page.Rows, NextCursor: page.NextCursor}, err
}

// GetDocument returns documentID.
func (s *Service) GetDocument(ctx context.Context, scope Scope, documentID uuid.UUID) (api.Document, error) {
	query, err := s.readRecords(ctx, scope, access.ReadShared)
	if err != nil {
		return api.Document{}, err
	}
	return database.FindOne[api.Document](selectDocuments(query).Where("id = ?", documentID), "document")
}

// CreateDocument adds an uploaded file to the vehicle.
func (s *Service) CreateDocument(ctx context.Context, scope Scope, body api.DocumentCreate) (api.Document, error) {
	document := model.Document{
		ID: database.ResolveID(body.ID), VehicleID: scope.VehicleID, MediaKey: body.MediaKey,
		Name: strings.TrimSpace(body.Name), CreatedBy: &scope.UserID,
	}
	err := s.writeRecords(ctx, scope, access.AddEntries, func(tx *gorm.DB, _ access.Vehicle) error {
		creator := database.Columns{"vehicle_id": scope.VehicleID, "created_by": scope.UserID}
		return database.CreateOnce[model.Document](tx, document.ID, creator, func() error {
			if err := access.CheckMediaReference(tx, scope.UserID, "mediaKey", []string{body.MediaKey}, media.DocumentMIMEs); err != nil {
				return err
			}
			return database.WrapError(tx.Create(&document).Error, "create document")
		})
	})
	if err != nil {
		return api.Document{}, err
	}
	return s.GetDocument(ctx, scope, document.ID)
}

// UpdateDocument renames documentID.
func (s *Service) UpdateDocument(ctx context.Context, scope Scope, documentID uuid.UUID, patch api.DocumentPatch) (api.Document, error) {
	_, err := updateRecord(ctx, s, scope, documentID, func(document *model.Document) error {
		edit := s.startEdit(&document.FieldTimestamps, patch.EditedAt, patch.SentAt)
		setField(edit, "name", &document.Name, input.TrimText(patch.Name))
		return nil
	})
	if err != nil {
		return api.Document{}, err
	}
	return s.GetDocument(ctx, scope, documentID)
}

// DeleteDocument deletes documentID and detaches it from entries. That is an edit by the
// owner, so those entries lose their verified flag.
func (s *Service) DeleteDocument(ctx context.Context, scope Scope, documentID uuid.UUID) error {
	return s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, _ access.Vehicle) error {
		err := tx.Exec(`
			UPDATE service_entries SET verified = false, verified_vehicle = NULL
			WHERE vehicle_id = ? AND verified AND id IN (SELECT entry_id FROM entry_attachments WHERE document_id = ?)`,
			scope.VehicleID, documentID).Error
		if err != nil {
			return fmt.Errorf("clear verified flags for document %s: %w", documentID, err)
		}
		return database.DeleteWithTombstone[model.Document](tx, documentID, database.Columns{"vehicle_id": scope.VehicleID}, "document")
	})
}

func selectDocuments(db *gorm.DB) *gorm.DB {
	return db.Table("documents").
		Select("id, vehicle_id, media_key, name, mime, size_bytes, documents.created_at AS uploaded_at").
		Joins("JOIN media_files ON key = media_key")
}
