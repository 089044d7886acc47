package controller

import (
	"io"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/samber/lo"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/service/access"
	"coachline.app/backend/internal/service/media"
)

// A file never changes, but the right to read it can end. Shared caches keep a public
// file briefly, an owner's copy is authorized again on every use, and a PRO's or a
// moderator's device keeps no copy.
var cacheControlByRight = map[access.MediaRight]string{
	access.MediaPublic:    "public, max-age=300",
	access.MediaOwned:     "private, no-cache",
	access.MediaDelegated: "private, no-store",
}

func (c *Controller) UploadMedia(ctx *gin.Context) error {
	return handleUpload(ctx, media.MaxVideoBytes, http.StatusCreated, func(content *io.SectionReader) (api.Media, error) {
		return c.Media.StoreFile(ctx.Request.Context(), getUser(ctx).ID, content)
	})
}

func (c *Controller) GetMedia(ctx *gin.Context) error {
	var params api.GetMediaParams
	if err := ctx.ShouldBindQuery(&params); err != nil {
		return err
	}
	key, width := ctx.Param("key"), int(lo.FromPtr(params.Width))
	file, right, err := c.Media.OpenFile(ctx.Request.Context(), getUser(ctx), key, width)
	if err != nil {
		return err
	}
	defer file.Close()

	ctx.Header("Content-Type", media.GetMIME(key))
	ctx.Header("Cache-Control", cacheControlByRight[right])
	ctx.Header("ETag", strconv.Quote(key+"-"+strconv.Itoa(width)))
	http.ServeContent(ctx.Writer, ctx.Request, "", time.Time{}, file)
	return nil
}
