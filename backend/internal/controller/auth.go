package controller

import (
	"context"

	"coachline.app/backend/api/server"
	"coachline.app/backend/internal/middleware"
)

func (c *Controller) RequestSignInCode(ctx context.Context, request server.RequestSignInCodeRequestObject) (server.RequestSignInCodeResponseObject, error) {
	return server.RequestSignInCode204Response{}, c.Auth.RequestCode(ctx, *request.Body, getClientNetwork(ctx))
}

func (c *Controller) VerifySignInCode(ctx context.Context, request server.VerifySignInCodeRequestObject) (server.VerifySignInCodeResponseObject, error) {
	session, err := c.Auth.VerifyCode(ctx, *request.Body)
	return server.VerifySignInCode200JSONResponse(session), err
}

func (c *Controller) SignInWithGoogle(ctx context.Context, request server.SignInWithGoogleRequestObject) (server.SignInWithGoogleResponseObject, error) {
	session, err := c.Auth.SignInWithGoogle(ctx, request.Body.IDToken)
	return server.SignInWithGoogle200JSONResponse(session), err
}

func (c *Controller) SignOut(ctx context.Context, _ server.SignOutRequestObject) (server.SignOutResponseObject, error) {
	return server.SignOut204Response{}, c.Auth.SignOut(ctx, middleware.GetPrincipal(ctx).SessionID)
}
