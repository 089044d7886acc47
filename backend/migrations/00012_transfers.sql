-- +goose Up
CREATE TABLE transfers (
    id uuid PRIMARY KEY,
    -- NULL after the vehicle is deleted. The row still counts toward the daily limit of offers.
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    seller_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    email text NOT NULL,
    include_costs boolean NOT NULL,
    state text NOT NULL
        CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
    buyer_vehicle_id uuid UNIQUE REFERENCES vehicles ON DELETE SET NULL,
    expires_at timestamptz NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX transfers_pending_vehicle ON transfers (vehicle_id) WHERE state = 'pending';
CREATE INDEX transfers_vehicle ON transfers (vehicle_id);
CREATE INDEX transfers_seller ON transfers (seller_id, created_at);
CREATE INDEX transfers_email ON transfers (email);

CREATE TABLE transfer_documents (
    transfer_id uuid NOT NULL REFERENCES transfers ON DELETE CASCADE,
    document_id uuid NOT NULL REFERENCES documents ON DELETE CASCADE,
    PRIMARY KEY (transfer_id, document_id)
);
CREATE INDEX transfer_documents_document ON transfer_documents (document_id);

-- +goose Down
DROP TABLE transfer_documents, transfers;
