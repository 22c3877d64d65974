package release

import (
	"strings"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
)

func buildIndex(catalog *content.Catalog, entities []Document, version int64) api.CatalogIndex {
	sizes := newSizeCalculator(catalog, entities)
	items := []api.IndexItem{}
	for _, pooja := range catalog.Poojas {
		items = append(items, buildPoojaItem(pooja, sizes))
	}
	for _, mantra := range catalog.Mantras {
		items = append(items, buildMantraItem(mantra, sizes))
	}
	for _, text := range catalog.Texts {
		items = append(items, buildTextItem(text, sizes))
	}
	for _, festival := range catalog.Festivals {
		items = append(items, buildFestivalItem(festival, sizes))
	}
	return api.CatalogIndex{Version: version, Items: items, Deities: catalog.Deities}
}

func buildPoojaItem(pooja *api.Pooja, sizes sizeCalculator) api.IndexItem {
	return api.IndexItem{
		ID:          pooja.ID,
		Kind:        getPoojaKind(pooja),
		Version:     pooja.Version,
		Bytes:       sizes.calculatePoojaBytes(pooja),
		Title:       pooja.Title,
		Deity:       pooja.Deity,
		Category:    new(string(pooja.Category)),
		DurationMin: &pooja.DurationMin,
		Weekday:     pooja.Weekday,
		FestivalID:  pooja.FestivalID,
	}
}

func buildMantraItem(mantra *api.Mantra, sizes sizeCalculator) api.IndexItem {
	item := api.IndexItem{
		ID:          mantra.ID,
		Kind:        api.KindMantra,
		Version:     mantra.Version,
		Bytes:       sizes.getJSONBytes(api.KindMantra, mantra.ID) + sumAudioBytes(mantra.AudioFiles),
		Title:       mantra.Title,
		Deity:       mantra.Deity,
		JaapEnabled: &mantra.JaapEnabled,
	}
	if mantra.JaapEnabled {
		item.FirstLine = new(getFirstLine(mantra.Original))
	}
	return item
}

func buildTextItem(text *api.Text, sizes sizeCalculator) api.IndexItem {
	verseCount := 0
	for _, chapter := range text.Chapters {
		verseCount += len(chapter.Verses)
	}
	item := api.IndexItem{
		ID:           text.ID,
		Kind:         api.KindText,
		Version:      text.Version,
		Bytes:        sizes.getJSONBytes(api.KindText, text.ID) + sumAudioBytes(text.AudioFiles),
		Title:        text.Title,
		Deity:        text.Deity,
		Category:     new(string(text.Category)),
		IsKids:       &text.IsKids,
		Occasion:     text.Occasion,
		ChapterCount: new(len(text.Chapters)),
		VerseCount:   &verseCount,
	}
	if text.Category != api.TextCategoryKatha {
		item.FirstLine = new(getFirstLine(findOpeningVerse(text.Chapters[0].Verses).Original))
	}
	return item
}

func buildFestivalItem(festival *api.Festival, sizes sizeCalculator) api.IndexItem {
	return api.IndexItem{
		ID:      festival.ID,
		Kind:    api.KindFestival,
		Version: festival.Version,
		Bytes:   sizes.getJSONBytes(api.KindFestival, festival.ID),
		Title:   festival.Name,
		Deity:   festival.Deity,
	}
}

// findOpeningVerse skips a viniyoga or dhyana, by which nobody knows a text. verses is not empty.
func findOpeningVerse(verses []api.Verse) api.Verse {
	for _, verse := range verses {
		if verse.Label == nil || (*verse.Label != api.VerseLabelViniyoga && *verse.Label != api.VerseLabelDhyana) {
			return verse
		}
	}
	return verses[0]
}

func getFirstLine(text string) string {
	line, _, _ := strings.Cut(text, "\n")
	return line
}
