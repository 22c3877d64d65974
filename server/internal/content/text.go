package content

import (
	"slices"

	"vidhivat/server/internal/api"
)

func (l *loader) loadText(file itemFile) *api.Text {
	fields := l.loadDocument(file.path).readMapping(
		"title", "aliases", "category", "deity", "language", "author", "isKids", "occasion", "introduction",
		"provenance", "chapters",
	)
	text := &api.Text{
		ID:           file.id,
		Title:        fields.get("title").readLocalizedText(),
		Aliases:      fields.get("aliases").readAliases(),
		Category:     readEnum[api.TextCategory](fields.get("category")),
		Deity:        l.deities.readReference(fields.get("deity")),
		Author:       readOptional(fields.get("author"), value.readLocalizedText),
		IsKids:       readOrDefault(fields.get("isKids"), value.readBoolean, false),
		Occasion:     readOptional(fields.get("occasion"), readEnum[api.Occasion]),
		Introduction: fields.get("introduction").readLocalizedText(),
	}

	rules := verseRules{language: api.OriginalLanguageSa, isKatha: text.Category == api.TextCategoryKatha, isKids: text.IsKids}
	if rules.isKatha {
		rules.language = api.OriginalLanguageHi
		text.Provenance = l.readAuthoredProvenance(fields.get("provenance"))
	} else {
		text.Provenance = l.readCollatedProvenance(fields.get("provenance"))
	}
	rules.language = rules.readLanguage(fields.get("language"))

	chapters := l.listChapters(file.id, fields.get("chapters"))
	for index, element := range chapters {
		chapter := l.readChapter(element, len(chapters), rules)
		chapter.Number = index + 1
		text.Chapters = append(text.Chapters, chapter)
	}
	text.Translations = l.listUsedTranslations(text.Chapters)
	return text
}

// listChapters returns the chapter files of a text or, if it has none, its inline chapters.
func (l *loader) listChapters(textID string, inlineChapters value) []value {
	files := l.files.chaptersByTextID[textID]
	if len(files) == 0 {
		return inlineChapters.readNonEmptyList()
	}
	inlineChapters.requireAbsent("in a text that has chapter files")
	chapters := make([]value, len(files))
	for index, file := range files {
		chapters[index] = l.loadDocument(file.path)
	}
	return chapters
}

func (l *loader) readChapter(v value, chapterCount int, rules verseRules) api.Chapter {
	fields := v.readMapping("title", "summary", "sanskritName", "verses")
	if chapterCount > 1 {
		fields.get("title").requirePresent()
		fields.get("summary").requirePresent()
	}
	chapter := api.Chapter{
		Title:        readOptional(fields.get("title"), value.readLocalizedText),
		Summary:      readOptional(fields.get("summary"), value.readLocalizedText),
		SanskritName: readOptional(fields.get("sanskritName"), value.readProse),
	}
	for index, element := range fields.get("verses").readNonEmptyList() {
		verse := l.readVerse(element, rules)
		verse.Number = index + 1
		chapter.Verses = append(chapter.Verses, verse)
	}
	return chapter
}

func (l *loader) listUsedTranslations(chapters []api.Chapter) []api.NamedReference {
	isUsed := map[string]bool{}
	for _, chapter := range chapters {
		for _, verse := range chapter.Verses {
			for id := range verse.Translations {
				isUsed[id] = true
			}
		}
	}
	return slices.DeleteFunc(l.translations.listDefinitions(), func(translation api.NamedReference) bool {
		return !isUsed[translation.ID]
	})
}
