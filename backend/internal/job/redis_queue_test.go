package job_test

import (
	"crypto/rand"
	"encoding/json"
	"errors"
	"log/slog"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"coachline.app/backend/dev/fake"
	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/mail"
	"coachline.app/backend/internal/testutil"
)

func TestRedisQueue_DeliversMailEnqueuedBeforeWorkerStarts(t *testing.T) {
	t.Parallel()
	redisURL := os.Getenv("REDIS_URL")
	if redisURL == "" {
		t.Skip("set REDIS_URL to test the asynq queue")
	}
	queueName := "test-" + rand.Text()
	queue := lo.Must(job.NewRedisQueue(redisURL, queueName))
	mailer := &fake.Mailer{Logger: slog.New(slog.DiscardHandler)}
	expected := mail.Message{To: "anna@example.com", Subject: "Verified", Body: "Welcome"}
	require.NoError(t, queue.Enqueue(t.Context(), job.Task{Type: job.TypeSendMail, Payload: lo.Must(json.Marshal(expected))}))

	var worker errgroup.Group
	worker.Go(func() error {
		return queue.Run(t.Context(), map[string]job.Handler{job.TypeSendMail: job.NewMailHandler(mailer)})
	})
	t.Cleanup(func() {
		inspector := asynq.NewInspector(lo.Must(asynq.ParseRedisURI(redisURL)))
		assert.NoError(t, errors.Join(worker.Wait(), queue.Close(), inspector.DeleteQueue(queueName, true), inspector.Close()))
	})

	assert.Eventually(t, func() bool { return slices.Contains(mailer.ListMessages(""), expected) }, testutil.WaitTimeout, 10*time.Millisecond)
}

func TestNewRedisQueue_NamesInvalidURLWithoutRepeatingIt(t *testing.T) {
	t.Parallel()
	_, err := job.NewRedisQueue("http://user:password@localhost", "test")

	require.ErrorContains(t, err, "REDIS_URL")
	assert.NotContains(t, err.Error(), "password")
}
