-- +goose Up
CREATE TABLE reports (
    id uuid PRIMARY KEY,
    target_type text NOT NULL CHECK (target_type IN ('listing', 'pro', 'review', 'message')),
    target_id uuid NOT NULL,
    reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    reason text NOT NULL,
    content_text text NOT NULL,
    state text NOT NULL CHECK (state IN ('open', 'resolved')),
    decision text CHECK (decision IN ('uphold', 'dismiss')),
    decision_reason text,
    created_at timestamptz NOT NULL,
    CHECK ((state = 'resolved') = (decision IS NOT NULL))
);
CREATE UNIQUE INDEX reports_open_target ON reports (target_id, reporter_id) WHERE state = 'open';
CREATE INDEX reports_queue ON reports (created_at, id) WHERE state = 'open';
CREATE INDEX reports_reporter ON reports (reporter_id);
CREATE INDEX reports_author ON reports (author_id);

-- +goose Down
DROP TABLE reports;
