package content

import "vidhivat/server/internal/api"

var (
	sharedSamagriKeys = []string{"id", "name", "quantity", "isEssential", "substitute"}
	samagriKeys       = append([]string{"ref"}, sharedSamagriKeys...)
)

func readSharedSamagriItem(v value, ids idSet) (string, mapping) {
	fields := v.readMapping(sharedSamagriKeys...)
	return readSamagriItem(fields, ids).ID, fields
}

func (l *loader) readSamagri(v value) []api.SamagriItem {
	items := []api.SamagriItem{}
	ids := idSet{}
	for _, element := range v.readList() {
		fields := element.readMapping(samagriKeys...).resolveRef(l.sharedSamagri)
		items = append(items, readSamagriItem(fields, ids))
	}
	return items
}

func readSamagriItem(fields mapping, ids idSet) api.SamagriItem {
	return api.SamagriItem{
		ID:          ids.readUniqueID(fields.get("id")),
		Name:        fields.get("name").readLocalizedText(),
		Quantity:    fields.get("quantity").readLocalizedText(),
		IsEssential: fields.get("isEssential").readBoolean(),
		Substitute:  readOptional(fields.get("substitute"), value.readLocalizedText),
	}
}
