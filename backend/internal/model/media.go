package model

import (
	"time"

	"github.com/google/uuid"
)

// MediaFile describes a file in the media directory.
type MediaFile struct {
	Key              string `gorm:"primaryKey"`
	UploaderID       *uuid.UUID
	MIME             string
	SizeBytes        int64
	DurationSeconds  *int
	CreatedAt        time.Time
	LastReferencedAt time.Time
}
