package model

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"coachline.app/backend/api"
)

// FieldTimestamps maps an API field name to the time of its latest edit.
type FieldTimestamps map[string]time.Time

// Tombstone is the id of a deleted record.
type Tombstone struct {
	ID uuid.UUID
}

// Vehicle is a car in a garage.
type Vehicle struct {
	ID                 uuid.UUID
	OwnerID            uuid.UUID
	Year               int
	Make               string
	Model              string
	VIN                string
	Mileage            int
	MileageUnit        api.MileageUnit
	Engine             string
	Transmission       api.Transmission
	Color              string
	Condition          api.Condition
	MatchingNumbers    api.MatchingNumbers
	FieldTimestamps    FieldTimestamps `gorm:"serializer:json"`
	LatestMileage      int
	EntryCount         int
	VerifiedEntryCount int
	Revision           int
	ArchivedAt         *time.Time
	CreatedAt          time.Time
}

// GetIdentity returns the fields that identify the physical car.
func (v Vehicle) GetIdentity() api.VehicleIdentity {
	return api.VehicleIdentity{Year: v.Year, Make: v.Make, Model: v.Model, VIN: v.VIN}
}

// FormatTitle returns the year, make and model.
func (v Vehicle) FormatTitle() string {
	return fmt.Sprintf("%d %s %s", v.Year, v.Make, v.Model)
}

// VehiclePhoto references a photo of a vehicle. The lowest Position is the cover.
type VehiclePhoto struct {
	VehicleID uuid.UUID
	MediaKey  string
	Position  int
}

// Document is a named file of a vehicle.
type Document struct {
	ID              uuid.UUID
	VehicleID       uuid.UUID
	MediaKey        string
	Name            string
	CreatedBy       *uuid.UUID
	FieldTimestamps FieldTimestamps `gorm:"serializer:json"`
	CreatedAt       time.Time
}

// ServiceEntry is one item of a vehicle's history.
type ServiceEntry struct {
	ID              uuid.UUID
	VehicleID       uuid.UUID
	Date            time.Time `gorm:"type:date"`
	Mileage         *int
	Title           string
	Description     string
	Cost            *decimal.Decimal
	Currency        *string
	ProID           *uuid.UUID
	CreatedBy       *uuid.UUID
	Verified        bool
	VerifiedVehicle *api.VehicleIdentity `gorm:"serializer:json"`
	FieldTimestamps FieldTimestamps      `gorm:"serializer:json"`
	CreatedAt       time.Time
}

// EntryAttachment links a ServiceEntry to a Document.
type EntryAttachment struct {
	EntryID    uuid.UUID
	DocumentID uuid.UUID
}

// Valuation is a vehicle's value on a date.
type Valuation struct {
	ID              uuid.UUID
	VehicleID       uuid.UUID
	Date            time.Time `gorm:"type:date"`
	Amount          decimal.Decimal
	Currency        string
	Source          api.ValuationSource
	FieldTimestamps FieldTimestamps `gorm:"serializer:json"`
	CreatedAt       time.Time
}

// Reminder is maintenance that becomes due at a date or a mileage.
type Reminder struct {
	ID              uuid.UUID
	VehicleID       uuid.UUID
	Title           string
	DueDate         *time.Time `gorm:"type:date"`
	DueMileage      *int
	RepeatMonths    *int
	RepeatDistance  *int
	RecurrenceBasis api.RecurrenceBasis
	State           api.ReminderState
	CompletedOn     *time.Time `gorm:"type:date"`
	PredecessorID   *uuid.UUID
	LastNotifiedAt  *time.Time
	FieldTimestamps FieldTimestamps `gorm:"serializer:json"`
	CreatedAt       time.Time
}

// AccessGrant lets a PRO open a vehicle.
type AccessGrant struct {
	ID        uuid.UUID
	VehicleID uuid.UUID
	OwnerID   uuid.UUID
	ProID     uuid.UUID
	Scope     api.GrantScope
	ExpiresAt *time.Time
	State     api.GrantState
	CreatedAt time.Time
}
