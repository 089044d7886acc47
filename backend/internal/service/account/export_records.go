package account

import (
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"coachline.app/backend/internal/database"
)

const (
	ofOwnVehicle = "vehicle_id IN (SELECT id FROM vehicles WHERE owner_id = @userID)"
	ofOwnProfile = "pro_id IN (SELECT id FROM pro_profiles WHERE user_id = @userID)"

	// internalColumns are omitted from every exported record.
	internalColumns = "{field_timestamps,search_terms,revision}"
)

// recordQueries selects the user's records, by the name of their JSON file.
var recordQueries = []struct{ name, sql string }{
	{"account", "SELECT * FROM users WHERE id = @userID"},
	{"vehicles", "SELECT * FROM vehicles WHERE owner_id = @userID"},
	{"vehicle_photos", "SELECT * FROM vehicle_photos WHERE " + ofOwnVehicle},
	{"service_entries", "SELECT *, ARRAY(SELECT document_id FROM entry_attachments WHERE entry_id = id) AS attachment_ids FROM service_entries WHERE " + ofOwnVehicle},
	{"documents", "SELECT * FROM documents WHERE " + ofOwnVehicle},
	{"valuations", "SELECT * FROM valuations WHERE " + ofOwnVehicle},
	{"reminders", "SELECT * FROM reminders WHERE " + ofOwnVehicle},
	{"access_grants", "SELECT * FROM access_grants WHERE owner_id = @userID"},
	{"transfers", "SELECT * FROM transfers WHERE seller_id = @userID"},
	{"listings", "SELECT *, ARRAY(SELECT media_key FROM listing_photos WHERE listing_id = id ORDER BY position) AS photo_keys FROM listings WHERE seller_id = @userID"},
	{"pro_profile", "SELECT * FROM pro_profiles WHERE user_id = @userID"},
	{"portfolio_items", "SELECT * FROM portfolio_items WHERE " + ofOwnProfile},
	{"reviews", "SELECT * FROM reviews WHERE author_id = @userID"},
	{"favorites", "SELECT * FROM favorites WHERE user_id = @userID"},
	{"messages", `SELECT messages.*, listing_id FROM messages JOIN conversation_members USING (conversation_id)
		JOIN conversations ON conversations.id = conversation_id
		WHERE user_id = @userID AND (moderated_at IS NULL OR sender_id = @userID) ORDER BY sequence_number`},
	{"blocks", "SELECT * FROM blocks WHERE user_id = @userID"},
	{"reports", "SELECT * FROM reports WHERE reporter_id = @userID"},
	{"activity", "SELECT * FROM analytics_events WHERE viewer_id = @userID"},
}

// writeRecords adds one JSON array per entry of recordQueries under records/.
func writeRecords(db *gorm.DB, output *archive, userID uuid.UUID) error {
	for _, query := range recordQueries {
		sql := fmt.Sprintf("SELECT to_jsonb(record) - CAST('%s' AS text[]) FROM (%s) AS record", internalColumns, query.sql)
		records, err := database.FindAll[string](db.Raw(sql, map[string]any{"userID": userID}), query.name)
		if err != nil {
			return err
		}
		file, err := output.createTextFile("records/" + query.name + ".json")
		if err != nil {
			return err
		}
		encoder := json.NewEncoder(file)
		encoder.SetIndent("", "  ")
		if err := encoder.Encode(database.MapRows(records, func(record string) json.RawMessage { return json.RawMessage(record) })); err != nil {
			return fmt.Errorf("write %s: %w", query.name, err)
		}
	}
	return nil
}
