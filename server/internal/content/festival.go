package content

import (
	"time"

	"vidhivat/server/internal/api"
)

func (l *loader) loadFestival(file itemFile) *api.Festival {
	fields := l.loadDocument(file.path).readMapping(
		"name", "aliases", "deity", "illustrationId", "isMajor", "publishedDates", "dateRule", "poojaWindow",
		"poojaId", "significance", "prepGuide", "preparationChecklist", "provenance",
	)
	return &api.Festival{
		ID:                   file.id,
		Name:                 fields.get("name").readLocalizedText(),
		Aliases:              fields.get("aliases").readAliases(),
		Deity:                l.deities.readReference(fields.get("deity")),
		IllustrationID:       readOptional(fields.get("illustrationId"), readEnum[api.IllustrationID]),
		IsMajor:              readOrDefault(fields.get("isMajor"), value.readBoolean, false),
		PublishedDates:       readPublishedDates(fields.get("publishedDates")),
		DateRule:             readDateRule(fields.get("dateRule")),
		PoojaWindow:          readOptional(fields.get("poojaWindow"), readEnum[api.DayWindow]),
		PoojaID:              readOptional(fields.get("poojaId"), l.riteFiles.readReference),
		Significance:         fields.get("significance").readLocalizedText(),
		PrepGuide:            fields.get("prepGuide").readLocalizedText(),
		PreparationChecklist: readChecklist(fields.get("preparationChecklist")),
		Provenance:           l.readAuthoredProvenance(fields.get("provenance")),
	}
}

// linkFestival makes poojaID the pooja of the festival that reference names, and returns the
// festival's id. It returns nil if reference is absent or dangling.
func (l *loader) linkFestival(reference value, poojaID string) *string {
	if !reference.isPresent() {
		return nil
	}
	festival, found := l.festivals.resolve(reference)
	if !found {
		return nil
	}
	if festival.PoojaID == nil {
		festival.PoojaID = &poojaID
	} else if *festival.PoojaID != poojaID {
		reference.reportf("%q already has the pooja %q", festival.ID, *festival.PoojaID)
	}
	return &festival.ID
}

func readPublishedDates(v value) []string {
	dates := []string{}
	for _, element := range v.readList() {
		date := element.readString()
		if date == "" {
			continue
		}
		if _, err := time.Parse(time.DateOnly, date); err != nil {
			element.reportf("must be a date of the form YYYY-MM-DD, not %q", date)
			continue
		}
		if len(dates) > 0 && date <= dates[len(dates)-1] {
			element.reportf("must ascend, but %s follows %s", date, dates[len(dates)-1])
		}
		dates = append(dates, date)
	}
	return dates
}

func readChecklist(v value) []api.ChecklistItem {
	var items []api.ChecklistItem
	ids := idSet{}
	for _, element := range v.readNonEmptyList() {
		fields := element.readMapping("id", "text")
		items = append(items, api.ChecklistItem{
			ID:   ids.readUniqueID(fields.get("id")),
			Text: fields.get("text").readLocalizedText(),
		})
	}
	return items
}
