// Package contenttest provides a small, valid catalog that tests can edit in memory.
package contenttest

import (
	"embed"
	"io/fs"
	"os"
	"strings"
	"testing"
	"testing/fstest"

	"vidhivat/server/internal/content"
)

//go:embed testdata
var testdata embed.FS

// Fixture is a private copy of the catalog in testdata.
type Fixture struct {
	Files fstest.MapFS
	t     testing.TB
}

// NewFixture returns an unedited copy.
func NewFixture(t testing.TB) Fixture {
	t.Helper()
	fixture := Fixture{Files: fstest.MapFS{}, t: t}
	err := fs.WalkDir(testdata, "testdata", func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		data, err := testdata.ReadFile(path)
		fixture.WriteFile(strings.TrimPrefix(path, "testdata/"), string(data))
		return err
	})
	if err != nil {
		t.Fatalf("read testdata: %v", err)
	}
	return fixture
}

// ReadFile returns the text of an existing file.
func (f Fixture) ReadFile(path string) string {
	return string(f.Files[path].Data)
}

// WriteFile creates or replaces a file.
func (f Fixture) WriteFile(path, text string) {
	f.Files[path] = &fstest.MapFile{Data: []byte(text)}
}

// ReplaceText replaces the first occurrence of oldText, which must exist.
func (f Fixture) ReplaceText(path, oldText, newText string) {
	f.t.Helper()
	text := f.ReadFile(path)
	if !strings.Contains(text, oldText) {
		f.t.Fatalf("%s does not contain %q", path, oldText)
	}
	f.WriteFile(path, strings.Replace(text, oldText, newText, 1))
}

// LoadCatalog fails the test if the content is invalid.
func (f Fixture) LoadCatalog() *content.Catalog {
	f.t.Helper()
	catalog, err := content.Load(f.Files)
	if err != nil {
		f.t.Fatalf("load content:\n%v", err)
	}
	return catalog
}

// WriteDirectory copies the files to a temporary directory and returns its path.
func (f Fixture) WriteDirectory() string {
	f.t.Helper()
	directory := f.t.TempDir()
	if err := os.CopyFS(directory, f.Files); err != nil {
		f.t.Fatalf("write content directory: %v", err)
	}
	return directory
}
