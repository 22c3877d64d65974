package release

import (
	"slices"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
)

func buildSearchIndex(catalog *content.Catalog, version int64) api.SearchDocuments {
	namesByDeityID := map[string][]string{}
	for _, deity := range catalog.Deities {
		namesByDeityID[deity.ID] = listNames(deity.Name, deity.Aliases)
	}

	documents := []api.SearchDocument{}
	for _, pooja := range catalog.Poojas {
		documents = append(documents, api.SearchDocument{
			ID:         pooja.ID,
			Kind:       getPoojaKind(pooja),
			Title:      pooja.Title,
			Aliases:    listPoojaAliases(pooja, catalog.Festivals),
			DeityNames: namesByDeityID[pooja.Deity],
			Passages:   []api.SearchPassage{},
		})
	}
	for _, mantra := range catalog.Mantras {
		documents = append(documents, api.SearchDocument{
			ID:          mantra.ID,
			Kind:        api.KindMantra,
			Title:       mantra.Title,
			Aliases:     mantra.Aliases,
			DeityNames:  namesByDeityID[mantra.Deity],
			JaapEnabled: &mantra.JaapEnabled,
			Passages:    []api.SearchPassage{buildMantraPassage(mantra)},
		})
	}
	for _, text := range catalog.Texts {
		documents = append(documents, api.SearchDocument{
			ID:         text.ID,
			Kind:       api.KindText,
			Title:      text.Title,
			Aliases:    text.Aliases,
			DeityNames: namesByDeityID[text.Deity],
			Passages:   buildTextPassages(text),
		})
	}
	return api.SearchDocuments{Version: version, Documents: documents}
}

func listNames(name api.LocalizedText, aliases []string) []string {
	return append([]string{name.Hi, name.En}, aliases...)
}

// listPoojaAliases adds the names and aliases of the pooja's festivals to its own aliases.
func listPoojaAliases(pooja *api.Pooja, festivals []*api.Festival) []string {
	aliases := slices.Clone(pooja.Aliases)
	for _, festival := range festivals {
		if festival.PoojaID == nil || *festival.PoojaID != pooja.ID {
			continue
		}
		for _, name := range listNames(festival.Name, festival.Aliases) {
			if !slices.Contains(aliases, name) {
				aliases = append(aliases, name)
			}
		}
	}
	return aliases
}

func buildMantraPassage(mantra *api.Mantra) api.SearchPassage {
	return api.SearchPassage{
		Chapter:         1,
		Verse:           1,
		Original:        mantra.Original,
		Transliteration: getTypedTransliteration(mantra.Language, mantra.Transliteration),
		Meanings:        []string{mantra.Meaning.Hi, mantra.Meaning.En},
	}
}

func buildTextPassages(text *api.Text) []api.SearchPassage {
	var passages []api.SearchPassage
	for _, chapter := range text.Chapters {
		for index, verse := range chapter.Verses {
			meanings := listMeanings(verse.Translations[content.SimpleTranslationID])
			if index == 0 {
				// A search for a chapter's name leads to its first verse.
				meanings = append(meanings, listChapterNames(chapter)...)
			}
			passages = append(passages, api.SearchPassage{
				Chapter:         chapter.Number,
				Verse:           verse.Number,
				Original:        verse.Original,
				Transliteration: getTypedTransliteration(verse.Language, verse.Transliteration),
				Meanings:        meanings,
			})
		}
	}
	return passages
}

func listChapterNames(chapter api.Chapter) []string {
	var names []string
	if chapter.SanskritName != nil {
		names = append(names, *chapter.SanskritName)
	}
	if chapter.Title != nil {
		names = append(names, chapter.Title.Hi, chapter.Title.En)
	}
	return names
}

func listMeanings(translation api.Translation) []string {
	if translation.Hi == nil {
		return []string{translation.En}
	}
	return []string{*translation.Hi, translation.En}
}

// getTypedTransliteration returns nil where the app can derive the transliteration or there is none.
func getTypedTransliteration(language api.OriginalLanguage, transliteration string) *string {
	if language == api.OriginalLanguageSa || transliteration == "" {
		return nil
	}
	return &transliteration
}
