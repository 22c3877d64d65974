// Package postgres stores the newest release in PostgreSQL.
package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"vidhivat/server/internal/release"
)

// Store is a connection pool to a migrated database.
type Store struct {
	pool *pgxpool.Pool
}

// Open connects to databaseURL and checks that it is migrated.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	config, err := parseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, explainConnectError(config.ConnConfig, err)
	}
	if err := checkSchema(ctx, pool); err != nil {
		pool.Close()
		return nil, err
	}
	return &Store{pool: pool}, nil
}

// Close closes every connection.
func (s *Store) Close() {
	s.pool.Close()
}

// GetVersion returns the version of the newest release, or 0 if there is none.
func (s *Store) GetVersion(ctx context.Context) (int64, error) {
	var version int64
	if err := s.pool.QueryRow(ctx, "SELECT coalesce(max(version), 0) FROM releases").Scan(&version); err != nil {
		return 0, fmt.Errorf("read release version: %w", err)
	}
	return version, nil
}

// LoadRelease returns the newest release, or an error if there is none. It uses one statement, and
// so one snapshot, even while a publish commits.
func (s *Store) LoadRelease(ctx context.Context) (*release.Release, error) {
	rows, _ := s.pool.Query(ctx, "SELECT path, version, checksum, body FROM documents") // CollectRows returns the error.
	documents, err := pgx.CollectRows(rows, func(row pgx.CollectableRow) (release.Document, error) {
		var document release.Document
		err := row.Scan(&document.Path, &document.Version, &document.Checksum, &document.JSON)
		return document, err
	})
	if err != nil {
		return nil, fmt.Errorf("read documents: %w", err)
	}
	for _, document := range documents {
		if document.Path == release.IndexPath {
			return &release.Release{Version: document.Version, Documents: documents}, nil
		}
	}
	return nil, errors.New("the database holds no release")
}
