package audio

import (
	"regexp"
	"strings"

	"golang.org/x/text/unicode/norm"

	"vidhivat/server/internal/api"
)

const espeakProgram = "espeak-ng"

var (
	// espeak-ng reads "[[" as the start of phoneme input, and U+0001 as an embedded command.
	markupReplacer = strings.NewReplacer("[", "(", "]", ")", "\x01", " ")
	// The Hindi voice mispronounces these spellings.
	hindiReplacer = strings.NewReplacer("एँ", "एं", "ॐ", "ओम्", "॥", "।")
	// The English voice reads out the code point of a letter such as ṃ.
	iastReplacer          = strings.NewReplacer("ś", "sh", "Ś", "Sh", "ṣ", "sh", "Ṣ", "Sh", "ṛ", "ri", "Ṛ", "Ri")
	latinDiacriticPattern = regexp.MustCompile(`[\x{0300}-\x{036f}]`)
)

// espeakVoiceByLanguage holds paths under espeak-ng-data/lang. Given a language code instead, each
// espeak-ng process reads all of its 350 or so voice files to find the same voice.
var espeakVoiceByLanguage = map[Language]string{Sanskrit: "inc/hi", Hindi: "inc/hi", English: "gmw/en"}

type espeakSource struct {
	version string
}

func (espeakSource) supports(Utterance) bool {
	return true
}

func (s espeakSource) createJob(utterance Utterance) (job, error) {
	var inputs []string
	for _, segment := range splitSegments(utterance) {
		input, err := buildEspeakInput(utterance.Language, segment)
		if err != nil {
			return nil, err
		}
		inputs = append(inputs, input)
	}
	return synthesisJob{
		program:       espeakProgram,
		Source:        api.AudioSourceEspeak,
		EngineVersion: s.version,
		Arguments:     buildEspeakArguments(utterance),
		Inputs:        inputs,
		IsVerse:       utterance.IsVerse,
	}, nil
}

// buildEspeakArguments enables SSML (-m) only for Sanskrit, whose input contains no editor's text.
// -s is words per minute, -p is pitch, and -z drops the final pause.
func buildEspeakArguments(utterance Utterance) []string {
	// Without --stdin, espeak-ng 1.51 splits a long line inside a character. "-b 1" selects UTF-8.
	arguments := []string{"--stdin", "--stdout", "-b", "1", "-v", espeakVoiceByLanguage[utterance.Language]}
	switch {
	case utterance.Language == Sanskrit:
		return append(arguments, "-s", "120", "-p", "58", "-z", "-m")
	case utterance.IsVerse:
		return append(arguments, "-s", "125", "-p", "58", "-z")
	default:
		return append(arguments, "-s", "145")
	}
}

func buildEspeakInput(language Language, text string) (string, error) {
	switch language {
	case Sanskrit:
		return buildSanskritSSML(text)
	case Hindi:
		text = hindiReplacer.Replace(text)
	case English:
		text = latinDiacriticPattern.ReplaceAllString(norm.NFD.String(iastReplacer.Replace(text)), "")
	}
	return markupReplacer.Replace(text), nil
}
