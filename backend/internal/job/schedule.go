package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/robfig/cron/v3"
)

// Schedule is recurring work. Run finds what is due from database state.
type Schedule struct {
	Name string
	// Spec is a cron expression in UTC.
	Spec string
	Run  func(ctx context.Context) error
}

// RunSchedules runs schedules until ctx ends.
func RunSchedules(ctx context.Context, databaseURL string, schedules []Schedule) error {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	// Recover must be the inner wrapper: otherwise one panic blocks that schedule permanently.
	scheduler := cron.New(cron.WithLocation(time.UTC), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	for _, schedule := range schedules {
		_, err := scheduler.AddFunc(schedule.Spec, func() {
			if err := RunExclusively(ctx, databaseURL, schedule); err != nil && ctx.Err() == nil {
				slog.ErrorContext(ctx, "schedule failed", "name", schedule.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("parse spec %q of schedule %s: %w", schedule.Spec, schedule.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// RunExclusively runs schedule unless another server instance is running it. The
// advisory lock lives on a connection outside the pool, and ends when that closes.
func RunExclusively(ctx context.Context, databaseURL string, schedule Schedule) error {
	conn, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return fmt.Errorf("connect for advisory lock: %w", err)
	}
	defer conn.Close(ctx)

	var isLocked bool
	err = conn.QueryRow(ctx, "SELECT pg_try_advisory_lock(hashtextextended($1, 0))", "schedule:"+schedule.Name).Scan(&isLocked)
	if err != nil {
		return fmt.Errorf("acquire advisory lock: %w", err)
	}
	if !isLocked {
		return nil
	}
	return schedule.Run(ctx)
}
