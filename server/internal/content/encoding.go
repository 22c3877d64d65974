package content

import (
	"errors"
	"fmt"
	"io/fs"
	"strings"
	"unicode"
	"unicode/utf8"

	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"
)

const maxFileBytes = 1 << 20

// readTextFile decodes UTF-8, or UTF-16 with a byte order mark. It normalizes characters before any
// parsing, since an invisible one beside a key or a quote changes what YAML reads.
func readTextFile(fileSystem fs.FS, path string) (string, error) {
	info, err := fs.Stat(fileSystem, path)
	if err != nil {
		return "", err
	}
	if info.Size() > maxFileBytes {
		return "", fmt.Errorf("file has %d bytes, and the limit is %d", info.Size(), maxFileBytes)
	}
	data, err := fs.ReadFile(fileSystem, path)
	if err != nil {
		return "", err
	}
	data, _, err = transform.Bytes(unicodeencoding.BOMOverride(transform.Nop), data)
	if err != nil || !utf8.Valid(data) {
		return "", errors.New("file has an unsupported encoding; save it as UTF-8")
	}
	return strings.Map(normalizeCharacter, string(data)), nil
}

// normalizeCharacter drops invisible format characters and maps every kind of space to U+0020.
func normalizeCharacter(character rune) rune {
	switch {
	case character <= unicode.MaxASCII || isDevanagari(character): // Almost all content; skips two lookups.
		return character
	case unicode.Is(unicode.Cf, character):
		return -1
	case unicode.Is(unicode.Zs, character):
		return ' '
	default:
		return character
	}
}

// normalizeText returns text in NFC, without invisible format characters, with "॥" for two dandas,
// and with one space between the words of a line and none around them.
func normalizeText(text string) string {
	// A YAML escape can produce a character that readTextFile did not see.
	text = strings.ReplaceAll(strings.Map(normalizeCharacter, text), "।।", "॥")
	lines := strings.Split(norm.NFC.String(strings.TrimSpace(text)), "\n")
	for index, line := range lines {
		lines[index] = strings.Join(strings.Fields(line), " ")
	}
	return strings.Join(lines, "\n")
}
