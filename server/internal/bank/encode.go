package bank

import (
	"bytes"
	"errors"

	"go.yaml.in/yaml/v3"

	"pincite/server/internal/model"
)

// Encode returns the text of the set file.
func (f SetFile) Encode() ([]byte, error) {
	var buffer bytes.Buffer
	encoder := yaml.NewEncoder(&buffer)
	encoder.SetIndent(2)
	err := errors.Join(encoder.Encode(f), encoder.Close())
	return buffer.Bytes(), err
}

// MarshalYAML writes the answer of a true/false item as a YAML boolean.
func (i FileItem) MarshalYAML() (any, error) {
	type plainItem FileItem
	var node yaml.Node
	if err := node.Encode(plainItem(i)); err != nil {
		return nil, err
	}
	for index := 0; index < len(node.Content); index += 2 {
		if i.Kind == model.ItemKindTf && node.Content[index].Value == "answer" {
			node.Content[index+1] = &yaml.Node{Kind: yaml.ScalarNode, Value: i.Answer}
		}
	}
	return &node, nil
}
