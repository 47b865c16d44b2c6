package bank

import (
	"cmp"
	"errors"
	"fmt"
	"maps"
	"os"
	"path/filepath"
	"slices"
	"strings"

	"go.yaml.in/yaml/v3"

	"pincite/server/internal/model"
	"pincite/server/internal/picture"
)

// SetHeader holds the fields of a set file other than its items.
type SetHeader struct {
	ID        string   `yaml:"id"`
	AreaID    string   `yaml:"areaId"`
	Title     string   `yaml:"title"`
	Order     int      `yaml:"order,omitempty"`
	IsPremium *bool    `yaml:"isPremium"`
	KeyRules  []string `yaml:"keyRules,omitempty"`
}

// SetFile is the YAML form of a set.
type SetFile struct {
	SetHeader `yaml:",inline"`
	Items     []FileItem `yaml:"items"`
}

// FileItem is the YAML form of an item.
type FileItem struct {
	ID          string         `yaml:"id"`
	Kind        model.ItemKind `yaml:"kind"`
	Prompt      string         `yaml:"prompt"`
	Options     []string       `yaml:"options,omitempty"`
	Answer      string         `yaml:"answer"`
	Explanation string         `yaml:"explanation,omitempty"`
	Authority   string         `yaml:"authority,omitempty"`
	Exhibit     *FileExhibit   `yaml:"exhibit,omitempty"`
}

// FileExhibit names an image of the exhibits directory.
type FileExhibit struct {
	File    string `yaml:"file"`
	AltText string `yaml:"altText"`
}

// ReadSetFile decodes the set file at path. Items are decoded one by one, so that a Problem can name its item.
func ReadSetFile(path string) (SetFile, error) {
	var document struct {
		SetHeader `yaml:",inline"`
		Items     []yaml.Node `yaml:"items"`
	}
	if err := decodeFile(path, &document); err != nil {
		return SetFile{}, err
	}
	if document.IsPremium == nil {
		return SetFile{}, errors.New("isPremium is missing: expected true or false")
	}
	file := SetFile{SetHeader: document.SetHeader}
	var problems Problems
	for _, node := range document.Items {
		item, err := decodeItem(node)
		if err != nil {
			itemID := cmp.Or(item.ID, fmt.Sprintf("at line %d", node.Line))
			problems = append(problems, Problem{Path: path, ItemID: itemID, Message: err.Error()})
		}
		file.Items = append(file.Items, item)
	}
	if len(problems) > 0 {
		return SetFile{}, problems
	}
	return file, nil
}

func decodeItem(node yaml.Node) (FileItem, error) {
	var item struct {
		FileItem      `yaml:",inline"`
		UnknownFields map[string]yaml.Node `yaml:",inline"`
	}
	err := flattenYAMLError(node.Decode(&item))
	if err == nil && len(item.UnknownFields) > 0 {
		err = fmt.Errorf("unknown field %q", slices.Sorted(maps.Keys(item.UnknownFields))[0])
	} else if err == nil && item.ID == "" {
		err = errors.New("id is missing")
	}
	if item.Kind == model.ItemKindTf {
		item.Answer = strings.ToLower(item.Answer)
	}
	return item.FileItem, err
}

// ToSource returns the item in its API form, without its exhibit.
func (i FileItem) ToSource() model.ItemSource {
	return model.ItemSource{
		ID: i.ID, Kind: i.Kind, Prompt: strings.TrimSpace(i.Prompt), Options: i.Options, Answer: i.Answer,
		Explanation: strings.TrimSpace(i.Explanation), Authority: strings.TrimSpace(i.Authority),
	}
}

// ToSource returns the set in its API form, without exhibits.
func (f SetFile) ToSource() model.SetSource {
	set := model.SetSource{
		ID: f.ID, AreaID: f.AreaID, Title: f.Title, Order: f.Order, IsPremium: *f.IsPremium,
		KeyRules: append([]string{}, f.KeyRules...), Items: make([]model.ItemSource, len(f.Items)),
	}
	for index, item := range f.Items {
		set.Items[index] = item.ToSource()
	}
	return set
}

func (d *Directory) loadSet(path string) (model.SetSource, error) {
	file, err := ReadSetFile(path)
	if err != nil {
		return model.SetSource{}, err
	}
	set := file.ToSource()
	for index, item := range file.Items {
		if item.Exhibit == nil {
			continue
		}
		exhibitID, err := d.loadExhibit(item.Exhibit.File)
		if err != nil {
			return set, Problems{{Path: path, ItemID: item.ID, Message: fmt.Sprintf("exhibit %q: %v", item.Exhibit.File, err)}}
		}
		set.Items[index].Exhibit = &model.Exhibit{ID: exhibitID, AltText: strings.TrimSpace(item.Exhibit.AltText)}
	}
	return set, nil
}

func (d *Directory) loadExhibit(name string) (string, error) {
	if !filepath.IsLocal(name) {
		return "", errors.New("file must name a file in the exhibits directory")
	}
	path := filepath.Join(d.root, "exhibits", name)
	data, err := os.ReadFile(path)
	if err != nil {
		return "", err
	}
	if err := picture.Check(data); err != nil {
		return "", err
	}
	exhibitID := picture.ComputeID(data)
	d.Exhibits[exhibitID] = ExhibitFile{Path: path, Data: data}
	return exhibitID, nil
}
