package release_test

import (
	"testing"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

func decodeIndexItems(t *testing.T, built *release.Release) map[string]api.IndexItem {
	itemByID := map[string]api.IndexItem{}
	for _, item := range decodeDocument[api.CatalogIndex](t, built, release.IndexPath).Items {
		itemByID[item.ID] = item
	}
	return itemByID
}

func TestIndexItems(t *testing.T) {
	items := decodeIndexItems(t, buildFirstRelease(t))

	tests := []struct {
		name             string
		expected, actual any
	}{
		{"one item per entity", 9, len(items)},
		{"kind of a havan", api.KindHavan, items["simple-havan"].Kind},
		{"festivalId of a pooja", new("ganesh-chaturthi"), items["ganesh-pooja"].FestivalID},
		{"title of a festival", "Ganesh Chaturthi", items["ganesh-chaturthi"].Title.En},
		{"verseCount across chapters", new(2), items["gita"].VerseCount},
		{"firstLine of a text", new("जय गणेश, जय गणेश देवा।"), items["ganesh-aarti"].FirstLine},
		{"firstLine of a jaap mantra", new("ॐ गं गणपतये नमः॥"), items["ganesh-mantra"].FirstLine},
		{"no firstLine of another mantra", (*string)(nil), items["agni-ahuti"].FirstLine},
		{"no firstLine of a katha", (*string)(nil), items["ganesh-katha"].FirstLine},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) { assertEqual(t, test.expected, test.actual) })
	}
}

func TestPoojaBytesIncludeItsTextsAndClips(t *testing.T) {
	built := buildFirstRelease(t)

	const clipCount = 9 // Three instructions in two languages, the purpose, the mantra and the aarti.
	jsonBytes := len(findDocument(t, built, "pooja/ganesh-pooja").JSON) + len(findDocument(t, built, "text/ganesh-aarti").JSON)
	assertEqual(t, int64(jsonBytes+clipCount*contenttest.FakeClipBytes), decodeIndexItems(t, built)["ganesh-pooja"].Bytes)
}

func TestFirstLineSkipsADhyanaVerse(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("texts/ganesh-aarti.yaml", "  - verses:\n", `  - verses:
      - label: dhyana
        original: |
          ध्यान
        transliteration: |
          Dhyan
        translations:
          simple: { hi: "ध्यान करें।", en: "Meditate." }
          kids: { hi: "सोचो।", en: "Think." }
        words: |
          ध्यान | ध्यान | meditation
`)

	items := decodeIndexItems(t, buildRelease(t, fixture, release.Manifest{}, firstVersion))

	assertEqual(t, new("जय गणेश, जय गणेश देवा।"), items["ganesh-aarti"].FirstLine)
}
