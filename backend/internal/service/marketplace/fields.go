package marketplace

import (
	"slices"
	"strconv"

	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/textsearch"
)

func newListing(seller model.User, body api.ListingInput) model.Listing {
	return model.Listing{
		ID:              database.ResolveID(body.ID),
		SellerID:        seller.ID,
		Kind:            *body.Kind,
		VehicleID:       body.VehicleID,
		State:           api.ListingStateActive,
		Currency:        "EUR",
		Country:         seller.Country,
		Condition:       api.ConditionGood,
		MileageUnit:     api.MileageUnitKm,
		Transmission:    api.TransmissionManual,
		MatchingNumbers: api.MatchingNumbersUnknown,
		FitsModels:      []string{},
	}
}

// copyVehicleFields fills listing from its vehicle, if it has one, and returns the
// vehicle's photo keys. The seller must own the vehicle.
func copyVehicleFields(tx *gorm.DB, listing *model.Listing) ([]string, error) {
	if listing.VehicleID == nil {
		return []string{}, nil
	}
	vehicle, err := access.LockVehicle(tx, listing.SellerID, *listing.VehicleID, access.Manage)
	if err != nil {
		return nil, err
	}
	listing.Title = vehicle.FormatTitle()
	listing.Year, listing.Make, listing.Model, listing.VIN = &vehicle.Year, vehicle.Make, vehicle.Model, vehicle.VIN
	listing.Mileage, listing.MileageUnit = &vehicle.LatestMileage, vehicle.MileageUnit
	listing.Engine, listing.Transmission, listing.Color = vehicle.Engine, vehicle.Transmission, vehicle.Color
	listing.Condition, listing.MatchingNumbers = vehicle.Condition, vehicle.MatchingNumbers
	return garage.ListPhotoKeys(tx, vehicle.ID)
}

func applyFields(listing *model.Listing, body api.ListingInput) {
	input.AssignOptional(&listing.State, body.State)
	input.AssignOptional(&listing.Title, input.TrimText(body.Title))
	input.AssignOptional(&listing.Description, input.TrimText(body.Description))
	input.AssignOptional(&listing.Price, input.UnwrapNullable(body.Price))
	input.AssignOptional(&listing.Currency, body.Currency)
	input.AssignOptional(&listing.Condition, body.Condition)
	input.AssignOptional(&listing.Make, input.TrimText(body.Make))
	input.AssignOptional(&listing.Model, input.TrimText(body.Model))
	input.AssignOptional(&listing.Year, input.UnwrapNullable(body.Year))
	input.AssignOptional(&listing.VIN, body.VIN)
	input.AssignOptional(&listing.Mileage, input.UnwrapNullable(body.Mileage))
	input.AssignOptional(&listing.MileageUnit, body.MileageUnit)
	input.AssignOptional(&listing.Engine, input.TrimText(body.Engine))
	input.AssignOptional(&listing.Transmission, body.Transmission)
	input.AssignOptional(&listing.Color, input.TrimText(body.Color))
	input.AssignOptional(&listing.MatchingNumbers, body.MatchingNumbers)
	input.AssignOptional(&listing.PartNumber, input.TrimText(body.PartNumber))
	input.AssignOptional((*[]string)(&listing.FitsModels), body.FitsModels)
	input.AssignOptional(&listing.ShowHistory, body.ShowHistory)
	if body.Country != nil {
		listing.Country = body.Country
	}
	listing.VIN = garage.NormalizeVIN(listing.VIN)
}

// indexListing resolves the make to a brand key and rebuilds the search terms.
func (s *Service) indexListing(listing *model.Listing) {
	names := slices.Concat([]string{listing.Make, listing.Model, listing.PartNumber}, listing.FitsModels)
	listing.Brand = nil
	if brand, isFound := s.Catalog.ResolveBrand(listing.Make); isFound {
		listing.Brand = &brand.Key
		names = slices.Concat(names, []string{brand.Name}, brand.Aliases)
	}
	if listing.Year != nil {
		names = append(names, strconv.Itoa(*listing.Year))
	}
	nameTerms := textsearch.BuildVector(append(names, listing.Title)...) + " " + textsearch.BuildKeyVector(names...)
	wholeWordTerms := textsearch.BuildVector(listing.Description, listing.Engine, listing.Color)
	listing.SearchTerms = nameTerms + " " + textsearch.BuildPrefixVector(nameTerms) + " " + wholeWordTerms
}
