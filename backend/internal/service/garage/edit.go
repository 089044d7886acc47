package garage

import (
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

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
	resolved := editedAt.UTC()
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

// editSet returns current without removed and with added. Each member counts as a field,
// so that a replayed or stale addition does not undo a later removal.
func editSet[T comparable](edit recordEdit, current, added, removed []T) []T {
	return lo.Filter(lo.Union(current, added, removed), func(member T, _ int) bool {
		isMember := slices.Contains(current, member)
		if isAdded := slices.Contains(added, member); isAdded || slices.Contains(removed, member) {
			setField(edit, fmt.Sprint(member), &isMember, &isAdded)
		}
		return isMember
	})
}
