package audio

import (
	"slices"
	"strings"
	"testing"
)

// transcribeSpeech returns the phonemes that espeak-ng would speak for a one-line utterance.
func transcribeSpeech(t *testing.T, language Language, text string) string {
	t.Helper()
	input, err := buildEspeakInput(language, text)
	if err != nil {
		t.Fatal(err)
	}
	arguments := buildEspeakArguments(Utterance{Language: language})
	arguments = slices.DeleteFunc(arguments, func(argument string) bool { return argument == "--stdout" })
	output, err := runProgram(t.Context(), espeakProgram, append(arguments, "-q", "-x"), []byte(input+"\n"))
	if err != nil {
		t.Fatal(err)
	}
	return strings.Join(strings.Fields(string(output)), " ")
}

func TestProseIsNeverMarkup(t *testing.T) {
	tests := []struct{ name, text, expectedWord string }{
		{"phoneme brackets", "[[seven]]", "seven"},
		{"brackets around a diacritic", "[\u0301[seven]]", "seven"},
		{"SSML tag", `<break time="5s"/>`, "break"},
		{"character entity", "&amp;", "amp"},
		{"embedded command", "\x017S", "7"},
		{"command-line option", "--version", "version"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			expected, actual := transcribeSpeech(t, English, test.expectedWord), transcribeSpeech(t, English, test.text)

			if !strings.Contains(actual, expected) {
				t.Errorf("expected the phonemes to contain %q, actual %q", expected, actual)
			}
		})
	}
}

func TestEnglishVoiceSpeaksIASTAsWords(t *testing.T) {
	assertEqual(t, transcribeSpeech(t, English, "om namah shivaya"), transcribeSpeech(t, English, "oṃ namaḥ śivāya"))
}

func TestHindiVoiceSpeaksBothSpellingsOfPoliteImperative(t *testing.T) {
	assertEqual(t, transcribeSpeech(t, Hindi, "चढ़ाएं"), transcribeSpeech(t, Hindi, "चढ़ाएँ"))
}

func TestLongHindiParagraphIsSpokenWhole(t *testing.T) {
	const sentence, sentenceCount = "एक गाँव में दो भाई रहते थे। ", 60

	actual := transcribeSpeech(t, Hindi, strings.Repeat(sentence, sentenceCount))

	assertEqual(t, sentenceCount, strings.Count(actual, transcribeSpeech(t, Hindi, sentence)))
}

func TestEverySanskritSyllableIsSpoken(t *testing.T) {
	tests := []struct {
		name, text            string
		expectedSyllableCount int
	}{
		{"half-verse", "मामकाः पाण्डवाश्चैव किमकुर्वत सञ्जय॥", 16},
		{"long compound", strings.Repeat("गणपति", 40), 160},
		{"long phrase", strings.Repeat("गणपति ", 80), 320},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			const stressMark = "'"

			assertEqual(t, test.expectedSyllableCount, strings.Count(transcribeSpeech(t, Sanskrit, test.text), stressMark))
		})
	}
}
