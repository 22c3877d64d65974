// Package devanagari parses Sanskrit and derives its IAST transliteration and its phonemes.
package devanagari

import (
	"errors"
	"fmt"
	"slices"
	"strings"
	"unicode/utf8"
)

// Line is a parsed line of Sanskrit in which every inherent vowel is explicit.
type Line struct {
	tokens []token
}

// Parse parses one line of Sanskrit. It fails at the first character that has no pronunciation.
func Parse(text string) (Line, error) {
	tokens := make([]token, 0, 2*utf8.RuneCountInString(text))
	var previous rune
	for _, character := range text {
		if strings.ContainsRune(silentMarks, character) {
			continue
		}
		var err error
		if tokens, err = appendCharacter(tokens, previous, character); err != nil {
			return Line{}, err
		}
		previous = character
	}
	if !slices.ContainsFunc(tokens, func(t token) bool { return t.kind == vowel || t.kind == om }) {
		return Line{}, errors.New("line has no syllable")
	}
	return Line{tokens: tokens}, nil
}

func appendCharacter(tokens []token, previous, character rune) ([]token, error) {
	if letter, found := consonants[character]; found {
		return append(tokens, letter, vowels['अ']), nil
	}
	if letter, found := vowels[character]; found {
		return append(tokens, letter), nil
	}
	if symbol, found := symbols[character]; found {
		return append(tokens, symbol), nil
	}
	if modifier, found := modifiers[character]; found {
		if _, followsSymbol := symbols[previous]; len(tokens) == 0 || followsSymbol && previous != 'ऽ' {
			return nil, fmt.Errorf("%#U does not follow a letter", character)
		}
		return append(tokens, modifier), nil
	}

	letter, isVowelSign := vowelBySign[character]
	if !isVowelSign && character != virama {
		return nil, fmt.Errorf("%#U cannot be spoken in Sanskrit", character)
	}
	if _, followsConsonant := consonants[previous]; !followsConsonant {
		return nil, fmt.Errorf("%#U does not follow a consonant", character)
	}
	// A vowel sign replaces the inherent vowel, and a virama removes it.
	tokens = tokens[:len(tokens)-1]
	if isVowelSign {
		tokens = append(tokens, vowels[letter])
	}
	return tokens, nil
}

// getToken returns the zero token when index is out of range.
func (l Line) getToken(index int) token {
	if index < 0 || index >= len(l.tokens) {
		return token{}
	}
	return l.tokens[index]
}
