package main

import (
	"context"
	"crypto/md5"
	"encoding/hex"
	"io"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

// cancelingWriter cancels a context when the progress bar is first drawn.
type cancelingWriter struct {
	cancel context.CancelFunc
}

func (w cancelingWriter) Write(data []byte) (int, error) {
	w.cancel()
	return len(data), nil
}

func countClips(t *testing.T, settings config) int {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(settings.audioDirectory, "*.mp3"))
	requireNoError(t, err)
	return len(paths)
}

func assertNoRelease(t *testing.T, settings config) {
	t.Helper()
	response, _ := fetchURL(t, startServer(t, settings)+"/healthz")
	assertEqual(t, http.StatusServiceUnavailable, response.StatusCode)
}

func TestEveryClipIsServedWithItsChecksum(t *testing.T) {
	settings := newMigratedConfig(t)
	publishFixture(t, settings, contenttest.NewFixture(t))
	baseURL := startServer(t, settings)

	verifiedPaths := map[string]bool{}
	for _, item := range fetchJSON[api.CatalogIndex](t, baseURL+"/catalog/index").Items {
		entityURL := baseURL + "/catalog/" + release.FormatEntityPath(item.Kind, item.ID)
		for _, file := range fetchJSON[struct{ AudioFiles []api.AudioFile }](t, entityURL).AudioFiles {
			_, mp3 := fetchURL(t, baseURL+file.Path)
			checksum := md5.Sum(mp3)
			assertEqual(t, file.Md5, hex.EncodeToString(checksum[:]))
			verifiedPaths[file.Path] = true
		}
	}
	assertEqual(t, countClips(t, settings), len(verifiedPaths))
}

func TestUnchangedContentCreatesNoRelease(t *testing.T) {
	settings, fixture := newMigratedConfig(t), contenttest.NewFixture(t)
	publishFixture(t, settings, fixture)

	assertContains(t, "Content is unchanged", publishFixture(t, settings, fixture).stdout)
}

func TestCorrectedVerseAddsOneClip(t *testing.T) {
	settings, fixture := newMigratedConfig(t), contenttest.NewFixture(t)
	publishFixture(t, settings, fixture)
	expected := countClips(t, settings) + 1
	fixture.ReplaceText("texts/ganesh-aarti.yaml", "जाकी", "जिनकी")

	publishFixture(t, settings, fixture)

	assertEqual(t, expected, countClips(t, settings))
}

func TestPublishListsEntitiesThatDiffer(t *testing.T) {
	settings, fixture := newMigratedConfig(t), contenttest.NewFixture(t)
	firstListing, _, _ := strings.Cut(publishFixture(t, settings, fixture).stdout, "Published")
	fixture.ReplaceText("texts/ganesh-aarti.yaml", "Victory", "Glory")
	fixture.WriteFile("texts/vinayak-katha.yaml", fixture.ReadFile("texts/ganesh-katha.yaml"))
	delete(fixture.Files, "texts/ganesh-katha.yaml")

	secondListing, _, _ := strings.Cut(publishFixture(t, settings, fixture).stdout, "Published")

	assertEqual(t, "", firstListing)
	assertEqual(t, "Added text/vinayak-katha\nChanged text/ganesh-aarti\nRemoved text/ganesh-katha\n", secondListing)
}

func TestInvalidContentPublishesNothing(t *testing.T) {
	settings, fixture := newMigratedConfig(t), contenttest.NewFixture(t)
	fixture.ReplaceText("steps.yaml", "namaste", "wave")

	result := runCatalog(t, settings, "publish", "--content-directory", fixture.WriteDirectory())

	assertEqual(t, exitFailure, result.exitStatus)
	assertNoRelease(t, settings)
}

func TestInterruptedPublishPublishesNothing(t *testing.T) {
	settings := newMigratedConfig(t)
	ctx, cancel := context.WithCancel(t.Context())
	app := application{stdout: io.Discard, stderr: cancelingWriter{cancel: cancel}, config: settings}

	exitStatus := app.run(ctx, []string{"publish", "--content-directory", contenttest.NewFixture(t).WriteDirectory()})

	assertEqual(t, exitFailure, exitStatus)
	assertNoRelease(t, settings)
}

func TestConcurrentPublishesCreateOneRelease(t *testing.T) {
	settings, directory := newMigratedConfig(t), contenttest.NewFixture(t).WriteDirectory()

	outputs := make([]string, 2)
	var group sync.WaitGroup
	for index := range outputs {
		group.Go(func() { outputs[index] = runCatalog(t, settings, "publish", "--content-directory", directory).stdout })
	}
	group.Wait()

	slices.Sort(outputs)
	assertContains(t, "Content is unchanged", outputs[0])
	assertContains(t, "Published release", outputs[1])
}

func TestRunningServerLoadsNewRelease(t *testing.T) {
	const timeout, pollInterval = 30 * time.Second, 100 * time.Millisecond
	settings := newMigratedConfig(t)
	baseURL := startServer(t, settings)

	publishFixture(t, settings, contenttest.NewFixture(t))

	for deadline := time.Now().Add(timeout); time.Now().Before(deadline); time.Sleep(pollInterval) {
		if response, _ := fetchURL(t, baseURL+"/catalog/index"); response.StatusCode == http.StatusOK {
			return
		}
	}
	t.Errorf("expected the release to be served within %v", timeout)
}
