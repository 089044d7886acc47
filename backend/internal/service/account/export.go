package account

import (
	"context"
	"fmt"
	"io"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/historyfile"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/media"
)

const entryBatchSize = 1000

// WriteExport streams a ZIP of the records and files of user to output. After an error
// the ZIP has no central directory, so a truncated export cannot pass for a whole one.
func (s *Service) WriteExport(ctx context.Context, user model.User, output io.Writer) error {
	db := s.DB.WithContext(ctx)
	export := newArchive(output, s.Media.Storage, db.NowFunc())
	if err := writeRecords(db, export, user.ID); err != nil {
		return err
	}
	vehicles, err := database.FindAll[model.Vehicle](db.Where("owner_id = ?", user.ID).Order("created_at, id"), "vehicles")
	if err != nil {
		return err
	}
	for _, vehicle := range vehicles {
		if err := s.writeVehicle(ctx, export, vehicle, user.Language); err != nil {
			return fmt.Errorf("export vehicle %s: %w", vehicle.ID, err)
		}
	}
	if err := s.writeRemainingFiles(ctx, export, user.ID); err != nil {
		return err
	}
	return export.writer.Close()
}

func (s *Service) writeVehicle(ctx context.Context, export *archive, vehicle model.Vehicle, language api.Language) error {
	directory := export.reservePath("vehicles", vehicle.FormatTitle(), "")
	if err := s.writeHistory(ctx, export, directory, vehicle, language); err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	documents, err := database.FindAll[model.Document](db.Where("vehicle_id = ?", vehicle.ID).Order("created_at, id"), "documents")
	if err != nil {
		return err
	}
	for _, document := range documents {
		if err := export.copyMediaFile(directory+"/documents", document.Name, document.MediaKey); err != nil {
			return err
		}
	}
	photoKeys, err := garage.ListPhotoKeys(db, vehicle.ID)
	if err != nil {
		return err
	}
	return export.copyUnnamedFiles(directory+"/photos", photoKeys)
}

func (s *Service) writeHistory(ctx context.Context, export *archive, directory string, vehicle model.Vehicle, language api.Language) error {
	var entries []api.ServiceEntry
	request := database.PageRequest{Limit: new(entryBatchSize)}
	for {
		page, err := s.Garage.ListEntries(ctx, garage.Scope{UserID: vehicle.OwnerID, VehicleID: vehicle.ID}, "", request)
		if err != nil {
			return err
		}
		entries = append(entries, page.Items...)
		if page.NextCursor.IsNull() {
			break
		}
		request.Cursor = new(page.NextCursor.MustGet())
	}
	slices.Reverse(entries)

	file, err := export.createTextFile(directory + "/history.csv")
	if err != nil {
		return err
	}
	return historyfile.WriteCSV(file, entries, vehicle.MileageUnit, language)
}

// writeRemainingFiles adds listing photos, the portfolio and the registration document.
func (s *Service) writeRemainingFiles(ctx context.Context, export *archive, userID uuid.UUID) error {
	keys, err := database.FindAll[string](media.SelectOwnedFiles(s.DB.WithContext(ctx), userID).Select("key"), "files")
	if err != nil {
		return err
	}
	return export.copyUnnamedFiles("files", lo.Without(keys, export.copiedKeys...))
}
