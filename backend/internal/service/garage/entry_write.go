package garage

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/professional"
)

// CreateEntry adds a service entry. It is verified when a PRO writes it through a grant.
func (s *Service) CreateEntry(ctx context.Context, scope Scope, body api.ServiceEntryCreate) (api.ServiceEntry, error) {
	entry := buildEntry(scope, body)
	err := s.writeRecords(ctx, scope, access.AddEntries, func(tx *gorm.DB, vehicle access.Vehicle) error {
		creator := database.Columns{"vehicle_id": scope.VehicleID, "created_by": scope.UserID}
		return database.CreateOnce[model.ServiceEntry](tx, entry.ID, creator, func() error {
			return insertEntry(tx, vehicle, entry, lo.FromPtr(body.AttachmentIDs))
		})
	})
	if err != nil {
		return api.ServiceEntry{}, err
	}
	return s.GetEntry(ctx, scope, entry.ID)
}

// UpdateEntry applies patch with last-write-wins per field. Any change by the owner
// clears the verified flag.
func (s *Service) UpdateEntry(ctx context.Context, scope Scope, entryID uuid.UUID, patch api.ServiceEntryPatch) (api.ServiceEntry, error) {
	err := s.writeRecords(ctx, scope, access.AddEntries, func(tx *gorm.DB, vehicle access.Vehicle) error {
		previous, err := findRecord[model.ServiceEntry](tx, scope, entryID)
		if err != nil {
			return err
		}
		isOwner := vehicle.GranteeID == nil
		edit := s.startEdit(&previous.FieldTimestamps, patch.EditedAt, patch.SentAt)
		entry := applyEntryPatch(edit, previous, patch, isOwner)
		err = cmp.Or(vehicle.CheckEntryEdit(previous), validateEntry(entry, tx.NowFunc()), checkLinkedPro(tx, entry.ProID, previous.ProID))
		if err != nil {
			return err
		}
		hasAttachmentChange, err := applyAttachmentPatch(tx, edit, entry, patch)
		if err != nil {
			return err
		}
		hasFieldChange := getEntryContent(entry) != getEntryContent(previous) || lo.FromPtr(entry.ProID) != lo.FromPtr(previous.ProID)
		if isOwner && (hasFieldChange || hasAttachmentChange) {
			entry.Verified, entry.VerifiedVehicle = false, nil
		}
		if err := database.UpdateRow(tx, &entry, "entry"); err != nil {
			return err
		}
		return publishGranteeWrite(tx, vehicle, api.EventTypeEntryUpdated, entryID)
	})
	if err != nil {
		return api.ServiceEntry{}, err
	}
	return s.GetEntry(ctx, scope, entryID)
}

// DeleteEntry deletes entryID. Its attachments remain documents of the vehicle.
func (s *Service) DeleteEntry(ctx context.Context, scope Scope, entryID uuid.UUID) error {
	return deleteRecord[model.ServiceEntry](ctx, s, scope, entryID)
}

func buildEntry(scope Scope, body api.ServiceEntryCreate) model.ServiceEntry {
	return model.ServiceEntry{
		ID:          database.ResolveID(body.ID),
		VehicleID:   scope.VehicleID,
		Date:        body.Date.Time,
		Mileage:     body.Mileage,
		Title:       strings.TrimSpace(body.Title),
		Description: strings.TrimSpace(lo.FromPtr(body.Description)),
		Cost:        body.Cost,
		Currency:    body.Currency,
		ProID:       body.ProID,
		CreatedBy:   &scope.UserID,
	}
}

func insertEntry(tx *gorm.DB, vehicle access.Vehicle, entry model.ServiceEntry, attachmentIDs []uuid.UUID) error {
	if vehicle.GranteeID != nil {
		entry.ProID, entry.Verified, entry.VerifiedVehicle = vehicle.GranteeID, true, new(vehicle.GetIdentity())
	}
	if err := cmp.Or(checkEntryCapacity(vehicle, 1), validateEntry(entry, tx.NowFunc()), checkLinkedPro(tx, entry.ProID, nil)); err != nil {
		return err
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("create entry %s: %w", entry.ID, err)
	}
	if err := insertAttachments(tx, entry, attachmentIDs); err != nil {
		return err
	}
	return publishGranteeWrite(tx, vehicle, api.EventTypeEntryCreated, entry.ID)
}

func applyEntryPatch(edit recordEdit, entry model.ServiceEntry, patch api.ServiceEntryPatch, isOwner bool) model.ServiceEntry {
	setField(edit, "date", &entry.Date, api.UnwrapDate(patch.Date))
	setField(edit, "mileage", &entry.Mileage, input.UnwrapNullable(patch.Mileage))
	setField(edit, "title", &entry.Title, input.TrimText(patch.Title))
	setField(edit, "description", &entry.Description, input.TrimText(patch.Description))
	setField(edit, "cost", &entry.Cost, input.UnwrapNullable(patch.Cost))
	setField(edit, "currency", &entry.Currency, input.UnwrapNullable(patch.Currency))
	if isOwner {
		setField(edit, "proId", &entry.ProID, input.UnwrapNullable(patch.ProID))
	}
	return entry
}

// entryContent is the comparable form of what an entry states.
type entryContent struct {
	date, title, description, cost string
	mileage                        int
}

func getEntryContent(entry model.ServiceEntry) entryContent {
	content := entryContent{
		date: entry.Date.Format("2006-01-02"), title: entry.Title, description: entry.Description, mileage: lo.FromPtrOr(entry.Mileage, -1),
	}
	if entry.Cost != nil {
		content.cost = entry.Cost.String() + lo.FromPtr(entry.Currency)
	}
	return content
}

func checkEntryCapacity(vehicle access.Vehicle, addedCount int) error {
	if vehicle.EntryCount+addedCount > maxEntryCount {
		return apperror.NewLimitError("entry_limit", maxEntryCount)
	}
	return nil
}

// checkLinkedPro requires a newly linked PRO to be verified.
func checkLinkedPro(tx *gorm.DB, proID, previousProID *uuid.UUID) error {
	if proID == nil || previousProID != nil && *proID == *previousProID {
		return nil
	}
	_, err := professional.FindVerified(tx, *proID)
	if apperror.IsKind(err, apperror.NotFound) {
		return apperror.NewFieldError("proId", "pro_unavailable")
	}
	return err
}

// publishGranteeWrite tells the owner about an entry that a PRO wrote.
func publishGranteeWrite(tx *gorm.DB, vehicle access.Vehicle, eventType api.EventType, entryID uuid.UUID) error {
	if vehicle.GranteeID == nil {
		return nil
	}
	return realtime.PublishEvent(tx, api.RealtimeEvent{Type: eventType, ID: &entryID, VehicleID: &vehicle.ID}, realtime.NewUserTopic(vehicle.OwnerID))
}
