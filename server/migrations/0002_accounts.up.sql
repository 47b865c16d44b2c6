CREATE TABLE users (
    id               uuid        PRIMARY KEY DEFAULT gen_random_uuid(),
    email            text        NOT NULL UNIQUE,
    created_at       timestamptz NOT NULL DEFAULT now(),
    profile          jsonb       NOT NULL DEFAULT '{}',
    exam_builds_used integer     NOT NULL DEFAULT 0,
    reset_generation integer     NOT NULL DEFAULT 0,
    reset_at         timestamptz,
    -- The highest sequence number given to a record. Raising it locks the row until commit.
    last_sequence    bigint      NOT NULL DEFAULT 0
) WITH (fillfactor = 80);

CREATE TABLE editors (
    email text PRIMARY KEY
);

CREATE TABLE sign_in_codes (
    email_hash  bytea       NOT NULL,
    client_hash bytea       NOT NULL,
    code_hash   bytea       NOT NULL,
    try_count   integer     NOT NULL DEFAULT 0,
    expires_at  timestamptz NOT NULL,
    PRIMARY KEY (email_hash, client_hash)
);

CREATE TABLE tokens (
    id         uuid        PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id    uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_user_id_index ON tokens (user_id);

CREATE TABLE rate_limits (
    key_hash      bytea       PRIMARY KEY,
    request_count integer     NOT NULL,
    expires_at    timestamptz NOT NULL
);
