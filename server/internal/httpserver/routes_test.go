package httpserver

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
)

var releasePaths = []string{"/catalog/index", "/catalog/search-index", "/catalog/text/gita", "/healthz"}

func assertStatus(t *testing.T, server testServer, expected int, method string, paths ...string) {
	t.Helper()
	for _, path := range paths {
		if actual := server.sendRequest(method, path, http.Header{}).Code; actual != expected {
			t.Errorf("%s %s: expected status %d, actual %d", method, path, expected, actual)
		}
	}
}

func TestLoadedReleaseGets200(t *testing.T) {
	assertStatus(t, newTestServer(t, 1), http.StatusOK, http.MethodGet, releasePaths...)
}

func TestMissingReleaseGets503(t *testing.T) {
	assertStatus(t, newTestServer(t, 0), http.StatusServiceUnavailable, http.MethodGet, releasePaths...)
}

func TestUnknownPathGets404(t *testing.T) {
	assertStatus(t, newTestServer(t, 1), http.StatusNotFound, http.MethodGet,
		"/", "/catalog/text", "/catalog/text/other", "/catalog/mantra/gita", "/catalog/text/gita/1", "/catalog/index/", "/audio/")
}

func TestOtherMethodsGet405(t *testing.T) {
	for _, method := range []string{http.MethodPost, http.MethodPut, http.MethodDelete} {
		assertStatus(t, newTestServer(t, 1), http.StatusMethodNotAllowed, method, "/catalog/index", "/audio/"+clipName)
	}
}

func TestErrorResponseAllowsAnyOrigin(t *testing.T) {
	assertEqual(t, "*", newTestServer(t, 1).sendGet("/unknown").Header().Get("Access-Control-Allow-Origin"))
}

func TestPanicIsLoggedWithoutClientAddress(t *testing.T) {
	server := newTestServer(t, 1)
	handler := server.recoverPanics(http.HandlerFunc(func(http.ResponseWriter, *http.Request) { panic("defect") }))
	httpServer := httptest.NewUnstartedServer(handler)
	httpServer.Config.ErrorLog = slog.NewLogLogger(server.logger.Handler(), slog.LevelError)
	httpServer.Start()

	_, err := httpServer.Client().Get(httpServer.URL)
	httpServer.Close()

	if err == nil {
		t.Fatal("expected an aborted response, actual nil error")
	}
	if log := server.log.String(); !strings.Contains(log, "defect") || strings.Contains(log, "127.0.0.1") {
		t.Errorf("expected the cause and no address, actual %q", log)
	}
}
