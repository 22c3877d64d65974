package content

import (
	"strings"

	"vidhivat/server/internal/api"
)

const (
	// SimpleTranslationID names the translation that every verse has.
	SimpleTranslationID = "simple"
	kidsTranslationID   = "kids"
)

// verseRules holds what a verse inherits from its text.
type verseRules struct {
	language api.OriginalLanguage
	isKatha  bool
	isKids   bool
}

func (rules verseRules) readLanguage(v value) api.OriginalLanguage {
	language := readOrDefault(v, readEnum[api.OriginalLanguage], rules.language)
	if rules.isKatha && language == api.OriginalLanguageSa {
		v.reportf(`must be "hi" in a katha`)
		return api.OriginalLanguageHi
	}
	return language
}

func (l *loader) readVerse(v value, rules verseRules) api.Verse {
	fields := v.readMapping(
		"label", "speaker", "speakerLineIndex", "language", "original", "transliteration", "translations", "words",
	)
	verse := api.Verse{
		Label:        readOptional(fields.get("label"), readEnum[api.VerseLabel]),
		Speaker:      readOptional(fields.get("speaker"), value.readLocalizedText),
		Language:     rules.readLanguage(fields.get("language")),
		Translations: l.readTranslations(fields.get("translations"), rules),
		Words:        []api.Word{},
	}
	if rules.isKatha {
		verse.Original = readKathaParagraph(fields)
	} else {
		verse.Original, verse.Transliteration = readPassage(fields, verse.Language)
		verse.Words = fields.get("words").readWords()
	}

	if verse.Speaker == nil {
		fields.get("speakerLineIndex").requireAbsent("without speaker")
	} else {
		verse.SpeakerLineIndex = fields.get("speakerLineIndex").readOptionalInteger(0, strings.Count(verse.Original, "\n"))
	}
	return verse
}

func readKathaParagraph(fields mapping) string {
	fields.get("transliteration").requireAbsent("in a katha")
	fields.get("words").requireAbsent("in a katha")
	lines := fields.get("original").readLines()
	for _, line := range lines {
		if line.checkScript(line.text) {
			line.checkHindiProse(line.text)
		}
	}
	return joinLines(lines)
}

func (l *loader) readTranslations(v value, rules verseRules) map[string]api.Translation {
	if l.translations.isUnreadable {
		return nil
	}
	fields := v.readMapping(l.translations.ids...)
	fields.get(SimpleTranslationID).requirePresent()
	if rules.isKids {
		fields.get(kidsTranslationID).requirePresent()
	}
	translations := map[string]api.Translation{}
	for id, field := range fields.fields {
		languages := field.readMapping("hi", "en")
		translation := api.Translation{En: languages.get("en").readProse()}
		if rules.isKatha {
			languages.get("hi").requireAbsent("in a katha, whose original is Hindi")
		} else {
			translation.Hi = new(languages.get("hi").readHindiProse())
		}
		translations[id] = translation
	}
	return translations
}
