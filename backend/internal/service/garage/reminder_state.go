package garage

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/realtime"
)

type reminderTransition struct {
	ID        uuid.UUID
	VehicleID uuid.UUID
	OwnerID   uuid.UUID
	State     api.ReminderState
}

// evaluateReminders sets each open reminder of the vehicles that match condition to due
// or active, by the latest mileage and the date in the owner's time zone. It publishes
// one event per transition to due.
func evaluateReminders(db *gorm.DB, condition clause.Expr) error {
	now := db.NowFunc()
	transitions, err := database.FindAll[reminderTransition](db.Raw(`
		UPDATE reminders SET
			state = CASE state WHEN 'active' THEN 'due' ELSE 'active' END,
			last_notified_at = CASE state WHEN 'active' THEN ? ELSE last_notified_at END
		FROM vehicles JOIN users ON users.id = owner_id
		WHERE vehicles.id = vehicle_id AND ? AND state <> 'done'
			AND (state = 'due') <> coalesce(
				due_mileage <= latest_mileage OR due_date <= date(CAST(? AS timestamptz) AT TIME ZONE time_zone), false)
		RETURNING reminders.id, vehicle_id, owner_id, state`, now, condition, now), "reminder transitions")
	if err != nil {
		return err
	}
	for _, transition := range transitions {
		if transition.State != api.ReminderStateDue {
			continue
		}
		event := api.RealtimeEvent{Type: api.EventTypeReminderDue, ID: &transition.ID, VehicleID: &transition.VehicleID}
		if err := realtime.PublishEvent(db, event, realtime.NewUserTopic(transition.OwnerID)); err != nil {
			return err
		}
	}
	return nil
}
