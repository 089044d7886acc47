-- +goose Up
CREATE TABLE media_files (
    key text PRIMARY KEY,
    -- NULL after the uploader is purged while another user's record references the file.
    uploader_id uuid REFERENCES users ON DELETE SET NULL,
    mime text NOT NULL,
    size_bytes bigint NOT NULL CHECK (size_bytes > 0),
    duration_seconds integer,
    created_at timestamptz NOT NULL,
    -- The last time that the purge job found a reference, or created_at.
    last_referenced_at timestamptz NOT NULL
);
CREATE INDEX media_files_uploader ON media_files (uploader_id) INCLUDE (size_bytes);

-- +goose Down
DROP TABLE media_files;
