package garage

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/input"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

var reminderKeyset = database.Keyset[model.Reminder]{
	Columns:   []string{"created_at", "id"},
	GetValues: func(row model.Reminder) []any { return []any{row.CreatedAt, row.ID} },
}

// ListOwnReminders returns the reminders of all vehicles of ownerID, newest first.
func (s *Service) ListOwnReminders(ctx context.Context, ownerID uuid.UUID, request database.PageRequest) (api.ReminderPage, error) {
	db := s.DB.WithContext(ctx)
	if err := evaluateReminders(db, gorm.Expr("owner_id = ?", ownerID)); err != nil {
		return api.ReminderPage{}, err
	}
	return findReminderPage(db.Where(belongsToOwner, ownerID), request)
}

// ListReminders returns the vehicle's reminders, newest first.
func (s *Service) ListReminders(ctx context.Context, scope Scope, request database.PageRequest) (api.ReminderPage, error) {
	query, err := s.readReminders(ctx, scope)
	if err != nil {
		return api.ReminderPage{}, err
	}
	return findReminderPage(query, request)
}

// GetReminder returns reminderID.
func (s *Service) GetReminder(ctx context.Context, scope Scope, reminderID uuid.UUID) (api.Reminder, error) {
	query, err := s.readReminders(ctx, scope)
	if err != nil {
		return api.Reminder{}, err
	}
	reminder, err := database.FindOne[model.Reminder](query.Where("id = ?", reminderID), "reminder")
	return buildReminderResponse(reminder), err
}

// CreateReminder adds a reminder to the vehicle.
func (s *Service) CreateReminder(ctx context.Context, scope Scope, body api.ReminderCreate) (api.Reminder, error) {
	reminder := model.Reminder{
		ID:              database.ResolveID(body.ID),
		VehicleID:       scope.VehicleID,
		Title:           strings.TrimSpace(body.Title),
		DueDate:         api.UnwrapDate(body.DueDate),
		DueMileage:      body.DueMileage,
		RepeatMonths:    body.RepeatMonths,
		RepeatDistance:  body.RepeatDistance,
		RecurrenceBasis: lo.FromPtrOr(body.RecurrenceBasis, api.RecurrenceBasisCompletion),
		State:           api.ReminderStateActive,
	}
	if err := validateReminder(reminder); err != nil {
		return api.Reminder{}, err
	}
	if err := createRecord(ctx, s, scope, reminder.ID, reminder); err != nil {
		return api.Reminder{}, err
	}
	return s.GetReminder(ctx, scope, reminder.ID)
}

// UpdateReminder applies patch with last-write-wins per field.
func (s *Service) UpdateReminder(ctx context.Context, scope Scope, reminderID uuid.UUID, patch api.ReminderPatch) (api.Reminder, error) {
	_, err := updateRecord(ctx, s, scope, reminderID, func(reminder *model.Reminder) error {
		edit := s.startEdit(&reminder.FieldTimestamps, patch.EditedAt, patch.SentAt)
		setField(edit, "title", &reminder.Title, input.TrimText(patch.Title))
		if dueDate := input.UnwrapNullable(patch.DueDate); dueDate != nil {
			setField(edit, "dueDate", &reminder.DueDate, new(api.UnwrapDate(*dueDate)))
		}
		setField(edit, "dueMileage", &reminder.DueMileage, input.UnwrapNullable(patch.DueMileage))
		setField(edit, "repeatMonths", &reminder.RepeatMonths, input.UnwrapNullable(patch.RepeatMonths))
		setField(edit, "repeatDistance", &reminder.RepeatDistance, input.UnwrapNullable(patch.RepeatDistance))
		setField(edit, "recurrenceBasis", &reminder.RecurrenceBasis, patch.RecurrenceBasis)
		return validateReminder(*reminder)
	})
	if err != nil {
		return api.Reminder{}, err
	}
	return s.GetReminder(ctx, scope, reminderID)
}

// DeleteReminder deletes reminderID.
func (s *Service) DeleteReminder(ctx context.Context, scope Scope, reminderID uuid.UUID) error {
	return deleteRecord[model.Reminder](ctx, s, scope, reminderID)
}

// readReminders is readRecords after re-evaluating states, which change with the date.
func (s *Service) readReminders(ctx context.Context, scope Scope) (*gorm.DB, error) {
	query, err := s.readRecords(ctx, scope, access.ReadShared)
	if err != nil {
		return nil, err
	}
	return query, evaluateReminders(s.DB.WithContext(ctx), gorm.Expr("vehicles.id = ?", scope.VehicleID))
}

func findReminderPage(query *gorm.DB, request database.PageRequest) (api.ReminderPage, error) {
	page, err := reminderKeyset.FindPage(query, request)
	return api.ReminderPage{Items: database.MapRows(page.Rows, buildReminderResponse), NextCursor: page.NextCursor}, err
}

func buildReminderResponse(row model.Reminder) api.Reminder {
	return api.Reminder{
		ID:              row.ID,
		VehicleID:       row.VehicleID,
		Title:           row.Title,
		DueDate:         api.WrapDate(row.DueDate),
		DueMileage:      row.DueMileage,
		RepeatMonths:    row.RepeatMonths,
		RepeatDistance:  row.RepeatDistance,
		RecurrenceBasis: row.RecurrenceBasis,
		State:           row.State,
		CompletedOn:     api.WrapDate(row.CompletedOn),
		LastNotifiedAt:  row.LastNotifiedAt,
		CreatedAt:       row.CreatedAt,
	}
}
