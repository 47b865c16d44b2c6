-- item_id has no foreign key: an answer to an item that an editor has since removed is kept.
CREATE TABLE attempts (
    user_id     uuid        NOT NULL REFERENCES users ON DELETE CASCADE,
    id          uuid        NOT NULL,
    sequence    bigint      NOT NULL,
    answered_at timestamptz NOT NULL,
    local_date  date,
    correct     boolean     NOT NULL,
    mode        text        NOT NULL,
    item_id     text        NOT NULL,
    PRIMARY KEY (user_id, id)
);
CREATE INDEX attempts_sequence_index ON attempts (user_id, sequence);

-- Hard marks, finished exams and essay responses, as JSON that was validated against openapi.yaml.
CREATE TABLE record_documents (
    user_id    uuid    NOT NULL REFERENCES users ON DELETE CASCADE,
    id         uuid    NOT NULL,
    sequence   bigint  NOT NULL,
    kind       text    NOT NULL,
    body       json    NOT NULL,
    byte_count integer NOT NULL GENERATED ALWAYS AS (octet_length(body::text)) STORED,
    PRIMARY KEY (user_id, kind, id)
);
CREATE INDEX record_documents_sequence_index ON record_documents (user_id, sequence);

CREATE TABLE progress_resets (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id      uuid NOT NULL,
    PRIMARY KEY (user_id, id)
);
