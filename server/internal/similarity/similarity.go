// Package similarity compares texts by the word sequences that they share.
package similarity

import (
	"strings"
	"unicode"
)

// SplitWords returns the lowercase words and numbers of text.
func SplitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
}

// Normalize returns the words of text separated by single spaces.
func Normalize(text string) string { return strings.Join(SplitWords(text), " ") }

// Match is an indexed text and its Jaccard similarity to a query, from 0 to 1.
type Match struct {
	Index int
	Score float64
}

// Index is an inverted index of the shingles (runs of words) of texts, numbered in the order of Add.
type Index struct {
	shingleSize   int
	postings      map[string][]int
	shingleCounts []int
}

// NewIndex returns an empty Index of shingles of shingleSize words.
func NewIndex(shingleSize int) *Index {
	return &Index{shingleSize: shingleSize, postings: map[string][]int{}}
}

// Add indexes text.
func (x *Index) Add(text string) {
	shingles := x.collectShingles(text)
	for shingle := range shingles {
		x.postings[shingle] = append(x.postings[shingle], len(x.shingleCounts))
	}
	x.shingleCounts = append(x.shingleCounts, len(shingles))
}

// FindBestMatch returns the indexed text most similar to text, the earliest of equals. Score is 0 if none shares a shingle.
func (x *Index) FindBestMatch(text string) Match {
	shingles := x.collectShingles(text)
	sharedCounts := map[int]int{}
	for shingle := range shingles {
		for _, index := range x.postings[shingle] {
			sharedCounts[index]++
		}
	}
	var best Match
	for index, sharedCount := range sharedCounts {
		score := float64(sharedCount) / float64(len(shingles)+x.shingleCounts[index]-sharedCount)
		if score > best.Score || score == best.Score && index < best.Index {
			best = Match{Index: index, Score: score}
		}
	}
	return best
}

func (x *Index) collectShingles(text string) map[string]bool {
	words := SplitWords(text)
	shingles := map[string]bool{}
	for start := 0; start+x.shingleSize <= len(words); start++ {
		shingles[strings.Join(words[start:start+x.shingleSize], " ")] = true
	}
	return shingles
}
