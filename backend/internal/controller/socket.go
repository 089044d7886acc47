package controller

import "github.com/gin-gonic/gin"

func (c *Controller) OpenSocket(ctx *gin.Context) error {
	return c.Hub.ServeSocket(ctx.Writer, ctx.Request)
}
