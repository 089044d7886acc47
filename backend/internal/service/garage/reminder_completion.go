package garage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/access"
)

// CompleteReminder marks reminderID done and returns it, followed by its successor if it
// repeats. Completing it again returns the same records.
func (s *Service) CompleteReminder(ctx context.Context, scope Scope, reminderID uuid.UUID, body api.ReminderCompletion) (api.ReminderList, error) {
	if validatePastDate(body.CompletedOn.Time, s.DB.NowFunc()) != nil {
		return api.ReminderList{}, apperror.NewFieldError("completedOn", "date_out_of_range")
	}
	err := s.writeRecords(ctx, scope, access.Manage, func(tx *gorm.DB, vehicle access.Vehicle) error {
		reminder, err := findRecord[model.Reminder](tx, scope, reminderID)
		if err != nil || reminder.State == api.ReminderStateDone {
			return err
		}
		reminder.State, reminder.CompletedOn = api.ReminderStateDone, &body.CompletedOn.Time
		if err := database.UpdateRow(tx, &reminder, "reminder"); err != nil {
			return err
		}
		if reminder.RepeatMonths == nil && reminder.RepeatDistance == nil {
			return nil
		}
		successor := buildSuccessor(reminder, lo.FromPtrOr(body.Mileage, vehicle.LatestMileage))
		successor.ID = database.ResolveID(body.SuccessorID)
		return database.CreateOnce[model.Reminder](tx, successor.ID, database.Columns{"predecessor_id": reminderID}, func() error {
			return database.WrapError(tx.Create(&successor).Error, "create successor reminder")
		})
	})
	if err != nil {
		return api.ReminderList{}, err
	}
	reminders, err := database.FindAll[model.Reminder](s.DB.WithContext(ctx).Raw(
		"SELECT * FROM reminders WHERE id = @id OR predecessor_id = @id ORDER BY id <> @id", map[string]any{"id": reminderID}), "reminders")
	return api.ReminderList{Items: database.MapRows(reminders, buildReminderResponse)}, err
}

// buildSuccessor adds the repeat intervals to the completion values, or to the due
// values when the recurrence basis is "due".
func buildSuccessor(completed model.Reminder, completionMileage int) model.Reminder {
	baseDate, baseMileage := *completed.CompletedOn, completionMileage
	if completed.RecurrenceBasis == api.RecurrenceBasisDue {
		baseDate, baseMileage = lo.FromPtrOr(completed.DueDate, baseDate), lo.FromPtrOr(completed.DueMileage, baseMileage)
	}
	successor := model.Reminder{
		VehicleID: completed.VehicleID, PredecessorID: &completed.ID, Title: completed.Title, State: api.ReminderStateActive,
		RepeatMonths: completed.RepeatMonths, RepeatDistance: completed.RepeatDistance, RecurrenceBasis: completed.RecurrenceBasis,
	}
	if completed.RepeatMonths != nil {
		successor.DueDate = new(addMonths(baseDate, *completed.RepeatMonths))
	}
	if completed.RepeatDistance != nil {
		successor.DueMileage = new(min(baseMileage+*completed.RepeatDistance, maxMileage))
	}
	return successor
}

// addMonths clamps to the last day of the target month, where time.AddDate overflows.
func addMonths(date time.Time, monthCount int) time.Time {
	lastDay := time.Date(date.Year(), date.Month()+time.Month(monthCount)+1, 0, 0, 0, 0, 0, time.UTC)
	return time.Date(lastDay.Year(), lastDay.Month(), min(date.Day(), lastDay.Day()), 0, 0, 0, 0, time.UTC)
}
