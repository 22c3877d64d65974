package release_test

import (
	"testing"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

func decodeSearchDocuments(t *testing.T, built *release.Release) map[string]api.SearchDocument {
	t.Helper()
	documentByID := map[string]api.SearchDocument{}
	for _, document := range decodeDocument[api.SearchDocuments](t, built, release.SearchIndexPath).Documents {
		documentByID[document.ID] = document
	}
	return documentByID
}

func TestSearchDocuments(t *testing.T) {
	documents := decodeSearchDocuments(t, buildFirstRelease(t))

	tests := []struct {
		name             string
		expected, actual any
	}{
		{"one document per entity other than a festival", 7, len(documents)},
		{"aliases of a pooja's festival", []string{"गणेश चतुर्थी", "Ganesh Chaturthi", "Vinayaka Chaturthi"}, documents["ganesh-pooja"].Aliases},
		{"names of the deity", []string{"गणेश", "Ganesha", "Ganpati"}, documents["ganesh-mantra"].DeityNames},
		{"typed transliteration", new("Jai Ganesh, jai Ganesh deva\nMata jaki Parvati"), documents["ganesh-aarti"].Passages[0].Transliteration},
		{
			"mantra",
			api.SearchPassage{Chapter: 1, Verse: 1, Original: "ॐ गं गणपतये नमः॥", Meanings: []string{"गणपति को प्रणाम।", "I bow to Ganapati."}},
			documents["ganesh-mantra"].Passages[0],
		},
		{
			"verse of a later chapter",
			api.SearchPassage{Chapter: 2, Verse: 1, Original: "मा ते सङ्गोऽस्त्वकर्मणि॥", Meanings: []string{"कर्म मत छोड़ो।", "Do not cling to inaction.", "सांख्य", "Knowledge"}},
			documents["gita"].Passages[1],
		},
		{
			"katha paragraph",
			api.SearchPassage{Chapter: 1, Verse: 1, Original: "एक गाँव में 2 भाई रहते थे।", Meanings: []string{"Two brothers lived in a village."}},
			documents["ganesh-katha"].Passages[0],
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) { assertEqual(t, test.expected, test.actual) })
	}
}

func TestOnlyFirstVerseHasChapterNames(t *testing.T) {
	const chapterPath = "texts/gita/chapter-01.yaml"
	fixture := contenttest.NewFixture(t)
	fixture.WriteFile(chapterPath, fixture.ReadFile(chapterPath)+`  - original: |
      दृष्ट्वा
    translations:
      simple: { hi: "देखकर।", en: "Having seen." }
    words: |
      दृष्ट्वा | देखकर | having seen
`)

	passages := decodeSearchDocuments(t, buildRelease(t, fixture, release.Manifest{}, firstVersion))["gita"].Passages

	assertEqual(t, []string{"उन्होंने क्या किया?", "What did they do?", "अर्जुनविषादयोग", "विषाद", "Despair"}, passages[0].Meanings)
	assertEqual(t, []string{"देखकर।", "Having seen."}, passages[1].Meanings)
}
