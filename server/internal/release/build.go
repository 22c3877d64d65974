package release

import (
	"slices"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
)

// Build encodes catalog, setting the versions of its entities and embedding mantras in its poojas.
// A document that is the same as in previous keeps its version, and any other gets nextVersion.
// If nothing changed, the release has the version of previous.
func Build(catalog *content.Catalog, previous Manifest, nextVersion int64) (*Release, error) {
	encoder := entityEncoder{previous: previous, nextVersion: nextVersion}
	if err := encoder.encodeCatalog(catalog); err != nil {
		return nil, err
	}

	// The index holds every item's version, so it differs whenever an entity does.
	version := previous.Version()
	indexes, err := encodeIndexes(catalog, encoder.documents, version)
	if err != nil {
		return nil, err
	}
	if slices.ContainsFunc(indexes, func(index Document) bool { return index.Revision != previous[index.Path] }) {
		version = nextVersion
		if indexes, err = encodeIndexes(catalog, encoder.documents, version); err != nil {
			return nil, err
		}
	}
	return &Release{Version: version, Documents: append(indexes, encoder.documents...)}, nil
}

func encodeIndexes(catalog *content.Catalog, entities []Document, version int64) ([]Document, error) {
	index, err := encodeDocument(IndexPath, version, buildIndex(catalog, entities, version))
	if err != nil {
		return nil, err
	}
	searchIndex, err := encodeDocument(SearchIndexPath, version, buildSearchIndex(catalog, version))
	if err != nil {
		return nil, err
	}
	return []Document{index, searchIndex}, nil
}

type entityEncoder struct {
	previous    Manifest
	nextVersion int64
	documents   []Document
}

func (e *entityEncoder) encodeCatalog(catalog *content.Catalog) error {
	// Mantras come first, so that a pooja embeds them with their versions.
	mantraByID := map[string]*api.Mantra{}
	for _, mantra := range catalog.Mantras {
		mantraByID[mantra.ID] = mantra
		if err := e.encodeEntity(api.KindMantra, mantra.ID, mantra, &mantra.Version); err != nil {
			return err
		}
	}
	for _, pooja := range catalog.Poojas {
		embedMantras(pooja, mantraByID)
		if err := e.encodeEntity(getPoojaKind(pooja), pooja.ID, pooja, &pooja.Version); err != nil {
			return err
		}
	}
	for _, text := range catalog.Texts {
		if err := e.encodeEntity(api.KindText, text.ID, text, &text.Version); err != nil {
			return err
		}
	}
	for _, festival := range catalog.Festivals {
		if err := e.encodeEntity(api.KindFestival, festival.ID, festival, &festival.Version); err != nil {
			return err
		}
	}
	return nil
}

// encodeEntity detects a change by encoding entity at its previous version and comparing checksums.
// version points to the entity's Version field.
func (e *entityEncoder) encodeEntity(kind api.Kind, id string, entity any, version *int64) error {
	path := FormatEntityPath(kind, id)
	*version = e.previous[path].Version
	document, err := encodeDocument(path, *version, entity)
	if err != nil {
		return err
	}
	if document.Revision != e.previous[path] {
		*version = e.nextVersion
		if document, err = encodeDocument(path, *version, entity); err != nil {
			return err
		}
	}
	e.documents = append(e.documents, document)
	return nil
}

// embedMantras copies the mantras that the steps name, and their clips, into pooja.
func embedMantras(pooja *api.Pooja, mantraByID map[string]*api.Mantra) {
	pooja.Mantras = []api.Mantra{}
	isEmbedded := map[string]bool{}
	for _, step := range pooja.Steps {
		if step.MantraID == nil || isEmbedded[*step.MantraID] {
			continue
		}
		mantra := mantraByID[*step.MantraID]
		isEmbedded[mantra.ID] = true
		pooja.Mantras = append(pooja.Mantras, *mantra)
		for _, file := range mantra.AudioFiles {
			if !slices.Contains(pooja.AudioFiles, file) {
				pooja.AudioFiles = append(pooja.AudioFiles, file)
			}
		}
	}
}

func getPoojaKind(pooja *api.Pooja) api.Kind {
	if pooja.Category == api.PoojaCategoryHavan {
		return api.KindHavan
	}
	return api.KindPooja
}
