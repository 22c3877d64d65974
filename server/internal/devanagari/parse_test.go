package devanagari

import (
	"strings"
	"testing"
	"unicode"
)

const gitaLine = "धर्मक्षेत्रे कुरुक्षेत्रे समवेता युयुत्सवः।"

func mustParse(t testing.TB, text string) Line {
	t.Helper()
	line, err := Parse(text)
	if err != nil {
		t.Fatalf("Parse(%q): %v", text, err)
	}
	return line
}

func TestParseRejectsUnspeakableText(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"Latin letter", "नमa", "U+0061 'a' cannot be spoken"},
		{"colon typed for a visarga", "नम:", "U+003A ':' cannot be spoken"},
		{"nukta", "ज़र", "U+093C"},
		{"digit", "नमः॥१॥", "U+0967"},
		{"vowel sign after a vowel", "अा", "does not follow a consonant"},
		{"two viramas", "क््", "does not follow a consonant"},
		{"anusvara after a space", "नम ं", "does not follow a letter"},
		{"visarga at the start", "ःन", "does not follow a letter"},
		{"punctuation only", "॥", "no syllable"},
		{"empty text", "", "no syllable"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			_, err := Parse(test.text)

			if err == nil || !strings.Contains(err.Error(), test.expected) {
				t.Errorf("expected an error containing %q, actual %v", test.expected, err)
			}
		})
	}
}

func FuzzParse(f *testing.F) {
	for _, seed := range []string{gitaLine, "ॐ", "सोऽहम्", "अ॒ग्निमी॑ळे", "क्\u200dष, -ऽ॥", "ं", "\xff"} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		line, err := Parse(text)
		if err != nil {
			return
		}
		iast := line.Transliterate()
		if iast == "" || strings.ContainsFunc(iast, func(r rune) bool { return unicode.Is(unicode.Devanagari, r) }) {
			t.Errorf("expected Latin text for %q, actual %q", text, iast)
		}
		if len(line.Phonemize()) == 0 {
			t.Errorf("expected phonemes for %q", text)
		}
	})
}

func BenchmarkParse(b *testing.B) {
	for b.Loop() {
		line := mustParse(b, gitaLine)
		line.Transliterate()
		line.Phonemize()
	}
}
