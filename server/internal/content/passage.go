package content

import (
	"strings"
	"unicode"

	"go.yaml.in/yaml/v4"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/devanagari"
)

// textLine is one line of a multi-line value. It reports errors at its own line in the file.
type textLine struct {
	value
	text string
}

func (v value) readLines() []textLine {
	text := v.readProse()
	if text == "" {
		return nil
	}
	// Only a literal block scalar has one line in the file for each line of its value.
	isLiteral := v.node.Style&yaml.LiteralStyle != 0
	leadingSpace := strings.TrimSuffix(v.node.Value, strings.TrimLeftFunc(v.node.Value, unicode.IsSpace))
	firstLineNumber := v.node.Line + 1 + strings.Count(leadingSpace, "\n")

	var lines []textLine
	for index, lineText := range strings.Split(text, "\n") {
		line := textLine{value: v, text: lineText}
		if isLiteral {
			line.line = firstLineNumber + index
		}
		lines = append(lines, line)
	}
	return lines
}

func joinLines(lines []textLine) string {
	texts := make([]string, len(lines))
	for index, line := range lines {
		texts[index] = line.text
	}
	return strings.Join(texts, "\n")
}

// readPassage reads the `original` and `transliteration` keys of a mantra, verse or sankalp purpose.
func readPassage(fields mapping, language api.OriginalLanguage) (original, transliteration string) {
	lines := fields.get("original").readLines()
	switch language {
	case api.OriginalLanguageSa:
		fields.get("transliteration").requireAbsent("for Sanskrit, since it is derived")
		transliteration = transliterateSanskrit(lines)
	case api.OriginalLanguageHi:
		for _, line := range lines {
			line.checkVerse()
		}
		transliteration = readTypedTransliteration(fields.get("transliteration"), len(lines))
	}
	return joinLines(lines), transliteration
}

func transliterateSanskrit(lines []textLine) string {
	var transliterations []string
	for _, line := range lines {
		if !line.checkVerse() {
			continue
		}
		parsed, err := devanagari.Parse(line.text)
		if err != nil {
			line.reportf("is invalid: %v", err)
			continue
		}
		transliterations = append(transliterations, parsed.Transliterate())
	}
	return strings.Join(transliterations, "\n")
}

func readTypedTransliteration(v value, originalLineCount int) string {
	lines := v.readLines()
	if len(lines) > 0 && originalLineCount > 0 && len(lines) != originalLineCount {
		v.reportf("has a line count of %d, but that of original is %d", len(lines), originalLineCount)
	}
	for _, line := range lines {
		if line.text == "" {
			line.reportf("has a blank line")
		}
		if strings.ContainsFunc(line.text, isDevanagari) {
			line.reportf("contains Devanagari")
		}
	}
	return joinLines(lines)
}

// checkVerse reports whether the line is valid in the original of a verse, in any language.
func (line textLine) checkVerse() bool {
	switch {
	case line.text == "":
		line.reportf("has a blank line")
	case strings.ContainsFunc(line.text, unicode.IsDigit):
		line.reportf("contains a digit; verse numbers are derived")
	case strings.Contains(line.text, "|"):
		line.reportf(`contains "|"; a danda is "।"`)
	case !strings.ContainsFunc(line.text, unicode.IsLetter):
		line.reportf("has a line without letters")
	default:
		return line.checkScript(line.text)
	}
	return false
}

// checkScript reports whether every letter of text, which is part of the line, is Devanagari.
func (line textLine) checkScript(text string) bool {
	for _, character := range text {
		isScriptSpecific := unicode.IsLetter(character) || unicode.IsMark(character) && !unicode.Is(unicode.Inherited, character)
		if isScriptSpecific && !isDevanagari(character) {
			line.reportf("contains the non-Devanagari letter %#U", character)
			return false
		}
	}
	return true
}

func isDevanagari(character rune) bool {
	return unicode.Is(unicode.Devanagari, character)
}

// endsWithWord reports whether word is the end of text, apart from punctuation.
func endsWithWord(text, word string) bool {
	isSeparator := func(character rune) bool { return unicode.IsPunct(character) || unicode.IsSpace(character) }
	return strings.HasSuffix(strings.TrimRightFunc(text, isSeparator), word)
}
