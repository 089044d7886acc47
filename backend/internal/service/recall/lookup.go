// Package recall imports NHTSA's recall files and matches vehicles against them.
package recall

import (
	"time"

	"github.com/lib/pq"
	"github.com/samber/lo"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/model"
	"coachline.app/backend/internal/service/catalog"
)

type campaignRow struct {
	model.RecallCampaign
	Models pq.StringArray `gorm:"type:text[]"`
}

// FindRecalls returns one item per campaign that covers vehicle, newest first.
func FindRecalls(db *gorm.DB, catalogs *catalog.Catalog, vehicle api.VehicleIdentity) (api.RecallResult, error) {
	result := api.RecallResult{Status: api.RecallStatusNotLoaded, Items: []api.Recall{}}
	newest, err := database.FindOne[struct{ Date *time.Time }](
		db.Raw("SELECT max(report_date) AS date FROM recall_campaigns"), "newest report date")
	if err != nil || newest.Date == nil {
		return result, err
	}
	result.NewestReportDate = api.WrapDate(newest.Date)

	makeKeys := listMakeKeys(catalogs, vehicle.Make)
	knownModels, err := database.FindAll[string](
		db.Model(&model.RecallModel{}).Distinct("model").Where("make_key IN ?", makeKeys), "recall models")
	if err != nil {
		return result, err
	}
	matchedModels := matchModels(makeKeys, vehicle.Model, knownModels)
	if len(matchedModels) == 0 {
		result.Status = api.RecallStatusNoUsData
		return result, nil
	}

	rows, err := database.FindAll[campaignRow](db.Table("recall_campaigns").
		Select("recall_campaigns.*, array_agg(DISTINCT model) AS models").
		Joins("JOIN recall_models USING (campaign_number)").
		Where("make_key IN ? AND model IN ? AND year = ?", makeKeys, matchedModels, vehicle.Year).
		Group("campaign_number").
		Order("report_date DESC NULLS LAST, campaign_number"), "recalls")
	result.Items = database.MapRows(rows, buildRecallResponse)
	result.Status = lo.Ternary(len(rows) > 0, api.RecallStatusFound, api.RecallStatusNoneForYear)
	return result, err
}

func buildRecallResponse(row campaignRow) api.Recall {
	return api.Recall{
		CampaignNumber: row.CampaignNumber,
		ReportDate:     api.WrapDate(row.ReportDate),
		Component:      row.Component,
		Summary:        row.Summary,
		Consequence:    row.Consequence,
		Remedy:         row.Remedy,
		IsEquipment:    row.IsEquipment,
		Models:         row.Models,
	}
}
