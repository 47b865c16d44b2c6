CREATE TABLE publications (
    published_at timestamptz PRIMARY KEY
);

-- An area, set, exam format or essay prompt. A deleted document keeps its row with a NULL body,
-- so that a delta can name it and its version keeps rising if it returns.
CREATE TABLE content_documents (
    kind       text        NOT NULL,
    id         text        NOT NULL,
    body       jsonb,
    version    integer     NOT NULL,
    updated_at timestamptz NOT NULL REFERENCES publications,
    PRIMARY KEY (kind, id)
);
