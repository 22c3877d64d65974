package content_test

import (
	"errors"
	"maps"
	"slices"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/google/go-cmp/cmp"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/unicode/norm"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
	"vidhivat/server/internal/content/contenttest"
)

const (
	mantraPath   = "mantras/ganesh-mantra.yaml"
	ahutiPath    = "mantras/agni-ahuti.yaml"
	poojaPath    = "poojas/ganesh-pooja.yaml"
	havanPath    = "havans/simple-havan.yaml"
	aartiPath    = "texts/ganesh-aarti.yaml"
	kathaPath    = "texts/ganesh-katha.yaml"
	chapterPath  = "texts/gita/chapter-01.yaml"
	festivalPath = "festivals/ganesh-chaturthi.yaml"
	solarPath    = "festivals/mesha-sankranti.yaml"
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func listIDs(references []api.NamedReference) []string {
	var ids []string
	for _, reference := range references {
		ids = append(ids, reference.ID)
	}
	return ids
}

func TestLoadDerivesFields(t *testing.T) {
	catalog := contenttest.NewFixture(t).LoadCatalog()
	pooja, havan := catalog.Poojas[0], catalog.Poojas[1]
	ahuti, katha, gita := catalog.Mantras[0], catalog.Texts[1], catalog.Texts[2]

	tests := []struct {
		name             string
		expected, actual any
	}{
		{"id from the file name", "agni-ahuti", ahuti.ID},
		{"original without its trailing newline", ahutiOriginal, ahuti.Original},
		{"transliteration line by line", "oṃ agnaye svāhā\nidamagnaye na mama\noṃ somāya svāhā", ahuti.Transliteration},
		{"word from its line", api.Word{Word: "अग्नये", Meaning: api.LocalizedText{Hi: "अग्नि को", En: "to Agni"}}, ahuti.WordBreakdown[0]},
		{"isAiWritten by default", true, ahuti.Provenance.IsAiWritten},
		{"step order from position", 3, pooja.Steps[2].Order},
		{"category of a havan", api.PoojaCategoryHavan, havan.Category},
		{"editions of a rite from its mantras", []string{"first-edition", "second-edition"}, listIDs(havan.Provenance.Editions)},
		{"match of a rite whose mantras agree", api.EditionMatchAll, *pooja.Provenance.Match},
		{"match of a rite whose mantras differ", api.EditionMatchSome, *havan.Provenance.Match},
		{"poojaId from the pooja that names the festival", "ganesh-pooja", *catalog.Festivals[0].PoojaID},
		{"chapter number from position", 2, gita.Chapters[1].Number},
		{"translations from the verses", []string{"simple", "literal"}, listIDs(gita.Translations)},
		{"language of a katha", api.OriginalLanguageHi, katha.Chapters[0].Verses[0].Language},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) { assertEqual(t, test.expected, test.actual) })
	}
}

func TestKeyBesideRefOverridesOnlyThatKey(t *testing.T) {
	catalog := contenttest.NewFixture(t).LoadCatalog()

	expected := api.SamagriItem{
		ID:          "flowers",
		Name:        api.LocalizedText{Hi: "फूल", En: "Flowers"},
		Quantity:    api.LocalizedText{Hi: "5 लाल", En: "5 red"},
		IsEssential: true,
	}
	assertEqual(t, expected, catalog.Poojas[0].Samagri[0])
}

func TestOverrideDoesNotAffectOtherRites(t *testing.T) {
	catalog := contenttest.NewFixture(t).LoadCatalog()

	assertEqual(t, "A few", catalog.Poojas[1].Samagri[0].Quantity.En)
}

func TestNullBesideRefRemovesSharedKey(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText(havanPath, "pauseSec: 10", "pauseSec: null")

	assertEqual(t, nil, fixture.LoadCatalog().Poojas[1].Steps[0].PauseSec)
}

func TestEmptyReviewerIsAbsent(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText(ahutiPath, "match: some", "match: some\n  reviewer: \"\"")

	assertEqual(t, nil, fixture.LoadCatalog().Mantras[0].Provenance.Reviewer)
}

