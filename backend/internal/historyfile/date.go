package historyfile

import (
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/textsearch"
)

const firstYear = 1886

var (
	timeSuffixPattern = regexp.MustCompile(`[T ,]+\d{1,2}:\d{2}.*$`)
	// A spreadsheet serial has five digits from 1927 on. Four digits are more likely a year.
	serialPattern = regexp.MustCompile(`^(\d{5})([.,]\d+)?$`)

	ordinalSuffixes = []string{"st", "nd", "rd", "th", "er"}
	monthPrefixes   = [][]string{
		{"jan"}, {"feb", "fev"}, {"mar", "maa", "mrt", "mrz"}, {"apr", "avr"}, {"may", "mai", "mei"}, {"jun", "juin"},
		{"jul", "juil"}, {"aug", "aou"}, {"sep"}, {"oct", "okt"}, {"nov"}, {"dec", "dez"},
	}
)

// dateParser reads the dates of one column.
type dateParser struct {
	latestDate    time.Time
	uses1904Epoch bool
}

func looksLikeDate(text string) bool {
	parser := dateParser{latestDate: time.Date(2099, time.December, 31, 0, 0, 0, 0, time.UTC)}
	return !parser.parseDate(text, api.DateOrderDmy).IsZero() || !parser.parseDate(text, api.DateOrderMdy).IsZero()
}

// detectOrder returns the day and month order that values prove. If they prove none or
// both and the order matters, ambiguousValue is a value that depends on it.
func (p dateParser) detectOrder(values []string) (order api.DateOrder, ambiguousValue string) {
	var provesDayFirst, provesMonthFirst bool
	for _, value := range values {
		dayFirst, monthFirst := p.parseDate(value, api.DateOrderDmy), p.parseDate(value, api.DateOrderMdy)
		switch {
		case dayFirst.Equal(monthFirst):
		case dayFirst.IsZero():
			provesMonthFirst = true
		case monthFirst.IsZero():
			provesDayFirst = true
		default:
			// No locale that separates with points puts the month first.
			provesDayFirst = provesDayFirst || strings.Contains(value, ".")
			ambiguousValue = lo.CoalesceOrEmpty(ambiguousValue, value)
		}
	}
	if provesDayFirst != provesMonthFirst {
		return lo.Ternary(provesDayFirst, api.DateOrderDmy, api.DateOrderMdy), ""
	}
	return api.DateOrderDmy, ambiguousValue
}

func (p dateParser) isInRange(date time.Time) bool {
	return date.Year() >= firstYear && !date.After(p.latestDate)
}

// parseDate returns the zero time unless text is a date. order applies only to numeric
// dates that end with the year.
func (p dateParser) parseDate(text string, order api.DateOrder) time.Time {
	if match := serialPattern.FindStringSubmatch(text); match != nil {
		return lo.Must(excelize.ExcelDateToTime(lo.Must(strconv.ParseFloat(match[1], 64)), p.uses1904Epoch))
	}
	parts := lo.Without(textsearch.SplitTokens(timeSuffixPattern.ReplaceAllString(text, "")), ordinalSuffixes...)
	switch {
	case len(parts) == 1 && len(parts[0]) == len("20060102"):
		return p.buildDate(parts[0][:4], parts[0][4:6], parts[0][6:])
	case len(parts) != 3:
		return time.Time{}
	case parseMonthName(parts[0]) > 0:
		return p.buildDate(parts[2], parts[0], parts[1])
	case len(parts[0]) == len("2006"):
		return p.buildDate(parts[0], parts[1], parts[2])
	case parseMonthName(parts[1]) > 0 || order == api.DateOrderDmy:
		return p.buildDate(parts[2], parts[1], parts[0])
	}
	return p.buildDate(parts[2], parts[0], parts[1])
}

// buildDate reads a two-digit year as the latest one that is not in the future.
func (p dateParser) buildDate(yearText, month, day string) time.Time {
	year, err := strconv.Atoi(yearText)
	if err != nil {
		return time.Time{}
	}
	if len(yearText) == 2 {
		year = p.latestDate.Year() - (p.latestDate.Year()-year)%100
	}
	if monthNumber := parseMonthName(month); monthNumber > 0 {
		month = strconv.Itoa(monthNumber)
	}
	date, _ := time.Parse("2006-1-2", fmt.Sprintf("%d-%s-%s", year, month, day))
	return date
}

// parseMonthName returns 1 to 12, or 0 when token is not a month's name.
func parseMonthName(token string) int {
	return 1 + slices.IndexFunc(monthPrefixes, func(prefixes []string) bool {
		return slices.ContainsFunc(prefixes, func(prefix string) bool { return strings.HasPrefix(token, prefix) })
	})
}
