package controller_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func getReminderState(t *testing.T, owner *testutil.Client, reminder api.Reminder) api.ReminderState {
	t.Helper()
	return testutil.Decode[api.Reminder](t, owner.Get(t, testutil.BuildPath("vehicles", reminder.VehicleID, "reminders", reminder.ID))).State
}

func completeReminder(t *testing.T, owner *testutil.Client, reminder api.Reminder, body testutil.JSON) testutil.Response {
	t.Helper()
	return owner.Post(t, testutil.BuildPath("vehicles", reminder.VehicleID, "reminders", reminder.ID, "complete"), body)
}

func TestReminder_BecomesDueByEntryMileageAndNotifiesOnce(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 100_000})
	require.Equal(t, api.ReminderStateActive, reminder.State)
	socket := owner.OpenSocket(t)

	owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 100_200})
	owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 100_300})

	assert.Equal(t, api.ReminderStateDue, getReminderState(t, owner, reminder))
	assert.Equal(t, []api.EventType{api.EventTypeReminderDue}, socket.DrainEventTypes(t))
}

func TestReminder_WithBothTriggersBecomesDueAtExactMileage(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 100_000, "dueDate": "2030-01-01"})

	owner.UpdateVehicle(t, vehicle, testutil.JSON{"mileage": 100_000})

	assert.Equal(t, api.ReminderStateDue, getReminderState(t, owner, reminder))
}

func TestReminder_BecomesActiveAfterMileageCorrection(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 100_000})
	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 996_000})

	owner.UpdateEntry(t, entry, testutil.JSON{"mileage": 99_600})

	assert.Equal(t, api.ReminderStateActive, getReminderState(t, owner, reminder))
}

func TestReminder_BecomesActiveAfterEntryDeletion(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 100_000})
	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 996_000})

	owner.Delete(t, testutil.BuildVehiclePath(vehicle, "entries", entry.ID)).RequireSuccess(t)

	assert.Equal(t, api.ReminderStateActive, getReminderState(t, owner, reminder))
}

func TestReminder_BecomesDueByDateInOwnerTimeZone(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueDate": "2026-06-16"})
	server.AdvanceClock(11 * time.Hour)
	require.Equal(t, api.ReminderStateActive, getReminderState(t, owner, reminder))

	owner.Patch(t, "/me", testutil.JSON{"timeZone": "Europe/Amsterdam"}).RequireSuccess(t)

	assert.Equal(t, api.ReminderStateDue, testutil.Decode[api.ReminderPage](t, owner.Get(t, "/me/reminders")).Items[0].State)
}

func TestReminder_RequiresTrigger(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueDate": "2030-01-01"})

	owner.Post(t, testutil.BuildVehiclePath(vehicle, "reminders"), testutil.JSON{"title": "Oil"}).AssertFieldError(t, "dueDate", "required")
	owner.Patch(t, testutil.BuildVehiclePath(vehicle, "reminders", reminder.ID), testutil.JSON{"dueDate": nil}).AssertFieldError(t, "dueDate", "required")
}

func TestCompleteReminder_WithoutRepeatHasNoSuccessor(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 1})

	items := testutil.Decode[api.ReminderList](t, completeReminder(t, owner, reminder, testutil.JSON{"completedOn": "2026-06-15"})).Items

	require.Len(t, items, 1)
	assert.Equal(t, api.ReminderStateDone, getReminderState(t, owner, reminder))
}

func TestCompleteReminder_CountsFromCompletionByDefault(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueDate": "2024-07-01", "dueMileage": 6000, "repeatMonths": 6, "repeatDistance": 5000})

	successor := testutil.Decode[api.ReminderList](t, completeReminder(t, owner, reminder, testutil.JSON{"completedOn": "2024-08-31", "mileage": 6540})).Items[1]

	assert.Equal(t, "2025-02-28", successor.DueDate.String())
	assert.Equal(t, new(11_540), successor.DueMileage)
}

func TestCompleteReminder_CountsFromDueDateWithDueBasis(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueDate": "2025-11-03", "repeatMonths": 12, "recurrenceBasis": "due"})

	successor := testutil.Decode[api.ReminderList](t, completeReminder(t, owner, reminder, testutil.JSON{"completedOn": "2025-10-08"})).Items[1]

	assert.Equal(t, "2026-11-03", successor.DueDate.String())
}

func TestCompleteReminder_CreatesOneSuccessorOnReplay(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	reminder := owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 1, "repeatDistance": 5000})

	statusCounts := testutil.SendConcurrently(5, func(int) testutil.Response {
		return completeReminder(t, owner, reminder, testutil.JSON{"completedOn": "2026-06-15", "successorId": uuid.New()})
	})

	assert.Equal(t, map[int]int{http.StatusOK: 5}, statusCounts)
	assert.Equal(t, 2, server.CountRows(t, "reminders"))
}
