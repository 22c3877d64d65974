package httpserver

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"
)

const otherClipName = "ffffffffffffffffffffffffffffffff.mp3"

func writeFileOutsideAudioDirectory(t *testing.T, server testServer) {
	t.Helper()
	requireNoError(t, os.WriteFile(filepath.Join(server.audioRoot.Name(), "..", otherClipName), []byte("private"), 0o644))
}

func TestClipIsImmutable(t *testing.T) {
	response := newTestServer(t, 1).sendGet("/audio/" + clipName)

	assertEqual(t, "public, max-age=31536000, immutable", response.Header().Get("Cache-Control"))
}

func TestRangeRequestGetsPartOfClip(t *testing.T) {
	response := newTestServer(t, 1).sendRequest(http.MethodGet, "/audio/"+clipName, http.Header{"Range": {"bytes=2-4"}})

	assertEqual(t, http.StatusPartialContent, response.Code)
	assertEqual(t, "234", response.Body.String())
}

func TestMissingClipGets404(t *testing.T) {
	assertStatus(t, newTestServer(t, 1), http.StatusNotFound, http.MethodGet, "/audio/"+otherClipName)
}

func TestTemporaryFileIsNotServed(t *testing.T) {
	server := newTestServer(t, 1)
	requireNoError(t, server.audioRoot.WriteFile("123.tmp", []byte("partial"), 0o644))

	assertStatus(t, server, http.StatusNotFound, http.MethodGet, "/audio/123.tmp")
}

func TestEncodedPathCannotLeaveAudioDirectory(t *testing.T) {
	server := newTestServer(t, 1)
	writeFileOutsideAudioDirectory(t, server)

	assertStatus(t, server, http.StatusNotFound, http.MethodGet, "/audio/..%2f"+otherClipName, "/audio/%2e%2e%2f"+otherClipName)
}

func TestSymbolicLinkCannotLeaveAudioDirectory(t *testing.T) {
	server := newTestServer(t, 1)
	writeFileOutsideAudioDirectory(t, server)
	requireNoError(t, server.audioRoot.Symlink("../"+otherClipName, otherClipName))

	assertStatus(t, server, http.StatusInternalServerError, http.MethodGet, "/audio/"+otherClipName)
}
