-- +goose Up
CREATE TABLE access_grants (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    pro_id uuid NOT NULL REFERENCES pro_profiles ON DELETE CASCADE,
    scope text NOT NULL CHECK (scope IN ('read', 'read_write')),
    expires_at timestamptz,
    state text NOT NULL CHECK (state IN ('active', 'revoked', 'expired')),
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX access_grants_active ON access_grants (vehicle_id, pro_id) WHERE state = 'active';
CREATE INDEX access_grants_vehicle ON access_grants (vehicle_id, created_at, id);
CREATE INDEX access_grants_pro ON access_grants (pro_id, created_at, id);
CREATE INDEX access_grants_owner ON access_grants (owner_id);
CREATE INDEX access_grants_expiry ON access_grants (expires_at) WHERE state = 'active';

-- +goose Down
DROP TABLE access_grants;
