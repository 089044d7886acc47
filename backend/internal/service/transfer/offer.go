// Package transfer hands a vehicle and its history from a seller to a buyer.
package transfer

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/marketplace"
)

const (
	offerLifetime   = 14 * 24 * time.Hour
	maxOffersPerDay = 20
)

// Service implements the transfer routes.
type Service struct {
	DB        *gorm.DB
	Queue     job.Queue
	PublicURL url.URL
}

// CreateTransfer offers vehicleID to the holder of an email address, who need not have an account yet.
func (s *Service) CreateTransfer(ctx context.Context, seller model.User, vehicleID uuid.UUID, body api.TransferCreate) (api.Transfer, error) {
	email, err := input.NormalizeEmail(body.Email)
	if err != nil {
		return api.Transfer{}, err
	}
	if email == seller.Email {
		return api.Transfer{}, apperror.NewFieldError("email", "own_email")
	}
	transfer := model.Transfer{
		ID: database.ResolveID(body.ID), VehicleID: vehicleID, SellerID: seller.ID, Email: email,
		IncludeCosts: lo.FromPtr(body.IncludeCosts), State: model.TransferPending, ExpiresAt: s.DB.NowFunc().Add(offerLifetime),
	}
	if err := s.ExpireTransfers(ctx); err != nil {
		return api.Transfer{}, err
	}
	err = job.TransactWithMail(ctx, s.DB, s.Queue, func(tx *gorm.DB, outbox *job.Outbox) error {
		if err := marketplace.LockSeller(tx, seller.ID); err != nil {
			return err
		}
		vehicle, err := access.LockVehicle(tx, seller.ID, vehicleID, access.Manage)
		if err != nil {
			return err
		}
		return database.CreateOnce[model.Transfer](tx, transfer.ID, database.Columns{"vehicle_id": vehicleID}, func() error {
			if err := insertTransfer(tx, transfer, lo.FromPtr(body.DocumentIDs)); err != nil {
				return err
			}
			return s.notifyBuyer(tx, outbox, transfer, seller, vehicle.Vehicle)
		})
	})
	if err != nil {
		return api.Transfer{}, err
	}
	return findTransferResponse(s.DB.WithContext(ctx), seller, transfer.ID)
}

func insertTransfer(tx *gorm.DB, transfer model.Transfer, documentIDs []uuid.UUID) error {
	pending := tx.Model(&model.Transfer{}).Where("vehicle_id = ? AND state = 'pending'", transfer.VehicleID)
	recent := tx.Model(&model.Transfer{}).Where("seller_id = ? AND created_at > ?", transfer.SellerID, tx.NowFunc().Add(-24*time.Hour))
	if err := cmp.Or(database.CheckCapacity(pending, 1, "transfer_pending"), database.CheckCapacity(recent, maxOffersPerDay, "transfer_limit")); err != nil {
		return err
	}
	if err := tx.Create(&transfer).Error; err != nil {
		return fmt.Errorf("create transfer %s: %w", transfer.ID, err)
	}
	result := tx.Exec("INSERT INTO transfer_documents SELECT ?, id FROM documents WHERE vehicle_id = ? AND id = ANY(?)",
		transfer.ID, transfer.VehicleID, pq.Array(documentIDs))
	if result.Error == nil && int(result.RowsAffected) < len(documentIDs) {
		return apperror.NewFieldError("documentIds", "file_not_found")
	}
	return database.WrapError(result.Error, "insert transfer documents")
}

func (s *Service) notifyBuyer(tx *gorm.DB, outbox *job.Outbox, transfer model.Transfer, seller model.User, vehicle model.Vehicle) error {
	buyer, _, err := database.FindOptional[model.User](auth.SelectUserByEmail(tx, transfer.Email), "user")
	if err != nil {
		return err
	}
	outbox.Add(offerMail.Render(transfer.Email, cmp.Or(buyer.Language, seller.Language), map[string]string{
		"seller":  seller.DisplayName,
		"vehicle": vehicle.FormatTitle(),
		"link":    mail.BuildAppLink(s.PublicURL, api.LinkTargetTypeTransfers, transfer.ID),
	}))
	return publishTransferEvent(tx, transfer)
}
