package audio

import (
	"fmt"
	"os"
	"path/filepath"
	"testing"
	"testing/fstest"

	"vidhivat/server/internal/api"
)

// speakScript logs its language and text, and returns one second of audio.
const speakScript = `echo "$2 $(cat)" >> "$0.log"; cat "$0.wav"`

func buildSilentWAV(durationMs int) []byte {
	samples := pcm{sampleRate: 48000, channelCount: 2}
	samples.data = make([]byte, 48*durationMs*samples.getFrameBytes())
	return samples.encodeWAV()
}

func writeSpeechCommand(t *testing.T, voices, speakScript string) (programPath string) {
	t.Helper()
	programPath = filepath.Join(t.TempDir(), "speech")
	script := fmt.Sprintf("#!/bin/sh\ncase $1 in\nvoices) echo '%s';;\nspeak) %s;;\nesac\n", voices, speakScript)
	if err := os.WriteFile(programPath, []byte(script), 0o755); err != nil {
		t.Fatal(err)
	}
	if err := os.WriteFile(programPath+".wav", buildSilentWAV(1000), 0o644); err != nil {
		t.Fatal(err)
	}
	return programPath
}

func newRecordings(utterance Utterance, file []byte) Recordings {
	return Recordings{
		FileSystem: fstest.MapFS{"recordings/verse.wav": {Data: file}},
		PathByText: map[string]string{utterance.Text: "recordings/verse.wav"},
	}
}

func TestFirstSourceThatHasUtteranceIsUsed(t *testing.T) {
	renderer := newTestRenderer(t, writeSpeechCommand(t, "sa voice-1", speakScript))
	tests := []struct {
		expected   api.AudioSource
		utterance  Utterance
		recordings Recordings
	}{
		{api.AudioSourceRecording, sanskritVerse, newRecordings(sanskritVerse, buildSilentWAV(500))},
		{api.AudioSourceExternalTts, sanskritVerse, Recordings{}},
		{api.AudioSourceEspeak, englishProse, Recordings{}},
	}
	for _, test := range tests {
		t.Run(string(test.expected), func(t *testing.T) {
			assertEqual(t, test.expected, renderUtterance(t, renderer, test.utterance, test.recordings).File.AudioSource)
		})
	}
}

func TestRecordingHasNoLineOffsets(t *testing.T) {
	clip := renderUtterance(t, newTestRenderer(t, ""), sanskritVerse, newRecordings(sanskritVerse, buildSilentWAV(500)))

	assertEqual(t, nil, clip.LineOffsetsMs)
}

func TestReplacedRecordingIsRenderedAgain(t *testing.T) {
	renderer := newTestRenderer(t, "")
	renderUtterance(t, renderer, sanskritVerse, newRecordings(sanskritVerse, buildSilentWAV(500)))

	clip := renderUtterance(t, renderer, sanskritVerse, newRecordings(sanskritVerse, buildSilentWAV(700)))

	assertEqual(t, 700, clip.File.DurationMs)
}

func TestErrorNamesInvalidRecording(t *testing.T) {
	recordings := newRecordings(sanskritVerse, []byte("not audio"))

	_, err := newTestRenderer(t, "").RenderClips(t.Context(), []Utterance{sanskritVerse}, recordings, ignoreProgress)

	assertErrorContains(t, "recordings/verse.wav: audio is not in WAV format", err)
}

func TestTruncatedRecordingIsRejected(t *testing.T) {
	recordings := newRecordings(sanskritVerse, buildSilentWAV(500)[:10_000])

	_, err := newTestRenderer(t, "").RenderClips(t.Context(), []Utterance{sanskritVerse}, recordings, ignoreProgress)

	assertErrorContains(t, "recordings/verse.wav: WAV audio is shorter than its header declares", err)
}

func TestSpeechCommandReceivesEachLineVerbatim(t *testing.T) {
	program := writeSpeechCommand(t, "hi voice-1", speakScript)
	verse := Utterance{Language: Hindi, Text: "गाएँ $HOME\n[[जय]] & जय", IsVerse: true}

	renderUtterance(t, newTestRenderer(t, program), verse, Recordings{})

	log, err := os.ReadFile(program + ".log")
	if err != nil {
		t.Fatal(err)
	}
	assertEqual(t, "hi गाएँ $HOME\nhi [[जय]] & जय\n", string(log))
}

func TestLineOffsetsIncludeGaps(t *testing.T) {
	renderer := newTestRenderer(t, writeSpeechCommand(t, "sa voice-1", speakScript))

	assertEqual(t, &[]int{0, 1400}, renderUtterance(t, renderer, sanskritVerse, Recordings{}).LineOffsetsMs)
}

func TestVoiceChangesClipName(t *testing.T) {
	first := renderUtterance(t, newTestRenderer(t, writeSpeechCommand(t, "en voice-1", speakScript)), englishProse, Recordings{})
	second := renderUtterance(t, newTestRenderer(t, writeSpeechCommand(t, "en voice-2", speakScript)), englishProse, Recordings{})

	if first.File.Path == second.File.Path {
		t.Errorf("expected different paths, actual %s for both", first.File.Path)
	}
}

func TestSpeechCommandFailureIncludesItsMessage(t *testing.T) {
	renderer := newTestRenderer(t, writeSpeechCommand(t, "en voice-1", "echo 'model is missing' >&2; exit 1"))

	_, err := renderer.RenderClips(t.Context(), []Utterance{englishProse}, Recordings{}, ignoreProgress)

	assertErrorContains(t, "model is missing", err)
}

func TestMalformedVoiceListIsRejected(t *testing.T) {
	_, err := NewRenderer(t.Context(), t.TempDir(), writeSpeechCommand(t, "en", speakScript))

	assertErrorContains(t, `expected "LANGUAGE VOICE"`, err)
}