func TestFileEncodingChangesNothing(t *testing.T) {
	conversions := map[string]func(string) string{
		"byte order mark": func(text string) string { return "\ufeff" + text },
		"CRLF":            func(text string) string { return strings.ReplaceAll(text, "\n", "\r\n") },
		"NFD":             norm.NFD.String,
		"UTF-16": func(text string) string {
			encoded, _ := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(text)
			return encoded
		},
	}
	for name, convertText := range conversions {
		t.Run(name, func(t *testing.T) {
			fixture := newRecordedFixture(t)
			fixture.ReplaceText(mantraPath, "Ganesh Mantra", "Gaṇeśa Mantra")
			expected := fixture.LoadCatalog()

			for path := range fixture.Files {
				fixture.WriteFile(path, convertText(fixture.ReadFile(path)))
			}

			assertEqual(t, expected, fixture.LoadCatalog())
		})
	}
}

func TestEquivalentSpellingChangesNothing(t *testing.T) {
	tests := []struct{ name, path, oldText, newText string }{
		{"non-breaking space in a verse", mantraPath, "ॐ गं", "ॐ\u00a0गं"},
		{"non-breaking space in prose", mantraPath, "I bow", "I\u00a0bow"},
		{"tabs in a word list", mantraPath, "ॐ | प्रणव", "ॐ\t|\tप्रणव"},
		{"repeated spaces", aartiPath, "माता जाकी", "माता   जाकी"},
		{"zero-width space", aartiPath, "माता", "मा\u200bता"},
		{"zero-width joiner in svaha", ahutiPath, "स्वाहा", "स्\u200dवाहा"},
		{"zero-width space in a key", mantraPath, "deity", "\u200bdeity"},
		{"zero-width space before a quote", mantraPath, `"I bow`, "\u200b\"I bow"},
		{"non-breaking space before a quote", mantraPath, `"I bow`, "\u00a0\"I bow"},
		{"non-breaking spaces as indentation", mantraPath, "  ॐ गं", "\u00a0\u00a0ॐ गं"},
		{"two dandas", mantraPath, "॥", "।।"},
		{"uppercase boolean", mantraPath, "true", "TRUE"},
		{"reviewer without a value", mantraPath, "match: all", "match: all\n  reviewer:"},
	}
	expected := contenttest.NewFixture(t).LoadCatalog()
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			fixture := contenttest.NewFixture(t)
			fixture.ReplaceText(test.path, test.oldText, test.newText)

			assertEqual(t, expected, fixture.LoadCatalog())
		})
	}
}

func TestQuotedProseKeepsItsPunctuation(t *testing.T) {
	const expected = "“अर्थ: प्रणाम।”"
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText(mantraPath, "गणपति को प्रणाम।", expected)

	assertEqual(t, expected, fixture.LoadCatalog().Mantras[1].Meaning.Hi)
}

func TestEmptyDirectoryIsAnError(t *testing.T) {
	if _, err := content.Load(fstest.MapFS{}); err == nil {
		t.Error("expected an error, actual nil")
	}
}

func FuzzLoad(f *testing.F) {
	seeds := contenttest.NewFixture(f)
	paths := slices.Sorted(maps.Keys(seeds.Files))
	for index, path := range paths {
		f.Add(uint8(index), seeds.ReadFile(path))
	}
	f.Fuzz(func(t *testing.T, pathIndex uint8, text string) {
		fixture := contenttest.NewFixture(t)
		fixture.WriteFile(paths[int(pathIndex)%len(paths)], text)

		_, err := content.Load(fixture.Files)

		if _, isErrorList := errors.AsType[content.ErrorList](err); err != nil && !isErrorList {
			t.Errorf("expected success or an ErrorList, actual %v", err)
		}
	})
}

func BenchmarkLoad(b *testing.B) {
	fixture := contenttest.NewFixture(b)
	for b.Loop() {
		fixture.LoadCatalog()
	}
}
