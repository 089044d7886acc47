package professional

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/media"
)

// GetBusinessProfile returns the profile of userID in any status.
func (s *Service) GetBusinessProfile(ctx context.Context, userID uuid.UUID) (api.BusinessProfile, error) {
	profile, err := database.FindOne[model.ProProfile](s.DB.WithContext(ctx).Where("user_id = ?", userID), "PRO")
	return BuildBusinessResponse(profile), err
}

// SubmitApplication creates a pending profile, or replaces a pending or rejected one.
func (s *Service) SubmitApplication(ctx context.Context, user model.User, body api.ProApplication) (api.BusinessProfile, error) {
	return database.Transact(s.DB.WithContext(ctx), func(tx *gorm.DB) (api.BusinessProfile, error) {
		if err := auth.LockActiveUser(tx, user.ID); err != nil {
			return api.BusinessProfile{}, err
		}
		profileID, err := deletePreviousApplication(tx, user.ID, body.RegistrationDocumentKey)
		if err != nil {
			return api.BusinessProfile{}, err
		}
		profile := model.ProProfile{
			ID: profileID, UserID: user.ID, BusinessName: strings.TrimSpace(body.BusinessName), Lang: user.Language,
			Brands: []string{}, Services: []string{}, RegistrationDocumentKey: body.RegistrationDocumentKey,
			Status: api.ProStatusPending, SubmittedAt: tx.NowFunc(),
		}
		if err := s.applyFields(&profile, convertApplicationToPatch(body)); err != nil {
			return api.BusinessProfile{}, err
		}
		return BuildBusinessResponse(profile), database.WrapError(tx.Create(&profile).Error, "create PRO profile")
	})
}

// UpdateBusinessProfile edits a verified profile. A new business name waits for a moderator.
func (s *Service) UpdateBusinessProfile(ctx context.Context, userID uuid.UUID, patch api.BusinessProfilePatch) (api.BusinessProfile, error) {
	return database.Transact(s.DB.WithContext(ctx), func(tx *gorm.DB) (api.BusinessProfile, error) {
		profile, err := RequireVerified(tx.Clauses(database.ForUpdate), userID)
		if err != nil {
			return api.BusinessProfile{}, err
		}
		if patch.BusinessName != nil {
			name := strings.TrimSpace(*patch.BusinessName)
			profile.PendingBusinessName = lo.Ternary(name == profile.BusinessName, nil, &name)
			profile.RejectReason = nil
			profile.SubmittedAt = tx.NowFunc()
		}
		if err := s.applyFields(&profile, patch); err != nil {
			return api.BusinessProfile{}, err
		}
		return BuildBusinessResponse(profile), database.UpdateRow(tx, &profile, "PRO profile")
	})
}

// LockProfile returns proID in any status, locked until tx ends.
func LockProfile(tx *gorm.DB, proID uuid.UUID) (model.ProProfile, error) {
	return database.FindOne[model.ProProfile](tx.Clauses(database.ForUpdate).Where("id = ?", proID), "PRO")
}

// SaveDecision stores a locked profile that a moderator changed, and notifies its owner.
func (s *Service) SaveDecision(tx *gorm.DB, profile model.ProProfile) error {
	if err := s.indexProfile(&profile); err != nil {
		return err
	}
	if err := database.UpdateRow(tx, &profile, "PRO profile"); err != nil {
		return err
	}
	return realtime.PublishEvent(tx, api.RealtimeEvent{Type: api.EventTypeProChanged, ID: &profile.ID}, realtime.NewUserTopic(profile.UserID))
}

// BuildBusinessResponse returns profile as its owner and the moderators see it.
func BuildBusinessResponse(profile model.ProProfile) api.BusinessProfile {
	return api.BusinessProfile{
		ID:                      profile.ID,
		UserID:                  profile.UserID,
		Status:                  profile.Status,
		RejectReason:            profile.RejectReason,
		SubmittedAt:             profile.SubmittedAt,
		RegistrationDocumentKey: profile.RegistrationDocumentKey,
		BusinessName:            profile.BusinessName,
		PendingBusinessName:     profile.PendingBusinessName,
		About:                   profile.About,
		Lang:                    profile.Lang,
		Specializations:         profile.Specializations,
		Brands:                  profile.Brands,
		Services:                profile.Services,
		Address:                 profile.Address,
		City:                    profile.City,
		Country:                 profile.Country,
		Location:                api.Location{Lat: profile.Lat, Lng: profile.Lng},
		Phone:                   profile.Phone,
		Email:                   profile.Email,
		Website:                 profile.Website,
	}
}

// deletePreviousApplication checks that userID may apply with documentKey, and returns
// the id for the new profile, which is that of the deleted one if there was any.
func deletePreviousApplication(tx *gorm.DB, userID uuid.UUID, documentKey string) (uuid.UUID, error) {
	if err := database.LockKey(tx, "application:"+userID.String()); err != nil {
		return uuid.Nil, err
	}
	if err := access.CheckMediaReference(tx, userID, "registrationDocumentKey", []string{documentKey}, media.DocumentMIMEs); err != nil {
		return uuid.Nil, err
	}
	previous, isFound, err := database.FindOptional[model.ProProfile](tx.Clauses(database.ForUpdate).Where("user_id = ?", userID), "PRO")
	if !isFound {
		return uuid.New(), err
	}
	if previous.Status != api.ProStatusPending && previous.Status != api.ProStatusRejected {
		return uuid.Nil, apperror.New(apperror.Conflict, "application_closed", "a profile with status %s cannot apply", previous.Status)
	}
	return previous.ID, database.WrapError(tx.Delete(&previous).Error, "delete previous application")
}

func convertApplicationToPatch(body api.ProApplication) api.BusinessProfilePatch {
	return api.BusinessProfilePatch{
		About: body.About, Lang: body.Lang,
		Specializations: &body.Specializations, Brands: body.Brands, Services: body.Services,
		Address: &body.Address, City: &body.City, Country: &body.Country, Location: body.Location,
		Phone: body.Phone, Email: body.Email, Website: body.Website,
	}
}
