package seed

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/garage"
)

// Indexes into listings.yaml and workshops.yaml.
const (
	discussedListingIndex  = 2
	reportedListingIndex   = 8
	verifyingWorkshopIndex = 21
)

var historyTitles = []string{"Annual service", "Brakes overhauled", "New clutch", "Cooling system flushed", "Ignition renewed", "Underbody protected"}

type marketListing struct {
	Workshop   int
	Enthusiast api.Language
	Text       string
	Photos     []string
	Vehicle    *api.VehicleCreate
	Listing    api.ListingInput
}

func (s *seeder) createMarket(ctx context.Context) {
	listings := lo.Map(loadFile[[]marketListing]("listings.yaml"), func(item marketListing, index int) api.Listing {
		s.age = time.Duration(2+index*30) * time.Hour
		return s.createListing(ctx, item)
	})

	discussed := listings[discussedListingIndex]
	s.age = 3 * time.Hour
	conversation := lo.Must(s.Messaging.StartConversation(ctx, s.owner.ID, api.ConversationCreate{
		ListingID: discussed.ID, Text: s.texts["messageQuestion"][s.owner.Language],
	}))
	s.age = time.Hour
	lo.Must(s.Messaging.SendMessage(ctx, discussed.Seller.ID, conversation.ID, api.MessageCreate{Text: s.texts["messageAnswer"][api.LanguageDe]}))
	lo.Must0(s.Moderation.CreateReport(ctx, s.enthusiasts[0].ID, api.ReportCreate{
		TargetType: api.ReportTargetTypeListing, TargetID: listings[reportedListingIndex].ID, Reason: "These photos also appear in another listing.",
	}))
}

func (s *seeder) createListing(ctx context.Context, item marketListing) api.Listing {
	seller := lo.FindOrElse(s.enthusiasts, s.workshops[item.Workshop].user, func(user model.User) bool { return user.Language == item.Enthusiast })
	item.Listing.Description = new(s.texts[item.Text][seller.Language])
	item.Listing.PhotoKeys = new(database.MapRows(item.Photos, func(name string) string { return s.shareArtwork(ctx, seller, name) }))
	if item.Vehicle != nil {
		item.Vehicle.PhotoKeys = item.Listing.PhotoKeys
		item.Listing.VehicleID = new(s.createListedVehicle(ctx, seller, *item.Vehicle))
	}
	return lo.Must(s.Marketplace.CreateListing(ctx, seller, item.Listing))
}

func (s *seeder) createListedVehicle(ctx context.Context, seller model.User, vehicle api.VehicleCreate) uuid.UUID {
	scope := garage.Scope{UserID: seller.ID, VehicleID: lo.Must(s.Garage.CreateVehicle(ctx, seller.ID, vehicle)).ID}
	titles := historyTitles[:len(historyTitles)-vehicle.Year%3]
	s.createEntries(ctx, scope, s.workshops[verifyingWorkshopIndex], lo.Map(titles, func(title string, index int) garageEntry {
		return garageEntry{
			ServiceEntryCreate: api.ServiceEntryCreate{Title: title, Mileage: new(vehicle.Mileage - 800 - index*2150)},
			DaysAgo:            120 + index*410,
			Verified:           index%3 != 2,
		}
	}))
	return scope.VehicleID
}
