package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListOwnReminders(ctx context.Context, request server.ListOwnRemindersRequestObject) (server.ListOwnRemindersResponseObject, error) {
	page, err := c.Garage.ListOwnReminders(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListOwnReminders200JSONResponse(page), err
}

func (c *Controller) ListReminders(ctx context.Context, request server.ListRemindersRequestObject) (server.ListRemindersResponseObject, error) {
	page, err := c.Garage.ListReminders(ctx, getScope(ctx, request.VehicleID), newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListReminders200JSONResponse(page), err
}

func (c *Controller) CreateReminder(ctx context.Context, request server.CreateReminderRequestObject) (server.CreateReminderResponseObject, error) {
	reminder, err := c.Garage.CreateReminder(ctx, getScope(ctx, request.VehicleID), *request.Body)
	return server.CreateReminder201JSONResponse(reminder), err
}

func (c *Controller) GetReminder(ctx context.Context, request server.GetReminderRequestObject) (server.GetReminderResponseObject, error) {
	reminder, err := c.Garage.GetReminder(ctx, getScope(ctx, request.VehicleID), request.ReminderID)
	return server.GetReminder200JSONResponse(reminder), err
}

func (c *Controller) UpdateReminder(ctx context.Context, request server.UpdateReminderRequestObject) (server.UpdateReminderResponseObject, error) {
	reminder, err := c.Garage.UpdateReminder(ctx, getScope(ctx, request.VehicleID), request.ReminderID, *request.Body)
	return server.UpdateReminder200JSONResponse(reminder), err
}

func (c *Controller) DeleteReminder(ctx context.Context, request server.DeleteReminderRequestObject) (server.DeleteReminderResponseObject, error) {
	return server.DeleteReminder204Response{}, c.Garage.DeleteReminder(ctx, getScope(ctx, request.VehicleID), request.ReminderID)
}

func (c *Controller) CompleteReminder(ctx context.Context, request server.CompleteReminderRequestObject) (server.CompleteReminderResponseObject, error) {
	reminders, err := c.Garage.CompleteReminder(ctx, getScope(ctx, request.VehicleID), request.ReminderID, *request.Body)
	return server.CompleteReminder200JSONResponse(reminders), err
}
