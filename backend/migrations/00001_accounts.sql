-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL CHECK (email = lower(email)),
    display_name text NOT NULL,
    role text NOT NULL CHECK (role IN ('owner', 'pro', 'moderator')),
    language text NOT NULL CHECK (language IN ('en', 'nl', 'fr', 'de')),
    theme text NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    country text CHECK (country ~ '^[A-Z]{2}$'),
    time_zone text NOT NULL,
    created_at timestamptz NOT NULL,
    deletion_requested_at timestamptz
);
-- A deletion request frees the address for a new account.
CREATE UNIQUE INDEX users_email ON users (email) WHERE deletion_requested_at IS NULL;

CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user ON sessions (user_id);

CREATE TABLE sign_in_codes (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    email text NOT NULL,
    ip_address text NOT NULL,
    code_hash text NOT NULL,
    failed_attempt_count integer NOT NULL,
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL,
    used_at timestamptz
);
CREATE INDEX sign_in_codes_email ON sign_in_codes (email, id);
CREATE INDEX sign_in_codes_ip_address ON sign_in_codes (ip_address, created_at);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
