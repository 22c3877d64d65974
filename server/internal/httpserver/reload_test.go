package httpserver

import (
	"errors"
	"testing"
)

func TestReloadServesNewRelease(t *testing.T) {
	server := newTestServer(t, 1)
	server.store.version = 2

	requireNoError(t, server.Reload(t.Context()))

	assertEqual(t, "index@2", server.sendGet("/catalog/index").Body.String())
}

func TestReloadSkipsLoadedRelease(t *testing.T) {
	server := newTestServer(t, 1)

	requireNoError(t, server.Reload(t.Context()))

	assertEqual(t, 1, server.store.loadCount)
}

func TestReleaseStaysInServiceWhenStoreFails(t *testing.T) {
	server := newTestServer(t, 1)
	server.store.version, server.store.err = 2, errors.New("connection refused")

	server.reloadOrLog(t.Context())

	assertEqual(t, "index@1", server.sendGet("/catalog/index").Body.String())
}

func TestReleaseStaysInServiceWhenStoreIsEmptied(t *testing.T) {
	server := newTestServer(t, 1)
	server.store.version = 0

	requireNoError(t, server.Reload(t.Context()))

	assertEqual(t, "index@1", server.sendGet("/catalog/index").Body.String())
}
