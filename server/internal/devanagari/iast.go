package devanagari

import "strings"

// hiatusSpellings keeps a+i and a+u distinct from the diphthongs ai and au.
var hiatusSpellings = map[string]string{"i": "ï", "u": "ü"}

// Transliterate returns the line in lowercase IAST, without dandas.
func (l Line) Transliterate() string {
	var builder strings.Builder
	for index, current := range l.tokens {
		spelling := current.iast
		if l.getToken(index-1).iast == "a" && hiatusSpellings[spelling] != "" {
			spelling = hiatusSpellings[spelling]
		}
		builder.WriteString(spelling)
	}
	return strings.Join(strings.Fields(builder.String()), " ")
}
