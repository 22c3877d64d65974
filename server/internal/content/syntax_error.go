package content

import (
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
	{regexp.MustCompile(`(^[ -]*|:)\x{00a0}`), "has a non-breaking space instead of a space"},
	{regexp.MustCompile(`: "[^"]*”[^"]*$`), "closes a straight quote with a curly one"},
}

func describeSyntaxError(err *yaml.LoadError, source string) string {
	description := err.Message
	if err.ContextMsg != "" && err.ContextMark.Line != err.Mark.Line {
		description += fmt.Sprintf(" %s from line %d", err.ContextMsg, err.ContextMark.Line)
	}
	// The parser often fails one line after the defect.
	lines := strings.Split(source, "\n")
	for lineNumber := max(err.Mark.Line-1, 1); lineNumber <= min(err.Mark.Line, len(lines)); lineNumber++ {
		for _, hint := range syntaxHints {
			if hint.linePattern.MatchString(lines[lineNumber-1]) {
				return fmt.Sprintf("line %d %s (%s)", lineNumber, hint.description, description)
			}
		}
	}
	return description
}
