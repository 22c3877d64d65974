package release_test

import (
	"io/fs"
	"os"
	"regexp"
	"testing"

	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

func exportFixture(t *testing.T) (jsonByPath map[string]string) {
	t.Helper()
	directory := t.TempDir()
	if err := release.Export(contenttest.NewFixture(t).LoadCatalog(), directory); err != nil {
		t.Fatalf("Export: %v", err)
	}
	jsonByPath = map[string]string{}
	for _, document := range buildFirstRelease(t).Documents {
		data, err := fs.ReadFile(os.DirFS(directory), document.Path+".json")
		if err != nil {
			t.Fatal(err)
		}
		jsonByPath[document.Path] = string(data)
	}
	return jsonByPath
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
