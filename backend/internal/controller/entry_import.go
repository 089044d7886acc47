package controller

import (
	"io"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/historyfile"
)

func (c *Controller) ImportServiceEntries(ctx *gin.Context) error {
	vehicleID, err := uuid.Parse(ctx.Param("vehicleId"))
	if err != nil {
		return err
	}
	var params api.ImportServiceEntriesParams
	if err := ctx.ShouldBindQuery(&params); err != nil {
		return err
	}
	return handleUpload(ctx, historyfile.MaxFileBytes, http.StatusOK, func(content *io.SectionReader) (api.EntryImport, error) {
		return c.Garage.ImportEntries(ctx.Request.Context(), getScope(ctx, vehicleID), content, params)
	})
}
