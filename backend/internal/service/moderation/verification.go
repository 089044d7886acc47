package moderation

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/professional"
)

var profileKeyset = database.Keyset[model.ProProfile]{
	Columns:   []string{"submitted_at", "id"},
	Ascending: true,
	GetValues: func(row model.ProProfile) []any { return []any{row.SubmittedAt, row.ID} },
}

// ListVerifications returns pending applications and name changes, oldest first.
func (s *Service) ListVerifications(ctx context.Context, moderator model.User, request database.PageRequest) (api.BusinessProfilePage, error) {
	return s.listProfiles(ctx, moderator, "status = 'pending' OR status = 'verified' AND pending_business_name IS NOT NULL", request)
}

// ListSuspensions returns the suspended profiles.
func (s *Service) ListSuspensions(ctx context.Context, moderator model.User, request database.PageRequest) (api.BusinessProfilePage, error) {
	return s.listProfiles(ctx, moderator, "status = 'suspended'", request)
}

// DecideVerification approves or rejects an application or a new business name, and mails the applicant.
func (s *Service) DecideVerification(ctx context.Context, moderator model.User, proID uuid.UUID, body api.VerificationDecision) (api.BusinessProfile, error) {
	reason := strings.TrimSpace(lo.FromPtr(body.Reason))
	return s.decideProfile(ctx, moderator, proID, reason, func(tx *gorm.DB, profile *model.ProProfile) (mail.Template, error) {
		isApproved := body.Decision == api.VerificationOutcomeApprove
		isApplication := profile.Status == api.ProStatusPending
		isNameChange := profile.Status == api.ProStatusVerified && profile.PendingBusinessName != nil
		switch {
		case !isApplication && !isNameChange, !lo.FromPtrOr(body.SubmittedAt, profile.SubmittedAt).Equal(profile.SubmittedAt):
			return nil, newCaseChangedError()
		case isApproved:
			return approvalMail, approveProfile(tx, profile)
		case reason == "":
			return nil, apperror.NewFieldError("reason", "required")
		case isApplication:
			profile.Status = api.ProStatusRejected
		}
		profile.PendingBusinessName, profile.RejectReason = nil, &reason
		return rejectionMail, nil
	})
}

// LiftSuspension makes a suspended profile verified again.
func (s *Service) LiftSuspension(ctx context.Context, moderator model.User, proID uuid.UUID) error {
	_, err := s.decideProfile(ctx, moderator, proID, "", func(_ *gorm.DB, profile *model.ProProfile) (mail.Template, error) {
		if profile.Status != api.ProStatusSuspended {
			return nil, newCaseChangedError()
		}
		profile.Status, profile.RejectReason = api.ProStatusVerified, nil
		return approvalMail, nil
	})
	return err
}

func (s *Service) listProfiles(ctx context.Context, moderator model.User, condition string, request database.PageRequest) (api.BusinessProfilePage, error) {
	if err := requireModerator(moderator); err != nil {
		return api.BusinessProfilePage{}, err
	}
	page, err := profileKeyset.FindPage(s.DB.WithContext(ctx).Where(condition).Where("user_id <> ?", moderator.ID), request)
	return api.BusinessProfilePage{Items: database.MapRows(page.Rows, professional.BuildBusinessResponse), NextCursor: page.NextCursor}, err
}

// decideProfile lets decide change the locked profile, stores it, and mails its owner the
// returned template.
func (s *Service) decideProfile(ctx context.Context, moderator model.User, proID uuid.UUID, reason string,
	decide func(tx *gorm.DB, profile *model.ProProfile) (mail.Template, error),
) (api.BusinessProfile, error) {
	if err := requireModerator(moderator); err != nil {
		return api.BusinessProfile{}, err
	}
	var profile model.ProProfile
	err := job.TransactWithMail(ctx, s.DB, s.Queue, func(tx *gorm.DB, outbox *job.Outbox) (err error) {
		if profile, err = professional.LockProfile(tx, proID); err != nil {
			return err
		}
		if profile.UserID == moderator.ID {
			return newOwnCaseError()
		}
		template, err := decide(tx, &profile)
		if err != nil {
			return err
		}
		if err := s.Professionals.SaveDecision(tx, profile); err != nil {
			return err
		}
		return addUserMail(tx, outbox, profile.UserID, template, map[string]string{"business": profile.BusinessName, "reason": reason})
	})
	return professional.BuildBusinessResponse(profile), err
}

func approveProfile(tx *gorm.DB, profile *model.ProProfile) error {
	profile.BusinessName = lo.FromPtrOr(profile.PendingBusinessName, profile.BusinessName)
	profile.Status, profile.PendingBusinessName, profile.RejectReason = api.ProStatusVerified, nil, nil
	err := tx.Model(&model.User{ID: profile.UserID}).Where("role = 'owner'").Update("role", api.RolePro).Error
	return database.WrapError(err, "set role to pro")
}
