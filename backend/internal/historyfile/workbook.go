package historyfile

import (
	"bytes"
	"cmp"
	"errors"
	"fmt"
	"strconv"
	"strings"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"coachline.app/backend/api"
)

const (
	// maxWorkbookBytes bounds both the unzipped XML and the text that shared strings expand to.
	maxWorkbookBytes = 32 << 20
	maxSheetCount    = 500
)

// readWorkbook reads the sheet sheetName, or the active sheet if sheetName is empty.
func readWorkbook(content []byte, sheetName string) (sheet, error) {
	workbook, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxWorkbookBytes})
	if err != nil {
		return sheet{}, newUnreadableError(err)
	}
	defer workbook.Close()
	sheetName = cmp.Or(sheetName, workbook.GetSheetName(workbook.GetActiveSheetIndex()))
	result, err := readWorkbookSheet(workbook, sheetName)
	if err != nil {
		return sheet{}, newUnreadableError(err)
	}
	visibleNames := lo.Filter(workbook.GetSheetList(), func(name string, _ int) bool {
		isVisible, err := workbook.GetSheetVisible(name)
		return err == nil && isVisible
	})
	if len(visibleNames) > 1 {
		result.workbook = &api.ImportWorkbook{Sheet: sheetName, SheetNames: visibleNames}
	}
	return result, nil
}

// readWorkbookSheet streams the sheet twice, once for stored values and once for displayed ones.
func readWorkbookSheet(workbook *excelize.File, name string) (sheet, error) {
	if len(workbook.GetSheetList()) > maxSheetCount {
		return sheet{}, fmt.Errorf("the workbook exceeds %d sheets", maxSheetCount)
	}
	properties, propertiesErr := workbook.GetWorkbookProps()
	storedRows, storedErr := workbook.Rows(name)
	displayedRows, displayedErr := workbook.Rows(name)
	if err := errors.Join(propertiesErr, storedErr, displayedErr); err != nil {
		return sheet{}, err
	}
	defer storedRows.Close()
	defer displayedRows.Close()

	result := sheet{uses1904Epoch: lo.FromPtr(properties.Date1904)}
	var cellCount, textBytes int
	for line := 1; storedRows.Next() && displayedRows.Next() && !result.isFull(); line++ {
		stored, err := storedRows.Columns(excelize.Options{RawCellValue: true})
		if err != nil {
			return sheet{}, err
		}
		cellCount += len(stored)
		textBytes += lo.SumBy(stored, func(cell string) int { return len(cell) })
		if cellCount > maxCellCount || textBytes > maxWorkbookBytes {
			return sheet{}, fmt.Errorf("the sheet exceeds %d cells or %d MiB of text", maxCellCount, maxWorkbookBytes>>20)
		}
		displayed, err := displayedRows.Columns()
		if err != nil {
			return sheet{}, err
		}
		result.addRow(line, lo.ZipBy2(lo.Slice(stored, 0, maxColumnCount), lo.Slice(displayed, 0, maxColumnCount), convertCell))
	}
	return result, storedRows.Error()
}

// convertCell returns the stored value, with the currency or distance unit that its
// number format displays.
func convertCell(stored, displayed string) string {
	if _, err := strconv.ParseFloat(stored, 64); err != nil || stored == displayed {
		return stored
	}
	// The cell is a number. A fourth decimal stops its point from being read as grouping.
	if _, decimals, _ := strings.Cut(stored, "."); len(decimals) == 3 {
		stored += "0"
	}
	if _, label := splitQuantity(displayed); parseCurrency(label, "") != "" || parseUnit(label) != "" {
		return stored + " " + strings.TrimSpace(label)
	}
	return stored
}
