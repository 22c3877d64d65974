package postgres

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	defaultConnectTimeout = 5 * time.Second
	exampleURL            = "postgres://USER:PASSWORD@localhost/vidhivat"
)

// parseConfig returns errors that do not quote databaseURL, since it may hold a password.
func parseConfig(databaseURL string) (*pgxpool.Config, error) {
	// pgx would read an empty string as libpq's defaults.
	if strings.TrimSpace(databaseURL) == "" {
		return nil, fmt.Errorf("DATABASE_URL is not set; set it to a URL such as %s", exampleURL)
	}
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL is malformed; set it to a URL such as %s", exampleURL)
	}
	if config.ConnConfig.ConnectTimeout == 0 {
		config.ConnConfig.ConnectTimeout = defaultConnectTimeout
	}
	return config, nil
}

// explainConnectError reduces pgx's error, which has a line for each attempt, to one line with a remedy.
func explainConnectError(config *pgx.ConnConfig, err error) error {
	if hasErrorCode(err, pgerrcode.InvalidCatalogName) {
		return fmt.Errorf("database %q does not exist; run `catalog migrate --create-database`", config.Database)
	}
	if serverError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return fmt.Errorf("PostgreSQL refused the connection (%s); check DATABASE_URL", serverError.Message)
	}
	clauses := strings.Split(err.Error(), ": ")
	return fmt.Errorf("PostgreSQL is unreachable at %s:%d (%s); start it or correct DATABASE_URL",
		config.Host, config.Port, clauses[len(clauses)-1])
}

func hasErrorCode(err error, code string) bool {
	serverError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && serverError.Code == code
}
