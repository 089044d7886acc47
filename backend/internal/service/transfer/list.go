package transfer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

type transferRow struct {
	model.Transfer
	api.VehicleIdentity
	IsIncoming    bool
	SellerName    string
	EntryCount    int
	DocumentCount int
}

var transferKeyset = database.Keyset[transferRow]{
	Columns:   []string{"transfers.created_at", "transfers.id"},
	GetValues: func(row transferRow) []any { return []any{row.CreatedAt, row.ID} },
}

// ListTransfers returns the pending transfers from and to user, newest first.
func (s *Service) ListTransfers(ctx context.Context, user model.User, request database.PageRequest) (api.TransferPage, error) {
	page, err := transferKeyset.FindPage(selectTransfers(s.DB.WithContext(ctx), user).
		Where("seller_id = ? OR email = ?", user.ID, user.Email).
		Where("state = 'pending' AND expires_at > ?", s.DB.NowFunc()), request)
	return api.TransferPage{Items: database.MapRows(page.Rows, buildTransferResponse), NextCursor: page.NextCursor}, err
}

func findTransferResponse(db *gorm.DB, viewer model.User, transferID uuid.UUID) (api.Transfer, error) {
	row, err := database.FindOne[transferRow](selectTransfers(db, viewer).Where("transfers.id = ?", transferID), "transfer")
	return buildTransferResponse(row), err
}

func selectTransfers(db *gorm.DB, viewer model.User) *gorm.DB {
	return db.Table("transfers").
		Select(`transfers.*, year, make, model, vin, entry_count, seller_id <> ? AS is_incoming,
			(SELECT display_name FROM users WHERE id = seller_id) AS seller_name,
			(SELECT count(*) FROM transfer_documents WHERE transfer_id = transfers.id) AS document_count`, viewer.ID).
		Joins("JOIN vehicles ON vehicles.id = vehicle_id")
}

func buildTransferResponse(row transferRow) api.Transfer {
	return api.Transfer{
		ID: row.ID, IsIncoming: row.IsIncoming, VehicleID: row.VehicleID, Vehicle: row.VehicleIdentity,
		SellerName: row.SellerName, Email: row.Email, IncludeCosts: row.IncludeCosts,
		EntryCount: row.EntryCount, DocumentCount: row.DocumentCount, ExpiresAt: row.ExpiresAt, CreatedAt: row.CreatedAt,
	}
}
