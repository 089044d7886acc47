package controller_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/internal/testutil"
)

func TestListServiceEntries_PagesNewestFirst(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	middle := owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2001-01-01"})
	oldest := owner.CreateEntry(t, vehicle, testutil.JSON{"date": "1886-01-01"})
	newest := owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2001-01-01"})

	actualIDs := owner.ListIDs(t, testutil.BuildVehiclePath(vehicle, "entries?limit=1"))

	assert.Equal(t, []uuid.UUID{newest.ID, middle.ID, oldest.ID}, actualIDs)
}

func TestListServiceEntries_SearchesLiterallyWithoutAccents(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	owner.CreateEntry(t, vehicle)
	match := owner.CreateEntry(t, vehicle, testutil.JSON{"title": "Ölwechsel", "description": "100% synthétique"})

	for _, query := range []string{"OLWECHSEL synthetique", "%"} {
		assert.Equal(t, []uuid.UUID{match.ID}, owner.ListIDs(t, testutil.BuildVehiclePath(vehicle, "entries?q="+url.QueryEscape(query))), query)
	}
}

func TestCreateServiceEntry_KeepsDateInAnyTimeZone(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	for _, timeZone := range []string{"Pacific/Kiritimati", "Pacific/Pago_Pago"} {
		owner.Patch(t, "/me", testutil.JSON{"timeZone": timeZone}).RequireSuccess(t)
		assert.Equal(t, "2024-01-01", owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2024-01-01"}).Date.String())
	}
}

func TestCreateServiceEntry_DistinguishesZeroCostFromNone(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	assert.Nil(t, owner.CreateEntry(t, vehicle).Cost)
	assert.Equal(t, "0", owner.CreateEntry(t, vehicle, testutil.JSON{"cost": "0", "currency": "EUR"}).Cost.String())
}

func TestCreateServiceEntry_KeepsExactAmount(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"cost": "999999999999.99", "currency": "DEM"})

	assert.Equal(t, "999999999999.99", entry.Cost.String())
}

func TestCreateServiceEntry_RejectsInvalidFields(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	foreignDocument := owner.CreateDocument(t, owner.CreateVehicle(t))

	for _, testCase := range []struct {
		fields                      testutil.JSON
		expectedField, expectedCode string
	}{
		{testutil.JSON{"date": "1885-12-31"}, "date", "date_out_of_range"},
		{testutil.JSON{"date": "2026-06-17"}, "date", "date_out_of_range"},
		{testutil.JSON{"date": "2025-02-30"}, "date", "invalid"},
		{testutil.JSON{"cost": "10"}, "currency", "required"},
		{testutil.JSON{"cost": "10", "currency": "ABC"}, "currency", "invalid"},
		{testutil.JSON{"cost": "-1", "currency": "EUR"}, "cost", "invalid"},
		{testutil.JSON{"cost": "12,3,4", "currency": "EUR"}, "cost", "invalid"},
		{testutil.JSON{"description": strings.Repeat("a", 10_001)}, "description", "too_long"},
		{testutil.JSON{"proId": server.CreatePendingPro(t).ProID}, "proId", "pro_unavailable"},
		{testutil.JSON{"attachmentIds": []uuid.UUID{foreignDocument.ID}}, "attachmentIds", "file_not_found"},
		{testutil.JSON{"attachmentIds": lo.Times(31, func(int) uuid.UUID { return uuid.New() })}, "attachmentIds", "too_many"},
	} {
		response := owner.Post(t, testutil.BuildVehiclePath(vehicle, "entries"), testutil.BuildEntry(testCase.fields))
		response.AssertFieldError(t, testCase.expectedField, testCase.expectedCode)
	}
	assert.Empty(t, owner.ListEntries(t, vehicle))
}

func TestCreateServiceEntry_RejectsEntryAboveLimit(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	server.CloneRow(t, "service_entries", owner.CreateEntry(t, vehicle).ID, 19_998)
	owner.CreateEntry(t, vehicle)

	response := owner.Post(t, testutil.BuildVehiclePath(vehicle, "entries"), testutil.BuildEntry())

	response.AssertProblem(t, http.StatusConflict, "entry_limit")
}

func TestUpdateServiceEntry_ClearsNullFieldAndKeepsOmittedOne(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 100, "cost": "5", "currency": "EUR"})

	updated := owner.UpdateEntry(t, entry, testutil.JSON{"cost": nil})

	assert.Nil(t, updated.Cost)
	assert.Equal(t, new(100), updated.Mileage)
}

func TestUpdateServiceEntry_AddsAndRemovesAttachmentsByID(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	ids := lo.Times(3, func(int) uuid.UUID { return owner.CreateDocument(t, vehicle).ID })
	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"attachmentIds": ids[:2]})

	updated := owner.UpdateEntry(t, entry, testutil.JSON{"removeAttachmentIds": ids[:1], "addAttachmentIds": ids[2:]})

	assert.Equal(t, ids[1:], updated.AttachmentIDs)
}

func TestLatestMileage_UsesNewestEntryThatHasMileage(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2024-01-01", "mileage": 120_000})
	owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2020-01-01", "mileage": 500_000})
	owner.CreateEntry(t, vehicle, testutil.JSON{"date": "2025-01-01"})

	assert.Equal(t, 120_000, owner.ReloadVehicle(t, vehicle).LatestMileage)
}

func TestLatestMileage_UsesVehicleMileageWhenGreater(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 100})

	assert.Equal(t, vehicle.Mileage, owner.ReloadVehicle(t, vehicle).LatestMileage)
}
