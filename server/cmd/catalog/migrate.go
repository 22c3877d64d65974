package main

import (
	"context"
	"flag"
	"fmt"

	"vidhivat/server/internal/postgres"
)

func (app application) runMigrate(ctx context.Context, options []string) error {
	var flags flag.FlagSet
	shouldCreateDatabase := flags.Bool("create-database", false, "create the database if it is missing")
	if err := parseOptions(&flags, options); err != nil {
		return err
	}
	if *shouldCreateDatabase {
		if err := postgres.CreateDatabase(ctx, app.config.databaseURL); err != nil {
			return err
		}
	}
	if err := postgres.Migrate(ctx, app.config.databaseURL); err != nil {
		return err
	}
	fmt.Fprintln(app.stdout, "The database schema is up to date.")
	return nil
}
