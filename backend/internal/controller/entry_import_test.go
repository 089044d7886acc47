package controller_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
)

const germanHistory = "Datum;km-Stand;Beschreibung;Kosten\n09.09.2011;9.135;Ölwechsel;39,25 €\n"

func importHistory(t *testing.T, owner *testutil.Client, vehicle api.Vehicle, query, content string) testutil.Response {
	t.Helper()
	return owner.PostFile(t, testutil.BuildVehiclePath(vehicle, "entry-imports?"+query), []byte(content))
}

func TestImportServiceEntries_StoresRow(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	importHistory(t, owner, vehicle, "", germanHistory).RequireSuccess(t)

	entry := owner.ListEntries(t, vehicle)[0]
	assert.Equal(t, "2011-09-09 9135 Ölwechsel 39.25 EUR", fmt.Sprintf("%s %d %s %s %s", entry.Date, *entry.Mileage, entry.Title, entry.Cost, *entry.Currency))
}

func TestImportServiceEntries_DryRunStoresNothing(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	preview := testutil.Decode[api.EntryImport](t, importHistory(t, owner, vehicle, "dryRun=true", germanHistory))

	assert.Equal(t, 1, preview.NewCount)
	assert.Empty(t, owner.ListEntries(t, vehicle))
}

func TestImportServiceEntries_StoresNothingWhenOneRowIsInvalid(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	response := importHistory(t, owner, vehicle, "", germanHistory+"31.02.2012;1;Bremsen;1 €\n")

	assert.Contains(t, response.AssertProblem(t, http.StatusUnprocessableEntity, "import_incomplete").Detail, `line 3, column "Datum"`)
	assert.Empty(t, owner.ListEntries(t, vehicle))
}

func TestImportServiceEntries_RequiresAnswersToQuestions(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	const content = "A,B,C,D\n01/02/2024,Brakes,1000,1.234\n"
	const answers = "columns=date&columns=title&columns=mileage&columns=cost&dateOrder=mdy&unit=mi&currency=USD&decimalMark=comma"

	importHistory(t, owner, vehicle, "", content).AssertProblem(t, http.StatusUnprocessableEntity, "import_incomplete")

	entry := testutil.Decode[api.EntryImport](t, importHistory(t, owner, vehicle, answers, content)).Entries[0]
	assert.Equal(t, "2024-01-02 1609 1234 USD", fmt.Sprintf("%s %d %s %s", entry.Date, *entry.Mileage, entry.Cost, *entry.Currency))
}

func TestImportServiceEntries_SkipsRowsOfConcurrentImport(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	const twoEqualRows = "Date,Title\n2020-01-01,Tyre\n2020-01-01,Tyre\n"

	testutil.SendConcurrently(3, func(int) testutil.Response { return importHistory(t, owner, vehicle, "", twoEqualRows) })

	assert.Len(t, owner.ListEntries(t, vehicle), 2)
}

func TestImportServiceEntries_NeverMarksRowVerified(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	importHistory(t, owner, vehicle, "", "Date,Title,Verified\n2020-01-01,Tyre,true\n").RequireSuccess(t)

	assert.False(t, owner.ListEntries(t, vehicle)[0].Verified)
}

func TestImportServiceEntries_ReevaluatesReminders(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	owner.CreateReminder(t, vehicle, testutil.JSON{"dueMileage": 100_000})
	socket := owner.OpenSocket(t)

	importHistory(t, owner, vehicle, "", "Date,Title,km\n2020-01-01,Tyre,100200\n").RequireSuccess(t)

	assert.Equal(t, api.EventTypeReminderDue, socket.ReadEvent(t).Type)
}

func TestImportServiceEntries_EnforcesLimits(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	buildFile := func(rowCount int) string { return "Date,Title\n" + strings.Repeat("2020-01-01,Tyre\n", rowCount) }

	assert.Equal(t, 10_000, testutil.Decode[api.EntryImport](t, importHistory(t, owner, vehicle, "", buildFile(10_000))).NewCount)
	importHistory(t, owner, vehicle, "", buildFile(10_001)).AssertProblem(t, http.StatusRequestEntityTooLarge, "import_too_many_rows")
	importHistory(t, owner, vehicle, "", strings.Repeat("a", 10<<20+1)).AssertProblem(t, http.StatusRequestEntityTooLarge, "file_too_large")
}
