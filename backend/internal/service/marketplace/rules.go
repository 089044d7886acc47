package marketplace

import (
	"cmp"

	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/professional"
)

const maxPublishedListings = 50

// validateListing checks listing in its new state. Only a published listing must be complete.
func validateListing(tx *gorm.DB, listing model.Listing, photoCount int) error {
	isPart := listing.Kind == api.ListingKindPart
	isDraft := listing.State == api.ListingStateDraft
	switch {
	case isPart && listing.VehicleID != nil:
		return apperror.NewFieldError("vehicleId", "invalid")
	case !isDraft && listing.PublishedAt == nil:
		return apperror.NewFieldError("state", "invalid")
	case isPart && (isDraft || listing.IsPublished()):
		if _, err := professional.RequireVerified(tx, listing.SellerID); err != nil {
			return err
		}
	}
	if err := cmp.Or(input.ValidateCurrency(&listing.Currency), input.ValidateCountry(listing.Country)); err != nil || !listing.IsPublished() {
		return err
	}
	if err := cmp.Or(validateCompleteness(listing, photoCount), garage.ValidateYearAndVIN(lo.FromPtr(listing.Year), listing.VIN, tx.NowFunc())); err != nil {
		return err
	}
	if err := checkVehicleAvailable(tx, listing); err != nil {
		return err
	}
	return database.CheckCapacity(selectOtherPublished(tx, listing).Where("seller_id = ?", listing.SellerID), maxPublishedListings, "listing_limit")
}

func validateCompleteness(listing model.Listing, photoCount int) error {
	isCar := listing.Kind == api.ListingKindCar
	var fieldErrors []api.FieldError
	addErrorIf := func(isViolated bool, field, code string) {
		if isViolated {
			fieldErrors = append(fieldErrors, api.FieldError{Field: field, Code: code})
		}
	}
	addErrorIf(listing.Title == "", "title", "required")
	addErrorIf(!lo.FromPtr(listing.Price).IsPositive(), "price", "not_positive")
	addErrorIf(listing.Country == nil, "country", "required")
	addErrorIf(isCar && photoCount == 0, "photoKeys", "photo_required")
	addErrorIf(isCar && listing.Make == "", "make", "required")
	addErrorIf(isCar && listing.Model == "", "model", "required")
	addErrorIf(isCar && listing.Year == nil, "year", "required")
	if len(fieldErrors) > 0 {
		return apperror.NewValidationError(fieldErrors...)
	}
	return nil
}

// checkVehicleAvailable refuses a vehicle that is archived or has another published listing.
func checkVehicleAvailable(tx *gorm.DB, listing model.Listing) error {
	if listing.VehicleID == nil {
		return nil
	}
	if _, err := access.LockVehicle(tx, listing.SellerID, *listing.VehicleID, access.Manage); err != nil {
		return err
	}
	other, isListed, err := database.FindOptional[model.Listing](selectOtherPublished(tx, listing).Where("vehicle_id = ?", listing.VehicleID), "listing")
	if isListed {
		return garage.NewVehicleListedError(other.ID)
	}
	return err
}

func selectOtherPublished(tx *gorm.DB, listing model.Listing) *gorm.DB {
	return tx.Model(&model.Listing{}).Where(model.ListingIsPublished).Where("id <> ?", listing.ID)
}
