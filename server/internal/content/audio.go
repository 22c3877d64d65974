package content

import (
	"slices"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/audio"
)

// audioBinding ties an utterance to the entity fields that describe its clip.
type audioBinding struct {
	utterance  audio.Utterance
	audioFiles *[]api.AudioFile
	setFields  func(audio.Clip)
}

// ListUtterances returns everything that the catalog speaks, each utterance once.
func (c *Catalog) ListUtterances() []audio.Utterance {
	var utterances []audio.Utterance
	isListed := map[audio.Utterance]bool{}
	for _, binding := range c.listAudioBindings() {
		if !isListed[binding.utterance] {
			isListed[binding.utterance] = true
			utterances = append(utterances, binding.utterance)
		}
	}
	return utterances
}

// AttachClips sets the audio fields of every entity. clips must cover ListUtterances.
func (c *Catalog) AttachClips(clips map[audio.Utterance]audio.Clip) {
	for _, binding := range c.listAudioBindings() {
		clip := clips[binding.utterance]
		binding.setFields(clip)
		if !slices.Contains(*binding.audioFiles, clip.File) {
			*binding.audioFiles = append(*binding.audioFiles, clip.File)
		}
	}
}

func (c *Catalog) listAudioBindings() []audioBinding {
	var bindings []audioBinding
	for _, mantra := range c.Mantras {
		bindings = append(bindings, bindVerse(mantra.Language, mantra.Original, &mantra.AudioFiles, func(clip audio.Clip) {
			mantra.AudioURL, mantra.LineOffsetsMs = &clip.File.Path, clip.LineOffsetsMs
		}))
	}
	for _, pooja := range c.Poojas {
		bindings = append(bindings, bindPooja(pooja)...)
	}
	for _, text := range c.Texts {
		bindings = append(bindings, bindText(text)...)
	}
	return bindings
}

func bindPooja(pooja *api.Pooja) []audioBinding {
	var bindings []audioBinding
	for index := range pooja.Steps {
		step := &pooja.Steps[index]
		bindings = append(bindings, bindProse(step.Instruction, &pooja.AudioFiles, &step.Audio)...)
		if pooja.Category == api.PoojaCategoryHavan {
			bindings = append(bindings, bindProse(step.Title, &pooja.AudioFiles, &step.TitleAudio)...)
		}
	}
	if purpose := pooja.SankalpPurpose; purpose != nil {
		bindings = append(bindings, bindVerse(api.OriginalLanguageSa, purpose.Original, &pooja.AudioFiles, func(clip audio.Clip) {
			purpose.AudioURL = &clip.File.Path
		}))
	}
	return bindings
}

func bindText(text *api.Text) []audioBinding {
	var bindings []audioBinding
	for _, chapter := range text.Chapters {
		for index := range chapter.Verses {
			verse := &chapter.Verses[index]
			if text.Category == api.TextCategoryKatha {
				paragraph := api.LocalizedText{Hi: verse.Original, En: verse.Translations[SimpleTranslationID].En}
				bindings = append(bindings, bindProse(paragraph, &text.AudioFiles, &verse.Audio)...)
				continue
			}
			bindings = append(bindings, bindVerse(verse.Language, verse.Original, &text.AudioFiles, func(clip audio.Clip) {
				verse.AudioURL, verse.LineOffsetsMs = &clip.File.Path, clip.LineOffsetsMs
			}))
		}
	}
	return bindings
}

func bindVerse(language api.OriginalLanguage, original string, audioFiles *[]api.AudioFile, setFields func(audio.Clip)) audioBinding {
	utterance := audio.Utterance{Language: audio.Language(language), Text: original, IsVerse: true}
	return audioBinding{utterance: utterance, audioFiles: audioFiles, setFields: setFields}
}

// bindProse returns one binding for each language. *field stays nil until a clip is attached.
func bindProse(prose api.LocalizedText, audioFiles *[]api.AudioFile, field **api.LocalizedAudio) []audioBinding {
	paths := &api.LocalizedAudio{}
	bindLanguage := func(language audio.Language, text string, path *string) audioBinding {
		return audioBinding{
			utterance:  audio.Utterance{Language: language, Text: text},
			audioFiles: audioFiles,
			setFields:  func(clip audio.Clip) { *path, *field = clip.File.Path, paths },
		}
	}
	return []audioBinding{bindLanguage(audio.Hindi, prose.Hi, &paths.Hi), bindLanguage(audio.English, prose.En, &paths.En)}
}
