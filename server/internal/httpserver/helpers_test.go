package httpserver

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/go-cmp/cmp"

	"vidhivat/server/internal/release"
)

const clipName = "0123456789abcdef0123456789abcdef.mp3"

// fakeStore holds a release whose every document has the body "PATH@VERSION".
type fakeStore struct {
	version   int64
	err       error
	loadCount int
}

func (s *fakeStore) GetVersion(context.Context) (int64, error) {
	return s.version, s.err
}

func (s *fakeStore) LoadRelease(context.Context) (*release.Release, error) {
	s.loadCount++
	loaded := &release.Release{Version: s.version}
	for _, path := range []string{release.IndexPath, release.SearchIndexPath, "text/gita"} {
		body := fmt.Sprintf("%s@%d", path, s.version)
		revision := release.Revision{Version: s.version, Checksum: body}
		loaded.Documents = append(loaded.Documents, release.Document{Path: path, Revision: revision, JSON: []byte(body)})
	}
	return loaded, s.err
}

type testServer struct {
	*Server
	store *fakeStore
	log   *bytes.Buffer
}

// newTestServer returns a server that has one clip and has loaded the release with the given version.
func newTestServer(t testing.TB, version int64) testServer {
	t.Helper()
	audioDirectory := filepath.Join(t.TempDir(), "audio")
	requireNoError(t, os.Mkdir(audioDirectory, 0o755))
	audioRoot, err := os.OpenRoot(audioDirectory)
	requireNoError(t, err)
	t.Cleanup(func() { audioRoot.Close() })
	requireNoError(t, audioRoot.WriteFile(clipName, []byte("0123456789"), 0o644))

	server := testServer{store: &fakeStore{version: version}, log: &bytes.Buffer{}}
	server.Server = New(server.store, audioRoot, slog.New(slog.NewTextHandler(server.log, nil)))
	requireNoError(t, server.Reload(t.Context()))
	return server
}

func (s testServer) sendRequest(method, path string, header http.Header) *httptest.ResponseRecorder {
	request := httptest.NewRequest(method, path, nil)
	request.Header = header
	response := httptest.NewRecorder()
	s.Handler().ServeHTTP(response, request)
	return response
}

func (s testServer) sendGet(path string) *httptest.ResponseRecorder {
	return s.sendRequest(http.MethodGet, path, http.Header{})
}

func requireNoError(t testing.TB, err error) {
	t.Helper()
	if err != nil {
		t.Fatal(err)
	}
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}
