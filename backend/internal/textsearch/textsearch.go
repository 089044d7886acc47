// Package textsearch normalizes stored text and search queries alike, so that case,
// accents, punctuation and spacing do not affect a match.
package textsearch

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/samber/lo"
	"golang.org/x/text/unicode/norm"
)

const (
	maxQueryTokens  = 8
	maxPrefixLength = 20
	// maxKeyLength keeps a key below PostgreSQL's 2 KiB limit per term. Normalization can
	// expand one character to 18.
	maxKeyLength = 200
)

var (
	// A token is a run of letters or of digits, so "280SL" and "280 SL" are equal.
	tokenPattern     = regexp.MustCompile(`\pL{1,60}|\pN{1,60}`)
	ligatureReplacer = strings.NewReplacer("ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i")
	umlautReplacer   = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue")
)

// SplitTokens returns the lower-case, unaccented tokens of text.
func SplitTokens(text string) []string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	return tokenPattern.FindAllString(ligatureReplacer.Replace(unaccented), -1)
}

// BuildKey joins the tokens of text: "Mercedes-Benz" becomes "mercedesbenz".
func BuildKey(text string) string {
	return lo.Substring(strings.Join(SplitTokens(text), ""), 0, maxKeyLength)
}

// ListSpellings returns text, and text with ä, ö and ü written as ae, oe and ue.
func ListSpellings(text string) []string {
	lowerCase := strings.ToLower(norm.NFC.String(text))
	return lo.Uniq([]string{lowerCase, umlautReplacer.Replace(lowerCase)})
}

// BuildVector returns a tsvector literal with the tokens of every spelling of texts.
func BuildVector(texts ...string) string {
	spellings := ListSpellings(strings.Join(texts, " "))
	return strings.Join(lo.Uniq(SplitTokens(strings.Join(spellings, " "))), " ")
}

// BuildKeyVector returns a tsvector literal with the key of each of names, so that a
// part number or model name also matches a query with other spacing or punctuation.
func BuildKeyVector(names ...string) string {
	return strings.Join(lo.Map(names, func(name string, _ int) string { return BuildKey(name) }), " ")
}

// BuildPrefixVector returns a tsvector literal with every prefix of the terms in vector.
func BuildPrefixVector(vector string) string {
	var prefixes []string
	for term := range strings.FieldsSeq(vector) {
		for byteOffset := range lo.Substring(term, 0, maxPrefixLength+1) {
			prefixes = append(prefixes, term[:byteOffset])
		}
	}
	return strings.Join(lo.Compact(lo.Uniq(prefixes)), " ")
}

// BuildQuery returns a tsquery literal that matches when every token of text, or its
// key, is a prefix of a stored term. It is empty when text has no token.
func BuildQuery(text string) string {
	return buildQuery(text, ":*")
}

// BuildExactQuery is BuildQuery for vectors that store their prefixes. A GIN index can skip
// through the rows of an exact term, but must read all rows of a prefix.
func BuildExactQuery(text string) string {
	return buildQuery(text, "")
}

func buildQuery(text, termSuffix string) string {
	var alternatives []string
	for _, spelling := range ListSpellings(text) {
		tokens := SplitTokens(spelling)
		if len(tokens) == 0 {
			return ""
		}
		alternatives = append(alternatives,
			strings.Join(lo.Slice(tokens, 0, maxQueryTokens), termSuffix+" & ")+termSuffix,
			BuildKey(spelling)+termSuffix)
	}
	return strings.Join(lo.Uniq(alternatives), " | ")
}
