package garage

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

var valuationKeyset = database.Keyset[model.Valuation]{
	Columns:   []string{"date", "created_at", "id"},
	GetValues: func(row model.Valuation) []any { return []any{row.Date, row.CreatedAt, row.ID} },
}

// ListOwnValuations returns the valuations of all vehicles of ownerID, newest first.
func (s *Service) ListOwnValuations(ctx context.Context, ownerID uuid.UUID, request database.PageRequest) (api.ValuationPage, error) {
	return findValuationPage(s.DB.WithContext(ctx).Where(belongsToOwner, ownerID), request)
}

// ListValuations returns the vehicle's valuations, newest first.
func (s *Service) ListValuations(ctx context.Context, scope Scope, request database.PageRequest) (api.ValuationPage, error) {
	query, err := s.readRecords(ctx, scope, access.ReadPrivate)
	if err != nil {
		return api.ValuationPage{}, err
	}
	return findValuationPage(query, request)
}

// GetValuation returns valuationID.
func (s *Service) GetValuation(ctx context.Context, scope Scope, valuationID uuid.UUID) (api.Valuation, error) {
	query, err := s.readRecords(ctx, scope, access.ReadPrivate)
	if err != nil {
		return api.Valuation{}, err
	}
	valuation, err := database.FindOne[model.Valuation](query.Where("id = ?", valuationID), "valuation")
	return buildValuationResponse(valuation), err
}

// CreateValuation adds a valuation to the vehicle.
func (s *Service) CreateValuation(ctx context.Context, scope Scope, body api.ValuationCreate) (api.Valuation, error) {
	valuation := model.Valuation{
		ID: database.ResolveID(body.ID), VehicleID: scope.VehicleID,
		Date: body.Date.Time, Amount: body.Amount, Currency: body.Currency, Source: body.Source,
	}
	if err := validateValuation(valuation, s.DB.NowFunc()); err != nil {
		return api.Valuation{}, err
	}
	if err := createRecord(ctx, s, scope, valuation.ID, valuation); err != nil {
		return api.Valuation{}, err
	}
	return s.GetValuation(ctx, scope, valuation.ID)
}

// UpdateValuation applies patch with last-write-wins per field.
func (s *Service) UpdateValuation(ctx context.Context, scope Scope, valuationID uuid.UUID, patch api.ValuationPatch) (api.Valuation, error) {
	valuation, err := updateRecord(ctx, s, scope, valuationID, func(valuation *model.Valuation) error {
		edit := s.startEdit(&valuation.FieldTimestamps, patch.EditedAt, patch.SentAt)
		setField(edit, "date", &valuation.Date, api.UnwrapDate(patch.Date))
		setField(edit, "amount", &valuation.Amount, patch.Amount)
		setField(edit, "currency", &valuation.Currency, patch.Currency)
		setField(edit, "source", &valuation.Source, patch.Source)
		return validateValuation(*valuation, s.DB.NowFunc())
	})
	return buildValuationResponse(valuation), err
}

// DeleteValuation deletes valuationID.
func (s *Service) DeleteValuation(ctx context.Context, scope Scope, valuationID uuid.UUID) error {
	return deleteRecord[model.Valuation](ctx, s, scope, valuationID)
}

func findValuationPage(query *gorm.DB, request database.PageRequest) (api.ValuationPage, error) {
	page, err := valuationKeyset.FindPage(query, request)
	return api.ValuationPage{Items: database.MapRows(page.Rows, buildValuationResponse), NextCursor: page.NextCursor}, err
}

func buildValuationResponse(row model.Valuation) api.Valuation {
	return api.Valuation{
		ID: row.ID, VehicleID: row.VehicleID, Date: api.CalendarDate{Time: row.Date},
		Amount: row.Amount, Currency: row.Currency, Source: row.Source, CreatedAt: row.CreatedAt,
	}
}
