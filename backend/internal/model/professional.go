package model

import (
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"coachline.app/backend/api"
)

// ProProfile is a user's business.
type ProProfile struct {
	ID                      uuid.UUID
	UserID                  uuid.UUID
	BusinessName            string
	PendingBusinessName     *string
	About                   string
	Lang                    api.Language
	Specializations         pq.StringArray `gorm:"type:text[]"`
	Brands                  pq.StringArray `gorm:"type:text[]"`
	Services                pq.StringArray `gorm:"type:text[]"`
	Address                 string
	City                    string
	Country                 string
	Lat                     float64
	Lng                     float64
	SearchTerms             string
	Phone                   *string
	Email                   *string
	Website                 *string
	RegistrationDocumentKey string
	Status                  api.ProStatus
	RejectReason            *string
	RatingAvg               float64
	RatingCount             int
	SubmittedAt             time.Time
	CreatedAt               time.Time
}

// PortfolioItem is a photo or video on a ProProfile.
type PortfolioItem struct {
	ID        uuid.UUID
	ProID     uuid.UUID
	Kind      api.PortfolioKind
	MediaKey  string
	PosterKey *string
	Caption   string
	Position  int
	CreatedAt time.Time
}

// Review is one author's rating of a PRO.
type Review struct {
	ID          uuid.UUID
	ProID       uuid.UUID
	AuthorID    uuid.UUID
	Rating      int
	Text        string
	ModeratedAt *time.Time
	CreatedAt   time.Time
}

// AnalyticsEvent is one counted interaction with a PRO or a PRO's listing.
type AnalyticsEvent struct {
	ID        int64
	ProID     uuid.UUID
	Type      api.AnalyticsEventType
	ListingID *uuid.UUID
	ViewerID  uuid.UUID
	CreatedAt time.Time
}
