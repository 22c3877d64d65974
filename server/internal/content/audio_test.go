package content_test

import (
	"slices"
	"testing"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/audio"
	"vidhivat/server/internal/content/contenttest"
)

func TestAttachClips(t *testing.T) {
	catalog := contenttest.NewFixture(t).LoadCatalog()
	pooja, havan, ahuti := catalog.Poojas[0], catalog.Poojas[1], catalog.Mantras[0]
	aarti, katha := catalog.Texts[0], catalog.Texts[1]

	catalog.AttachClips(contenttest.BuildFakeClips(catalog))

	tests := []struct {
		name             string
		expected, actual any
	}{
		{"mantra", "sa:" + ahutiOriginal, *ahuti.AudioURL},
		{"Hindi verse", "hi:जय गणेश, जय गणेश देवा।\nमाता जाकी पार्वती॥", *aarti.Chapters[0].Verses[0].AudioURL},
		{"sankalp purpose", "sa:गणेशपूजनं करिष्ये॥", *pooja.SankalpPurpose.AudioURL},
		{"instruction", &api.LocalizedAudio{Hi: "hi:हाथ जोड़ें।", En: "en:Join your palms."}, pooja.Steps[0].Audio},
		{"title of a havan step", &api.LocalizedAudio{Hi: "hi:प्रणाम", En: "en:Bow"}, havan.Steps[0].TitleAudio},
		{"no title of a pooja step", (*api.LocalizedAudio)(nil), pooja.Steps[0].TitleAudio},
		{
			"katha paragraph",
			&api.LocalizedAudio{Hi: "hi:एक गाँव में 2 भाई रहते थे।", En: "en:Two brothers lived in a village."},
			katha.Chapters[0].Verses[0].Audio,
		},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) { assertEqual(t, test.expected, test.actual) })
	}
}

func TestSharedStepIsListedOnce(t *testing.T) {
	utterances := contenttest.NewFixture(t).LoadCatalog().ListUtterances()

	actual := slices.DeleteFunc(utterances, func(u audio.Utterance) bool { return u.Text != "Join your palms." })

	assertEqual(t, []audio.Utterance{{Language: audio.English, Text: "Join your palms."}}, actual)
}
