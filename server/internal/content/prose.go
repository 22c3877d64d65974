package content

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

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
	case isUnquoted && v.node.LineComment != "":
		v.reportf("is unquoted, so it ends before %q; put it in double quotes", v.node.LineComment)
	}
	return text
}

func (v value) readHindiProse() string {
	text := v.readProse()
	v.checkHindiPunctuation(text)
	return text
}

// checkHindiPunctuation reports ASCII in text, which is part of v, that imitates a Devanagari sign.
func (v value) checkHindiPunctuation(text string) {
	if strings.Contains(text, "|") {
		v.reportf(verticalBarCause)
	}
	if colonInWordPattern.MatchString(text) {
		v.reportf(colonCause)
	}
}

func (v value) readLocalizedText() api.LocalizedText {
	fields := v.readMapping("hi", "en")
	return api.LocalizedText{Hi: fields.get("hi").readHindiProse(), En: fields.get("en").readProse()}
}

// normalizeText returns text in NFC, without invisible format characters, with "॥" for two dandas,
// and with one space between the words of a line and none around them.
func normalizeText(text string) string {
	text = strings.ReplaceAll(strings.Map(dropFormatCharacter, text), "।।", "॥")
	lines := strings.Split(norm.NFC.String(strings.TrimSpace(text)), "\n")
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	return strings.Join(lines, "\n")
}

func dropFormatCharacter(character rune) rune {
	if unicode.Is(unicode.Cf, character) {
		return -1
	}
	return character
}
