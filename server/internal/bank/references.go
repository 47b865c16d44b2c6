package bank

import (
	"slices"

	"pincite/server/internal/model"
)

// CheckReferences is the Rule that a complete bank has a set and that every areaId names an area.
func CheckReferences(source model.Bank) Problems {
	var problems Problems
	if len(source.Sets) == 0 {
		problems.add(DocumentKey{}, "", "the bank has no sets")
	}
	for _, document := range ListDocuments(source) {
		for _, areaID := range listAreaIDs(document.Body) {
			if !slices.ContainsFunc(source.Areas, func(area model.Area) bool { return area.ID == areaID }) {
				problems.add(document.Key, "", "areaId %q is not in areas.yaml", areaID)
			}
		}
	}
	return problems
}

func listAreaIDs(body any) []string {
	var areaIDs []string
	switch body := body.(type) {
	case model.SetSource:
		areaIDs = append(areaIDs, body.AreaID)
	case model.EssayPrompt:
		areaIDs = append(areaIDs, body.AreaID)
	case model.ExamFormat:
		for _, section := range body.Sections {
			for _, weight := range section.AreaWeights {
				areaIDs = append(areaIDs, weight.AreaID)
			}
		}
	}
	return areaIDs
}

// NewExhibitRule returns the Rule that every exhibit is one of readyIDs.
func NewExhibitRule(readyIDs []string) Rule {
	return func(source model.Bank) Problems {
		var problems Problems
		for _, set := range source.Sets {
			for _, item := range set.Items {
				if item.Exhibit != nil && !slices.Contains(readyIDs, item.Exhibit.ID) {
					problems.add(getSetKey(set), item.ID, "exhibit %q has not been uploaded and processed", item.Exhibit.ID)
				}
			}
		}
		return problems
	}
}
