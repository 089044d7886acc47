package main

import (
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"
	"gorm.io/gorm"

	"coachline.app/backend/internal/config"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/service/moderation"
	"coachline.app/backend/internal/service/recall"
)

const maintenanceConnectionCount = 2

// withDatabase runs task on the migrated database at DATABASE_URL.
func withDatabase(task func(command *cobra.Command, db *gorm.DB, args []string) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		cfg, err := env.ParseAs[config.Database]()
		if err != nil {
			return err
		}
		db, pool, err := database.Open(command.Context(), cfg.DatabaseURL, maintenanceConnectionCount, time.Now)
		if err != nil {
			return err
		}
		defer pool.Close()
		return task(command, db.WithContext(command.Context()), args)
	}
}

func reportMigrated(command *cobra.Command, _ *gorm.DB, _ []string) error {
	command.Println("The schema is current.")
	return nil
}

func grantModerator(command *cobra.Command, db *gorm.DB, args []string) error {
	if err := moderation.GrantModerator(db, args[0]); err != nil {
		return err
	}
	command.Printf("%s is a moderator.\n", args[0])
	return nil
}

func importRecalls(command *cobra.Command, db *gorm.DB, paths []string) error {
	err := recall.ImportFiles(db, paths, func(progress recall.Progress) {
		command.Printf("Read %d rows, %d campaigns\n", progress.RowCount, progress.CampaignCount)
	})
	if err != nil {
		return database.WrapError(err, "nothing was imported")
	}
	command.Println("The import is committed.")
	return nil
}
