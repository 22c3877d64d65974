package release

import (
	"encoding/json"
	"io/fs"
	"os"
	"path/filepath"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content"
)

const (
	exportVersion   = 0
	exportExtension = ".json"
)

var entityKinds = []api.Kind{api.KindPooja, api.KindHavan, api.KindMantra, api.KindText, api.KindFestival}

// Export writes each document of catalog, at version 0, to outputDirectory/{path}.json. It removes
// the entities of an earlier export that catalog lacks, and no other file.
func Export(catalog *content.Catalog, outputDirectory string) error {
	exported, err := Build(catalog, Manifest{}, exportVersion)
	if err != nil {
		return err
	}
	isCurrent := map[string]bool{}
	for _, document := range exported.Documents {
		filePath := filepath.Join(outputDirectory, document.Path+exportExtension)
		isCurrent[filePath] = true
		if err := os.MkdirAll(filepath.Dir(filePath), 0o755); err != nil {
			return err
		}
		if err := os.WriteFile(filePath, document.JSON, 0o644); err != nil {
			return err
		}
	}
	for _, kind := range entityKinds {
		if err := removeStaleEntities(outputDirectory, kind, isCurrent); err != nil {
			return err
		}
	}
	return nil
}

func removeStaleEntities(outputDirectory string, kind api.Kind, isCurrent map[string]bool) error {
	relativePaths, err := fs.Glob(os.DirFS(outputDirectory), FormatEntityPath(kind, "*")+exportExtension)
	if err != nil {
		return err
	}
	for _, relativePath := range relativePaths {
		filePath := filepath.Join(outputDirectory, relativePath)
		if isCurrent[filePath] || !isExportedEntity(filePath) {
			continue
		}
		if err := os.Remove(filePath); err != nil {
			return err
		}
	}
	return nil
}

// isExportedEntity checks the contents of filePath, since another program's file may have a valid id
// as its name.
func isExportedEntity(filePath string) bool {
	var entity struct {
		ID         string          `json:"id"`
		Version    int64           `json:"version"`
		Provenance *api.Provenance `json:"provenance"`
	}
	data, err := os.ReadFile(filePath)
	if err != nil || json.Unmarshal(data, &entity) != nil {
		return false
	}
	return entity.ID+exportExtension == filepath.Base(filePath) && entity.Version == exportVersion && entity.Provenance != nil
}
