package app

import (
	"context"

	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/service/access"
)

// ListSchedules returns the recurring work of the server.
func (a *App) ListSchedules() []job.Schedule {
	return []job.Schedule{
		{Name: "expire-grants", Spec: "* * * * *", Run: func(ctx context.Context) error {
			return access.ExpireGrants(a.dependencies.DB.WithContext(ctx))
		}},
		{Name: "expire-transfers", Spec: "5 * * * *", Run: a.Services.Transfers.ExpireTransfers},
		{Name: "purge-sessions", Spec: "10 * * * *", Run: a.Services.Auth.PurgeExpired},
		{Name: "purge-accounts", Spec: "0 3 * * *", Run: a.Services.Account.EnqueuePurges},
		{Name: "purge-media", Spec: "20 3 * * *", Run: a.Services.Media.PurgeExpired},
		{Name: "purge-analytics", Spec: "40 3 * * *", Run: a.Services.Analytics.PurgeExpired},
	}
}

func (a *App) listTaskHandlers() map[string]job.Handler {
	return map[string]job.Handler{
		job.TypeSendMail:  job.NewMailHandler(a.dependencies.Mailer),
		job.TypePurgeUser: a.Services.Account.PurgeUser,
	}
}
