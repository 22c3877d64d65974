package postgres

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"vidhivat/server/internal/release"
)

// publishLockID is an arbitrary advisory lock key.
const publishLockID = 0x76696468

// BuildFunc builds the release that follows previous.
type BuildFunc func(previous release.Manifest) (*release.Release, error)

// Publish calls build and commits its release in one transaction, unless that has the version of
// the previous one. It holds a lock throughout, so concurrent calls run one after another.
func (s *Store) Publish(ctx context.Context, build BuildFunc) (version int64, isNew bool, err error) {
	pooled, err := s.pool.Acquire(ctx)
	if err != nil {
		return 0, false, fmt.Errorf("acquire connection: %w", err)
	}
	// The lock belongs to the session, so closing the connection or killing the process releases it.
	connection := pooled.Hijack()
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock($1)", publishLockID); err != nil {
		return 0, false, fmt.Errorf("acquire publish lock: %w", err)
	}

	previous, err := readManifest(ctx, connection)
	if err != nil {
		return 0, false, fmt.Errorf("read manifest: %w", err)
	}
	next, err := build(previous)
	if err != nil {
		return 0, false, err
	}
	if next.Version == previous.Version() {
		return next.Version, false, nil
	}
	err = pgx.BeginFunc(ctx, connection, func(transaction pgx.Tx) error {
		return transaction.SendBatch(ctx, buildReleaseBatch(previous, next)).Close()
	})
	if err != nil {
		return 0, false, fmt.Errorf("commit release %d: %w", next.Version, err)
	}
	return next.Version, true, nil
}

func readManifest(ctx context.Context, connection *pgx.Conn) (release.Manifest, error) {
	manifest := release.Manifest{}
	var path string
	var revision release.Revision
	rows, _ := connection.Query(ctx, "SELECT path, version, checksum FROM documents") // ForEachRow returns the error.
	_, err := pgx.ForEachRow(rows, []any{&path, &revision.Version, &revision.Checksum}, func() error {
		manifest[path] = revision
		return nil
	})
	return manifest, err
}

func buildReleaseBatch(previous release.Manifest, next *release.Release) *pgx.Batch {
	const upsertDocument = `
		INSERT INTO documents (path, version, checksum, body) VALUES ($1, $2, $3, $4)
		ON CONFLICT (path) DO UPDATE SET version = $2, checksum = $3, body = $4`

	batch := &pgx.Batch{}
	batch.Queue("INSERT INTO releases (version) VALUES ($1)", next.Version)
	var paths []string
	for _, document := range next.Documents {
		paths = append(paths, document.Path)
		if document.Revision != previous[document.Path] {
			batch.Queue(upsertDocument, document.Path, document.Version, document.Checksum, document.JSON)
		}
	}
	batch.Queue("DELETE FROM documents WHERE path <> ALL ($1)", paths)
	return batch
}
