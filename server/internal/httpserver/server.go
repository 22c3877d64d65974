// Package httpserver serves the newest release and its audio, as api/openapi.yaml describes.
package httpserver

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"sync/atomic"
	"time"

	"github.com/robfig/cron/v3"

	"vidhivat/server/internal/release"
)

const (
	reloadInterval  = 5 * time.Second
	readTimeout     = 10 * time.Second
	writeTimeout    = 5 * time.Minute // The largest document takes minutes on a 2G connection.
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 10 * time.Second
	maxHeaderBytes  = 16 << 10
)

// ReleaseStore is the source of releases.
type ReleaseStore interface {
	// GetVersion returns the version of the newest release, or 0 if there is none.
	GetVersion(ctx context.Context) (int64, error)
	LoadRelease(ctx context.Context) (*release.Release, error)
}

// Server answers from memory and the audio directory. No request touches the store.
type Server struct {
	store     ReleaseStore
	audioRoot *os.Root
	logger    *slog.Logger
	snapshot  atomic.Pointer[snapshot]
}

// New returns a server that has no release until Reload or Serve loads one.
func New(store ReleaseStore, audioRoot *os.Root, logger *slog.Logger) *Server {
	server := &Server{store: store, audioRoot: audioRoot, logger: logger}
	server.snapshot.Store(&snapshot{})
	return server
}

// Serve handles requests and polls for releases until ctx is done. It then waits up to
// shutdownTimeout for the responses in progress.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	s.reloadOrLog(ctx)
	if !s.snapshot.Load().hasRelease() {
		s.logger.Warn("no release is loaded; run `catalog publish`")
	}
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cron.DiscardLogger)))
	scheduler.Schedule(cron.Every(reloadInterval), cron.FuncJob(func() { s.reloadOrLog(ctx) }))
	scheduler.Start()
	defer func() { <-scheduler.Stop().Done() }()

	httpServer := &http.Server{
		Handler:        s.Handler(),
		ReadTimeout:    readTimeout,
		WriteTimeout:   writeTimeout,
		IdleTimeout:    idleTimeout,
		MaxHeaderBytes: maxHeaderBytes,
		ErrorLog:       slog.NewLogLogger(s.logger.Handler(), slog.LevelError),
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- httpServer.Serve(listener) }()
	s.logger.Info("listening", "address", listener.Addr().String())

	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
		return s.shutDown(httpServer)
	}
}

func (s *Server) shutDown(httpServer *http.Server) error {
	s.logger.Info("shutting down")
	ctx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	err := httpServer.Shutdown(ctx)
	if errors.Is(err, context.DeadlineExceeded) {
		s.logger.Warn("closing connections that are still active", "timeout", shutdownTimeout)
		return httpServer.Close()
	}
	return err
}
