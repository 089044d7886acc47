package moderation

import (
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/marketplace"
	"coachline.app/backend/internal/service/messaging"
	"coachline.app/backend/internal/service/professional"
)

// findReportedContent returns the author and text of a target that reporterID can read.
func findReportedContent(db *gorm.DB, reporterID uuid.UUID, body api.ReportCreate) (authorID uuid.UUID, text string, err error) {
	switch body.TargetType {
	case api.ReportTargetTypeListing:
		listing, err := marketplace.FindPublished(db, body.TargetID)
		return listing.SellerID, listing.Title + "\n\n" + listing.Description, err
	case api.ReportTargetTypePro:
		profile, err := professional.FindVerified(db, body.TargetID)
		return profile.UserID, profile.BusinessName + "\n\n" + profile.About, err
	case api.ReportTargetTypeReview:
		review, err := database.FindOne[model.Review](db.Where("id = ? AND moderated_at IS NULL", body.TargetID), "review")
		return review.AuthorID, strings.Repeat("★", review.Rating) + "\n\n" + review.Text, err
	default:
		message, err := messaging.FindMessage(db, reporterID, body.TargetID)
		return message.SenderID, message.Text, err
	}
}

func (s *Service) removeReportedContent(tx *gorm.DB, report model.Report) error {
	switch report.TargetType {
	case api.ReportTargetTypeListing:
		return marketplace.ModerateListing(tx, report.AuthorID, report.TargetID)
	case api.ReportTargetTypePro:
		return s.suspendPro(tx, report)
	case api.ReportTargetTypeReview:
		return professional.ModerateReview(tx, report.TargetID)
	default:
		return messaging.ModerateMessage(tx, report.TargetID)
	}
}

// suspendPro hides the profile and removes its part listings, since only PROs list parts.
func (s *Service) suspendPro(tx *gorm.DB, report model.Report) error {
	if err := marketplace.UnpublishListings(tx, report.AuthorID, database.Columns{"kind": api.ListingKindPart}, api.ListingStateRemoved); err != nil {
		return err
	}
	profile, err := professional.LockProfile(tx, report.TargetID)
	if err != nil {
		return err
	}
	profile.Status, profile.RejectReason = api.ProStatusSuspended, report.DecisionReason
	return s.Professionals.SaveDecision(tx, profile)
}
