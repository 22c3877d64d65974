package content

import (
	"slices"
	"strings"

	"vidhivat/server/internal/api"
)

// readWords reads a word list, which has one "word | Hindi | English" line per word.
func (v value) readWords() []api.Word {
	words := []api.Word{}
	for _, line := range v.readUnfoldedLines() {
		if line.text == "" {
			continue
		}
		columns := strings.Split(line.text, "|")
		for index, column := range columns {
			columns[index] = strings.TrimSpace(column)
		}
		if len(columns) != 3 || slices.Contains(columns, "") {
			line.reportf(`line must have the form "word | Hindi | English", not %q`, line.text)
			continue
		}
		line.checkVerse(columns[0])
		line.checkHindiProse(columns[1])
		words = append(words, api.Word{Word: columns[0], Meaning: api.LocalizedText{Hi: columns[1], En: columns[2]}})
	}
	return words
}
