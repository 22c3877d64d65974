package content

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"strings"

	"go.yaml.in/yaml/v4"
)

// loadDocument returns the top-level value of a YAML file, which is null if the file is empty or
// missing. If the file cannot be parsed, it reports the cause and returns a value without a node.
func (l *loader) loadDocument(path string) value {
	document := value{name: rootName, path: path, line: 1}
	source, err := readTextFile(l.fileSystem, path)
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		l.errors.addf(path, 1, "%v", err)
		return document
	}
	root, err := parseYAML(source)
	if syntaxError, ok := errors.AsType[*yaml.LoadError](err); ok {
		l.errors.addf(path, syntaxError.Mark.Line, "invalid YAML: %s", describeSyntaxError(syntaxError, source))
		return document
	}
	if err != nil {
		l.errors.addf(path, 1, "invalid YAML: %v", err)
		return document
	}
	// Without aliases, the work of reading a file is bounded by its size.
	if alias := findAlias(root); alias != nil {
		l.errors.addf(path, alias.Line, "YAML alias *%s is not allowed; write the value out", alias.Value)
		return document
	}
	document.node, document.errors = root, &l.errors
	return document
}

// parseYAML returns the root node of the only document in source. Empty input gives a null node.
func parseYAML(source string) (*yaml.Node, error) {
	decoder := yaml.NewDecoder(strings.NewReader(source))
	var document, nextDocument yaml.Node
	err := decoder.Decode(&document)
	if err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	if len(document.Content) == 0 {
		return &yaml.Node{Kind: yaml.ScalarNode, Tag: "!!null", Value: "null"}, nil
	}
	err = decoder.Decode(&nextDocument)
	if err == nil {
		return nil, fmt.Errorf("a second document begins on line %d", nextDocument.Line)
	}
	if !errors.Is(err, io.EOF) {
		return nil, err
	}
	return document.Content[0], nil
}

func findAlias(node *yaml.Node) *yaml.Node {
	if node.Kind == yaml.AliasNode {
		return node
	}
	for _, child := range node.Content {
		if alias := findAlias(child); alias != nil {
			return alias
		}
	}
	return nil
}
