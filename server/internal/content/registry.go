package content

// registry holds definitions by id, in the order of their definition.
type registry[T any] struct {
	location string // The file or directory that holds the definitions.
	ids      []string
	byID     map[string]T
	// isUnreadable means that location could not be parsed, so references to it cannot be checked.
	isUnreadable bool
}

func newRegistry[T any](location string) registry[T] {
	return registry[T]{location: location, byID: map[string]T{}}
}

// add ignores an empty or duplicate id, which the caller has reported.
func (r *registry[T]) add(id string, definition T) {
	if _, isDuplicate := r.byID[id]; id != "" && !isDuplicate {
		r.ids = append(r.ids, id)
		r.byID[id] = definition
	}
}

// readReference returns the id that reference holds, and reports it if it is not defined.
func (r registry[T]) readReference(reference value) string {
	id := reference.readString()
	if _, found := r.byID[id]; id != "" && !found && !r.isUnreadable {
		reference.reportf("%q is not defined in %s", id, r.location)
	}
	return id
}

// resolve is like readReference, but returns the definition.
func (r registry[T]) resolve(reference value) (definition T, found bool) {
	definition, found = r.byID[r.readReference(reference)]
	return definition, found
}

func (r registry[T]) listDefinitions() []T {
	definitions := make([]T, len(r.ids))
	for index, id := range r.ids {
		definitions[index] = r.byID[id]
	}
	return definitions
}

// idSet maps each id of one list to the line of its first use.
type idSet map[string]int

func (s idSet) readUniqueID(v value) string {
	id := v.readID()
	if firstLine, isDuplicate := s[id]; isDuplicate {
		v.reportf("%q duplicates the id on line %d", id, firstLine)
	} else if id != "" {
		s[id] = v.line
	}
	return id
}
