package model

import (
	"time"

	"github.com/google/uuid"
)

// TransferState is the state of a Transfer.
type TransferState string

// The values of TransferState.
const (
	TransferPending   TransferState = "pending"
	TransferAccepted  TransferState = "accepted"
	TransferDeclined  TransferState = "declined"
	TransferCancelled TransferState = "cancelled"
	TransferExpired   TransferState = "expired"
)

// Transfer offers a vehicle and its history to the holder of Email.
type Transfer struct {
	ID             uuid.UUID
	VehicleID      uuid.UUID
	SellerID       uuid.UUID
	Email          string
	IncludeCosts   bool
	State          TransferState
	BuyerVehicleID *uuid.UUID
	ExpiresAt      time.Time
	CreatedAt      time.Time
}

// TransferDocument names a document that the seller includes in a Transfer.
type TransferDocument struct {
	TransferID uuid.UUID
	DocumentID uuid.UUID
}
