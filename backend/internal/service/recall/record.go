package recall

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
	"unicode/utf8"

	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/textsearch"
)

// Field indexes in NHTSA's flat file. Later releases only append fields.
const (
	campaignField    = 1
	makeField        = 2
	modelField       = 3
	yearField        = 4
	componentField   = 6
	typeField        = 10
	reportDateField  = 15
	defectField      = 19
	consequenceField = 20
	remedyField      = 21
	notesField       = 22
	minFieldCount    = 23
)

const firstReportYear = 1966

var (
	anchorTagPattern = regexp.MustCompile(`(?i)</?a\b[^>]*>`)
	// The files contain Windows-1252 punctuation that was read as Latin-1.
	punctuationReplacer = strings.NewReplacer("\u0091", "'", "\u0092", "'", "\u0093", `"`, "\u0094", `"`)
)

// record is one line of a flat file: a campaign for one make, model, year and component.
type record struct {
	fields []string
	year   int
}

// parseRecord splits on tabs, because the format has no quoting and contains stray quotes.
func parseRecord(line string) (record, error) {
	if !utf8.ValidString(line) || strings.ContainsRune(line, 0) {
		return record{}, errors.New("the line is not UTF-8 text")
	}
	fields := strings.Split(line, "\t")
	if len(fields) < minFieldCount {
		return record{}, fmt.Errorf("expected at least %d tab-separated fields, got %d", minFieldCount, len(fields))
	}
	if fields[campaignField] == "" {
		return record{}, errors.New("CAMPNO is empty")
	}
	year, err := strconv.ParseInt(fields[yearField], 10, 16)
	if err != nil {
		return record{}, fmt.Errorf("YEARTXT must be a year, got %q", fields[yearField])
	}
	return record{fields: fields, year: int(year)}, nil
}

// namesVehicle is false for tire and child seat campaigns, whose make is not a car's.
func (r record) namesVehicle() bool {
	return r.fields[typeField] != "T" && r.fields[typeField] != "C"
}

func (r record) buildModel() model.RecallModel {
	return model.RecallModel{
		MakeKey:        textsearch.BuildKey(r.fields[makeField]),
		Model:          strings.ToUpper(strings.TrimSpace(r.fields[modelField])),
		Year:           r.year,
		CampaignNumber: r.fields[campaignField],
	}
}

func (r record) buildCampaign(now time.Time) model.RecallCampaign {
	campaign := model.RecallCampaign{
		CampaignNumber: r.fields[campaignField],
		Component:      cleanText(r.fields[componentField]),
		// Most campaigns before 1977 describe the defect in NOTES.
		Summary:     cmp.Or(cleanText(r.fields[defectField]), cleanText(r.fields[notesField])),
		Consequence: cleanText(r.fields[consequenceField]),
		Remedy:      cleanText(r.fields[remedyField]),
		IsEquipment: r.fields[typeField] == "E",
	}
	// Placeholder dates such as 11111111 and 30190514 mean that the date is unknown.
	reportDate, err := time.Parse("20060102", r.fields[reportDateField])
	if err == nil && reportDate.Year() >= firstReportYear && reportDate.Before(now) {
		campaign.ReportDate = &reportDate
	}
	return campaign
}

func cleanText(text string) string {
	return strings.Join(strings.Fields(punctuationReplacer.Replace(anchorTagPattern.ReplaceAllString(text, ""))), " ")
}
