package contenttest

import (
	"vidhivat/server/internal/api"
	"vidhivat/server/internal/audio"
	"vidhivat/server/internal/content"
)

// FakeClipBytes is the size of every fake clip.
const FakeClipBytes = 1000

// BuildFakeClips returns a clip with the path "LANGUAGE:TEXT" for each utterance of catalog.
func BuildFakeClips(catalog *content.Catalog) map[audio.Utterance]audio.Clip {
	clips := map[audio.Utterance]audio.Clip{}
	for _, utterance := range catalog.ListUtterances() {
		path := string(utterance.Language) + ":" + utterance.Text
		clips[utterance] = audio.Clip{File: api.AudioFile{Path: path, Bytes: FakeClipBytes}}
	}
	return clips
}
