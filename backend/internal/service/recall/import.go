package recall

import (
	"archive/zip"
	"bufio"
	"fmt"
	"io/fs"
	"os"
	"path/filepath"
	"strings"

	"gorm.io/gorm"

	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
)

const (
	batchSize    = 5000
	maxLineBytes = 1 << 20
)

// Progress counts what an import has read so far.
type Progress struct {
	RowCount      int
	CampaignCount int
}

type importer struct {
	tx             *gorm.DB
	reportProgress func(Progress)
	rowCount       int
	seenCampaigns  map[string]bool
	campaigns      []model.RecallCampaign
	models         []model.RecallModel
}

// ImportFiles streams NHTSA flat files (.txt or .zip) into db in one transaction. It
// replaces the campaigns that the files contain and keeps all others.
func ImportFiles(db *gorm.DB, paths []string, reportProgress func(Progress)) error {
	return db.Transaction(func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "recall-import"); err != nil {
			return err
		}
		i := importer{tx: tx, reportProgress: reportProgress, seenCampaigns: map[string]bool{}}
		for _, path := range paths {
			previousRowCount := i.rowCount
			if err := i.importPath(path); err != nil {
				return err
			}
			if i.rowCount == previousRowCount {
				return fmt.Errorf("%s contains no recall rows", path)
			}
		}
		return i.flushBatch()
	})
}

func (i *importer) importPath(path string) error {
	if !strings.EqualFold(filepath.Ext(path), ".zip") {
		return i.importFile(os.DirFS(filepath.Dir(path)), filepath.Base(path))
	}
	archive, err := zip.OpenReader(path)
	if err != nil {
		return fmt.Errorf("open %s: %w", path, err)
	}
	defer archive.Close()
	names, err := fs.Glob(archive, "*.[tT][xX][tT]")
	if err != nil {
		return fmt.Errorf("list %s: %w", path, err)
	}
	for _, name := range names {
		if err := i.importFile(archive, name); err != nil {
			return err
		}
	}
	return nil
}

func (i *importer) importFile(directory fs.FS, name string) error {
	file, err := directory.Open(name)
	if err != nil {
		return err
	}
	defer file.Close()

	scanner := bufio.NewScanner(file)
	scanner.Buffer(nil, maxLineBytes)
	lineNumber := 1
	for ; scanner.Scan(); lineNumber++ {
		if err := i.importLine(scanner.Text()); err != nil {
			return fmt.Errorf("%s line %d: %w", name, lineNumber, err)
		}
	}
	return database.WrapError(scanner.Err(), fmt.Sprintf("%s line %d", name, lineNumber))
}

func (i *importer) importLine(line string) error {
	if strings.TrimSpace(line) == "" {
		return nil
	}
	row, err := parseRecord(line)
	if err != nil {
		return err
	}
	i.rowCount++
	if row.namesVehicle() {
		recallModel := row.buildModel()
		i.models = append(i.models, recallModel)
		if !i.seenCampaigns[recallModel.CampaignNumber] {
			// Clone the key so that the map does not retain the whole line.
			i.seenCampaigns[strings.Clone(recallModel.CampaignNumber)] = true
			i.campaigns = append(i.campaigns, row.buildCampaign(i.tx.NowFunc()))
		}
	}
	if i.rowCount%batchSize == 0 {
		return i.flushBatch()
	}
	return nil
}

func (i *importer) flushBatch() error {
	numbers := database.MapRows(i.campaigns, func(campaign model.RecallCampaign) string { return campaign.CampaignNumber })
	if err := i.tx.Delete(&model.RecallCampaign{}, "campaign_number IN ?", numbers).Error; err != nil {
		return fmt.Errorf("delete previous campaigns: %w", err)
	}
	if err := database.InsertRows(i.tx, i.campaigns, "recall campaigns"); err != nil {
		return err
	}
	if err := database.InsertRows(i.tx.Clauses(database.IgnoreConflict), i.models, "recall models"); err != nil {
		return err
	}
	i.campaigns, i.models = nil, nil
	i.reportProgress(Progress{RowCount: i.rowCount, CampaignCount: len(i.seenCampaigns)})
	return nil
}
