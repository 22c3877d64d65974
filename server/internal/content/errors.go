package content

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
)

// Error is one defect in the content. Path is relative to the content directory.
type Error struct {
	Path  string
	Line  int
	Cause string
}

func (e Error) Error() string {
	return fmt.Sprintf("%s:%d: %s", e.Path, e.Line, e.Cause)
}

// ErrorList holds every defect that Load found, ordered by path and line.
type ErrorList []Error

func (list ErrorList) Error() string {
	lines := make([]string, len(list))
	for index, err := range list {
		lines[index] = err.Error()
	}
	return strings.Join(lines, "\n")
}

func (list *ErrorList) addf(path string, line int, format string, arguments ...any) {
	*list = append(*list, Error{Path: path, Line: max(line, 1), Cause: fmt.Sprintf(format, arguments...)})
}

// sortUnique drops duplicates, since a shared step is read once for each rite that refers to it.
func (list ErrorList) sortUnique() ErrorList {
	slices.SortFunc(list, func(a, b Error) int {
		return cmp.Or(cmp.Compare(a.Path, b.Path), cmp.Compare(a.Line, b.Line), cmp.Compare(a.Cause, b.Cause))
	})
	return slices.Compact(list)
}
