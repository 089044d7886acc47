package testutil

import (
	"testing"

	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil/testmedia"
)

// StartGarage starts a Server with one owner who has one vehicle.
func StartGarage(t *testing.T) (*Server, *Client, api.Vehicle) {
	t.Helper()
	server := StartServer(t)
	owner := server.CreateOwner(t)
	return server, owner, owner.CreateVehicle(t)
}

// BuildVehiclePath returns the path of vehicle, followed by segments.
func BuildVehiclePath(vehicle api.Vehicle, segments ...any) string {
	return BuildPath(append([]any{"vehicles", vehicle.ID}, segments...)...)
}

// UploadFile returns the media key of content.
func (c *Client) UploadFile(t *testing.T, content []byte) string {
	t.Helper()
	return Decode[api.Media](t, c.PostFile(t, "/media", content)).MediaKey
}

// UploadPhoto returns the media key of a new small JPEG.
func (c *Client) UploadPhoto(t *testing.T) string {
	t.Helper()
	return c.UploadFile(t, testmedia.BuildJPEG(16, 8))
}

// BuildVehicle returns a valid VehicleCreate body with overrides applied.
func BuildVehicle(overrides ...JSON) JSON {
	return applyOverrides(JSON{
		"year": 1973, "make": "Porsche", "model": "911 T", "mileage": 99500, "mileageUnit": "km",
		"transmission": "manual", "condition": "good",
	}, overrides)
}

// CreateVehicle adds a vehicle to the client's garage.
func (c *Client) CreateVehicle(t *testing.T, overrides ...JSON) api.Vehicle {
	t.Helper()
	return Decode[api.Vehicle](t, c.Post(t, "/vehicles", BuildVehicle(overrides...)))
}

// ReloadVehicle returns the current state of vehicle.
func (c *Client) ReloadVehicle(t *testing.T, vehicle api.Vehicle) api.Vehicle {
	t.Helper()
	return Decode[api.Vehicle](t, c.Get(t, BuildVehiclePath(vehicle)))
}

// UpdateVehicle applies patch to vehicle.
func (c *Client) UpdateVehicle(t *testing.T, vehicle api.Vehicle, patch JSON) api.Vehicle {
	t.Helper()
	return Decode[api.Vehicle](t, c.Patch(t, BuildVehiclePath(vehicle), patch))
}

// BuildEntry returns a valid ServiceEntryCreate body with overrides applied.
func BuildEntry(overrides ...JSON) JSON {
	return applyOverrides(JSON{"date": "2025-03-05", "title": "Oil change"}, overrides)
}

// CreateEntry adds a service entry to vehicle.
func (c *Client) CreateEntry(t *testing.T, vehicle api.Vehicle, overrides ...JSON) api.ServiceEntry {
	t.Helper()
	return Decode[api.ServiceEntry](t, c.Post(t, BuildVehiclePath(vehicle, "entries"), BuildEntry(overrides...)))
}

// UpdateEntry applies patch to entry.
func (c *Client) UpdateEntry(t *testing.T, entry api.ServiceEntry, patch JSON) api.ServiceEntry {
	t.Helper()
	return Decode[api.ServiceEntry](t, c.Patch(t, BuildPath("vehicles", entry.VehicleID, "entries", entry.ID), patch))
}

// ListEntries returns the first page of the history of vehicle.
func (c *Client) ListEntries(t *testing.T, vehicle api.Vehicle) []api.ServiceEntry {
	t.Helper()
	return Decode[api.ServiceEntryPage](t, c.Get(t, BuildVehiclePath(vehicle, "entries"))).Items
}

// CreateDocument adds a new PDF to vehicle.
func (c *Client) CreateDocument(t *testing.T, vehicle api.Vehicle, overrides ...JSON) api.Document {
	t.Helper()
	body := applyOverrides(JSON{"name": "Invoice.pdf", "mediaKey": c.UploadFile(t, testmedia.BuildPDF())}, overrides)
	return Decode[api.Document](t, c.Post(t, BuildVehiclePath(vehicle, "documents"), body))
}

// BuildValuation returns a valid ValuationCreate body with overrides applied.
func BuildValuation(overrides ...JSON) JSON {
	return applyOverrides(JSON{"date": "2020-01-01", "amount": "20000", "currency": "EUR", "source": "owner"}, overrides)
}

// CreateValuation adds a valuation to vehicle.
func (c *Client) CreateValuation(t *testing.T, vehicle api.Vehicle, overrides ...JSON) api.Valuation {
	t.Helper()
	return Decode[api.Valuation](t, c.Post(t, BuildVehiclePath(vehicle, "valuations"), BuildValuation(overrides...)))
}

// CreateReminder adds a reminder with the given trigger fields to vehicle.
func (c *Client) CreateReminder(t *testing.T, vehicle api.Vehicle, fields JSON) api.Reminder {
	t.Helper()
	return Decode[api.Reminder](t, c.Post(t, BuildVehiclePath(vehicle, "reminders"), lo.Assign(JSON{"title": "Inspection"}, fields)))
}

// CreateGrant lets pro read vehicle and add entries.
func (c *Client) CreateGrant(t *testing.T, vehicle api.Vehicle, pro *Client, overrides ...JSON) api.AccessGrant {
	t.Helper()
	body := applyOverrides(JSON{"proId": pro.ProID, "scope": "read_write"}, overrides)
	return Decode[api.AccessGrant](t, c.Post(t, BuildVehiclePath(vehicle, "grants"), body))
}

// CreateGrantee returns a new verified PRO with a grant on vehicle.
func (c *Client) CreateGrantee(t *testing.T, vehicle api.Vehicle, overrides ...JSON) (*Client, api.AccessGrant) {
	t.Helper()
	pro := c.server.CreateVerifiedPro(t)
	return pro, c.CreateGrant(t, vehicle, pro, overrides...)
}

// RevokeGrant ends grant.
func (c *Client) RevokeGrant(t *testing.T, grant api.AccessGrant) {
	t.Helper()
	c.Delete(t, BuildPath("vehicles", grant.VehicleID, "grants", grant.ID)).RequireSuccess(t)
}

// CreateTransfer offers vehicle to buyer.
func (c *Client) CreateTransfer(t *testing.T, vehicle api.Vehicle, buyer *Client, overrides ...JSON) api.Transfer {
	t.Helper()
	return Decode[api.Transfer](t, c.Post(t, BuildVehiclePath(vehicle, "transfers"), applyOverrides(JSON{"email": buyer.User.Email}, overrides)))
}

// AcceptTransfer returns the client's copy of the transferred vehicle.
func (c *Client) AcceptTransfer(t *testing.T, transfer api.Transfer) api.Vehicle {
	t.Helper()
	return Decode[api.Vehicle](t, c.Post(t, BuildPath("transfers", transfer.ID, "accept"), nil))
}
