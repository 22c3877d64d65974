package release_test

import (
	"io/fs"
	"os"
	"regexp"
	"testing"
	"testing/fstest"

	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

// exportToDirectory returns every file that outputDirectory holds after the export.
func exportToDirectory(t *testing.T, fixture contenttest.Fixture, outputDirectory string) (textByPath map[string]string) {
	t.Helper()
	if err := release.Export(fixture.LoadCatalog(), outputDirectory); err != nil {
		t.Fatalf("Export: %v", err)
	}
	textByPath = map[string]string{}
	fileSystem := os.DirFS(outputDirectory)
	err := fs.WalkDir(fileSystem, ".", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := fs.ReadFile(fileSystem, path)
		textByPath[path] = string(data)
		return err
	})
	if err != nil {
		t.Fatal(err)
	}
	return textByPath
}

func exportFixture(t *testing.T) (jsonByPath map[string]string) {
	t.Helper()
	return exportToDirectory(t, contenttest.NewFixture(t), t.TempDir())
}

func assertNoMatch(t *testing.T, jsonByPath map[string]string, pattern string) {
	t.Helper()
	expression := regexp.MustCompile(pattern)
	for path, text := range jsonByPath {
		if match := expression.FindString(text); match != "" {
			t.Errorf("%s: unexpected %s", path, match)
		}
	}
}

func TestExportIsDeterministic(t *testing.T) {
	assertEqual(t, exportFixture(t), exportFixture(t))
}

func TestExportIsAtVersionZero(t *testing.T) {
	assertNoMatch(t, exportFixture(t), `"version":[^0]`)
}

func TestExportHasNoAudioFields(t *testing.T) {
	assertNoMatch(t, exportFixture(t), `"(audio\w*|titleAudio|lineOffsetsMs)":`)
}

func TestExportWritesOneFilePerDocument(t *testing.T) {
	assertEqual(t, len(buildFirstRelease(t).Documents), len(exportFixture(t)))
}

func TestExportRemovesStaleEntities(t *testing.T) {
	fixture, outputDirectory := contenttest.NewFixture(t), t.TempDir()
	exportToDirectory(t, fixture, outputDirectory)
	for _, path := range []string{
		"poojas/ganesh-pooja.yaml", "havans/simple-havan.yaml", "mantras/agni-ahuti.yaml", "texts/ganesh-katha.yaml",
		"festivals/mesha-sankranti.yaml",
	} {
		delete(fixture.Files, path)
	}

	actual := exportToDirectory(t, fixture, outputDirectory)

	assertEqual(t, exportToDirectory(t, fixture, t.TempDir()), actual)
}

func TestExportKeepsOtherFiles(t *testing.T) {
	expected, outputDirectory := exportFixture(t), t.TempDir()
	otherFiles := fstest.MapFS{}
	for path, text := range map[string]string{
		"package.json":          "{}",
		"mantra/README.md":      "Notes",
		"mantra/notes.json":     `{"id":"notes"}`,
		"mantra/published.json": `{"id":"published","version":100,"provenance":{}}`,
		"text/gita-copy.json":   expected["text/gita.json"],
		"text/backup/gita.json": expected["text/gita.json"],
	} {
		expected[path], otherFiles[path] = text, &fstest.MapFile{Data: []byte(text)}
	}
	if err := os.CopyFS(outputDirectory, otherFiles); err != nil {
		t.Fatal(err)
	}

	assertEqual(t, expected, exportToDirectory(t, contenttest.NewFixture(t), outputDirectory))
}
