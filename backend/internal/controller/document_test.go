package controller_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/testutil"
	"coachline.app/backend/internal/testutil/testmedia"
)

func TestUpdateDocument_Renames(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	path := testutil.BuildVehiclePath(vehicle, "documents", owner.CreateDocument(t, vehicle).ID)

	owner.Patch(t, path, testutil.JSON{"name": " TÜV.pdf "}).RequireSuccess(t)

	assert.Equal(t, "TÜV.pdf", testutil.Decode[api.Document](t, owner.Get(t, path)).Name)
}

func TestDeleteServiceEntry_LeavesAttachmentsInDocuments(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)
	documentIDs := []uuid.UUID{owner.CreateDocument(t, vehicle).ID, owner.CreateDocument(t, vehicle).ID}
	entry := owner.CreateEntry(t, vehicle, testutil.JSON{"attachmentIds": documentIDs})

	owner.Delete(t, testutil.BuildVehiclePath(vehicle, "entries", entry.ID)).RequireSuccess(t)

	assert.ElementsMatch(t, documentIDs, owner.ListIDs(t, testutil.BuildVehiclePath(vehicle, "documents?limit=1")))
}

func TestCreateDocument_RejectsVideo(t *testing.T) {
	t.Parallel()
	_, owner, vehicle := testutil.StartGarage(t)

	response := owner.Post(t, testutil.BuildVehiclePath(vehicle, "documents"), testutil.JSON{"name": "Film", "mediaKey": owner.UploadFile(t, testmedia.BuildMP4(1))})

	response.AssertFieldError(t, "mediaKey", "wrong_file_type")
}
