package main

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/release"
)

// contract validates responses against api/openapi.yaml.
type contract struct {
	router routers.Router
}

func loadContract(t *testing.T) contract {
	t.Helper()
	specification, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	requireNoError(t, err)
	requireNoError(t, specification.Validate(t.Context()))
	router, err := gorillamux.NewRouter(specification)
	requireNoError(t, err)
	return contract{router: router}
}

func (c contract) validateResponse(path string, status int, header http.Header, body []byte) error {
	request := httptest.NewRequest(http.MethodGet, path, nil)
	route, pathParameters, err := c.router.FindRoute(request)
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 status,
		Header:                 header,
		Body:                   io.NopCloser(bytes.NewReader(body)),
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	})
}

func (c contract) validateDocument(documentPath string, body []byte) error {
	return c.validateResponse("/catalog/"+documentPath, http.StatusOK, http.Header{"Content-Type": {"application/json"}}, body)
}

func (c contract) assertResponse(t *testing.T, baseURL, path string, expectedStatus int) {
	t.Helper()
	response, body := fetchURL(t, baseURL+path)
	if response.StatusCode != expectedStatus {
		t.Errorf("%s: expected status %d, actual %d", path, expectedStatus, response.StatusCode)
	}
	if err := c.validateResponse(path, response.StatusCode, response.Header, body); err != nil {
		t.Errorf("%s: %v", path, err)
	}
}

func listDocumentPaths(index api.CatalogIndex) []string {
	paths := []string{release.IndexPath, release.SearchIndexPath}
	for _, item := range index.Items {
		paths = append(paths, release.FormatEntityPath(item.Kind, item.ID))
	}
	return paths
}

func TestContractRejectsNullArray(t *testing.T) {
	if loadContract(t).validateDocument(release.IndexPath, []byte(`{"version":1,"items":null,"deities":[]}`)) == nil {
		t.Error("expected an error, actual nil")
	}
}

func TestResponsesMatchContract(t *testing.T) {
	contract, settings := loadContract(t), newMigratedConfig(t)
	publishFixture(t, settings, contenttest.NewFixture(t))
	baseURL := startServer(t, settings)

	for _, path := range listDocumentPaths(fetchJSON[api.CatalogIndex](t, baseURL+"/catalog/index")) {
		contract.assertResponse(t, baseURL, "/catalog/"+path, http.StatusOK)
	}
	contract.assertResponse(t, baseURL, *fetchJSON[api.Mantra](t, baseURL+"/catalog/mantra/agni-ahuti").AudioURL, http.StatusOK)
	contract.assertResponse(t, baseURL, "/healthz", http.StatusOK)
	contract.assertResponse(t, baseURL, "/catalog/pooja/unknown", http.StatusNotFound)
	contract.assertResponse(t, baseURL, "/audio/unknown.mp3", http.StatusNotFound)
}

func TestResponsesWithoutReleaseMatchContract(t *testing.T) {
	contract, baseURL := loadContract(t), startServer(t, newMigratedConfig(t))

	for _, path := range []string{"/catalog/index", "/catalog/search-index", "/catalog/text/gita", "/healthz"} {
		contract.assertResponse(t, baseURL, path, http.StatusServiceUnavailable)
	}
}

func TestExportMatchesContract(t *testing.T) {
	contract, outputDirectory := loadContract(t), t.TempDir()
	readDocument := func(path string) []byte {
		body, err := os.ReadFile(filepath.Join(outputDirectory, path+".json"))
		requireNoError(t, err)
		return body
	}

	mustRunCatalog(t, config{}, "export", "--content-directory", contenttest.NewFixture(t).WriteDirectory(), "--output-directory", outputDirectory)

	var index api.CatalogIndex
	requireNoError(t, json.Unmarshal(readDocument(release.IndexPath), &index))
	for _, path := range listDocumentPaths(index) {
		if err := contract.validateDocument(path, readDocument(path)); err != nil {
			t.Errorf("%s: %v", path, err)
		}
	}
}
