package transfer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/realtime"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/auth"
	"coachline.app/backend/internal/service/marketplace"
)

// AcceptTransfer copies the vehicle to buyer, archives the original, and returns the id
// of the copy. Accepting again returns the same id.
func (s *Service) AcceptTransfer(ctx context.Context, buyer model.User, transferID uuid.UUID) (uuid.UUID, error) {
	return database.Transact(s.DB.WithContext(ctx), func(tx *gorm.DB) (uuid.UUID, error) {
		transfer, vehicle, err := lockTransfer(tx, database.Columns{"id": transferID, "email": buyer.Email})
		if err != nil {
			return uuid.Nil, err
		}
		if transfer.BuyerVehicleID != nil {
			return *transfer.BuyerVehicleID, nil
		}
		if err := closeTransfer(tx, transfer, model.TransferAccepted); err != nil {
			return uuid.Nil, err
		}
		return handOverVehicle(tx, transfer, vehicle, buyer.ID)
	})
}

// DeclineTransfer refuses a pending transfer that is addressed to buyer.
func (s *Service) DeclineTransfer(ctx context.Context, buyer model.User, transferID uuid.UUID) error {
	return s.endTransfer(ctx, database.Columns{"id": transferID, "email": buyer.Email}, model.TransferDeclined)
}

// CancelTransfer withdraws a pending transfer of sellerID.
func (s *Service) CancelTransfer(ctx context.Context, sellerID, transferID uuid.UUID) error {
	return s.endTransfer(ctx, database.Columns{"id": transferID, "seller_id": sellerID}, model.TransferCancelled)
}

// ExpireTransfers sets every pending transfer whose expiry has passed to expired.
func (s *Service) ExpireTransfers(ctx context.Context) error {
	return database.WrapError(s.DB.WithContext(ctx).Model(&model.Transfer{}).
		Where("state = 'pending' AND expires_at <= ?", s.DB.NowFunc()).
		Update("state", model.TransferExpired).Error, "expire transfers")
}

func (s *Service) endTransfer(ctx context.Context, condition database.Columns, state model.TransferState) error {
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		transfer, _, err := lockTransfer(tx, condition)
		if err != nil || transfer.State == state {
			return err
		}
		return closeTransfer(tx, transfer, state)
	})
}

// lockTransfer locks the seller, the vehicle and the transfer that matches condition, in
// the order in which listing writes and vehicle deletion lock them.
func lockTransfer(tx *gorm.DB, condition database.Columns) (model.Transfer, model.Vehicle, error) {
	transfer, err := database.FindOne[model.Transfer](tx.Where(condition), "transfer")
	if err != nil {
		return transfer, model.Vehicle{}, err
	}
	if err := marketplace.LockSeller(tx, transfer.SellerID); err != nil {
		return transfer, model.Vehicle{}, err
	}
	// ReadPrivate includes the archived vehicle of a replayed acceptance.
	vehicle, err := access.LockVehicle(tx, transfer.SellerID, transfer.VehicleID, access.ReadPrivate)
	if err != nil {
		return transfer, model.Vehicle{}, err
	}
	transfer, err = database.FindOne[model.Transfer](tx.Clauses(database.ForUpdate).Where(condition), "transfer")
	return transfer, vehicle.Vehicle, err
}

func closeTransfer(tx *gorm.DB, transfer model.Transfer, state model.TransferState) error {
	if transfer.State != model.TransferPending || !transfer.ExpiresAt.After(tx.NowFunc()) {
		return apperror.New(apperror.Conflict, "transfer_closed", "transfer %s is no longer pending", transfer.ID)
	}
	transfer.State = state
	if err := database.UpdateRow(tx, &transfer, "transfer"); err != nil {
		return err
	}
	return publishTransferEvent(tx, transfer)
}

func publishTransferEvent(tx *gorm.DB, transfer model.Transfer) error {
	buyer, _, err := database.FindOptional[model.User](auth.SelectUserByEmail(tx, transfer.Email), "user")
	if err != nil {
		return err
	}
	event := api.RealtimeEvent{Type: api.EventTypeTransferChanged, ID: &transfer.ID}
	return realtime.PublishEvent(tx, event, realtime.NewUserTopic(transfer.SellerID), realtime.NewUserTopic(buyer.ID))
}
