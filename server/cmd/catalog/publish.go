package main

import (
	"context"
	"flag"
	"fmt"
	"os"
	"time"

	"vidhivat/server/internal/audio"
	"vidhivat/server/internal/postgres"
	"vidhivat/server/internal/release"
)

func (app application) runPublish(ctx context.Context, options []string) error {
	var flags flag.FlagSet
	contentDirectory := addContentDirectoryFlag(&flags)
	if err := parseOptions(&flags, options); err != nil {
		return err
	}
	store, err := postgres.Open(ctx, app.config.databaseURL)
	if err != nil {
		return err
	}
	defer store.Close()
	renderer, err := audio.NewRenderer(ctx, app.config.audioDirectory, app.config.speechCommand)
	if err != nil {
		return err
	}
	catalog, err := app.loadContent(*contentDirectory)
	if err != nil {
		return err
	}
	recordings := audio.Recordings{FileSystem: os.DirFS(*contentDirectory), PathByText: catalog.RecordingPathByText}

	var changes release.Changes
	// Rendering is inside the publish lock, so that two publishes never write the same clip.
	version, isNew, err := store.Publish(ctx, func(previous release.Manifest) (*release.Release, error) {
		progress := progressBar{output: app.stderr}
		defer progress.stop()
		clips, err := renderer.RenderClips(ctx, catalog.ListUtterances(), recordings, progress.start)
		if err != nil {
			return nil, err
		}
		catalog.AttachClips(clips)
		next, err := release.Build(catalog, previous, release.CalculateNextVersion(previous.Version(), time.Now()))
		if err == nil && len(previous) > 0 { // A first release would list the whole catalog.
			changes = next.ListChanges(previous)
		}
		return next, err
	})
	if err != nil {
		return err
	}
	if isNew {
		app.printPaths("Added", changes.AddedPaths)
		app.printPaths("Changed", changes.ChangedPaths)
		app.printPaths("Removed", changes.RemovedPaths)
		fmt.Fprintf(app.stdout, "Published release %d (%s).\n", version, formatItemCounts(catalog))
	} else {
		fmt.Fprintf(app.stdout, "Content is unchanged since release %d.\n", version)
	}
	return nil
}

func (app application) printPaths(label string, paths []string) {
	for _, path := range paths {
		fmt.Fprintln(app.stdout, label, path)
	}
}
