package job_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"coachline.app/backend/internal/job"
	"coachline.app/backend/internal/testutil"
)

func TestRunExclusively_SkipsScheduleThatIsRunning(t *testing.T) {
	t.Parallel()
	databaseURL := testutil.CreateDatabase(t)
	runCount := 0
	schedule := job.Schedule{Name: "test"}
	schedule.Run = func(ctx context.Context) error {
		if runCount++; runCount > 1 {
			return nil
		}
		return job.RunExclusively(ctx, databaseURL, schedule)
	}

	require.NoError(t, job.RunExclusively(t.Context(), databaseURL, schedule))

	assert.Equal(t, 1, runCount)
}
