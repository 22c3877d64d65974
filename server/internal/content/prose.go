package content

import (
	"regexp"
	"strings"
	"unicode"

	"vidhivat/server/internal/api"
)

const (
	curlyQuotes      = "“”‘’"
	verticalBarCause = `contains "|"; a danda is "।" (U+0964)`
	colonCause       = `contains a colon; a visarga is "ः" (U+0903)`
)

// colonInWordPattern does not match a colon after a word, which may be punctuation.
var colonInWordPattern = regexp.MustCompile(`:[अ-ह]`)

// readProse reads free text, in which " #" may be meant literally.
func (v value) readProse() string {
	text := v.readString()
	isUnquoted := text != "" && v.node.Style == 0
	switch {
	case isUnquoted && strings.IndexAny(text, curlyQuotes) == 0:
		v.reportf(`begins with a curly quote, which YAML keeps as text; put it in straight quotes (")`)
	case isUnquoted && strings.HasSuffix(text, `"`) && strings.Count(text, `"`)%2 == 1:
		v.reportf("has a closing quote but no opening one")
	case isUnquoted && v.node.LineComment != "":
		v.reportf("is unquoted, so it ends before %q; put it in double quotes", v.node.LineComment)
	}
	return text
}

func (v value) readHindiProse() string {
	text := v.readProse()
	v.checkHindiProse(text)
	return text
}

// checkHindiProse reports defects in text, which is part of v.
func (v value) checkHindiProse(text string) {
	if !strings.ContainsFunc(text, isDevanagari) && strings.ContainsFunc(text, unicode.IsLetter) {
		v.reportf("has no Devanagari in %.40q, where Hindi is expected", text)
	}
	if strings.Contains(text, "|") {
		v.reportf(verticalBarCause)
	}
	if colonInWordPattern.MatchString(text) {
		v.reportf(colonCause)
	}
	v.checkVowelSigns(text)
}

// checkVowelSigns reports whether each vowel sign and virama in text, which is part of v, follows a
// consonant. Text copied from a PDF often breaks this rule, and a font then draws a dotted circle.
func (v value) checkVowelSigns(text string) bool {
	const firstVowelSign, virama, nukta = '\u093e', '\u094d', '\u093c'
	for word := range strings.FieldsSeq(text) {
		followsConsonant := false
		for _, character := range word {
			if firstVowelSign <= character && character <= virama && !followsConsonant {
				v.reportf("has no consonant before the sign %U in %q; type the word again", character, word)
				return false
			}
			followsConsonant = 'क' <= character && character <= 'ह' || character == nukta
		}
	}
	return true
}

func (v value) readLocalizedText() api.LocalizedText {
	fields := v.readMapping("hi", "en")
	return api.LocalizedText{Hi: fields.get("hi").readHindiProse(), En: fields.get("en").readProse()}
}
