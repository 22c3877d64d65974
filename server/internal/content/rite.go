package content

import (
	"slices"

	"vidhivat/server/internal/api"
)

// sankalpVerb agrees with the अहं that the app puts before the purpose.
const sankalpVerb = "करिष्ये"

var riteKinds = []api.Kind{api.KindPooja, api.KindHavan}

func (l *loader) registerRiteFiles() registry[itemFile] {
	files := newRegistry[itemFile]("poojas/ or havans/")
	for _, kind := range riteKinds {
		for _, file := range l.files.itemsByKind[kind] {
			files.add(file.id, file)
		}
	}
	return files
}

func (l *loader) loadRites() []*api.Pooja {
	var rites []*api.Pooja
	for _, kind := range riteKinds {
		for _, file := range l.files.itemsByKind[kind] {
			rites = append(rites, l.loadRite(kind, file))
		}
	}
	return rites
}

func (l *loader) loadRite(kind api.Kind, file itemFile) *api.Pooja {
	fields := l.loadDocument(file.path).readMapping(
		"title", "aliases", "category", "deity", "durationMin", "timeOfDay", "weekday", "festivalId", "overview",
		"sankalpPurpose", "samagri", "steps", "provenance",
	)
	rite := &api.Pooja{
		ID:             file.id,
		Title:          fields.get("title").readLocalizedText(),
		Aliases:        fields.get("aliases").readAliases(),
		Category:       readRiteCategory(fields.get("category"), kind),
		Deity:          l.deities.readReference(fields.get("deity")),
		DurationMin:    fields.get("durationMin").readInteger(1, 24*60),
		TimeOfDay:      readEnum[api.TimeOfDay](fields.get("timeOfDay")),
		FestivalID:     l.linkFestival(fields.get("festivalId"), file.id),
		Overview:       fields.get("overview").readLocalizedText(),
		SankalpPurpose: readOptional(fields.get("sankalpPurpose"), readSankalpPurpose),
		Samagri:        l.readSamagri(fields.get("samagri")),
		Steps:          l.readSteps(fields.get("steps")),
	}
	rite.Provenance = l.readRiteProvenance(fields.get("provenance"), rite.Steps)

	if rite.Category == api.PoojaCategoryWeekly {
		rite.Weekday = new(fields.get("weekday").readInteger(1, 7))
	} else if rite.Category.Valid() {
		fields.get("weekday").requireAbsent("unless category is weekly")
	}
	if slices.ContainsFunc(rite.Steps, func(step api.Step) bool { return step.Type == api.StepTypeSankalp }) {
		fields.get("sankalpPurpose").requirePresent()
	}
	return rite
}

func readRiteCategory(v value, kind api.Kind) api.PoojaCategory {
	if kind == api.KindHavan {
		v.requireAbsent("on a havan")
		return api.PoojaCategoryHavan
	}
	category := readEnum[api.PoojaCategory](v)
	if category == api.PoojaCategoryHavan {
		v.reportf(`"havan" is not allowed; a havan belongs in havans/`)
	}
	return category
}

func readSankalpPurpose(v value) api.SankalpPurpose {
	fields := v.readMapping("original", "meaning")
	lines := fields.get("original").readLines()
	purpose := api.SankalpPurpose{
		Original:        joinLines(lines),
		Transliteration: transliterateSanskrit(lines),
		Meaning:         fields.get("meaning").readLocalizedText(),
	}
	if purpose.Original != "" && !endsWithWord(purpose.Original, sankalpVerb) {
		fields.get("original").reportf("must end in %s", sankalpVerb)
	}
	return purpose
}
