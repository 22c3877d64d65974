package content_test

import (
	"fmt"
	"strings"
	"testing"

	"vidhivat/server/internal/content/contenttest"
)

// assertOnlyError expects one error, which begins with expectedPrefix.
func assertOnlyError(t *testing.T, fixture contenttest.Fixture, expectedPrefix string) {
	t.Helper()
	actual := loadErrors(t, fixture)
	if len(actual) != 1 || !strings.HasPrefix(actual.Error(), expectedPrefix) {
		t.Errorf("expected one error beginning with %q, actual:\n%v", expectedPrefix, actual)
	}
}

// buildNestedAliases returns a document that would expand to 3^depth values.
func buildNestedAliases(depth int) string {
	text := "a0: &a0 x\n"
	for level := range depth {
		text += fmt.Sprintf("a%[1]d: &a%[1]d [*a%[2]d, *a%[2]d, *a%[2]d]\n", level+1, level)
	}
	return text
}

func TestUnreadableFileCausesOneError(t *testing.T) {
	tests := []struct{ name, text, expectedError string }{
		{"empty", "", "1: document is empty"},
		{"tab indentation", "title:\n\thi: a\n", "2: invalid YAML: line 2 is indented with a tab"},
		{"curly closing quote", "title: \"a”\ndeity: \"b\"\n", "2: invalid YAML: line 1 closes a straight quote with a curly one"},
		{"curly opening quote", "title: “a: b”\n", "1: invalid YAML: line 1 opens its value with a curly quote"},
		{"missing closing quote", "title: \"a\naliases: []\ndeity: \"b\"\n", "3: invalid YAML: line 1 has no closing quote"},
		{"nested straight quotes", `title: "say "om" twice"`, "1: invalid YAML: line 1 has straight quotes inside"},
		{"syntax error", "title: a\ndeity: b: c\n", "2: invalid YAML"},
		{"invalid UTF-8", "title: \xff\n", "1: file has an unsupported encoding"},
		{"second document", "title: a\n---\ntitle: b\n", "1: invalid YAML: a second document begins on line 2"},
		{"nested aliases", buildNestedAliases(50), "2: YAML alias *a0 is not allowed"},
		{"deep nesting", strings.Repeat("[", 500_000), "1: invalid YAML"},
		{"oversized", strings.Repeat("#", 1<<20+1), "1: file has 1048577 bytes"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.WriteFile(ahutiPath, test.text)

			assertOnlyError(t, fixture, ahutiPath+":"+test.expectedError)
		})
	}
}

func TestUnreadableDefinitionsCauseOneError(t *testing.T) {
	for _, path := range []string{"deities.yaml", "editions.yaml", "translations.yaml", "steps.yaml", "samagri.yaml"} {
		t.Run(path, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.WriteFile(path, "- id: a: b")

			assertOnlyError(t, fixture, path+":1: invalid YAML")
		})
	}
}

func TestValidFileAtInvalidPath(t *testing.T) {
	tests := []struct{ name, sourcePath, path, expectedCause string }{
		{"yml extension", mantraPath, "mantras/other.yml", "file would be ignored: its extension must be .yaml"},
		{"recording in another format", mantraPath, "recordings/verse.m4a", "file would be ignored: a recording is NAME.wav"},
		{"unknown directory", mantraPath, "mantra/other.yaml", "file would be ignored"},
		{"one-digit chapter", chapterPath, "texts/gita/chapter-3.yaml", "file would be ignored"},
		{"malformed id", mantraPath, "mantras/Other_Mantra.yaml", `id "Other_Mantra" must be lowercase`},
		{"id of another kind", mantraPath, "mantras/simple-havan.yaml", `id "simple-havan" duplicates that of ` + havanPath},
		{"gap in chapters", chapterPath, "texts/gita/chapter-04.yaml", "chapter files must be numbered from 01 without gaps: expected chapter-03.yaml"},
		{"chapter without a text", chapterPath, "texts/other/chapter-01.yaml", "chapter files require texts/other.yaml"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.WriteFile(test.path, fixture.ReadFile(test.sourcePath))

			assertOnlyError(t, fixture, test.path+":1: "+test.expectedCause)
		})
	}
}

func TestChaptersKeyConflictsWithChapterFiles(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("texts/gita.yaml", "deity:", "chapters: []\ndeity:")

	assertOnlyError(t, fixture, "texts/gita.yaml:3: chapters is not allowed")
}

func TestHiddenAndBackupFilesAreSkipped(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	expected := fixture.LoadCatalog()

	for _, name := range []string{".DS_Store", "a.yaml~", "#a.yaml#", "a.yaml.bak", "a.yaml.orig", "Thumbs.db", "desktop.ini"} {
		fixture.WriteFile("mantras/"+name, "binary")
	}
	fixture.WriteFile(".editor/settings.json", "{}")

	assertEqual(t, expected, fixture.LoadCatalog())
}
