package release

import (
	"os"
	"path/filepath"

	"vidhivat/server/internal/content"
)

// Export writes each document of catalog, at version 0, to outputDirectory/{path}.json.
// It overwrites those files and removes no others.
func Export(catalog *content.Catalog, outputDirectory string) error {
	exported, err := Build(catalog, Manifest{}, 0)
	if err != nil {
		return err
	}
	for _, document := range exported.Documents {
		filePath := filepath.Join(outputDirectory, filepath.FromSlash(document.Path)+".json")
		if err := os.MkdirAll(filepath.Dir(filePath), 0o755); err != nil {
			return err
		}
		if err := os.WriteFile(filePath, document.JSON, 0o644); err != nil {
			return err
		}
	}
	return nil
}
