package controller

import (
	"errors"
	"io"
	"io/fs"
	"net"
	"net/http"

	"github.com/gin-gonic/gin"

	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/service/media"
)

// multipartOverheadBytes allows for the boundaries and headers around the file.
const multipartOverheadBytes = 64 << 10

// handleUpload passes the multipart part "file" to handle and responds with its result.
func handleUpload[T any](c *gin.Context, limitBytes int64, status int, handle func(content *io.SectionReader) (T, error)) error {
	maxBodyBytes := limitBytes + multipartOverheadBytes
	if c.Request.ContentLength > maxBodyBytes {
		return media.NewFileTooLargeError(limitBytes)
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBodyBytes)
	header, err := c.FormFile("file")
	if err != nil {
		return classifyUploadError(err, limitBytes)
	}
	if header.Size > limitBytes {
		return media.NewFileTooLargeError(limitBytes)
	}
	file, err := header.Open()
	if err != nil {
		return err
	}
	defer file.Close()

	result, err := handle(io.NewSectionReader(file, 0, header.Size))
	if err != nil {
		return err
	}
	c.JSON(status, result)
	return nil
}

func classifyUploadError(err error, limitBytes int64) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return media.NewFileTooLargeError(limitBytes)
	}
	// A failure to write the temporary file is the server's, not the client's.
	if _, ok := errors.AsType[*fs.PathError](err); ok {
		return err
	}
	if _, ok := errors.AsType[*net.OpError](err); ok {
		return apperror.New(apperror.Unavailable, "unavailable", "the upload was interrupted; retry the request").WithCause(err)
	}
	return apperror.New(apperror.Malformed, "malformed_request", `the body must be multipart/form-data with a part named "file"`)
}
