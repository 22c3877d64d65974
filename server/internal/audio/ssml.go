package audio

import (
	"fmt"
	"strings"

	"vidhivat/server/internal/devanagari"
)

const (
	// maxChunkPhonemes keeps each [[ ]] chunk well within espeak-ng's word buffer.
	maxChunkPhonemes = 32
	// maxClauseBytes keeps espeak-ng from splitting a long clause inside a chunk.
	maxClauseBytes = 600
	clausePauseMs  = 250
)

// buildSanskritSSML gives espeak-ng phonemes, since its Hindi voice drops Sanskrit's inherent vowels.
func buildSanskritSSML(text string) (string, error) {
	line, err := devanagari.Parse(text)
	if err != nil {
		return "", err
	}
	elements := []string{`<speak><prosody range="0">`}
	phrases := line.Phonemize()
	for index, phrase := range phrases {
		elements = append(elements, formatWords(phrase.Words)...)
		if index < len(phrases)-1 {
			elements = append(elements, formatBreak(phrase.PauseMs))
		}
	}
	// The separator must be a space: espeak-ng 1.51 reads out a tag that directly follows "]]".
	return strings.Join(append(elements, `</prosody></speak>`), " "), nil
}

func formatWords(words []devanagari.Word) []string {
	var elements []string
	clauseBytes := 0
	for _, word := range words {
		for _, chunk := range splitWord(word) {
			element := "[[" + strings.Join(chunk, "|") + "]]"
			if clauseBytes+len(element) > maxClauseBytes {
				elements = append(elements, formatBreak(clausePauseMs))
				clauseBytes = 0
			}
			elements = append(elements, element)
			clauseBytes += len(element) + len(" ")
		}
	}
	return elements
}

// splitWord halves a long compound until each chunk fits, after a vowel where there is one.
func splitWord(word devanagari.Word) []devanagari.Word {
	if len(word) <= maxChunkPhonemes {
		return []devanagari.Word{word}
	}
	splitIndex := len(word) / 2
	for index := splitIndex; index > 0; index-- {
		if devanagari.IsVowel(word[index-1]) {
			splitIndex = index
			break
		}
	}
	return append(splitWord(word[:splitIndex]), splitWord(word[splitIndex:])...)
}

func formatBreak(durationMs int) string {
	return fmt.Sprintf(`<break time="%dms"/>`, durationMs)
}
