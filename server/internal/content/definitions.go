package content

import "vidhivat/server/internal/api"

func (l *loader) loadDeities() registry[api.Deity] {
	deities := newRegistry[api.Deity](deitiesPath)
	ids := idSet{}
	for _, element := range l.loadDocument(deitiesPath).readList() {
		fields := element.readMapping("id", "name", "emblemId", "aliases")
		id := ids.readUniqueID(fields.get("id"))
		deities.add(id, api.Deity{
			ID:       id,
			Name:     fields.get("name").readLocalizedText(),
			EmblemID: readEnum[api.EmblemID](fields.get("emblemId")),
			Aliases:  fields.get("aliases").readAliases(),
		})
	}
	return deities
}

func (l *loader) loadNamedReferences(path string) registry[api.NamedReference] {
	references := newRegistry[api.NamedReference](path)
	ids := idSet{}
	for _, element := range l.loadDocument(path).readList() {
		fields := element.readMapping("id", "name")
		id := ids.readUniqueID(fields.get("id"))
		references.add(id, api.NamedReference{ID: id, Name: fields.get("name").readLocalizedText()})
	}
	return references
}
