package garage

import (
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

const maxAttachmentCount = 30

// applyAttachmentPatch adds and removes documents by id, and reports whether the set changed.
func applyAttachmentPatch(tx *gorm.DB, edit recordEdit, entry model.ServiceEntry, patch api.ServiceEntryPatch) (bool, error) {
	attachments, err := database.FindAll[model.EntryAttachment](tx.Where("entry_id = ?", entry.ID), "attachments")
	if err != nil {
		return false, err
	}
	currentIDs := database.MapRows(attachments, func(attachment model.EntryAttachment) uuid.UUID { return attachment.DocumentID })
	finalIDs := editSet(edit, currentIDs, lo.FromPtr(patch.AddAttachmentIDs), lo.FromPtr(patch.RemoveAttachmentIDs))
	if slices.Equal(finalIDs, currentIDs) {
		return false, nil
	}
	if err := tx.Delete(&model.EntryAttachment{}, "entry_id = ?", entry.ID).Error; err != nil {
		return false, fmt.Errorf("delete attachments of entry %s: %w", entry.ID, err)
	}
	return true, insertAttachments(tx, entry, finalIDs)
}

func insertAttachments(tx *gorm.DB, entry model.ServiceEntry, documentIDs []uuid.UUID) error {
	if len(documentIDs) == 0 {
		return nil
	}
	if len(documentIDs) > maxAttachmentCount {
		return apperror.NewFieldLimitError("attachmentIds", "too_many", maxAttachmentCount)
	}
	documentCount, err := database.CountRows(tx.Model(&model.Document{}).Where("vehicle_id = ? AND id IN ?", entry.VehicleID, documentIDs), "documents")
	if err != nil {
		return err
	}
	if documentCount < len(documentIDs) {
		return apperror.NewFieldError("attachmentIds", "file_not_found")
	}
	return database.InsertRows(tx, database.MapRows(documentIDs, func(documentID uuid.UUID) model.EntryAttachment {
		return model.EntryAttachment{EntryID: entry.ID, DocumentID: documentID}
	}), "attachments")
}
