package recall

import (
	"slices"
	"strings"

	"github.com/samber/lo"

	"coachline.app/backend/internal/service/catalog"
	"coachline.app/backend/internal/textsearch"
)

// relatedMakes maps a make key to others under which NHTSA files the same cars.
var relatedMakes = map[string][]string{
	"datsun":       {"nissan"},
	"nissan":       {"datsun"},
	"austin":       {"austinhealey"},
	"austinhealey": {"austin"},
}

// modelSynonyms lists, per make key, groups of model keys that name the same car.
var modelSynonyms = map[string][][]string{
	"jaguar":   {{"etype", "typee", "xke", "xkev12"}},
	"delorean": {{"dmc12", "dmc", "delorean"}},
	"mg":       {{"b", "mgb"}, {"bgt", "mgbgt"}},
	"porsche":  {{"911", "carrera", "carrera2", "carrera4", "targa", "930"}},
	"volkswagen": {
		{"beetle", "bug", "kafer", "kaefer", "kever", "coccinelle", "typei", "type1"},
		{"bus", "bulli", "combi", "kombi", "t1", "t2", "typeii", "type2"},
		{"squareback", "typeiii", "type3"},
		{"karmannghia", "karmanghia"},
		{"golf", "rabbit"},
		{"181", "thing"},
	},
}

// listMakeKeys returns the keys under which makeName can be filed, canonical key first.
func listMakeKeys(catalogs *catalog.Catalog, makeName string) []string {
	names := []string{makeName}
	if brand, isFound := catalogs.ResolveBrand(makeName); isFound {
		names = append([]string{brand.Name}, brand.Aliases...)
	}
	keys := lo.Map(names, func(name string, _ int) string { return textsearch.BuildKey(name) })
	return append(keys, relatedMakes[keys[0]]...)
}

// matchModels returns the knownModels that name typedModel, its family ("911" for
// "911 T") or one of its variants ("911T" for "911"). If there is any, it adds the rows
// that repeat the make as their model, because those campaigns name no model.
func matchModels(makeKeys []string, typedModel string, knownModels []string) []string {
	typedKey := textsearch.BuildKey(typedModel)
	familyKeys := listPhraseKeys(typedModel)
	for _, synonyms := range modelSynonyms[makeKeys[0]] {
		if lo.Some(familyKeys, synonyms) {
			familyKeys = append(familyKeys, synonyms...)
		}
	}

	var matched, unspecified []string
	for _, knownModel := range knownModels {
		knownKey := textsearch.BuildKey(knownModel)
		switch {
		case slices.Contains(familyKeys, knownKey), slices.Contains(listPhraseKeys(knownModel), typedKey):
			matched = append(matched, knownModel)
		case slices.Contains(makeKeys, knownKey):
			unspecified = append(unspecified, knownModel)
		}
	}
	if len(matched) == 0 {
		return nil
	}
	return append(matched, unspecified...)
}

// listPhraseKeys returns the key of every run of consecutive tokens in name.
func listPhraseKeys(name string) []string {
	tokens := textsearch.SplitTokens(name)
	var keys []string
	for start := range tokens {
		for end := start + 1; end <= len(tokens); end++ {
			keys = append(keys, strings.Join(tokens[start:end], ""))
		}
	}
	return keys
}
