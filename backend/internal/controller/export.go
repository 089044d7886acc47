package controller

import "github.com/gin-gonic/gin"

func (c *Controller) ExportAccount(ctx *gin.Context) error {
	ctx.Header("Content-Type", "application/zip")
	ctx.Header("Content-Disposition", `attachment; filename="coachline-export.zip"`)
	return c.Account.WriteExport(ctx.Request.Context(), getUser(ctx), ctx.Writer)
}
