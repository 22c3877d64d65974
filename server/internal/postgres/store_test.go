package postgres_test

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/sync/errgroup"

	"vidhivat/server/internal/postgres"
	"vidhivat/server/internal/postgres/postgrestest"
	"vidhivat/server/internal/release"
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func openStore(t *testing.T, database postgrestest.Database) *postgres.Store {
	t.Helper()
	store, err := postgres.Open(t.Context(), database.URL)
	if err != nil {
		t.Fatal(err)
	}
	t.Cleanup(store.Close)
	return store
}

func openEmptyStore(t *testing.T) *postgres.Store {
	t.Helper()
	return openStore(t, postgrestest.CreateMigratedDatabase(t))
}

// newRelease returns a release of the index and entityPaths, all at version.
func newRelease(version int64, entityPaths ...string) *release.Release {
	result := &release.Release{Version: version}
	for _, path := range append([]string{release.IndexPath}, entityPaths...) {
		result.Documents = append(result.Documents, release.Document{
			Path:     path,
			Revision: release.Revision{Version: version, Checksum: fmt.Sprint(path, version)},
			JSON:     fmt.Appendf(nil, `{"version":%d}`, version),
		})
	}
	return result
}

func publishRelease(t *testing.T, store *postgres.Store, next *release.Release) (isNew bool) {
	t.Helper()
	_, isNew, err := store.Publish(t.Context(), func(release.Manifest) (*release.Release, error) { return next, nil })
	if err != nil {
		t.Fatal(err)
	}
	return isNew
}

func loadRelease(t *testing.T, store *postgres.Store) *release.Release {
	t.Helper()
	loaded, err := store.LoadRelease(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	slices.SortFunc(loaded.Documents, func(a, b release.Document) int { return strings.Compare(a.Path, b.Path) })
	return loaded
}

func getVersion(t *testing.T, store *postgres.Store) int64 {
	t.Helper()
	version, err := store.GetVersion(t.Context())
	if err != nil {
		t.Fatal(err)
	}
	return version
}

func TestVersionIsZeroBeforeFirstRelease(t *testing.T) {
	assertEqual(t, 0, getVersion(t, openEmptyStore(t)))
}

func TestReleaseReplacesPreviousDocuments(t *testing.T) {
	store := openEmptyStore(t)
	publishRelease(t, store, newRelease(1, "text/changed", "text/removed"))
	expected := newRelease(2, "text/added", "text/changed")

	publishRelease(t, store, expected)

	assertEqual(t, expected, loadRelease(t, store))
}

func TestUnchangedDocumentIsKept(t *testing.T) {
	store := openEmptyStore(t)
	first, expected := newRelease(1, "text/unchanged"), newRelease(2)
	expected.Documents = append(expected.Documents, first.Documents[1])
	publishRelease(t, store, first)

	publishRelease(t, store, expected)

	assertEqual(t, expected, loadRelease(t, store))
}

func TestSameVersionIsNotCommitted(t *testing.T) {
	store := openEmptyStore(t)
	publishRelease(t, store, newRelease(1))

	assertEqual(t, false, publishRelease(t, store, newRelease(1)))
}

func TestFailedCommitLeavesPreviousRelease(t *testing.T) {
	store := openEmptyStore(t)
	expected := newRelease(1, "text/gita")
	publishRelease(t, store, expected)
	invalid := newRelease(2, "text/gita")
	invalid.Documents[1].Version = 99 // Violates the foreign key after the index has been written.

	_, _, err := store.Publish(t.Context(), func(release.Manifest) (*release.Release, error) { return invalid, nil })

	if err == nil {
		t.Fatal("expected an error, actual nil")
	}
	assertEqual(t, expected, loadRelease(t, store))
}

func TestFailedBuildReleasesLock(t *testing.T) {
	database := postgrestest.CreateMigratedDatabase(t)
	buildErr := errors.New("build failed")
	_, _, err := openStore(t, database).Publish(t.Context(), func(release.Manifest) (*release.Release, error) { return nil, buildErr })
	if !errors.Is(err, buildErr) {
		t.Fatalf("expected %v, actual %v", buildErr, err)
	}

	assertEqual(t, true, publishRelease(t, openStore(t, database), newRelease(1)))
}

func TestConcurrentPublishesRunInSequence(t *testing.T) {
	const publishCount = 8
	store := openEmptyStore(t)

	var group errgroup.Group
	for range publishCount {
		group.Go(func() error {
			_, _, err := store.Publish(t.Context(), func(previous release.Manifest) (*release.Release, error) {
				return newRelease(previous.Version()+1, "text/gita"), nil
			})
			return err
		})
	}

	if err := group.Wait(); err != nil {
		t.Fatal(err)
	}
	assertEqual(t, newRelease(publishCount, "text/gita"), loadRelease(t, store))
}

func TestStoreReconnectsAfterOutage(t *testing.T) {
	database := postgrestest.CreateMigratedDatabase(t)
	store := openStore(t, database)
	publishRelease(t, store, newRelease(1))
	postgrestest.ExecuteMaintenance(t, "ALTER DATABASE "+database.Name+" ALLOW_CONNECTIONS false")
	postgrestest.ExecuteMaintenance(t, "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '"+database.Name+"'")
	if _, err := store.GetVersion(t.Context()); err == nil {
		t.Fatal("expected an error during the outage, actual nil")
	}

	postgrestest.ExecuteMaintenance(t, "ALTER DATABASE "+database.Name+" ALLOW_CONNECTIONS true")

	assertEqual(t, 1, getVersion(t, store))
}

func TestCreateAndMigrateKeepExistingRelease(t *testing.T) {
	database := postgrestest.CreateMigratedDatabase(t)
	store := openStore(t, database)
	publishRelease(t, store, newRelease(1))

	if err := errors.Join(postgres.CreateDatabase(t.Context(), database.URL), postgres.Migrate(t.Context(), database.URL)); err != nil {
		t.Fatal(err)
	}

	assertEqual(t, 1, getVersion(t, store))
}
