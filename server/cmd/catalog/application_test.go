package main

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"vidhivat/server/internal/content/contenttest"
	"vidhivat/server/internal/postgres/postgrestest"
)

func assertOneLineFailure(t *testing.T, expectedText string, result commandResult) {
	t.Helper()
	assertEqual(t, exitFailure, result.exitStatus)
	assertEqual(t, 1, strings.Count(result.stderr, "\n"))
	assertContains(t, expectedText, result.stderr)
}

func TestInvalidUsage(t *testing.T) {
	for _, commandLine := range []string{"", "deploy", "export", "validate --unknown", "serve now"} {
		t.Run(commandLine, func(t *testing.T) {
			assertEqual(t, exitUsage, runCatalog(t, config{}, strings.Fields(commandLine)...).exitStatus)
		})
	}
}

func TestHelpOptionPrintsUsage(t *testing.T) {
	assertEqual(t, usage, mustRunCatalog(t, config{}, "publish", "--help").stdout)
}

func TestValidateNeedsNoDatabaseOrPrograms(t *testing.T) {
	t.Setenv("PATH", "")

	result := mustRunCatalog(t, config{}, "validate", "--content-directory", contenttest.NewFixture(t).WriteDirectory())

	assertEqual(t, "Content is valid (rites: 2, mantras: 2, texts: 3, festivals: 2).\n", result.stdout)
}

func TestValidatePrintsFileAndLine(t *testing.T) {
	fixture := contenttest.NewFixture(t)
	fixture.ReplaceText("steps.yaml", "namaste", "wave")
	directory := fixture.WriteDirectory()

	result := runCatalog(t, config{}, "validate", "--content-directory", directory)

	assertEqual(t, exitFailure, result.exitStatus)
	assertContains(t, filepath.Join(directory, "steps.yaml")+":3: illustrationId has the unknown value \"wave\"\n", result.stderr)
}

func TestMissingContentDirectoryGivesOneLine(t *testing.T) {
	result := runCatalog(t, config{}, "validate", "--content-directory", filepath.Join(t.TempDir(), "missing"))

	assertOneLineFailure(t, "pass --content-directory", result)
}

func TestDatabaseProblemGivesOneLine(t *testing.T) {
	tests := []struct{ name, databaseURL, expectedText string }{
		{"unset", "", "DATABASE_URL is not set"},
		{"malformed", "postgres://user:password@:port", "DATABASE_URL is malformed"},
		{"unreachable", "postgres:///catalog?host=" + t.TempDir(), "start it or correct DATABASE_URL"},
		{"missing", postgrestest.ReserveDatabase(t).URL, "run `catalog migrate --create-database`"},
		{"not migrated", postgrestest.CreateEmptyDatabase(t).URL, "run `catalog migrate`"},
	}
	for _, test := range tests {
		for _, command := range []string{"publish", "serve"} {
			t.Run(test.name+"/"+command, func(t *testing.T) {
				assertOneLineFailure(t, test.expectedText, runCatalog(t, newConfig(t, test.databaseURL), command))
			})
		}
	}
}

func TestMissingProgramGivesOneLine(t *testing.T) {
	settings := newMigratedConfig(t)
	for missingProgram, installedProgram := range map[string]string{"espeak-ng": "lame", "lame": "espeak-ng"} {
		t.Run(missingProgram, func(t *testing.T) {
			installedPath, err := exec.LookPath(installedProgram)
			requireNoError(t, err)
			directory := t.TempDir()
			requireNoError(t, os.Symlink(installedPath, filepath.Join(directory, installedProgram)))
			t.Setenv("PATH", directory)

			assertOneLineFailure(t, "apt install "+missingProgram, runCatalog(t, settings, "publish"))
		})
	}
}

func TestAddressInUseGivesOneLine(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	requireNoError(t, err)
	defer listener.Close()
	settings := newMigratedConfig(t)
	settings.listenAddress = listener.Addr().String()

	assertOneLineFailure(t, "set LISTEN_ADDRESS", runCatalog(t, settings, "serve"))
}

func TestMigrateCreatesMissingDatabase(t *testing.T) {
	settings := newConfig(t, postgrestest.ReserveDatabase(t).URL)

	mustRunCatalog(t, settings, "migrate", "--create-database")

	assertContains(t, "Published release", publishFixture(t, settings, contenttest.NewFixture(t)).stdout)
}
