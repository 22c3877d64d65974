package content

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"go.yaml.in/yaml/v4"
)

var idPattern = regexp.MustCompile(`^[a-z0-9]+(-[a-z0-9]+)*$`)

// value is a YAML node with its position. Its read methods report a missing or invalid value and
// return the zero value, so that one pass finds every error.
type value struct {
	node *yaml.Node // Nil when the key is absent.
	name string
	path string
	line int
	// errors is nil below a value that is already reported, which suppresses follow-on errors.
	errors *ErrorList
}

func (v value) reportf(format string, arguments ...any) {
	if v.errors != nil {
		v.errors.addf(v.path, v.line, "%s %s", v.name, fmt.Sprintf(format, arguments...))
	}
}

// isPresent is false for an explicit null. A key with nothing after it is present and empty, so that
// a forgotten value is reported.
func (v value) isPresent() bool {
	return v.node != nil && (v.node.ShortTag() != "!!null" || v.node.Value == "")
}

func (v value) requirePresent() bool {
	if v.node == nil {
		v.reportf("is required")
	} else if !v.isPresent() {
		v.reportf("is empty")
	}
	return v.isPresent()
}

// requireAbsent reports a value that is present. context completes "is not allowed".
func (v value) requireAbsent(context string) {
	if v.isPresent() {
		v.reportf("is not allowed %s", context)
	}
}

func (v value) requireKind(kind yaml.Kind, description string) bool {
	if !v.requirePresent() {
		return false
	}
	if v.node.Kind != kind {
		v.reportf("must be %s", description)
		return false
	}
	return true
}

func (v value) readString() string {
	if !v.requireKind(yaml.ScalarNode, "a single value") {
		return ""
	}
	text := normalizeText(v.node.Value)
	if text == "" {
		v.reportf("is empty")
	}
	for _, character := range text {
		if isInvalidCharacter(character) {
			v.reportf("contains the invalid character %U", character)
			return ""
		}
	}
	return text
}

func isInvalidCharacter(character rune) bool {
	const objectReplacementCharacter = '\ufffc' // What an image becomes when rich text is pasted.
	return unicode.IsControl(character) && character != '\n' || unicode.Is(unicode.Co, character) ||
		character == unicode.ReplacementChar || character == objectReplacementCharacter
}

func (v value) readID() string {
	id := v.readString()
	if id != "" && !idPattern.MatchString(id) {
		v.reportf("%q must be lowercase words joined by hyphens", id)
	}
	return id
}

func (v value) readInteger(minimum, maximum int) int {
	text := v.readString()
	if text == "" {
		return 0
	}
	number, err := strconv.Atoi(text)
	if err != nil || number < minimum || number > maximum {
		v.reportf("must be an integer from %d to %d, not %q", minimum, maximum, text)
		return 0
	}
	return number
}

func (v value) readOptionalInteger(minimum, maximum int) *int {
	if !v.isPresent() {
		return nil
	}
	return new(v.readInteger(minimum, maximum))
}

func (v value) readBoolean() bool {
	text := v.readString()
	isTrue, isFalse := strings.EqualFold(text, "true"), strings.EqualFold(text, "false")
	if text != "" && !isTrue && !isFalse {
		v.reportf("must be true or false, not %q", text)
	}
	return isTrue
}

func (v value) readList() []value {
	if !v.requireKind(yaml.SequenceNode, "a list") {
		return nil
	}
	elements := make([]value, len(v.node.Content))
	for index, node := range v.node.Content {
		elements[index] = value{node: node, name: v.name + "[]", path: v.path, line: node.Line, errors: v.errors}
	}
	return elements
}

func (v value) readNonEmptyList() []value {
	elements := v.readList()
	if elements != nil && len(elements) == 0 {
		v.reportf("is empty")
	}
	return elements
}

func (v value) readOptionalList() []value {
	if !v.isPresent() {
		return nil
	}
	return v.readList()
}

func (v value) readAliases() []string {
	aliases := []string{}
	for _, element := range v.readOptionalList() {
		aliases = append(aliases, element.readProse())
	}
	return aliases
}

type enum interface {
	~string
	Valid() bool
}

func readEnum[T enum](v value) T {
	member := T(v.readString())
	if member != "" && !member.Valid() {
		v.reportf("has the unknown value %q", member)
		return ""
	}
	return member
}

// readOptional returns nil when v is absent.
func readOptional[T any](v value, read func(value) T) *T {
	if !v.isPresent() {
		return nil
	}
	return new(read(v))
}

func readOrDefault[T any](v value, read func(value) T, defaultValue T) T {
	if !v.isPresent() {
		return defaultValue
	}
	return read(v)
}
