package contract

import (
	"errors"
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// removeUnknownProperties deletes the properties that schema lacks. encoding/json matches names
// case-insensitively, so an unvalidated "itemid" would otherwise overwrite a validated "itemId".
func removeUnknownProperties(value any, schema *openapi3.Schema) {
	switch value := value.(type) {
	case []any:
		for _, element := range value {
			removeUnknownProperties(element, schema.Items.Value)
		}
	case map[string]any:
		for name, element := range value {
			if property, ok := schema.Properties[name]; ok {
				removeUnknownProperties(element, property.Value)
			} else if schema.AdditionalProperties.Schema == nil {
				delete(value, name)
			}
		}
	}
}

// checkNoNUL refuses U+0000 in any string or property name, because PostgreSQL cannot store it.
func checkNoNUL(value any) error {
	switch value := value.(type) {
	case string:
		if strings.ContainsRune(value, 0) {
			return errors.New("string contains a NUL character")
		}
	case []any:
		for index, element := range value {
			if err := checkNoNUL(element); err != nil {
				return fmt.Errorf("%d: %w", index, err)
			}
		}
	case map[string]any:
		for name, element := range value {
			if strings.ContainsRune(name, 0) {
				return errors.New("property name contains a NUL character")
			}
			if err := checkNoNUL(element); err != nil {
				return fmt.Errorf("%s: %w", name, err)
			}
		}
	}
	return nil
}
