// Command coachline runs the Coachline server and its maintenance tasks.
package main

import (
	"context"
	"os"
	"os/signal"
	"syscall"

	"github.com/spf13/cobra"
)

func main() {
	if run() != nil {
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	root := &cobra.Command{Use: "coachline", Short: "The Coachline server", SilenceUsage: true}
	root.CompletionOptions.DisableDefaultCmd = true
	root.AddCommand(
		&cobra.Command{Use: "serve", Short: "Apply pending migrations, then serve the API", Args: cobra.NoArgs, RunE: runServer},
		&cobra.Command{Use: "migrate", Short: "Apply pending migrations", Args: cobra.NoArgs, RunE: withDatabase(reportMigrated)},
		&cobra.Command{Use: "grant-moderator EMAIL", Short: "Make an existing user a moderator", Args: cobra.ExactArgs(1), RunE: withDatabase(grantModerator)},
		&cobra.Command{Use: "import-recalls FILE...", Short: "Import NHTSA recall files (.zip or .txt)", Args: cobra.MinimumNArgs(1), RunE: withDatabase(importRecalls)},
	)
	return root.ExecuteContext(ctx)
}
