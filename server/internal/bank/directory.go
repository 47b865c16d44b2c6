// Package bank reads a content directory and checks it against the content rules.
package bank

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"go.yaml.in/yaml/v3"

	"pincite/server/internal/model"
)

// Directory is a loaded content directory.
type Directory struct {
	Bank model.Bank
	// Exhibits holds the images that items use, by exhibit id.
	Exhibits map[string]ExhibitFile

	root  string
	paths map[DocumentKey]string
}

// ExhibitFile is an image of the exhibits directory.
type ExhibitFile struct {
	Path string
	Data []byte
}

// Load reads the content directory at root and applies rules to it. A Problems error names
// each file and item at fault. The Directory is also returned if only rules failed.
func Load(root string, rules ...Rule) (*Directory, error) {
	directory := &Directory{
		Bank: model.Bank{
			Areas: []model.Area{}, Sets: []model.SetSource{},
			ExamFormats: []model.ExamFormat{}, EssayPrompts: []model.EssayPrompt{},
		},
		Exhibits: map[string]ExhibitFile{},
		root:     root,
		paths:    map[DocumentKey]string{},
	}
	var problems Problems
	err := fs.WalkDir(os.DirFS(root), ".", func(name string, entry fs.DirEntry, err error) error {
		isYAML := strings.HasSuffix(name, ".yaml") || strings.HasSuffix(name, ".yml")
		if err == nil && isYAML && !strings.HasPrefix(name, ".") && !strings.HasPrefix(entry.Name(), ".") {
			problems = append(problems, directory.loadFile(name)...)
		}
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read content directory %s: %w", root, err)
	}
	if len(problems) > 0 {
		return nil, problems
	}
	if problems = Check(directory.Bank, rules...); len(problems) == 0 {
		return directory, nil
	}
	for index := range problems {
		problems[index].Path = directory.paths[problems[index].Document]
	}
	return directory, problems
}

func (d *Directory) loadFile(name string) Problems {
	path := filepath.Join(d.root, name)
	var part model.Bank
	var err error
	switch {
	case name == "areas.yaml":
		err = decodeFile(path, &part.Areas)
	case name == "exam-formats.yaml":
		err = decodeFile(path, &part.ExamFormats)
	case strings.HasPrefix(name, "essays/"):
		part.EssayPrompts = make([]model.EssayPrompt, 1)
		err = decodeFile(path, &part.EssayPrompts[0])
	case strings.HasPrefix(name, "sets/"):
		part.Sets = make([]model.SetSource, 1)
		part.Sets[0], err = d.loadSet(path)
	default:
		err = errors.New("unexpected file: expected areas.yaml, exam-formats.yaml, or a file under sets/ or essays/")
	}
	if problems, ok := errors.AsType[Problems](err); ok {
		return problems
	} else if err != nil {
		return Problems{{Path: path, Message: err.Error()}}
	}
	for _, document := range ListDocuments(part) {
		d.paths[document.Key] = path
	}
	d.Bank.Areas = append(d.Bank.Areas, part.Areas...)
	d.Bank.Sets = append(d.Bank.Sets, part.Sets...)
	d.Bank.ExamFormats = append(d.Bank.ExamFormats, part.ExamFormats...)
	d.Bank.EssayPrompts = append(d.Bank.EssayPrompts, part.EssayPrompts...)
	return nil
}

// decodeFile decodes a file of exactly one YAML document and refuses unknown fields.
func decodeFile(path string, target any) error {
	data, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(target); errors.Is(err, io.EOF) {
		return errors.New("the file is empty")
	} else if err != nil {
		return flattenYAMLError(err)
	}
	if err := decoder.Decode(new(yaml.Node)); !errors.Is(err, io.EOF) {
		return errors.New("the file holds more than one YAML document")
	}
	return nil
}

func flattenYAMLError(err error) error {
	if typeError, ok := errors.AsType[*yaml.TypeError](err); ok {
		return errors.New(strings.Join(typeError.Errors, "; "))
	}
	return err
}
