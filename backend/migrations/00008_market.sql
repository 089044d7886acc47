-- +goose Up
CREATE TABLE listings (
    id uuid PRIMARY KEY,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('car', 'part')),
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    state text NOT NULL CHECK (state IN ('draft', 'active', 'reserved', 'sold', 'removed')),
    title text NOT NULL,
    price numeric(14, 2) CHECK (price >= 0),
    currency text NOT NULL CHECK (currency ~ '^[A-Z]{3}$'),
    country text CHECK (country ~ '^[A-Z]{2}$'),
    condition text NOT NULL
        CHECK (condition IN ('concours', 'excellent', 'good', 'fair', 'project')),
    make text NOT NULL,
    brand text REFERENCES brands,
    model text NOT NULL,
    year integer CHECK (year >= 1886),
    vin text NOT NULL,
    mileage integer CHECK (mileage BETWEEN 0 AND 2000000),
    mileage_unit text NOT NULL CHECK (mileage_unit IN ('km', 'mi')),
    engine text NOT NULL,
    transmission text NOT NULL CHECK (transmission IN ('manual', 'automatic', 'other')),
    color text NOT NULL,
    matching_numbers text NOT NULL CHECK (matching_numbers IN ('yes', 'no', 'unknown')),
    part_number text NOT NULL,
    fits_models text[] NOT NULL,
    show_history boolean NOT NULL,
    moderated_at timestamptz,
    -- The first publication. Relisting does not move a listing to the top.
    published_at timestamptz,
    created_at timestamptz NOT NULL,
    description text NOT NULL,
    search_terms tsvector NOT NULL,
    CHECK (state NOT IN ('active', 'reserved')
        OR (price > 0 AND published_at IS NOT NULL AND moderated_at IS NULL))
);
CREATE INDEX listings_seller ON listings (seller_id, created_at, id);
CREATE INDEX listings_vehicle ON listings (vehicle_id) WHERE vehicle_id IS NOT NULL;
CREATE UNIQUE INDEX listings_published_vehicle ON listings (vehicle_id)
    WHERE state IN ('active', 'reserved') AND vehicle_id IS NOT NULL;
CREATE INDEX listings_newest ON listings (kind, published_at, id) WHERE state IN ('active', 'reserved');
CREATE INDEX listings_price ON listings (kind, currency, price, id) WHERE state IN ('active', 'reserved');
CREATE INDEX listings_brand_newest ON listings (kind, brand, published_at, id)
    WHERE state IN ('active', 'reserved');
CREATE INDEX listings_brand_price ON listings (kind, brand, currency, price, id)
    WHERE state IN ('active', 'reserved');
CREATE INDEX listings_country_year ON listings (kind, country, year) WHERE state IN ('active', 'reserved');
CREATE INDEX listings_year ON listings (kind, year) WHERE state IN ('active', 'reserved');
CREATE INDEX listings_car_terms ON listings USING gin (search_terms)
    WHERE state IN ('active', 'reserved') AND kind = 'car';
CREATE INDEX listings_part_terms ON listings USING gin (search_terms)
    WHERE state IN ('active', 'reserved') AND kind = 'part';

CREATE TABLE listing_photos (
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    media_key text NOT NULL REFERENCES media_files,
    position integer NOT NULL,
    PRIMARY KEY (listing_id, position) INCLUDE (media_key)
);
CREATE INDEX listing_photos_media ON listing_photos (media_key);

CREATE TABLE favorites (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    pro_id uuid REFERENCES pro_profiles ON DELETE CASCADE,
    listing_id uuid REFERENCES listings ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    CHECK (num_nonnulls(pro_id, listing_id) = 1),
    UNIQUE (pro_id, user_id),
    UNIQUE (listing_id, user_id)
);
CREATE INDEX favorites_user ON favorites (user_id, created_at, id);

-- +goose Down
DROP TABLE favorites, listing_photos, listings;
