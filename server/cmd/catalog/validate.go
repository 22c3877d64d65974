package main

import (
	"errors"
	"flag"
	"fmt"
	"os"
	"path/filepath"

	"vidhivat/server/internal/content"
)

func (app application) runValidate(options []string) error {
	var flags flag.FlagSet
	contentDirectory := addContentDirectoryFlag(&flags)
	if err := parseOptions(&flags, options); err != nil {
		return err
	}
	catalog, err := app.loadContent(*contentDirectory)
	if err != nil {
		return err
	}
	fmt.Fprintf(app.stdout, "Content is valid (%s).\n", formatItemCounts(catalog))
	return nil
}

func addContentDirectoryFlag(flags *flag.FlagSet) *string {
	return flags.String("content-directory", "content", "directory of the YAML catalog")
}

// loadContent prints each content error as "file:line: cause".
func (app application) loadContent(directory string) (*content.Catalog, error) {
	if info, err := os.Stat(directory); err != nil || !info.IsDir() {
		return nil, fmt.Errorf("%q is not a directory; run from the repository root or pass --content-directory", directory)
	}
	catalog, err := content.Load(os.DirFS(directory))
	if contentErrors, ok := errors.AsType[content.ErrorList](err); ok {
		for _, contentError := range contentErrors {
			contentError.Path = filepath.Join(directory, contentError.Path)
			fmt.Fprintln(app.stderr, contentError)
		}
		return nil, fmt.Errorf("content is invalid (errors: %d)", len(contentErrors))
	}
	return catalog, err
}

func formatItemCounts(catalog *content.Catalog) string {
	return fmt.Sprintf("rites: %d, mantras: %d, texts: %d, festivals: %d",
		len(catalog.Poojas), len(catalog.Mantras), len(catalog.Texts), len(catalog.Festivals))
}
