// Package content loads and validates the YAML catalog that docs/content.md describes.
package content

import (
	"errors"
	"fmt"
	"io/fs"

	"vidhivat/server/internal/api"
)

// Catalog is valid content. Its entities have no versions or audio, and its poojas embed no mantras.
type Catalog struct {
	Deities   []api.Deity
	Poojas    []*api.Pooja // Includes the havans.
	Mantras   []*api.Mantra
	Texts     []*api.Text
	Festivals []*api.Festival
	// RecordingPathByText maps a transcript to its WAV file in the content directory.
	RecordingPathByText map[string]string
}

type loader struct {
	fileSystem fs.FS
	files      fileIndex
	errors     ErrorList

	deities       registry[api.Deity]
	editions      registry[api.NamedReference]
	translations  registry[api.NamedReference]
	mantras       registry[*api.Mantra]
	texts         registry[*api.Text]
	festivals     registry[*api.Festival]
	riteFiles     registry[itemFile]
	sharedSteps   registry[mapping]
	sharedSamagri registry[mapping]
}

// Load reads the content directory at the root of fileSystem. Invalid content gives an ErrorList.
func Load(fileSystem fs.FS) (*Catalog, error) {
	l := &loader{fileSystem: fileSystem}
	var err error
	if l.files, err = indexFiles(fileSystem, &l.errors); err != nil {
		return nil, fmt.Errorf("list content files: %w", err)
	}
	// Publishing the wrong directory must not withdraw the whole catalog.
	if len(l.files.itemPathByID) == 0 {
		return nil, errors.New("the content directory holds no pooja, havan, mantra, text or festival")
	}

	// Each stage refers only to the stages before it.
	l.deities = loadDefinitions(l, deitiesPath, readDeity)
	l.editions = loadDefinitions(l, editionsPath, readNamedReference)
	l.translations = loadDefinitions(l, translationsPath, readNamedReference)
	l.riteFiles = l.registerRiteFiles()
	l.mantras = loadItems(l.files, api.KindMantra, l.loadMantra)
	l.texts = loadItems(l.files, api.KindText, l.loadText)
	l.festivals = loadItems(l.files, api.KindFestival, l.loadFestival)
	l.sharedSteps = loadDefinitions(l, stepsPath, l.readSharedStep)
	l.sharedSamagri = loadDefinitions(l, samagriPath, readSharedSamagriItem)
	catalog := &Catalog{
		Deities:   l.deities.listDefinitions(),
		Poojas:    l.loadRites(),
		Mantras:   l.mantras.listDefinitions(),
		Texts:     l.texts.listDefinitions(),
		Festivals: l.festivals.listDefinitions(),
	}
	catalog.RecordingPathByText = l.loadRecordings(catalog)

	if len(l.errors) > 0 {
		return nil, l.errors.sortUnique()
	}
	return catalog, nil
}

func loadItems[T any](files fileIndex, kind api.Kind, loadItem func(itemFile) T) registry[T] {
	items := newRegistry[T](string(kind) + "s/")
	for _, file := range files.itemsByKind[kind] {
		items.add(file.id, loadItem(file))
	}
	return items
}
