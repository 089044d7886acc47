package controller_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func TestCreateServiceEntry_ByGranteeIsVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)

	pro.CreateEntry(t, vehicle, testutil.JSON{"proId": uuid.New()})

	entry := owner.ListEntries(t, vehicle)[0]
	assert.True(t, entry.Verified)
	assert.Equal(t, &pro.ProID, entry.ProID)
}

func TestServiceEntry_OwnerCannotSetVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	fields := testutil.JSON{"verified": true, "proId": pro.ProID, "createdBy": pro.User.ID}

	entry := owner.CreateEntry(t, vehicle, fields)

	assert.False(t, entry.Verified)
	assert.False(t, owner.UpdateEntry(t, entry, fields).Verified)
}

func TestUpdateServiceEntry_ByOwnerClearsVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)

	for _, patch := range []testutil.JSON{
		{"title": "Engine rebuild"}, {"description": "More"}, {"date": "2020-01-01"}, {"mileage": 1}, {"proId": nil},
		{"cost": "1", "currency": "EUR"}, {"addAttachmentIds": []uuid.UUID{owner.CreateDocument(t, vehicle).ID}},
	} {
		assert.False(t, owner.UpdateEntry(t, pro.CreateEntry(t, vehicle), patch).Verified, "%v", patch)
	}
}

func TestUpdateServiceEntry_WithUnchangedValuesKeepsVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	entry := pro.CreateEntry(t, vehicle, testutil.JSON{"cost": "39.50", "currency": "EUR"})

	assert.Equal(t, entry, owner.UpdateEntry(t, entry, testutil.BuildEntry(testutil.JSON{"cost": "39.5", "proId": pro.ProID})))
}

func TestUpdateServiceEntry_ByItsProKeepsVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)

	updated := pro.UpdateEntry(t, pro.CreateEntry(t, vehicle), testutil.JSON{"title": "Brakes"})

	assert.Equal(t, "Brakes", updated.Title)
	assert.True(t, updated.Verified)
}

func TestUpdateServiceEntry_ProCannotEditOthersEntries(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	otherPro, _ := owner.CreateGrantee(t, vehicle)

	for _, entry := range []api.ServiceEntry{owner.CreateEntry(t, vehicle, testutil.JSON{"proId": pro.ProID}), otherPro.CreateEntry(t, vehicle)} {
		response := pro.Patch(t, testutil.BuildVehiclePath(vehicle, "entries", entry.ID), testutil.JSON{"title": "Brakes"})
		response.AssertProblem(t, http.StatusForbidden, "forbidden")
	}
}

func TestVerifiedEntry_KeepsVehicleIdentityAsWritten(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	pro.CreateEntry(t, vehicle)

	owner.UpdateVehicle(t, vehicle, testutil.JSON{"model": "911 RS", "vin": "9113600001"})

	assert.Equal(t, &api.VehicleIdentity{Year: 1973, Make: "Porsche", Model: "911 T"}, owner.ListEntries(t, vehicle)[0].VerifiedVehicle)
}

func TestDeleteDocument_ClearsVerifiedOnItsEntriesOnly(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	document := pro.CreateDocument(t, vehicle)
	pro.CreateEntry(t, vehicle)
	pro.CreateEntry(t, vehicle, testutil.JSON{"attachmentIds": []uuid.UUID{document.ID}})

	owner.Delete(t, testutil.BuildVehiclePath(vehicle, "documents", document.ID)).RequireSuccess(t)

	assert.False(t, owner.ListEntries(t, vehicle)[0].Verified)
	assert.Equal(t, 1, owner.ReloadVehicle(t, vehicle).VerifiedEntryCount)
}
