package garage

import (
	"context"
	"io"
	"time"

	"github.com/samber/lo"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/historyfile"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

const previewSize = 50

// runningImports bounds the memory and processor time of all imports in this process.
var runningImports = semaphore.NewWeighted(2)

// ImportEntries adds the rows of a CSV or .xlsx file that the history does not have yet,
// all or none. With params.DryRun it only reports what it would do.
func (s *Service) ImportEntries(ctx context.Context, scope Scope, content io.Reader, params api.ImportServiceEntriesParams) (api.EntryImport, error) {
	db := s.DB.WithContext(ctx)
	vehicle, err := access.FindVehicle(db, scope.UserID, scope.VehicleID, access.Manage)
	if err != nil {
		return api.EntryImport{}, err
	}
	if err := runningImports.Acquire(ctx, 1); err != nil {
		return api.EntryImport{}, err
	}
	defer runningImports.Release(1)
	result, err := historyfile.Parse(content, historyfile.Options{
		ImportServiceEntriesParams: params, TargetUnit: vehicle.MileageUnit, LatestDate: db.NowFunc().Add(maxUTCOffset),
	})
	if err != nil {
		return api.EntryImport{}, err
	}

	if lo.FromPtr(params.DryRun) {
		err = removeDuplicates(db, scope, vehicle, &result)
	} else {
		err = s.commitImport(ctx, scope, &result)
	}
	result.NewCount, result.Entries = len(result.Entries), lo.Slice(result.Entries, 0, previewSize)
	result.ErrorCount, result.Errors = len(result.Errors), lo.Slice(result.Errors, 0, previewSize)
	return result, err
}

func (s *Service) commitImport(ctx context.Context, scope Scope, result *api.EntryImport) error {
	if question, isOpen := lo.First(result.Questions); isOpen {
		return apperror.New(apperror.Invalid, "import_incomplete", "parameter %s is required to read %q", question.Parameter, question.Example)
	}
	if rowError, hasError := lo.First(result.Errors); hasError {
		return apperror.New(apperror.Invalid, "import_incomplete", "line %d, column %q: %s %q", rowError.Line, rowError.Column, rowError.Code, rowError.Value)
	}
	return s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, vehicle access.Vehicle) error {
		if err := removeDuplicates(tx, scope, vehicle, result); err != nil {
			return err
		}
		now := tx.NowFunc()
		return database.InsertRows(tx, lo.Map(result.Entries, func(body api.ServiceEntryCreate, index int) model.ServiceEntry {
			entry := buildEntry(scope, body)
			// Entries of one date are ordered by CreatedAt, so keep the file's order.
			entry.CreatedAt = now.Add(time.Duration(index) * time.Microsecond)
			return entry
		}), "imported entries")
	})
}

// removeDuplicates drops one row of result per stored entry with the same content, so
// that identical rows within a file are all imported, once.
func removeDuplicates(db *gorm.DB, scope Scope, vehicle access.Vehicle, result *api.EntryImport) error {
	stored, err := database.FindAll[model.ServiceEntry](db.Where("vehicle_id = ?", scope.VehicleID), "entries")
	if err != nil {
		return err
	}
	storedCounts := lo.CountValuesBy(stored, getEntryContent)
	rowCount := len(result.Entries)
	result.Entries = lo.Filter(result.Entries, func(body api.ServiceEntryCreate, _ int) bool {
		content := getEntryContent(buildEntry(scope, body))
		storedCounts[content]--
		return storedCounts[content] < 0
	})
	result.DuplicateCount = rowCount - len(result.Entries)
	return checkEntryCapacity(vehicle, len(result.Entries))
}
