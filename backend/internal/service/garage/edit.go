package garage

import (
	"time"

	"coachline.app/backend/internal/model"
)

// recordEdit applies one PATCH with last-write-wins per field.
type recordEdit struct {
	timestamps model.FieldTimestamps
	editedAt   time.Time
}

// startEdit returns an edit that updates timestamps in place.
func (s *Service) startEdit(timestamps *model.FieldTimestamps, editedAt, sentAt *time.Time) recordEdit {
	if *timestamps == nil {
		*timestamps = model.FieldTimestamps{}
	}
	return recordEdit{timestamps: *timestamps, editedAt: resolveEditTime(editedAt, sentAt, s.DB.NowFunc())}
}

// resolveEditTime shifts editedAt by (receivedAt - sentAt), so that device clock error
// does not affect ordering. The result is never after receivedAt.
func resolveEditTime(editedAt, sentAt *time.Time, receivedAt time.Time) time.Time {
	if editedAt == nil {
		return receivedAt
	}
	resolved := *editedAt
	if sentAt != nil {
		resolved = receivedAt.Add(editedAt.Sub(*sentAt))
	}
	if resolved.After(receivedAt) {
		return receivedAt
	}
	return resolved
}

// setField copies value to target unless value is nil or field has a later edit.
func setField[T any](edit recordEdit, field string, target, value *T) {
	if value == nil || edit.timestamps[field].After(edit.editedAt) {
		return
	}
	*target = *value
	edit.timestamps[field] = edit.editedAt
}
