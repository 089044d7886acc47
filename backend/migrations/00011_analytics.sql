-- +goose Up
CREATE TABLE analytics_events (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    pro_id uuid NOT NULL REFERENCES pro_profiles ON DELETE CASCADE,
    type text NOT NULL CHECK (type IN ('view', 'contact_click', 'save', 'listing_view')),
    listing_id uuid REFERENCES listings ON DELETE CASCADE,
    -- A user id or a guest's installation id; NULL after that user is purged.
    viewer_id uuid,
    created_at timestamptz NOT NULL
);
CREATE INDEX analytics_events_pro ON analytics_events (pro_id, created_at) INCLUDE (type);
CREATE INDEX analytics_events_viewer ON analytics_events (viewer_id, pro_id, created_at);
CREATE INDEX analytics_events_listing ON analytics_events (listing_id) WHERE listing_id IS NOT NULL;

-- +goose Down
DROP TABLE analytics_events;
