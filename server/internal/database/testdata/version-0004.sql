CREATE TABLE public.attempts (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    answered_at timestamp with time zone NOT NULL,
    local_date date,
    correct boolean NOT NULL,
    mode text NOT NULL,
    item_id text NOT NULL
);
CREATE TABLE public.content_documents (
    kind text NOT NULL,
    id text NOT NULL,
    body jsonb,
    version integer NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.editors (
    email text NOT NULL
);
CREATE TABLE public.exhibits (
    id text NOT NULL,
    status text NOT NULL,
    failure_reason text DEFAULT ''::text NOT NULL,
    CONSTRAINT exhibits_status_check CHECK ((status = ANY (ARRAY['pending'::text, 'ready'::text, 'failed'::text])))
);
CREATE TABLE public.item_statistics (
    item_id text NOT NULL,
    learner_count integer NOT NULL,
    correct_count integer NOT NULL
);
CREATE TABLE public.job_runs (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    task_name text NOT NULL,
    period_start timestamp with time zone NOT NULL,
    completed_at timestamp with time zone
);
CREATE TABLE public.progress_resets (
    user_id uuid NOT NULL,
    id uuid NOT NULL
);
CREATE TABLE public.publications (
    published_at timestamp with time zone NOT NULL
);
CREATE TABLE public.rate_limits (
    key_hash bytea NOT NULL,
    request_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.record_documents (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    sequence bigint NOT NULL,
    kind text NOT NULL,
    body json NOT NULL,
    byte_count integer GENERATED ALWAYS AS (octet_length((body)::text)) STORED NOT NULL
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    item_id text,
    reason text NOT NULL,
    message text NOT NULL,
    reply_email text,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    is_digested boolean DEFAULT false NOT NULL,
    resolved_at timestamp with time zone,
    resolution_note text
);
CREATE TABLE public.schema_migrations (
    version bigint NOT NULL,
    dirty boolean NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_hash bytea NOT NULL,
    client_hash bytea NOT NULL,
    code_hash bytea NOT NULL,
    try_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.tokens (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    profile jsonb DEFAULT '{}'::jsonb NOT NULL,
    exam_builds_used integer DEFAULT 0 NOT NULL,
    reset_generation integer DEFAULT 0 NOT NULL,
    reset_at timestamp with time zone,
    last_sequence bigint DEFAULT 0 NOT NULL
)
WITH (fillfactor='80');
INSERT INTO public.attempts VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', '00000000-0000-4000-8000-000000000001', 1, '2027-01-01 10:00:00.1+00', '2026-12-31', false, 'tf', 'removed-item');
INSERT INTO public.content_documents VALUES ('area', 'torts', '{"id": "torts", "name": "Torts", "group": "substantive", "order": 0, "shortName": "Torts"}', 1, '2027-01-11 05:32:48.097+00');
INSERT INTO public.content_documents VALUES ('set', 'a', '{"id": "a", "items": [{"id": "a-term", "kind": "term", "answer": "Intentional harmful contact.", "prompt": "Battery", "authority": "Common law", "explanation": "Each tort has its own elements."}, {"id": "a-tf", "kind": "tf", "answer": "false", "prompt": "Assault requires contact.", "authority": "Common law", "explanation": "Each tort has its own elements."}, {"id": "a-mcq", "kind": "mcq", "answer": "Negligence", "prompt": "Which tort needs no intent?", "options": ["Assault", "Battery", "Negligence", "Fraud"], "authority": "Common law", "explanation": "Each tort has its own elements."}], "order": 0, "title": "Set a", "areaId": "torts", "keyRules": [], "isPremium": false}', 1, '2027-01-11 05:32:48.097+00');
INSERT INTO public.editors VALUES ('editor@example.com');
INSERT INTO public.exhibits VALUES ('f0bd0ef14493f1bd2910fb3c838d7765', 'ready', '');
INSERT INTO public.job_runs VALUES ('1eb5c7be-ba51-4a65-9f00-81e1b1fcf7a0', 'analyze-items', '2027-01-11 00:00:00+00', '2027-01-11 05:32:48.065674+00');
INSERT INTO public.job_runs VALUES ('914415e9-9f2d-49e9-8d0e-ca79a7d1a640', 'purge-expired', '2027-01-11 05:00:00+00', '2027-01-11 05:32:48.068986+00');
INSERT INTO public.job_runs VALUES ('ced3fc63-afbf-4ed9-a843-98141a36d659', 'send-digest', '2027-01-11 00:00:00+00', '2027-01-11 05:32:48.070727+00');
INSERT INTO public.progress_resets VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', 'be22ad6c-037c-4fc7-a1bb-b76e8d83a67c');
INSERT INTO public.publications VALUES ('2027-01-11 05:32:48.097+00');
INSERT INTO public.record_documents VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', '00000000-0000-4000-8000-000000000002', 2, 'hardMarks', '{"id":"00000000-0000-4000-8000-000000000002","itemId":"a-tf","markedAt":"2027-01-01T10:00:00.000Z"}', DEFAULT);
INSERT INTO public.record_documents VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', '00000000-0000-4000-8000-000000000003', 3, 'examSessions', '{"answers":{"a-tf":"true"},"areaIds":["torts"],"endedAt":"2027-01-01T10:05:00.000Z","flagged":[],"id":"00000000-0000-4000-8000-000000000003","itemIds":["a-tf"],"questions":[{"answer":"false","areaId":"torts","isNew":true,"itemId":"a-tf","kind":"tf","options":[],"prompt":"§ \u003cb\u003e","sectionIndex":0}],"scorePct":33.5,"startedAt":"2027-01-01T10:00:00.000Z","state":"expired"}', DEFAULT);
INSERT INTO public.record_documents VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', '00000000-0000-4000-8000-000000000004', 4, 'essayResponses', '{"elapsedSeconds":60,"id":"00000000-0000-4000-8000-000000000004","promptId":"memo","scores":{"analysis":0,"concision":4,"grammar":2,"organization":1},"submittedAt":"2027-01-01T10:00:00.000Z","text":"It’s \\u0000 ✅\n"}', DEFAULT);
INSERT INTO public.reports VALUES ('3a9a716a-7816-42ee-ab53-fe105bbb21c5', 'a-mcq', 'wrong_answer', 'The key looks wrong.', NULL, '2027-01-11 05:32:48.147113+00', false, NULL, NULL);
INSERT INTO public.schema_migrations VALUES (4, false);
INSERT INTO public.tokens VALUES ('ab7e8bc3-25c9-4e63-b666-bb6d5d3444ba', 'a65fc6d0-acd4-4f54-9ce4-1636d9814342', '2028-01-11 05:32:48.090123+00');
INSERT INTO public.tokens VALUES ('bbc5dd5e-5adf-4049-af36-06171700f05c', '6e3dd002-fd62-4d11-bd42-61ca3e3414b8', '2028-01-11 05:32:48.127175+00');
INSERT INTO public.users VALUES ('a65fc6d0-acd4-4f54-9ce4-1636d9814342', 'editor@example.com', '2027-01-11 05:32:48.089565+00', '{}', 0, 0, NULL, 0);
INSERT INTO public.users VALUES ('6e3dd002-fd62-4d11-bd42-61ca3e3414b8', 'ann@example.com', '2027-01-11 05:32:48.126667+00', '{"examDate": "2027-06-01", "dailyMinutes": 20, "examFormatId": null}', 3, 1, '2027-01-11 05:32:48.129477+00', 4);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.content_documents
    ADD CONSTRAINT content_documents_pkey PRIMARY KEY (kind, id);
ALTER TABLE ONLY public.editors
    ADD CONSTRAINT editors_pkey PRIMARY KEY (email);
ALTER TABLE ONLY public.exhibits
    ADD CONSTRAINT exhibits_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.item_statistics
    ADD CONSTRAINT item_statistics_pkey PRIMARY KEY (item_id);
ALTER TABLE ONLY public.job_runs
    ADD CONSTRAINT job_runs_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.job_runs
    ADD CONSTRAINT job_runs_task_name_period_start_key UNIQUE (task_name, period_start);
ALTER TABLE ONLY public.progress_resets
    ADD CONSTRAINT progress_resets_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.publications
    ADD CONSTRAINT publications_pkey PRIMARY KEY (published_at);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key_hash);
ALTER TABLE ONLY public.record_documents
    ADD CONSTRAINT record_documents_pkey PRIMARY KEY (user_id, kind, id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.schema_migrations
    ADD CONSTRAINT schema_migrations_pkey PRIMARY KEY (version);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_hash, client_hash);
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX attempts_sequence_index ON public.attempts USING btree (user_id, sequence);
CREATE INDEX record_documents_sequence_index ON public.record_documents USING btree (user_id, sequence);
CREATE INDEX reports_reply_email_index ON public.reports USING btree (reply_email) WHERE (reply_email IS NOT NULL);
CREATE INDEX tokens_user_id_index ON public.tokens USING btree (user_id);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.content_documents
    ADD CONSTRAINT content_documents_updated_at_fkey FOREIGN KEY (updated_at) REFERENCES public.publications(published_at);
ALTER TABLE ONLY public.progress_resets
    ADD CONSTRAINT progress_resets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.record_documents
    ADD CONSTRAINT record_documents_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tokens
    ADD CONSTRAINT tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
