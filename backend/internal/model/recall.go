package model

import "time"

// RecallCampaign is one NHTSA recall.
type RecallCampaign struct {
	CampaignNumber string     `gorm:"primaryKey"`
	ReportDate     *time.Time `gorm:"type:date"`
	Component      string
	Summary        string
	Consequence    string
	Remedy         string
	IsEquipment    bool
}

// RecallModel is a make, model and year that a RecallCampaign covers.
type RecallModel struct {
	MakeKey        string
	Model          string
	Year           int
	CampaignNumber string
}
