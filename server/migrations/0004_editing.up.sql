CREATE TABLE exhibits (
    id             text PRIMARY KEY,
    status         text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    failure_reason text NOT NULL DEFAULT ''
);

CREATE TABLE reports (
    id              uuid        PRIMARY KEY,
    item_id         text,
    reason          text        NOT NULL,
    message         text        NOT NULL,
    reply_email     text,
    created_at      timestamptz NOT NULL DEFAULT now(),
    is_digested     boolean     NOT NULL DEFAULT false,
    resolved_at     timestamptz,
    resolution_note text
);
CREATE INDEX reports_reply_email_index ON reports (reply_email) WHERE reply_email IS NOT NULL;

CREATE TABLE item_statistics (
    item_id       text    PRIMARY KEY,
    learner_count integer NOT NULL,
    correct_count integer NOT NULL
);

-- One row per scheduled task and period, however many replicas try to add it.
CREATE TABLE job_runs (
    id           uuid        PRIMARY KEY DEFAULT gen_random_uuid(),
    task_name    text        NOT NULL,
    period_start timestamptz NOT NULL,
    completed_at timestamptz,
    UNIQUE (task_name, period_start)
);
