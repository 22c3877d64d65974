package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"runtime/debug"

	"vidhivat/server/internal/httpserver"
	"vidhivat/server/internal/postgres"
)

// serveGCPercent is below Go's default of 100 because most of the heap is response bodies, which
// hold no pointers and so cost the collector almost nothing to mark.
const serveGCPercent = 40

func (app application) runServe(ctx context.Context, options []string) error {
	if err := parseOptions(&flag.FlagSet{}, options); err != nil {
		return err
	}
	store, err := postgres.Open(ctx, app.config.databaseURL)
	if err != nil {
		return err
	}
	defer store.Close()

	// The server may start before the first publish.
	if err := os.MkdirAll(app.config.audioDirectory, 0o755); err != nil {
		return fmt.Errorf("create AUDIO_DIRECTORY: %w", err)
	}
	audioRoot, err := os.OpenRoot(app.config.audioDirectory)
	if err != nil {
		return fmt.Errorf("open AUDIO_DIRECTORY: %w", err)
	}
	defer audioRoot.Close()

	listener, err := net.Listen("tcp", app.config.listenAddress)
	if err != nil {
		return fmt.Errorf("%w; set LISTEN_ADDRESS to a free address such as :8090", err)
	}
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(serveGCPercent)
	}
	logger := slog.New(slog.NewTextHandler(app.stderr, nil))
	return httpserver.New(store, audioRoot, logger).Serve(ctx, listener)
}
