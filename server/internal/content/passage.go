package content

import (
	"strings"
	"unicode"

	"go.yaml.in/yaml/v4"

	"vidhivat/server/internal/api"
	"vidhivat/server/internal/devanagari"
)

const digitCause = "contains a digit; verse numbers are derived"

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

// readUnfoldedLines is like readLines, but rejects the YAML styles that join lines with spaces.
func (v value) readUnfoldedLines() []textLine {
	lines := v.readLines()
	if len(lines) > 0 && v.node.Style&yaml.LiteralStyle == 0 {
		v.reportf(`requires "|" after its colon and its text on the lines below`)
		return nil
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

// readPassage reads the `original` and `transliteration` keys of a mantra or verse.
func readPassage(fields mapping, language api.OriginalLanguage) (original, transliteration string) {
	lines := fields.get("original").readUnfoldedLines()
	switch language {
	case api.OriginalLanguageSa:
		fields.get("transliteration").requireAbsent(`for Sanskrit, since it is derived; Hindi requires "language: hi"`)
		transliteration = transliterateSanskrit(lines)
	case api.OriginalLanguageHi:
		for _, line := range lines {
			line.checkVerse(line.text)
		}
		transliteration = readTypedTransliteration(fields.get("transliteration"), len(lines))
	}
	return joinLines(lines), transliteration
}

func transliterateSanskrit(lines []textLine) string {
	var transliterations []string
	for _, line := range lines {
		if !line.checkVerse(line.text) {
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
	lines := v.readUnfoldedLines()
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
		if strings.ContainsFunc(line.text, unicode.IsDigit) {
			line.reportf(digitCause)
		}
	}
	return joinLines(lines)
}

// checkVerse reports whether text, which is part of the line, is valid in a verse of any language.
func (line textLine) checkVerse(text string) bool {
	switch {
	case text == "":
		line.reportf("has a blank line")
	case strings.ContainsFunc(text, unicode.IsDigit):
		line.reportf(digitCause)
	case strings.Contains(text, "|"):
		line.reportf(verticalBarCause)
	case strings.Contains(text, ":"):
		line.reportf(colonCause)
	case strings.ContainsFunc(text, unicode.IsSymbol):
		line.reportf("contains an emoji or other symbol")
	case !strings.ContainsFunc(text, unicode.IsLetter):
		line.reportf("has no letter in %q", text)
	default:
		return line.checkScript(text) && line.checkVowelSigns(text)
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
