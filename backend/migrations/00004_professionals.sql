-- +goose Up
CREATE EXTENSION IF NOT EXISTS cube;

-- Earth-centred coordinates in km. The distance between two results is a chord.
CREATE FUNCTION to_earth_point(lat double precision, lng double precision) RETURNS cube
    IMMUTABLE PARALLEL SAFE
    RETURN cube(ARRAY[
        6371 * cosd(lat) * cosd(lng), 6371 * cosd(lat) * sind(lng), 6371 * sind(lat)
    ]);

CREATE TABLE pro_profiles (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    business_name text NOT NULL,
    -- A verified PRO's new name, until a moderator decides on it.
    pending_business_name text,
    about text NOT NULL,
    lang text NOT NULL CHECK (lang IN ('en', 'nl', 'fr', 'de')),
    specializations text[] NOT NULL,
    brands text[] NOT NULL,
    services text[] NOT NULL,
    address text NOT NULL,
    city text NOT NULL,
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    position cube NOT NULL GENERATED ALWAYS AS (to_earth_point(lat, lng)) STORED,
    search_terms tsvector NOT NULL,
    phone text,
    email text,
    website text,
    registration_document_key text NOT NULL REFERENCES media_files,
    -- 'deleted' hides the profile between an account deletion request and the purge.
    status text NOT NULL
        CHECK (status IN ('pending', 'verified', 'rejected', 'suspended', 'deleted')),
    reject_reason text,
    rating_avg numeric(2, 1) NOT NULL CHECK (rating_avg BETWEEN 0 AND 5),
    rating_count integer NOT NULL CHECK (rating_count >= 0),
    submitted_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX pro_profiles_registration_document ON pro_profiles (registration_document_key);
CREATE INDEX pro_profiles_position ON pro_profiles USING gist (position) WHERE status = 'verified';
CREATE INDEX pro_profiles_filters ON pro_profiles
    USING gin (brands, specializations, services, search_terms) WHERE status = 'verified';
CREATE INDEX pro_profiles_rating ON pro_profiles (rating_avg, rating_count, id) WHERE status = 'verified';
CREATE INDEX pro_profiles_map ON pro_profiles (lat, lng) INCLUDE (id) WHERE status = 'verified';
CREATE INDEX pro_profiles_moderation ON pro_profiles (submitted_at, id)
    WHERE status IN ('pending', 'suspended') OR pending_business_name IS NOT NULL;

CREATE TABLE portfolio_items (
    id uuid PRIMARY KEY,
    pro_id uuid NOT NULL REFERENCES pro_profiles ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('photo', 'video')),
    media_key text NOT NULL REFERENCES media_files,
    poster_key text REFERENCES media_files,
    caption text NOT NULL,
    position integer NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX portfolio_items_pro ON portfolio_items (pro_id, position);
CREATE INDEX portfolio_items_media ON portfolio_items (media_key);
CREATE INDEX portfolio_items_poster ON portfolio_items (poster_key) WHERE poster_key IS NOT NULL;

CREATE TABLE reviews (
    id uuid PRIMARY KEY,
    pro_id uuid NOT NULL REFERENCES pro_profiles ON DELETE CASCADE,
    author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    rating integer NOT NULL CHECK (rating BETWEEN 1 AND 5),
    text text NOT NULL,
    moderated_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (author_id, pro_id)
);
CREATE INDEX reviews_pro ON reviews (pro_id, created_at, id) INCLUDE (rating, moderated_at);

-- +goose Down
DROP TABLE reviews, portfolio_items, pro_profiles;
DROP FUNCTION to_earth_point;
