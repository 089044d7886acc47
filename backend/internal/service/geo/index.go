// Package geo geocodes city names against bundled GeoNames data (CC BY 4.0).
package geo

import (
	"bytes"
	"cmp"
	"compress/gzip"
	_ "embed"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"sync"

	"coachline.app/backend/api"
)

// citiesFile is written by cmd/generate-cities. It has one tab-separated city a line:
// comma-separated search keys, name, region, country, latitude, longitude, population.
//
//go:embed cities.tsv.gz
var citiesFile []byte

// cityIndex holds the file's text and the byte range of each search key, sorted by key.
type cityIndex struct {
	text string
	keys []byteRange
}

type byteRange struct{ start, end int32 }

type city struct {
	api.City
	population int
}

var loadIndex = sync.OnceValues(func() (*cityIndex, error) {
	reader, err := gzip.NewReader(bytes.NewReader(citiesFile))
	if err != nil {
		return nil, fmt.Errorf("open cities.tsv.gz: %w", err)
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("read cities.tsv.gz: %w", err)
	}

	index := &cityIndex{text: string(content)}
	lineStart := 0
	for line := range strings.Lines(index.text) {
		keyList, _, _ := strings.Cut(line, "\t")
		keyStart := lineStart
		for key := range strings.SplitSeq(keyList, ",") {
			index.keys = append(index.keys, byteRange{int32(keyStart), int32(keyStart + len(key))})
			keyStart += len(key) + 1
		}
		lineStart += len(line)
	}
	slices.SortFunc(index.keys, func(a, b byteRange) int { return cmp.Compare(index.getKey(a), index.getKey(b)) })
	return index, nil
})

func (i *cityIndex) getKey(key byteRange) string {
	return i.text[key.start:key.end]
}

// findKeys returns the keys that equal prefix or, when allowLonger is set, start with it.
func (i *cityIndex) findKeys(prefix string, allowLonger bool) []byteRange {
	findPosition := func(target string) int {
		position, _ := slices.BinarySearchFunc(i.keys, target, func(key byteRange, target string) int {
			return cmp.Compare(i.getKey(key), target)
		})
		return position
	}
	upperBound := prefix + "\x00"
	if allowLonger {
		upperBound = prefix + "\xff"
	}
	return i.keys[findPosition(prefix):findPosition(upperBound)]
}

// parseCity returns the city on the line of key.
func (i *cityIndex) parseCity(key byteRange) (city, error) {
	line, _, _ := strings.Cut(i.text[key.start:], "\n")
	fields := strings.Split(line, "\t")
	lat, latErr := strconv.ParseFloat(fields[4], 64)
	lng, lngErr := strconv.ParseFloat(fields[5], 64)
	population, populationErr := strconv.Atoi(fields[6])
	return city{
		City:       api.City{Name: fields[1], Region: fields[2], Country: fields[3], Lat: lat, Lng: lng},
		population: population,
	}, errors.Join(latErr, lngErr, populationErr)
}
