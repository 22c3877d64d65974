package postgres

import (
	"context"
	"errors"
	"fmt"
	"io/fs"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"

	"vidhivat/server/migrations"
)

const maintenanceDatabase = "postgres"

var errNotMigrated = errors.New("the database is not migrated; run `catalog migrate`")

// CreateDatabase creates the database that databaseURL names, unless it exists.
func CreateDatabase(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	connection, err := pgx.ConnectConfig(ctx, config.ConnConfig)
	if err == nil {
		return connection.Close(ctx)
	}
	if !hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return explainConnectError(config.ConnConfig, err)
	}

	name := config.ConnConfig.Database
	if name == "" {
		return fmt.Errorf("DATABASE_URL names no database; set it to a URL such as %s", exampleURL)
	}
	config.ConnConfig.Database = maintenanceDatabase
	if connection, err = pgx.ConnectConfig(ctx, config.ConnConfig); err != nil {
		return explainConnectError(config.ConnConfig, err)
	}
	defer connection.Close(ctx)

	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	isCreatedConcurrently := hasErrorCode(err, pgerrcode.DuplicateDatabase) || hasErrorCode(err, pgerrcode.UniqueViolation)
	if err != nil && !isCreatedConcurrently {
		return fmt.Errorf("create database %q: %w; create it as a user with the CREATEDB privilege", name, err)
	}
	return nil
}

// Migrate applies the migrations that the database lacks.
func Migrate(ctx context.Context, databaseURL string) error {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return err
	}
	database := stdlib.OpenDB(*config.ConnConfig)
	defer database.Close()
	if err := database.PingContext(ctx); err != nil {
		return explainConnectError(config.ConnConfig, err)
	}

	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	driver, err := migratepgx.WithInstance(database, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("open migration driver: %w", err)
	}
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	defer migrator.Close()

	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// checkSchema relies on migrations being numbered from 1 without gaps. It accepts a newer schema,
// which an old replica meets during a deployment.
func checkSchema(ctx context.Context, pool *pgxpool.Pool) error {
	upMigrations, err := fs.Glob(migrations.Files, "*.up.sql")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	var isMigrated bool
	const query = "SELECT EXISTS (SELECT FROM schema_migrations WHERE version >= $1 AND NOT dirty)"
	err = pool.QueryRow(ctx, query, len(upMigrations)).Scan(&isMigrated)
	if err != nil && !hasErrorCode(err, pgerrcode.UndefinedTable) {
		return fmt.Errorf("read schema version: %w", err)
	}
	if !isMigrated {
		return errNotMigrated
	}
	return nil
}
