package controller_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func TestListVehicles_IsEmptyForNewUser(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	page := testutil.Decode[api.VehiclePage](t, owner.Get(t, "/vehicles"))

	assert.Empty(t, page.Items)
}

func TestCreateVehicle_AcceptsShortVINBefore1981(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	vehicle := owner.CreateVehicle(t, testutil.JSON{"year": 1965, "vin": "ABC123"})

	assert.Equal(t, "ABC123", vehicle.VIN)
}

func TestCreateVehicle_RejectsShortVINFrom1981(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	response := owner.Post(t, "/vehicles", testutil.BuildVehicle(testutil.JSON{"year": 1990, "vin": "WP0ZZZ96ZLS40012"}))

	response.AssertFieldError(t, "vin", "invalid_vin")
}

func TestCreateVehicle_DoesNotRestoreDeletedVehicleOnReplay(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	body := testutil.BuildVehicle(testutil.JSON{"id": uuid.New()})
	vehicle := owner.CreateVehicle(t, body)
	owner.Delete(t, testutil.BuildPath("vehicles", vehicle.ID)).RequireSuccess(t)

	response := owner.Post(t, "/vehicles", body)

	response.AssertProblem(t, http.StatusGone, "record_deleted")
}

func TestCreateVehicle_RejectsValuesOutsideLimits(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	for _, testCase := range []struct {
		field        string
		value        any
		expectedCode string
	}{
		{"year", 1885, "too_small"},
		{"year", testutil.StartTime.Year() + 1, "too_large"},
		{"mileage", -1, "too_small"},
		{"mileage", 2_000_001, "too_large"},
		{"vin", strings.Repeat("1", 18), "too_long"},
		{"make", " ", "required"},
		{"make", "\u00a0\u2003", "required"},
		{"model", strings.Repeat("é", 121), "too_long"},
	} {
		response := owner.Post(t, "/vehicles", testutil.BuildVehicle(testutil.JSON{testCase.field: testCase.value}))
		response.AssertFieldError(t, testCase.field, testCase.expectedCode)
	}
}

func TestCreateVehicle_AcceptsValuesAtLimits(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	for _, fields := range []testutil.JSON{
		{"year": 1886, "mileage": 0},
		{"year": testutil.StartTime.Year(), "mileage": 2_000_000},
		{"model": strings.Repeat("é", 120)},
	} {
		assert.Equal(t, http.StatusCreated, owner.Post(t, "/vehicles", testutil.BuildVehicle(fields)).Status, "%v", fields)
	}
}

func TestCreateVehicle_NormalizesVINBeforeValidation(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)

	vehicle := owner.CreateVehicle(t, testutil.JSON{"year": 1990, "vin": " wp0zzz96zls400123 "})

	assert.Equal(t, "WP0ZZZ96ZLS400123", vehicle.VIN)
}

func TestCreateVehicle_HoldsLimitUnderConcurrency(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	server.CloneRow(t, "vehicles", vehicle.ID, 498)

	statusCounts := testutil.SendConcurrently(4, func(int) testutil.Response { return owner.Post(t, "/vehicles", testutil.BuildVehicle()) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 3}, statusCounts)
}

func TestUpdateVehicle_ValidatesVINAgainstNewYear(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	vehicle := owner.CreateVehicle(t, testutil.JSON{"vin": "ABC123"})

	owner.Patch(t, testutil.BuildVehiclePath(vehicle), testutil.JSON{"year": 1981}).AssertFieldError(t, "vin", "invalid_vin")
}

func TestUpdateVehicle_RelabelsDistancesOnUnitChange(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	owner.CreateEntry(t, vehicle, testutil.JSON{"mileage": 90000})

	updated := owner.UpdateVehicle(t, vehicle, testutil.JSON{"mileageUnit": "mi"})

	assert.Equal(t, vehicle.Mileage, updated.Mileage)
	assert.Equal(t, new(90000), owner.ListEntries(t, vehicle)[0].Mileage)
}

func TestUpdateVehicle_LocksUnitWithVerifiedEntry(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	pro, _ := owner.CreateGrantee(t, vehicle)
	pro.CreateEntry(t, vehicle)

	owner.Patch(t, testutil.BuildVehiclePath(vehicle), testutil.JSON{"mileageUnit": "mi"}).AssertFieldError(t, "mileageUnit", "unit_locked")
}

func TestUpdateVehicle_MovesCoverPhotoFirst(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	firstKey, secondKey := owner.UploadPhoto(t), owner.UploadPhoto(t)
	vehicle := owner.CreateVehicle(t, testutil.JSON{"photoKeys": []string{firstKey, secondKey}})

	updated := owner.UpdateVehicle(t, vehicle, testutil.JSON{"coverPhotoKey": secondKey})

	assert.Equal(t, []string{secondKey, firstKey}, updated.PhotoKeys)
}

func TestUpdateVehicle_RejectsThirtyFirstPhoto(t *testing.T) {
	t.Parallel()
	owner := testutil.StartServer(t).CreateOwner(t)
	keys := lo.Times(31, func(int) string { return owner.UploadPhoto(t) })
	vehicle := owner.CreateVehicle(t, testutil.JSON{"photoKeys": keys[:30]})

	owner.Patch(t, testutil.BuildVehiclePath(vehicle), testutil.JSON{"addPhotoKeys": keys[30:]}).AssertFieldError(t, "photoKeys", "too_many")
}

func TestDeleteVehicle_NamesBlockingListingUntilItIsRemoved(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	listing := owner.CreateListing(t, testutil.JSON{"vehicleId": vehicle.ID, "state": "reserved"})

	problem := owner.Delete(t, testutil.BuildVehiclePath(vehicle)).AssertProblem(t, http.StatusConflict, "vehicle_listed")
	assert.Equal(t, listing.ID.String(), (*problem.Params)["listingId"])

	owner.SetListingState(t, listing, "removed")
	owner.Delete(t, testutil.BuildVehiclePath(vehicle)).RequireSuccess(t)
}
