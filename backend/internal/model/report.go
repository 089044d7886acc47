package model

import (
	"time"

	"github.com/google/uuid"

	"coachline.app/backend/api"
)

// ReportState is the state of a Report.
type ReportState string

// The values of ReportState.
const (
	ReportOpen     ReportState = "open"
	ReportResolved ReportState = "resolved"
)

// Report asks the moderators to review content written by AuthorID.
type Report struct {
	ID             uuid.UUID
	TargetType     api.ReportTargetType
	TargetID       uuid.UUID
	ReporterID     uuid.UUID
	AuthorID       uuid.UUID
	Reason         string
	ContentText    string
	State          ReportState
	Decision       *api.ReportOutcome
	DecisionReason *string
	CreatedAt      time.Time
}
