package devanagari

import "strings"

// Word is a sequence of espeak-ng phoneme mnemonics.
type Word []string

// Phrase is a run of words that is spoken without a pause.
type Phrase struct {
	Words []Word
	// PauseMs is the pause of the punctuation that ends the phrase, or 0 if there is none.
	PauseMs int
}

// IsVowel reports whether a phoneme of a Word is a vowel.
func IsVowel(phoneme string) bool {
	return strings.HasPrefix(phoneme, "'")
}

// Phonemize returns the pronunciation of the line.
func (l Line) Phonemize() []Phrase {
	var phrases []Phrase
	var words []Word
	var word Word
	for index, current := range l.tokens {
		word = append(word, strings.Fields(l.getPhonemes(index))...)
		endsPhrase := current.kind == phraseBreak || index == len(l.tokens)-1
		if (endsPhrase || current.kind == wordBreak) && len(word) > 0 {
			words = append(words, word)
			word = nil
		}
		if endsPhrase && len(words) > 0 {
			phrases = append(phrases, Phrase{Words: words, PauseMs: current.pauseMs})
			words = nil
		}
	}
	return phrases
}

// getPhonemes applies the rules that depend on the neighbours of the token at index.
func (l Line) getPhonemes(index int) string {
	previous, current, next := l.getToken(index-1), l.tokens[index], l.getToken(index+1)
	switch {
	case current.kind == nasal && next.precedingNasal != "":
		return next.precedingNasal
	case current.kind == visarga && l.isPhraseFinal(index):
		return current.phonemes + " " + previous.visargaEcho
	default:
		return current.phonemes
	}
}

func (l Line) isPhraseFinal(index int) bool {
	for _, next := range l.tokens[index+1:] {
		if next.kind != wordBreak {
			return next.kind == phraseBreak
		}
	}
	return true
}
