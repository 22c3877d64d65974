package httpserver

import (
	"context"
	"time"
)

const reloadTimeout = 30 * time.Second

// Reload replaces the loaded release if the store has a different one. If the store fails or is
// empty, the loaded release stays in service.
func (s *Server) Reload(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, reloadTimeout)
	defer cancel()

	current := s.snapshot.Load()
	version, err := s.store.GetVersion(ctx)
	if err != nil {
		return err
	}
	if version == 0 || version == current.version {
		return nil
	}
	newest, err := s.store.LoadRelease(ctx)
	if err != nil {
		return err
	}
	next, err := newSnapshot(newest, current)
	if err != nil {
		return err
	}
	s.snapshot.Store(next)
	s.logger.Info("release loaded", "version", next.version, "documentCount", len(next.responseByPath))
	return nil
}

func (s *Server) reloadOrLog(ctx context.Context) {
	if err := s.Reload(ctx); err != nil && ctx.Err() == nil {
		s.logger.Error("reload failed", "loadedVersion", s.snapshot.Load().version, "error", err)
	}
}
