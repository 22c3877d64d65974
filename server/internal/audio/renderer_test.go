package audio

import (
	"context"
	"crypto/md5"
	"encoding/hex"
	"os"
	"path"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

var (
	englishProse  = Utterance{Language: English, Text: "Light the lamp."}
	sanskritVerse = Utterance{Language: Sanskrit, Text: "ॐ अग्नये स्वाहा।\nइदं न मम॥", IsVerse: true}
)

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func assertErrorContains(t *testing.T, expected string, err error) {
	t.Helper()
	if err == nil || !strings.Contains(err.Error(), expected) {
		t.Errorf("expected an error containing %q, actual %v", expected, err)
	}
}

func ignoreProgress(int) func() {
	return func() {}
}

func newTestRenderer(t testing.TB, speechCommand string) *Renderer {
	t.Helper()
	renderer, err := NewRenderer(t.Context(), t.TempDir(), speechCommand)
	if err != nil {
		t.Fatal(err)
	}
	return renderer
}

func renderUtterance(t testing.TB, renderer *Renderer, utterance Utterance, recordings Recordings) Clip {
	t.Helper()
	clips, err := renderer.RenderClips(t.Context(), []Utterance{utterance}, recordings, ignoreProgress)
	if err != nil {
		t.Fatal(err)
	}
	return clips[utterance]
}

func countRenderedClips(t *testing.T, renderer *Renderer, utterances ...Utterance) int {
	t.Helper()
	renderedCount := 0
	_, err := renderer.RenderClips(t.Context(), utterances, Recordings{}, func(clipCount int) func() {
		renderedCount = clipCount
		return func() {}
	})
	if err != nil {
		t.Fatal(err)
	}
	return renderedCount
}

func getClipPath(renderer *Renderer, clip Clip) string {
	return filepath.Join(renderer.cache.directory, path.Base(clip.File.Path))
}

func TestClipMetadataDescribesFile(t *testing.T) {
	renderer := newTestRenderer(t, "")

	clip := renderUtterance(t, renderer, sanskritVerse, Recordings{})

	mp3, err := os.ReadFile(getClipPath(renderer, clip))
	if err != nil {
		t.Fatal(err)
	}
	checksum := md5.Sum(mp3)
	assertEqual(t, hex.EncodeToString(checksum[:]), clip.File.Md5)
	assertEqual(t, int64(len(mp3)), clip.File.Bytes)
}

func TestDurationMatchesBitRate(t *testing.T) {
	file := renderUtterance(t, newTestRenderer(t, ""), sanskritVerse, Recordings{}).File

	const bytesPerMs, maxEncoderPaddingMs = 4, 100
	if paddingMs := int(file.Bytes)/bytesPerMs - file.DurationMs; paddingMs < 0 || paddingMs > maxEncoderPaddingMs {
		t.Errorf("expected %d ms at 32 kbit/s, actual %d bytes", file.DurationMs, file.Bytes)
	}
}

func TestSecondLineStartsWhereFirstEnds(t *testing.T) {
	renderer := newTestRenderer(t, "")
	firstLine := renderUtterance(t, renderer, Utterance{Language: Sanskrit, Text: "ॐ अग्नये स्वाहा।", IsVerse: true}, Recordings{})

	verse := renderUtterance(t, renderer, sanskritVerse, Recordings{})

	assertEqual(t, &[]int{0, firstLine.File.DurationMs}, verse.LineOffsetsMs)
}

func TestRenderingIsDeterministic(t *testing.T) {
	expected := renderUtterance(t, newTestRenderer(t, ""), sanskritVerse, Recordings{})

	assertEqual(t, expected, renderUtterance(t, newTestRenderer(t, ""), sanskritVerse, Recordings{}))
}

func TestCachedClipKeepsItsMetadata(t *testing.T) {
	renderer := newTestRenderer(t, "")
	expected := renderUtterance(t, renderer, sanskritVerse, Recordings{})

	assertEqual(t, expected, renderUtterance(t, renderer, sanskritVerse, Recordings{}))
}

func TestOnlyMissingClipsAreRendered(t *testing.T) {
	renderer := newTestRenderer(t, "")
	renderUtterance(t, renderer, sanskritVerse, Recordings{})

	assertEqual(t, 1, countRenderedClips(t, renderer, sanskritVerse, englishProse))
}

func TestSpellingsWithSamePhonemesShareClip(t *testing.T) {
	anusvara := Utterance{Language: Sanskrit, Text: "शंकर", IsVerse: true}
	conjunct := Utterance{Language: Sanskrit, Text: "शङ्कर॥", IsVerse: true}

	assertEqual(t, 1, countRenderedClips(t, newTestRenderer(t, ""), anusvara, conjunct))
}

func TestTruncatedClipIsRenderedAgain(t *testing.T) {
	renderer := newTestRenderer(t, "")
	clip := renderUtterance(t, renderer, englishProse, Recordings{})
	if err := os.Truncate(getClipPath(renderer, clip), 10); err != nil {
		t.Fatal(err)
	}

	assertEqual(t, 1, countRenderedClips(t, renderer, englishProse))
}

func TestEngineVersionChangesClipName(t *testing.T) {
	renderer := newTestRenderer(t, "")
	renderUtterance(t, renderer, englishProse, Recordings{})

	renderer.synthesizers = []source{espeakSource{version: "99.0"}}

	assertEqual(t, 1, countRenderedClips(t, renderer, englishProse))
}

func TestCancellationStopsRendering(t *testing.T) {
	renderer := newTestRenderer(t, "")
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := renderer.RenderClips(ctx, []Utterance{englishProse}, Recordings{}, ignoreProgress)

	assertErrorContains(t, "context canceled", err)
}

func BenchmarkRenderVerse(b *testing.B) {
	renderer := newTestRenderer(b, "")
	lines := slices.Repeat([]string{"धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः।"}, 2)
	verse := Utterance{Language: Sanskrit, Text: strings.Join(lines, "\n"), IsVerse: true}
	for b.Loop() {
		clip := renderUtterance(b, renderer, verse, Recordings{})
		if err := os.Remove(getClipPath(renderer, clip)); err != nil {
			b.Fatal(err)
		}
	}
}
