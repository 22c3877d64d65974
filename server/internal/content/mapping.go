package content

import (
	"maps"
	"slices"
	"strings"

	"go.yaml.in/yaml/v4"
)

// rootName is what errors call the top-level value of a file.
const rootName = "document"

// mapping is a YAML mapping whose keys have been checked.
type mapping struct {
	value
	fields map[string]value
}

// readMapping reports duplicate keys and keys outside allowedKeys.
func (v value) readMapping(allowedKeys ...string) mapping {
	result := mapping{value: v, fields: map[string]value{}}
	if !v.requireKind(yaml.MappingNode, "a mapping with the keys "+strings.Join(allowedKeys, ", ")) {
		result.errors = nil
		return result
	}
	for pair := range slices.Chunk(v.node.Content, 2) {
		key := pair[0].Value
		field := result.get(key)
		isDuplicate := field.node != nil
		field.node, field.line = pair[1], pair[0].Line
		switch {
		case !slices.Contains(allowedKeys, key):
			field.name = v.name
			field.reportf("has the unknown field %q", key)
		case isDuplicate:
			field.reportf("is defined twice")
		default:
			result.fields[key] = field
		}
	}
	return result
}

// get returns the value of key. An absent value has the position of the mapping.
func (m mapping) get(key string) value {
	if field, found := m.fields[key]; found {
		return field
	}
	name := key
	if m.name != rootName && !strings.HasSuffix(m.name, "[]") {
		name = m.name + "." + key
	}
	return value{name: name, path: m.path, line: m.line, errors: m.errors}
}

// resolveRef returns m on top of the shared mapping that its `ref` key names, or m if it has no `ref`.
func (m mapping) resolveRef(shared registry[mapping]) mapping {
	ref := m.get("ref")
	if !ref.isPresent() {
		return m
	}
	base, found := shared.resolve(ref)
	if !found {
		m.errors = nil
		return m
	}
	fields := maps.Clone(base.fields)
	fields["id"] = ref // A duplicate id is reported at the ref, not at the shared definition.
	maps.Copy(fields, m.fields)
	return mapping{value: m.value, fields: fields}
}
