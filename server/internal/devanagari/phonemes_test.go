package devanagari

import (
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

func TestPhonemizeFirstWord(t *testing.T) {
	tests := []struct{ name, text, expected string }{
		{"final inherent vowel is kept", "राम", "r 'a:: m 'a"},
		{"virama removes the inherent vowel", "तत्", "t 'a t"},
		{"anusvara takes the articulation of a stop", "शंकर", "S 'a N k 'a r 'a"},
		{"final anusvara is m", "गं गण", "g 'a m"},
		{"visarga echoes its vowel before a danda", "हरिः ।", "H 'a r 'I H 'I"},
		{"visarga echoes its vowel at the end", "गुरुः", "g 'U r 'U H 'U"},
		{"visarga has no echo inside a phrase", "नमः शिवाय", "n 'a m 'a H"},
		{"avagraha is silent", "सोऽहम्", "s 'o:: H 'a m"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			actual := strings.Join(mustParse(t, test.text).Phonemize()[0].Words[0], " ")

			if actual != test.expected {
				t.Errorf("expected %q, actual %q", test.expected, actual)
			}
		})
	}
}

func TestPhonemizeEndsPhrasesAtPunctuation(t *testing.T) {
	actual := mustParse(t, "न च, स। इ").Phonemize()

	expected := []Phrase{
		{Words: []Word{{"n", "'a"}, {"c", "'a"}}, PauseMs: 250},
		{Words: []Word{{"s", "'a"}}, PauseMs: 500},
		{Words: []Word{{"'I"}}},
	}
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}
