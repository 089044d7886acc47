package garage

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

type entryRow struct {
	model.ServiceEntry
	// ProName is nil unless the linked PRO is verified.
	ProName *string
}

type attachmentRow struct {
	api.Document
	EntryID uuid.UUID
}

var entryKeyset = database.Keyset[entryRow]{
	Columns:   []string{"date", "created_at", "id"},
	GetValues: func(row entryRow) []any { return []any{row.Date, row.CreatedAt, row.ID} },
}

// ListEntries returns the entries that contain every word of searchText, newest first.
func (s *Service) ListEntries(ctx context.Context, scope Scope, searchText string, request database.PageRequest) (api.ServiceEntryPage, error) {
	query, err := s.readRecords(ctx, scope, access.ReadShared)
	if err != nil {
		return api.ServiceEntryPage{}, err
	}
	for word := range strings.FieldsSeq(searchText) {
		query = query.Where("unaccent(title || ' ' || description) ILIKE unaccent(?)", database.BuildContainsPattern(word))
	}
	page, err := entryKeyset.FindPage(selectEntries(query), request)
	if err != nil {
		return api.ServiceEntryPage{}, err
	}
	entries, err := buildEntryResponses(s.DB.WithContext(ctx), page.Rows)
	return api.ServiceEntryPage{Items: entries, NextCursor: page.NextCursor}, err
}

// GetEntry returns entryID with its attachments.
func (s *Service) GetEntry(ctx context.Context, scope Scope, entryID uuid.UUID) (api.ServiceEntry, error) {
	query, err := s.readRecords(ctx, scope, access.ReadShared)
	if err != nil {
		return api.ServiceEntry{}, err
	}
	row, err := database.FindOne[entryRow](selectEntries(query).Where("id = ?", entryID), "entry")
	if err != nil {
		return api.ServiceEntry{}, err
	}
	entries, err := buildEntryResponses(s.DB.WithContext(ctx), []entryRow{row})
	return lo.FirstOrEmpty(entries), err
}

// ListPublicEntries returns the part of the history of vehicleID that a listing may show.
func ListPublicEntries(db *gorm.DB, vehicleID uuid.UUID, request database.PageRequest) (api.PublicEntryPage, error) {
	vehicle, err := database.FindOne[model.Vehicle](db.Select("mileage_unit").Where("id = ?", vehicleID), "vehicle")
	if err != nil {
		return api.PublicEntryPage{}, err
	}
	page, err := entryKeyset.FindPage(selectEntries(db).Where("vehicle_id = ?", vehicleID), request)
	return api.PublicEntryPage{NextCursor: page.NextCursor, Items: database.MapRows(page.Rows, func(row entryRow) api.PublicEntry {
		return api.PublicEntry{
			ID: row.ID, Date: api.CalendarDate{Time: row.Date}, Mileage: row.Mileage, MileageUnit: vehicle.MileageUnit, Title: row.Title,
			Verified: row.Verified, VerifiedVehicle: row.VerifiedVehicle,
			ProID: lo.Ternary(row.Verified, row.getVisibleProID(), nil), ProName: lo.Ternary(row.Verified, row.ProName, nil),
		}
	})}, err
}

func selectEntries(db *gorm.DB) *gorm.DB {
	return db.Table("service_entries").
		Select("*, (SELECT business_name FROM pro_profiles WHERE id = pro_id AND status = 'verified') AS pro_name")
}

func (r entryRow) getVisibleProID() *uuid.UUID {
	return lo.Ternary(r.ProName != nil, r.ProID, nil)
}

// buildEntryResponses loads the attachments of all rows in one query.
func buildEntryResponses(db *gorm.DB, rows []entryRow) ([]api.ServiceEntry, error) {
	entryIDs := database.MapRows(rows, func(row entryRow) uuid.UUID { return row.ID })
	attachments, err := database.FindAll[attachmentRow](db.Table("entry_attachments").
		Select("entry_id, documents.*").
		Joins("JOIN (?) AS documents ON documents.id = document_id", selectDocuments(db)).
		Where("entry_id = ANY(?)", pq.Array(entryIDs)).
		Order("uploaded_at, id"), "attachments")
	documentsByEntry := lo.GroupByMap(attachments, func(row attachmentRow) (uuid.UUID, api.Document) { return row.EntryID, row.Document })

	return database.MapRows(rows, func(row entryRow) api.ServiceEntry {
		documents := lo.CoalesceSliceOrEmpty(documentsByEntry[row.ID])
		return api.ServiceEntry{
			ID:              row.ID,
			VehicleID:       row.VehicleID,
			Date:            api.CalendarDate{Time: row.Date},
			Mileage:         row.Mileage,
			Title:           row.Title,
			Description:     row.Description,
			Cost:            row.Cost,
			Currency:        row.Currency,
			ProID:           row.getVisibleProID(),
			ProName:         row.ProName,
			CreatedBy:       row.CreatedBy,
			Verified:        row.Verified,
			VerifiedVehicle: row.VerifiedVehicle,
			Attachments:     documents,
			AttachmentIDs:   database.MapRows(documents, func(document api.Document) uuid.UUID { return document.ID }),
			CreatedAt:       row.CreatedAt,
		}
	}), err
}
