// Package postgrestest gives each test its own database on the server that DATABASE_URL names.
package postgrestest

import (
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"

	"vidhivat/server/internal/postgres"
)

// Database is a uniquely named database that is dropped when its test ends.
type Database struct {
	Name string
	URL  string
}

// ReserveDatabase returns a database that does not exist yet.
func ReserveDatabase(t testing.TB) Database {
	t.Helper()
	name := "catalog_test_" + strings.ToLower(rand.Text())
	database := Database{Name: name, URL: buildURL(t, name)}
	t.Cleanup(func() { ExecuteMaintenance(t, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)") })
	return database
}

// CreateEmptyDatabase returns a database without tables.
func CreateEmptyDatabase(t testing.TB) Database {
	t.Helper()
	database := ReserveDatabase(t)
	ExecuteMaintenance(t, "CREATE DATABASE "+database.Name)
	return database
}

// CreateMigratedDatabase returns a database that has the schema and no release.
func CreateMigratedDatabase(t testing.TB) Database {
	t.Helper()
	database := CreateEmptyDatabase(t)
	if err := postgres.Migrate(t.Context(), database.URL); err != nil {
		t.Fatalf("migrate %s: %v", database.Name, err)
	}
	return database
}

// ExecuteMaintenance runs statement in the `postgres` database.
func ExecuteMaintenance(t testing.TB, statement string) {
	t.Helper()
	ctx := context.Background() // t.Context is canceled before cleanup functions run.
	connection, err := pgx.Connect(ctx, buildURL(t, "postgres"))
	if err != nil {
		t.Fatalf("connect to the PostgreSQL server of DATABASE_URL: %v", err)
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, statement); err != nil {
		t.Fatalf("%s: %v", statement, err)
	}
}

func buildURL(t testing.TB, databaseName string) string {
	t.Helper()
	databaseURL, err := url.Parse(os.Getenv("DATABASE_URL"))
	if err != nil || databaseURL.Scheme == "" {
		t.Fatal("set DATABASE_URL to a postgres:// URL whose user may create databases")
	}
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}
