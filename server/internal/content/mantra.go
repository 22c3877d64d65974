package content

import "vidhivat/server/internal/api"

func (l *loader) loadMantra(file itemFile) *api.Mantra {
	fields := l.loadDocument(file.path).readMapping(
		"title", "aliases", "deity", "jaapEnabled", "language", "original", "transliteration", "meaning",
		"wordBreakdown", "provenance",
	)
	mantra := &api.Mantra{
		ID:            file.id,
		Title:         fields.get("title").readLocalizedText(),
		Aliases:       fields.get("aliases").readAliases(),
		Deity:         l.deities.readReference(fields.get("deity")),
		JaapEnabled:   readOrDefault(fields.get("jaapEnabled"), value.readBoolean, false),
		Language:      readOrDefault(fields.get("language"), readEnum[api.OriginalLanguage], api.OriginalLanguageSa),
		Meaning:       fields.get("meaning").readLocalizedText(),
		WordBreakdown: fields.get("wordBreakdown").readWords(),
		Provenance:    l.readCollatedProvenance(fields.get("provenance")),
	}
	mantra.Original, mantra.Transliteration = readPassage(fields, mantra.Language)
	return mantra
}
