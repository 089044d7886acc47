package controller

import (
	"context"

	"coachline.app/backend/api/server"
)

func (c *Controller) ListConversations(ctx context.Context, request server.ListConversationsRequestObject) (server.ListConversationsResponseObject, error) {
	page, err := c.Messaging.ListConversations(ctx, getUser(ctx).ID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListConversations200JSONResponse(page), err
}

func (c *Controller) StartConversation(ctx context.Context, request server.StartConversationRequestObject) (server.StartConversationResponseObject, error) {
	conversation, err := c.Messaging.StartConversation(ctx, getUser(ctx).ID, *request.Body)
	return server.StartConversation201JSONResponse(conversation), err
}

func (c *Controller) GetConversation(ctx context.Context, request server.GetConversationRequestObject) (server.GetConversationResponseObject, error) {
	conversation, err := c.Messaging.GetConversation(ctx, getUser(ctx).ID, request.ConversationID)
	return server.GetConversation200JSONResponse(conversation), err
}

func (c *Controller) MarkConversationRead(ctx context.Context, request server.MarkConversationReadRequestObject) (server.MarkConversationReadResponseObject, error) {
	return server.MarkConversationRead204Response{}, c.Messaging.MarkRead(ctx, getUser(ctx).ID, request.ConversationID)
}

func (c *Controller) ListMessages(ctx context.Context, request server.ListMessagesRequestObject) (server.ListMessagesResponseObject, error) {
	page, err := c.Messaging.ListMessages(ctx, getUser(ctx).ID, request.ConversationID, newPageRequest(request.Params.Cursor, request.Params.Limit))
	return server.ListMessages200JSONResponse(page), err
}

func (c *Controller) SendMessage(ctx context.Context, request server.SendMessageRequestObject) (server.SendMessageResponseObject, error) {
	message, err := c.Messaging.SendMessage(ctx, getUser(ctx).ID, request.ConversationID, *request.Body)
	return server.SendMessage201JSONResponse(message), err
}
