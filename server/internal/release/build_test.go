package release_test

import (
	"encoding/json"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

const (
	firstVersion  = int64(100)
	secondVersion = int64(200)
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func buildRelease(t testing.TB, fixture contenttest.Fixture, previous release.Manifest, nextVersion int64) *release.Release {
	t.Helper()
	catalog := fixture.LoadCatalog()
	catalog.AttachClips(contenttest.BuildFakeClips(catalog))
	built, err := release.Build(catalog, previous, nextVersion)
	if err != nil {
		t.Fatalf("Build: %v", err)
	}
	return built
}

func buildFirstRelease(t testing.TB) *release.Release {
	t.Helper()
	return buildRelease(t, contenttest.NewFixture(t), release.Manifest{}, firstVersion)
}

// buildSecondRelease builds fixture on top of a release of the unedited catalog.
func buildSecondRelease(t *testing.T, fixture contenttest.Fixture) *release.Release {
	t.Helper()
	previous := release.Manifest{}
	for _, document := range buildFirstRelease(t).Documents {
		previous[document.Path] = document.Revision
	}
	return buildRelease(t, fixture, previous, secondVersion)
}

func findDocument(t *testing.T, built *release.Release, path string) release.Document {
	t.Helper()
	index := slices.IndexFunc(built.Documents, func(document release.Document) bool { return document.Path == path })
	if index < 0 {
		t.Fatalf("release has no document %q", path)
	}
	return built.Documents[index]
}

func decodeDocument[T any](t *testing.T, built *release.Release, path string) T {
	t.Helper()
	var model T
	if err := json.Unmarshal(findDocument(t, built, path).JSON, &model); err != nil {
		t.Fatalf("decode %s: %v", path, err)
	}
	return model
}

func TestUnchangedContentKeepsRelease(t *testing.T) {
	assertEqual(t, buildFirstRelease(t), buildSecondRelease(t, contenttest.NewFixture(t)))
}

func TestOnlyChangedDocumentsGetNextVersion(t *testing.T) {
	tests := []struct {
		name, path, oldText, newText string
		expectedEntityPaths          []string
	}{
		{"text", "texts/ganesh-aarti.yaml", "Victory", "Glory", []string{"text/ganesh-aarti"}},
		{"embedded mantra", "mantras/agni-ahuti.yaml", "Offered", "Given", []string{"mantra/agni-ahuti", "havan/simple-havan"}},
		{"shared step", "steps.yaml", "palms", "hands", []string{"pooja/ganesh-pooja", "havan/simple-havan"}},
		{"deity", "deities.yaml", "Ganpati", "Vinayak", nil},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText(test.path, test.oldText, test.newText)

			var changedPaths []string
			for _, document := range buildSecondRelease(t, fixture).Documents {
				if document.Version == secondVersion {
					changedPaths = append(changedPaths, document.Path)
				}
			}

			assertEqual(t, append([]string{"index", "search-index"}, test.expectedEntityPaths...), changedPaths)
		})
	}
}

func TestRemovedItemCreatesRelease(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	delete(fixture.Files, "texts/ganesh-katha.yaml")

	assertEqual(t, secondVersion, buildSecondRelease(t, fixture).Version)
}

func TestEmbeddedMantrasHaveTheirOwnVersions(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("mantras/agni-ahuti.yaml", "Offered", "Given")

	mantras := decodeDocument[api.Pooja](t, buildSecondRelease(t, fixture), "havan/simple-havan").Mantras

	assertEqual(t, []int64{firstVersion, secondVersion}, []int64{mantras[0].Version, mantras[1].Version})
}

func TestMantraOfTwoStepsIsEmbeddedOnce(t *testing.T) {
	built := buildFirstRelease(t)

	expected := []api.Mantra{decodeDocument[api.Mantra](t, built, "mantra/ganesh-mantra")}
	assertEqual(t, expected, decodeDocument[api.Pooja](t, built, "pooja/ganesh-pooja").Mantras)
}

func TestPoojaListsClipsOfItsMantras(t *testing.T) {
	pooja := decodeDocument[api.Pooja](t, buildFirstRelease(t), "pooja/ganesh-pooja")

	if expected := pooja.Mantras[0].AudioFiles[0]; !slices.Contains(pooja.AudioFiles, expected) {
		t.Errorf("expected audioFiles to contain %v, actual %v", expected, pooja.AudioFiles)
	}
}

func TestNextVersionIsUnixTime(t *testing.T) {
	assertEqual(t, 5000, release.CalculateNextVersion(10, time.Unix(5000, 0)))
}

func TestNextVersionRisesWhenClockIsBehind(t *testing.T) {
	assertEqual(t, 6001, release.CalculateNextVersion(6000, time.Unix(5000, 0)))
}

func BenchmarkBuild(b *testing.B) {
	catalog := contenttest.NewFixture(b).LoadCatalog()
	for b.Loop() {
		if _, err := release.Build(catalog, release.Manifest{}, firstVersion); err != nil {
			b.Fatal(err)
		}
	}
}

func TestStepKeepsItsSafetyFlag(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("havans/simple-havan.yaml", "ahutiTarget: 4", "ahutiTarget: 4\n    isSafetyCritical: true")

	built := buildRelease(t, fixture, release.Manifest{}, firstVersion)

	assertEqual(t, new(true), decodeDocument[api.Pooja](t, built, "havan/simple-havan").Steps[1].IsSafetyCritical)
}
