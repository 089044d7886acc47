package seed

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/textsearch"
)

type workshop struct {
	Name     string
	City     string
	Country  string
	Language api.Language
	Trade    string
	Brands   []string

	user  model.User
	proID uuid.UUID
}

type trade struct {
	About           string
	Specializations []string
	Services        []string
	Portfolio       []string
}

var (
	streetFormats = map[api.Language]string{
		api.LanguageNl: "Ambachtsweg %d", api.LanguageFr: "%d rue des Ateliers", api.LanguageDe: "Werkstraße %d",
	}
	reviewTextKeys = []string{"reviewExcellent", "reviewHonest", "reviewPhotos", "reviewWait"}
)

func (s *seeder) createWorkshops(ctx context.Context) {
	file := loadFile[struct {
		Verified []workshop
		Pending  workshop
		Trades   map[string]trade
	}]("workshops.yaml")

	for index, shop := range file.Verified {
		shop.user = s.createUser(ctx, lo.Ternary(index == 0, "pro", fmt.Sprint("workshop", index)), shop.Name, shop.Language, shop.Country)
		shop.proID = s.submitApplication(ctx, shop, file.Trades[shop.Trade])
		lo.Must(s.Moderation.DecideVerification(ctx, s.moderator, shop.proID, api.VerificationDecision{Decision: api.VerificationOutcomeApprove}))
		s.createPortfolio(ctx, shop.user, file.Trades[shop.Trade].Portfolio)
		s.createReviews(ctx, shop.proID, index)
		s.workshops = append(s.workshops, shop)
	}
	file.Pending.user = s.createUser(ctx, "applicant", "Joost Brinkman", file.Pending.Language, file.Pending.Country)
	s.submitApplication(ctx, file.Pending, file.Trades[file.Pending.Trade])
	s.createAnalyticsEvents(s.workshops[0].proID)
}

func (s *seeder) submitApplication(ctx context.Context, shop workshop, shopTrade trade) uuid.UUID {
	domain := textsearch.BuildKey(shop.Name) + ".example"
	return lo.Must(s.Professionals.SubmitApplication(ctx, shop.user, api.ProApplication{
		BusinessName:            shop.Name,
		About:                   new(s.texts[shopTrade.About][shop.Language]),
		Specializations:         shopTrade.Specializations,
		Services:                &shopTrade.Services,
		Brands:                  &shop.Brands,
		Address:                 fmt.Sprintf(streetFormats[shop.Language], len(shop.Name)),
		City:                    shop.City,
		Country:                 shop.Country,
		Phone:                   new("+44 20 7946 0100"),
		Email:                   new("info@" + domain),
		Website:                 &domain,
		RegistrationDocumentKey: s.uploadArtwork(ctx, shop.user, "registration.pdf"),
	})).ID
}

func (s *seeder) createPortfolio(ctx context.Context, user model.User, artworkNames []string) {
	for _, name := range artworkNames {
		item := api.PortfolioItemCreate{MediaKey: s.shareArtwork(ctx, user, name)}
		if baseName, isVideo := strings.CutSuffix(name, ".mp4"); isVideo {
			item.PosterKey = new(s.shareArtwork(ctx, user, baseName+".jpg"))
		}
		lo.Must(s.Professionals.CreatePortfolioItem(ctx, user.ID, item))
	}
}

func (s *seeder) createReviews(ctx context.Context, proID uuid.UUID, workshopIndex int) {
	for authorIndex, author := range s.enthusiasts[workshopIndex%3:] {
		textKey := reviewTextKeys[(workshopIndex+authorIndex)%len(reviewTextKeys)]
		s.age = time.Duration(9+47*authorIndex+workshopIndex) * 24 * time.Hour
		lo.Must(s.Professionals.PutReview(ctx, author, proID, api.ReviewInput{
			Rating: lo.Ternary(textKey == "reviewWait", 4, 5),
			Text:   new(s.texts[textKey][author.Language]),
		}))
	}
	s.age = 0
}

// createAnalyticsEvents inserts 180 days of slowly rising activity.
func (s *seeder) createAnalyticsEvents(proID uuid.UUID) {
	lo.Must0(s.tx.Exec(`
		INSERT INTO analytics_events (pro_id, type, created_at)
		SELECT ?, type, now() - make_interval(days => days_ago)
		FROM (VALUES ('view', 40), ('contact_click', 4), ('save', 2), ('listing_view', 20)) AS rates (type, daily_count),
			generate_series(0, 179) AS days_ago,
			generate_series(1, CAST(daily_count * (1.2 - days_ago / 220.0 + 0.25 * sin(days_ago * 1.3)) AS integer))`, proID).Error)
}
