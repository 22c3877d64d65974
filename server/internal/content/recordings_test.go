package content_test

import (
	"testing"

	"vidhivat/server/internal/content/contenttest"
)

const ahutiOriginal = "ॐ अग्नये स्वाहा।\nइदमग्नये न मम॥\nॐ सोमाय स्वाहा॥"

func newRecordedFixture(t *testing.T) contenttest.Fixture {
	fixture := contenttest.NewFixture(t)
	fixture.WriteFile("recordings/agni.wav", "samples")
	fixture.WriteFile("recordings/agni.txt", "\ufeffॐ अग्नये स्वाहा।\r\nइदमग्नये न मम॥\r\nॐ सोमाय स्वाहा॥\r\n")
	return fixture
}

func TestRecordingIsMatchedByTranscript(t *testing.T) {
	catalog := newRecordedFixture(t).LoadCatalog()

	assertEqual(t, map[string]string{ahutiOriginal: "recordings/agni.wav"}, catalog.RecordingPathByText)
}

func TestRecordingOfChangedTextIsAnError(t *testing.T) {
	fixture := newRecordedFixture(t)
	fixture.ReplaceText(ahutiPath, "सोमाय", "इन्द्राय")

	assertOnlyError(t, fixture, "recordings/agni.txt:1: transcript matches no text of the catalog")
}

func TestSyntaxErrorDoesNotInvalidateRecording(t *testing.T) {
	fixture := newRecordedFixture(t)
	fixture.ReplaceText(ahutiPath, "deity", "\tdeity")

	assertOnlyError(t, fixture, ahutiPath+":2: invalid YAML")
}

func TestRecordingRequiresTranscript(t *testing.T) {
	fixture := newRecordedFixture(t)
	delete(fixture.Files, "recordings/agni.txt")

	assertOnlyError(t, fixture, "recordings/agni.wav:1: file requires recordings/agni.txt")
}

func TestTranscriptRequiresRecording(t *testing.T) {
	fixture := newRecordedFixture(t)
	delete(fixture.Files, "recordings/agni.wav")

	assertOnlyError(t, fixture, "recordings/agni.txt:1: file requires recordings/agni.wav")
}

func TestTwoRecordingsOfOneTextAreAnError(t *testing.T) {
	fixture := newRecordedFixture(t)
	fixture.WriteFile("recordings/second.wav", "samples")
	fixture.WriteFile("recordings/second.txt", ahutiOriginal)

	assertOnlyError(t, fixture, "recordings/second.txt:1: transcript duplicates that of recordings/agni.wav")
}
