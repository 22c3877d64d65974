package main

import (
	"flag"
	"fmt"

	"vidhivat/server/internal/release"
)

func (app application) runExport(options []string) error {
	var flags flag.FlagSet
	contentDirectory := addContentDirectoryFlag(&flags)
	outputDirectory := flags.String("output-directory", "", "directory that receives the JSON files")
	if err := parseOptions(&flags, options); err != nil {
		return err
	}
	if *outputDirectory == "" {
		return fmt.Errorf("%w: --output-directory is required", errUsage)
	}
	catalog, err := app.loadContent(*contentDirectory)
	if err != nil {
		return err
	}
	if err := release.Export(catalog, *outputDirectory); err != nil {
		return fmt.Errorf("export to %s: %w", *outputDirectory, err)
	}
	fmt.Fprintf(app.stdout, "Exported to %s (%s).\n", *outputDirectory, formatItemCounts(catalog))
	return nil
}
