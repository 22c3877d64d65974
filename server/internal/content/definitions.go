package content

import "vidhivat/server/internal/api"

// loadDefinitions reads a file that is a list of definitions with unique ids.
func loadDefinitions[T any](l *loader, path string, readDefinition func(value, idSet) (id string, definition T)) registry[T] {
	definitions := newRegistry[T](path)
	document := l.loadDocument(path)
	definitions.isUnreadable = document.node == nil
	ids := idSet{}
	for _, element := range document.readOptionalList() {
		definitions.add(readDefinition(element, ids))
	}
	return definitions
}

func readDeity(v value, ids idSet) (string, api.Deity) {
	fields := v.readMapping("id", "name", "emblemId", "aliases")
	id := ids.readUniqueID(fields.get("id"))
	return id, api.Deity{
		ID:       id,
		Name:     fields.get("name").readLocalizedText(),
		EmblemID: readEnum[api.EmblemID](fields.get("emblemId")),
		Aliases:  fields.get("aliases").readAliases(),
	}
}

func readNamedReference(v value, ids idSet) (string, api.NamedReference) {
	fields := v.readMapping("id", "name")
	id := ids.readUniqueID(fields.get("id"))
	return id, api.NamedReference{ID: id, Name: fields.get("name").readLocalizedText()}
}
