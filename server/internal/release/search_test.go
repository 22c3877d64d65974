package release_test

import (
	"testing"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/release"
)

func TestSearchDocuments(t *testing.T) {
	documents := map[string]api.SearchDocument{}
	for _, document := range decodeDocument[api.SearchDocuments](t, buildFirstRelease(t), release.SearchIndexPath).Documents {
		documents[document.ID] = document
	}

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
			api.SearchPassage{Chapter: 2, Verse: 1, Original: "मा ते सङ्गोऽस्त्वकर्मणि॥", Meanings: []string{"कर्म मत छोड़ो।", "Do not cling to inaction."}},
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
