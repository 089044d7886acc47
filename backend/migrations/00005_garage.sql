-- +goose Up
-- Ids of deleted records, so that a replayed create does not restore one.
CREATE TABLE tombstones (
    id uuid PRIMARY KEY
);

CREATE TABLE vehicles (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    year integer NOT NULL CHECK (year >= 1886),
    make text NOT NULL,
    model text NOT NULL,
    vin text NOT NULL CHECK (char_length(vin) <= 17),
    mileage integer NOT NULL CHECK (mileage BETWEEN 0 AND 2000000),
    mileage_unit text NOT NULL CHECK (mileage_unit IN ('km', 'mi')),
    engine text NOT NULL,
    transmission text NOT NULL CHECK (transmission IN ('manual', 'automatic', 'other')),
    color text NOT NULL,
    condition text NOT NULL
        CHECK (condition IN ('concours', 'excellent', 'good', 'fair', 'project')),
    matching_numbers text NOT NULL CHECK (matching_numbers IN ('yes', 'no', 'unknown')),
    field_timestamps jsonb,
    -- The next four columns are recomputed after each write, under the row lock.
    latest_mileage integer NOT NULL,
    entry_count integer NOT NULL,
    verified_entry_count integer NOT NULL,
    revision integer NOT NULL,
    archived_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX vehicles_owner ON vehicles (owner_id, created_at, id);

CREATE TABLE vehicle_photos (
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    media_key text NOT NULL REFERENCES media_files,
    position integer NOT NULL,
    PRIMARY KEY (vehicle_id, media_key)
);
CREATE INDEX vehicle_photos_media ON vehicle_photos (media_key);

CREATE TABLE documents (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    media_key text NOT NULL REFERENCES media_files,
    name text NOT NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    field_timestamps jsonb,
    created_at timestamptz NOT NULL
);
CREATE INDEX documents_vehicle ON documents (vehicle_id, created_at, id);
CREATE INDEX documents_media ON documents (media_key);
CREATE INDEX documents_creator ON documents (created_by);

CREATE TABLE service_entries (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    date date NOT NULL CHECK (date >= '1886-01-01'),
    mileage integer CHECK (mileage BETWEEN 0 AND 2000000),
    title text NOT NULL,
    description text NOT NULL,
    cost numeric(14, 2) CHECK (cost >= 0),
    currency text CHECK (currency ~ '^[A-Z]{3}$'),
    pro_id uuid REFERENCES pro_profiles ON DELETE SET NULL,
    created_by uuid REFERENCES users ON DELETE SET NULL,
    verified boolean NOT NULL,
    -- Year, make, model and VIN at the time that a verified entry was written.
    verified_vehicle jsonb,
    field_timestamps jsonb,
    created_at timestamptz NOT NULL,
    CHECK (cost IS NULL OR currency IS NOT NULL),
    CHECK (verified = (verified_vehicle IS NOT NULL))
);
CREATE INDEX service_entries_vehicle ON service_entries (vehicle_id, date, created_at, id);
CREATE INDEX service_entries_verified ON service_entries (vehicle_id) WHERE verified;
CREATE INDEX service_entries_pro ON service_entries (pro_id) WHERE pro_id IS NOT NULL;
CREATE INDEX service_entries_creator ON service_entries (created_by);

CREATE TABLE entry_attachments (
    entry_id uuid NOT NULL REFERENCES service_entries ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    PRIMARY KEY (entry_id, document_id)
);
CREATE INDEX entry_attachments_document ON entry_attachments (document_id);

CREATE TABLE valuations (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    date date NOT NULL CHECK (date >= '1886-01-01'),
    amount numeric(14, 2) NOT NULL CHECK (amount > 0),
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    source text NOT NULL CHECK (source IN ('owner', 'appraisal', 'sale')),
    field_timestamps jsonb,
    created_at timestamptz NOT NULL
);
CREATE INDEX valuations_vehicle ON valuations (vehicle_id, date, created_at, id);

CREATE TABLE reminders (
    id uuid PRIMARY KEY,
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    title text NOT NULL,
    due_date date,
    due_mileage integer CHECK (due_mileage BETWEEN 0 AND 2000000),
    repeat_months integer CHECK (repeat_months > 0),
    repeat_distance integer CHECK (repeat_distance > 0),
    recurrence_basis text NOT NULL CHECK (recurrence_basis IN ('completion', 'due')),
    state text NOT NULL CHECK (state IN ('active', 'due', 'done')),
    completed_on date,
    predecessor_id uuid UNIQUE REFERENCES reminders ON DELETE SET NULL,
    last_notified_at timestamptz,
    field_timestamps jsonb,
    created_at timestamptz NOT NULL,
    CHECK (due_date IS NOT NULL OR due_mileage IS NOT NULL)
);
CREATE INDEX reminders_vehicle ON reminders (vehicle_id, created_at, id);

-- +goose Down
DROP TABLE reminders, valuations, entry_attachments, service_entries, documents, vehicle_photos, vehicles, tombstones;
