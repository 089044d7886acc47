package seed

import (
	"context"
	"path"
	"slices"

	"github.com/samber/lo"
	"github.com/shopspring/decimal"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/garage"
)

const daysBetweenValuations = 610

type garageVehicle struct {
	Vehicle    api.VehicleCreate
	Photos     []string
	Valuations []decimal.Decimal
	Entries    []garageEntry
	Reminders  []struct {
		api.ReminderCreate
		DaysAhead int
	}
}

type garageEntry struct {
	api.ServiceEntryCreate
	DaysAgo     int
	Verified    bool
	Attachments []string
}

func (s *seeder) createGarage(ctx context.Context) {
	for _, car := range loadFile[[]garageVehicle]("garage.yaml") {
		car.Vehicle.PhotoKeys = new(database.MapRows(car.Photos, func(name string) string { return s.uploadArtwork(ctx, s.owner, name) }))
		scope := garage.Scope{UserID: s.owner.ID, VehicleID: lo.Must(s.Garage.CreateVehicle(ctx, s.owner.ID, car.Vehicle)).ID}
		s.createEntries(ctx, scope, s.workshops[0], car.Entries)
		for index, amount := range car.Valuations {
			lo.Must(s.Garage.CreateValuation(ctx, scope, api.ValuationCreate{
				Date:   getRelativeDate(-113 - daysBetweenValuations*(len(car.Valuations)-1-index)),
				Amount: amount, Currency: "EUR", Source: lo.Ternary(index == 0, api.ValuationSourceSale, api.ValuationSourceAppraisal),
			}))
		}
		for _, reminder := range car.Reminders {
			reminder.DueDate = new(getRelativeDate(reminder.DaysAhead))
			lo.Must(s.Garage.CreateReminder(ctx, scope, reminder.ReminderCreate))
		}
	}
}

// createEntries lets shop write the verified entries through a grant, and the owner the others.
func (s *seeder) createEntries(ctx context.Context, ownerScope garage.Scope, shop workshop, entries []garageEntry) {
	if slices.ContainsFunc(entries, func(entry garageEntry) bool { return entry.Verified }) {
		lo.Must(s.Access.CreateGrant(ctx, ownerScope.UserID, ownerScope.VehicleID, api.AccessGrantCreate{ProID: shop.proID, Scope: api.GrantScopeReadWrite}))
	}
	for _, entry := range entries {
		scope := garage.Scope{UserID: lo.Ternary(entry.Verified, shop.user.ID, ownerScope.UserID), VehicleID: ownerScope.VehicleID}
		entry.Date, entry.Currency = getRelativeDate(-entry.DaysAgo), new("EUR")
		entry.AttachmentIDs = new(database.MapRows(entry.Attachments, func(name string) api.ID {
			mediaKey := s.uploadArtwork(ctx, model.User{ID: scope.UserID}, name)
			return lo.Must(s.Garage.CreateDocument(ctx, scope, api.DocumentCreate{MediaKey: mediaKey, Name: entry.Title + path.Ext(name)})).ID
		}))
		lo.Must(s.Garage.CreateEntry(ctx, scope, entry.ServiceEntryCreate))
	}
}

func (s *seeder) createRecalls() {
	type sampleRecall struct {
		model.RecallModel
		Campaign model.RecallCampaign
	}
	for _, sample := range loadFile[[]sampleRecall]("recalls.yaml") {
		sample.CampaignNumber = sample.Campaign.CampaignNumber
		lo.Must0(s.tx.Create(&sample.Campaign).Error)
		lo.Must0(s.tx.Create(&sample.RecallModel).Error)
	}
}
