package httpserver

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"
)

func TestDocumentHeaders(t *testing.T) {
	expected := http.Header{
		"Access-Control-Allow-Origin": {"*"},
		"Cache-Control":               {"no-cache"},
		"Content-Length":              {"11"},
		"Content-Type":                {"application/json; charset=utf-8"},
		"Etag":                        {`W/"text/gita@1"`},
		"Vary":                        {"Accept-Encoding"},
		"X-Content-Type-Options":      {"nosniff"},
	}
	assertEqual(t, expected, newTestServer(t, 1).sendGet("/catalog/text/gita").Header())
}

func TestGzipBodyDecompressesToDocument(t *testing.T) {
	response := newTestServer(t, 1).sendRequest(http.MethodGet, "/catalog/text/gita", http.Header{"Accept-Encoding": {"gzip"}})

	reader, err := gzip.NewReader(response.Body)
	requireNoError(t, err)
	body, err := io.ReadAll(reader)
	requireNoError(t, err)
	assertEqual(t, "text/gita@1", string(body))
}

func TestContentEncodingFollowsAcceptEncoding(t *testing.T) {
	server := newTestServer(t, 1)
	for acceptEncoding, expected := range map[string]string{
		"identity":          "",
		"gzip;q=0":          "",
		"gzip":              "gzip",
		"br, GZIP; q=0.5":   "gzip",
		"gzip, deflate, br": "gzip",
	} {
		t.Run(acceptEncoding, func(t *testing.T) {
			response := server.sendRequest(http.MethodGet, "/catalog/index", http.Header{"Accept-Encoding": {acceptEncoding}})

			assertEqual(t, expected, response.Header().Get("Content-Encoding"))
		})
	}
}

func TestConditionalRequest(t *testing.T) {
	server := newTestServer(t, 2)
	for ifNoneMatch, expected := range map[string]int{
		`W/"index@2"`:              http.StatusNotModified,
		`"index@2"`:                http.StatusNotModified,
		`W/"index@1", W/"index@2"`: http.StatusNotModified,
		`*`:                        http.StatusNotModified,
		`W/"index@1"`:              http.StatusOK,
	} {
		t.Run(ifNoneMatch, func(t *testing.T) {
			response := server.sendRequest(http.MethodGet, "/catalog/index", http.Header{"If-None-Match": {ifNoneMatch}})

			assertEqual(t, expected, response.Code)
		})
	}
}

func BenchmarkGetEntity(b *testing.B) {
	handler := newTestServer(b, 1).Handler()
	request := httptest.NewRequest(http.MethodGet, "/catalog/text/gita", nil)
	request.Header.Set("Accept-Encoding", "gzip")
	for b.Loop() {
		handler.ServeHTTP(httptest.NewRecorder(), request)
	}
}
