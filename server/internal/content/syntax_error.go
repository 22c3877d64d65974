package content

import (
	"cmp"
	"fmt"
	"regexp"
	"strings"

	"go.yaml.in/yaml/v4"
)

// syntaxHints describe defects that are hard to see and that the YAML parser's messages do not name.
var syntaxHints = []struct {
	linePattern *regexp.Regexp
	description string
}{
	{regexp.MustCompile(`^ *\t`), "is indented with a tab instead of spaces"},
	{regexp.MustCompile(`: "[^"]*”[^"]*$`), "closes a straight quote with a curly one"},
	{regexp.MustCompile(`^[ -]*\w+: “`), "opens its value with a curly quote instead of a straight one"},
	{regexp.MustCompile(`: "[^"]*$`), "has no closing quote"},
	{regexp.MustCompile(`^[ -]*\w+: "[^"\\]*"[^#]*"`), "has straight quotes inside straight quotes; make the inner ones curly"},
}

func describeSyntaxError(err *yaml.LoadError, source string) string {
	description := err.Message
	if err.ContextMsg != "" && err.ContextMark.Line != err.Mark.Line {
		description += fmt.Sprintf(" %s from line %d", err.ContextMsg, err.ContextMark.Line)
	}
	// The parser often fails after the defect: on the next line, or at the next quote.
	firstLineNumber := max(min(err.Mark.Line-1, cmp.Or(err.ContextMark.Line, err.Mark.Line)), 1)
	lines := strings.Split(source, "\n")
	for lineNumber := min(err.Mark.Line, len(lines)); lineNumber >= firstLineNumber; lineNumber-- {
		for _, hint := range syntaxHints {
			if hint.linePattern.MatchString(lines[lineNumber-1]) {
				return fmt.Sprintf("line %d %s (%s)", lineNumber, hint.description, description)
			}
		}
	}
	return description
}
