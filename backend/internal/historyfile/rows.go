package historyfile

import (
	"encoding/csv"
	"errors"
	"io"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/gabriel-vasile/mimetype"
	"github.com/samber/lo"
	"golang.org/x/text/encoding"
	"golang.org/x/text/encoding/charmap"
	unicodeencoding "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
	"golang.org/x/text/unicode/norm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
)

const (
	maxColumnCount = 200
	// maxCellCount bounds the parser's memory, which is about 100 bytes per delimiter.
	maxCellCount = 1_000_000
)

var lineEndReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// row is a non-empty line of the file.
type row struct {
	line  int
	cells []string
	// width also counts the trailing empty cells, which cells omits.
	width int
}

// sheet holds the rows of a CSV file or of one sheet of a workbook.
type sheet struct {
	rows          []row
	isDelimited   bool
	uses1904Epoch bool
	// workbook is nil unless the file has other sheets.
	workbook *api.ImportWorkbook
}

func readSheet(content []byte, sheetName string) (sheet, error) {
	detected := mimetype.Detect(content)
	switch {
	case detected.Extension() == ".xlsx" || detected.Extension() == ".zip":
		return readWorkbook(content, sheetName)
	case strings.HasPrefix(detected.String(), "text/"):
		return readDelimitedText(content)
	}
	return sheet{}, newUnreadableError(errors.New("its type is " + detected.String()))
}

func newUnreadableError(cause error) error {
	return apperror.New(apperror.UnsupportedType, "import_unreadable", "the file is not a CSV or .xlsx table: %s", cause)
}

func newTooManyRowsError() error {
	return apperror.New(apperror.TooLarge, "import_too_many_rows", "the file exceeds %d rows or %d cells", maxRowCount, maxCellCount).
		WithParam("limit", maxRowCount)
}

// readDelimitedText parses content with the delimiter that yields the most known headers.
func readDelimitedText(content []byte) (sheet, error) {
	// Excel saves CSV as UTF-8 or as Windows-1252, and "Unicode text" with a byte order mark.
	charset := lo.Ternary[encoding.Encoding](utf8.Valid(content), unicodeencoding.UTF8, charmap.Windows1252)
	decoded, _, err := transform.Bytes(unicodeencoding.BOMOverride(charset.NewDecoder()), content)
	if err != nil {
		return sheet{}, newUnreadableError(err)
	}
	text := lineEndReplacer.Replace(string(decoded))

	var best sheet
	bestScore := -1
	for _, delimiter := range ",;\t" {
		if strings.Count(text, string(delimiter)) > maxCellCount {
			return sheet{}, newTooManyRowsError()
		}
		candidate, parseErr := parseDelimitedText(text, delimiter)
		if score := candidate.scoreStructure(); score > bestScore {
			best, bestScore, err = candidate, score, parseErr
		}
	}
	return best, err
}

func parseDelimitedText(text string, delimiter rune) (sheet, error) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'

	result := sheet{isDelimited: true}
	for !result.isFull() {
		cells, err := reader.Read()
		if parseErr, ok := errors.AsType[*csv.ParseError](err); ok {
			return result, apperror.New(apperror.Invalid, "import_bad_quote", "%s", err).WithParam("line", parseErr.StartLine)
		}
		if errors.Is(err, io.EOF) {
			break
		}
		line, _ := reader.FieldPos(0)
		result.addRow(line, cells)
	}
	return result, nil
}

// isFull reports that the sheet exceeds the row limit wherever its header is.
func (s *sheet) isFull() bool {
	return len(s.rows) > maxRowCount+headerSearchRows
}

func (s *sheet) addRow(line int, cells []string) {
	cells = lo.Map(lo.Slice(cells, 0, maxColumnCount), func(cell string, _ int) string { return cleanCell(cell) })
	if filledCells := lo.DropRightWhile(cells, lo.IsEmpty); len(filledCells) > 0 {
		s.rows = append(s.rows, row{line: line, cells: filledCells, width: len(cells)})
	}
}

func (r row) getCell(columnIndex int) string {
	if columnIndex < 0 || columnIndex >= len(r.cells) {
		return ""
	}
	return r.cells[columnIndex]
}

func cleanCell(cell string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if unicode.IsControl(character) && character != '\n' && character != '\t' {
			return -1
		}
		return character
	}, norm.NFC.String(cell)))
}
