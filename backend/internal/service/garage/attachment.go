package garage

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

const maxAttachmentCount = 30

// changeAttachments adds and removes documents by id, and reports whether the set changed.
func changeAttachments(tx *gorm.DB, entry model.ServiceEntry, addedIDs, removedIDs []uuid.UUID) (bool, error) {
	if len(addedIDs)+len(removedIDs) == 0 {
		return false, nil
	}
	attachments, err := database.FindAll[model.EntryAttachment](tx.Where("entry_id = ?", entry.ID), "attachments")
	if err != nil {
		return false, err
	}
	currentIDs := database.MapRows(attachments, func(attachment model.EntryAttachment) uuid.UUID { return attachment.DocumentID })
	finalIDs := lo.Union(lo.Without(currentIDs, removedIDs...), addedIDs)
	if lo.ElementsMatch(finalIDs, currentIDs) {
		return false, nil
	}
	return true, replaceAttachments(tx, entry, finalIDs)
}

func replaceAttachments(tx *gorm.DB, entry model.ServiceEntry, documentIDs []uuid.UUID) error {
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
	if err := tx.Delete(&model.EntryAttachment{}, "entry_id = ?", entry.ID).Error; err != nil {
		return fmt.Errorf("delete attachments of entry %s: %w", entry.ID, err)
	}
	return database.InsertRows(tx, database.MapRows(documentIDs, func(documentID uuid.UUID) model.EntryAttachment {
		return model.EntryAttachment{EntryID: entry.ID, DocumentID: documentID}
	}), "attachments")
}
