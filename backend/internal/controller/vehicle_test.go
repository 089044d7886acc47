package controller_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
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
