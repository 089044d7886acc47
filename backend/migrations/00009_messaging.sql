-- +goose Up
CREATE TABLE conversations (
    id uuid PRIMARY KEY,
    listing_id uuid NOT NULL REFERENCES listings ON DELETE CASCADE,
    buyer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    UNIQUE (listing_id, buyer_id)
);
CREATE INDEX conversations_buyer ON conversations (buyer_id, created_at);

-- One row for the buyer and one for the seller.
CREATE TABLE conversation_members (
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    peer_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    unread_count integer NOT NULL,
    last_message_at timestamptz NOT NULL,
    PRIMARY KEY (conversation_id, user_id)
);
CREATE INDEX conversation_members_inbox ON conversation_members (user_id, last_message_at, conversation_id);
CREATE INDEX conversation_members_peer ON conversation_members (peer_id);

CREATE TABLE messages (
    id uuid PRIMARY KEY,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    conversation_id uuid NOT NULL REFERENCES conversations ON DELETE CASCADE,
    sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text text NOT NULL,
    moderated_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE INDEX messages_conversation ON messages (conversation_id, sequence_number);
CREATE INDEX messages_sender ON messages (sender_id);

CREATE TABLE blocks (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    blocked_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (user_id, blocked_id),
    CHECK (user_id <> blocked_id)
);
CREATE INDEX blocks_blocked ON blocks (blocked_id);

-- +goose Down
DROP TABLE blocks, messages, conversation_members, conversations;
