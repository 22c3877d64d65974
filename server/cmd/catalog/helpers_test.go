package main

import (
	"bufio"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"

	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/postgres/postgrestest"
)

type commandResult struct {
	exitStatus int
	stdout     string
	stderr     string
}

func newConfig(t *testing.T, databaseURL string) config {
	return config{databaseURL: databaseURL, audioDirectory: t.TempDir(), listenAddress: "127.0.0.1:0"}
}

func newMigratedConfig(t *testing.T) config {
	t.Helper()
	return newConfig(t, postgrestest.CreateMigratedDatabase(t).URL)
}

func runCatalog(t *testing.T, settings config, arguments ...string) commandResult {
	var stdout, stderr strings.Builder
	exitStatus := application{stdout: &stdout, stderr: &stderr, config: settings}.run(t.Context(), arguments)
	return commandResult{exitStatus: exitStatus, stdout: stdout.String(), stderr: stderr.String()}
}

func mustRunCatalog(t *testing.T, settings config, arguments ...string) commandResult {
	t.Helper()
	result := runCatalog(t, settings, arguments...)
	if result.exitStatus != exitSuccess {
		t.Fatalf("catalog %v: exit status %d: %s", arguments, result.exitStatus, result.stderr)
	}
	return result
}

func publishFixture(t *testing.T, settings config, fixture contenttest.Fixture) commandResult {
	t.Helper()
	return mustRunCatalog(t, settings, "publish", "--content-directory", fixture.WriteDirectory())
}

// startServer runs `catalog serve` until the test ends.
func startServer(t *testing.T, settings config) (baseURL string) {
	t.Helper()
	ctx, cancel := context.WithCancel(t.Context())
	logReader, logWriter := io.Pipe()
	exitStatuses := make(chan int, 1)
	go func() {
		exitStatuses <- application{stdout: io.Discard, stderr: logWriter, config: settings}.run(ctx, []string{"serve"})
		logWriter.Close()
	}()
	t.Cleanup(func() {
		cancel()
		assertEqual(t, exitSuccess, <-exitStatuses)
	})

	for scanner := bufio.NewScanner(logReader); scanner.Scan(); {
		t.Log(scanner.Text())
		if _, address, found := strings.Cut(scanner.Text(), "msg=listening address="); found {
			go io.Copy(io.Discard, logReader)
			return "http://" + address
		}
	}
	t.Fatal("catalog serve exited before listening")
	return ""
}

func fetchURL(t *testing.T, url string) (*http.Response, []byte) {
	t.Helper()
	response, err := http.Get(url)
	requireNoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	requireNoError(t, err)
	return response, body
}

func fetchJSON[T any](t *testing.T, url string) T {
	t.Helper()
	var model T
	_, body := fetchURL(t, url)
	requireNoError(t, json.Unmarshal(body, &model))
	return model
}

func requireNoError(t *testing.T, err error) {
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

func assertContains(t *testing.T, expected, actual string) {
	t.Helper()
	if !strings.Contains(actual, expected) {
		t.Errorf("expected text containing %q, actual %q", expected, actual)
	}
}
