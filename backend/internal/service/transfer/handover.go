package transfer

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/garage"
	"coachline.app/backend/internal/service/marketplace"
)

// copyRecordsSQL copies the chosen documents, all entries and the attachments between
// them under new ids.
const copyRecordsSQL = `
	WITH source_documents AS MATERIALIZED (
		SELECT documents.*, gen_random_uuid() AS copy_id
		FROM documents JOIN transfer_documents ON document_id = id WHERE transfer_id = @transferID
	), source_entries AS MATERIALIZED (
		SELECT *, gen_random_uuid() AS copy_id FROM service_entries WHERE vehicle_id = @originalID
	), copied_documents AS (
		INSERT INTO documents (id, vehicle_id, media_key, name, created_at)
		SELECT copy_id, @copyID, media_key, name, created_at FROM source_documents
	), copied_entries AS (
		INSERT INTO service_entries (
			id, vehicle_id, date, mileage, title, description, pro_id, verified, verified_vehicle, created_at, cost, currency
		)
		SELECT copy_id, @copyID, date, mileage, title, description, pro_id, verified, verified_vehicle, created_at,
			CASE WHEN @includeCosts THEN cost END, CASE WHEN @includeCosts THEN currency END
		FROM source_entries
	)
	INSERT INTO entry_attachments (entry_id, document_id)
	SELECT source_entries.copy_id, source_documents.copy_id FROM entry_attachments
	JOIN source_entries ON source_entries.id = entry_id
	JOIN source_documents ON source_documents.id = document_id`

// handOverVehicle copies the vehicle of transfer to buyerID, archives the original, and
// returns the id of the copy.
func handOverVehicle(tx *gorm.DB, transfer model.Transfer, original model.Vehicle, buyerID uuid.UUID) (uuid.UUID, error) {
	err := marketplace.UnpublishListings(tx, transfer.SellerID, database.Columns{"vehicle_id": transfer.VehicleID}, api.ListingStateSold)
	if err != nil {
		return uuid.Nil, err
	}
	copied := original
	copied.ID, copied.OwnerID, copied.FieldTimestamps, copied.CreatedAt = uuid.New(), buyerID, nil, tx.NowFunc()
	if err := insertCopy(tx, transfer, copied); err != nil {
		return uuid.Nil, err
	}
	return copied.ID, archiveVehicle(tx, original.ID)
}

func insertCopy(tx *gorm.DB, transfer model.Transfer, copied model.Vehicle) error {
	photoKeys, err := garage.ListPhotoKeys(tx, transfer.VehicleID)
	if err != nil {
		return err
	}
	if err := garage.InsertVehicle(tx, copied, photoKeys); err != nil {
		return err
	}
	arguments := map[string]any{
		"transferID": transfer.ID, "originalID": transfer.VehicleID, "copyID": copied.ID, "includeCosts": transfer.IncludeCosts,
	}
	if err := tx.Exec(copyRecordsSQL, arguments).Error; err != nil {
		return fmt.Errorf("copy records of vehicle %s: %w", transfer.VehicleID, err)
	}
	if err := tx.Model(&transfer).Update("buyer_vehicle_id", copied.ID).Error; err != nil {
		return fmt.Errorf("link transfer %s to copy: %w", transfer.ID, err)
	}
	return garage.RefreshVehicle(tx, copied.ID)
}

func archiveVehicle(tx *gorm.DB, vehicleID uuid.UUID) error {
	if err := access.RevokeGrants(tx, database.Columns{"vehicle_id": vehicleID}); err != nil {
		return err
	}
	if err := tx.Delete(&model.Reminder{}, "vehicle_id = ? AND state <> 'done'", vehicleID).Error; err != nil {
		return fmt.Errorf("delete open reminders of vehicle %s: %w", vehicleID, err)
	}
	if err := tx.Model(&model.Vehicle{ID: vehicleID}).Update("archived_at", tx.NowFunc()).Error; err != nil {
		return fmt.Errorf("archive vehicle %s: %w", vehicleID, err)
	}
	return garage.RefreshVehicle(tx, vehicleID)
}
