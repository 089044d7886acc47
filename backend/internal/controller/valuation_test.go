package controller_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

func TestListValuations_ReturnsAmountsNewestFirst(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	owner.CreateValuation(t, vehicle, testutil.JSON{"date": "2025-01-01", "amount": "26000"})
	owner.CreateValuation(t, vehicle, testutil.JSON{"date": "2020-01-01", "amount": "20000"})

	page := testutil.Decode[api.ValuationPage](t, owner.Get(t, testutil.BuildVehiclePath(vehicle, "valuations")))

	actual := lo.Map(page.Items, func(item api.Valuation, _ int) string { return item.Amount.String() + " " + item.Currency })
	assert.Equal(t, []string{"26000 EUR", "20000 EUR"}, actual)
}

func TestListOwnValuations_CoversOwnVehiclesOnly(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	expectedIDs := []uuid.UUID{owner.CreateValuation(t, vehicle).ID, owner.CreateValuation(t, owner.CreateVehicle(t)).ID}
	other := server.CreateOwner(t)
	other.CreateValuation(t, other.CreateVehicle(t))

	assert.ElementsMatch(t, expectedIDs, owner.ListIDs(t, "/me/valuations?limit=1"))
}

func TestValuation_RejectsZeroAmount(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	valuation := owner.CreateValuation(t, vehicle)
	body := testutil.BuildValuation(testutil.JSON{"amount": "0.00"})

	owner.Post(t, testutil.BuildVehiclePath(vehicle, "valuations"), body).AssertFieldError(t, "amount", "not_positive")
	owner.Patch(t, testutil.BuildVehiclePath(vehicle, "valuations", valuation.ID), body).AssertFieldError(t, "amount", "not_positive")
}

func TestRecords_AreNotReachableThroughAnotherVehicle(t *testing.T) {
	t.Parallel()
	server, owner, vehicle := testutil.StartGarage(t)
	other := server.CreateOwner(t)
	otherVehicle := other.CreateVehicle(t)

	for collection, recordID := range map[string]uuid.UUID{
		"entries":    owner.CreateEntry(t, vehicle).ID,
		"documents":  owner.CreateDocument(t, vehicle).ID,
		"valuations": owner.CreateValuation(t, vehicle).ID,
		"reminders":  owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 1}).ID,
	} {
		path := testutil.BuildVehiclePath(otherVehicle, collection, recordID)
		other.Get(t, path).AssertNotFound(t)
		other.Patch(t, path, testutil.JSON{}).AssertNotFound(t)
		other.Delete(t, path).AssertNotFound(t)
	}
}
