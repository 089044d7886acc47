package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/shopspring/decimal"

	"coachline.app/backend/api"
)

// ListingIsPublished is the SQL condition for listings in the Market. The states are
// literals so that PostgreSQL can use the partial indexes.
const ListingIsPublished = "listings.state IN ('active', 'reserved')"

// Listing is a car or a part for sale.
type Listing struct {
	ID              uuid.UUID
	SellerID        uuid.UUID
	Kind            api.ListingKind
	VehicleID       *uuid.UUID
	State           api.ListingState
	Title           string
	Description     string
	Price           *decimal.Decimal
	Currency        string
	Country         *string
	Condition       api.Condition
	Make            string
	Brand           *string
	Model           string
	Year            *int
	VIN             string
	Mileage         *int
	MileageUnit     api.MileageUnit
	Engine          string
	Transmission    api.Transmission
	Color           string
	MatchingNumbers api.MatchingNumbers
	PartNumber      string
	FitsModels      pq.StringArray `gorm:"type:text[]"`
	ShowHistory     bool
	SearchTerms     string
	ModeratedAt     *time.Time
	PublishedAt     *time.Time
	CreatedAt       time.Time
}

// IsPublished reports whether the listing appears in the Market.
func (l Listing) IsPublished() bool {
	return l.State == api.ListingStateActive || l.State == api.ListingStateReserved
}

// ListingPhoto references a photo of a listing. Position 0 is the cover.
type ListingPhoto struct {
	ListingID uuid.UUID
	MediaKey  string
	Position  int
}

// Favorite is a saved PRO or a saved listing.
type Favorite struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ProID     *uuid.UUID
	ListingID *uuid.UUID
	CreatedAt time.Time
}
