-- A database as version 0.1.0 wrote it, with sample rows in every table. It is never edited: migrations must carry it.

CREATE SCHEMA drizzle;

CREATE EXTENSION IF NOT EXISTS btree_gist WITH SCHEMA public;

CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);

CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;

ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;

CREATE TABLE public.access_tokens (
    token_hash text NOT NULL,
    session_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.alert_counts (
    profile_id uuid NOT NULL,
    day date NOT NULL,
    sent smallint NOT NULL
);

CREATE TABLE public.availability_slots (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    profile_id uuid NOT NULL,
    weekday smallint NOT NULL,
    start_min smallint NOT NULL,
    end_min smallint NOT NULL
);

CREATE TABLE public.certifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    profile_id uuid NOT NULL,
    discipline text NOT NULL,
    number text NOT NULL,
    issuer text NOT NULL,
    expires_on date NOT NULL,
    file_id uuid NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    reject_reason text,
    reviewed_by uuid,
    reviewed_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.files (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    purpose text NOT NULL,
    media_type text NOT NULL,
    content bytea NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    profile_id uuid NOT NULL,
    kind text NOT NULL,
    request_id uuid,
    request_version integer,
    certification_id uuid,
    mail_due_at timestamp(3) with time zone,
    read_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL
);

ALTER TABLE public.notifications ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.profiles (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    first_name text NOT NULL,
    last_name text NOT NULL,
    phone text,
    photo_id uuid,
    disciplines text[] NOT NULL,
    base_label text NOT NULL,
    base_lat double precision NOT NULL,
    base_lng double precision NOT NULL,
    radius_km smallint NOT NULL,
    available boolean DEFAULT true NOT NULL,
    verification_status text DEFAULT 'none'::text NOT NULL,
    locale text NOT NULL,
    alert_banners boolean DEFAULT true NOT NULL,
    alert_emails boolean DEFAULT true NOT NULL,
    push_token text,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.queued_mails (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    recipient text NOT NULL,
    subject text NOT NULL,
    text text NOT NULL,
    rank smallint NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    due_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.requests (
    id uuid NOT NULL,
    version integer DEFAULT 1 NOT NULL,
    requester_id uuid,
    substitute_id uuid,
    status text DEFAULT 'open'::text NOT NULL,
    venue_name text NOT NULL,
    venue_address text NOT NULL,
    city text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    fine_cell integer NOT NULL,
    coarse_cell integer NOT NULL,
    "precision" text NOT NULL,
    time_zone text NOT NULL,
    discipline text NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    starts_on date NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    duration_min smallint NOT NULL,
    pay_cents integer NOT NULL,
    currency text DEFAULT 'EUR'::text NOT NULL,
    notes text,
    covered_at timestamp(3) with time zone,
    cancelled_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT requests_status CHECK ((status = ANY (ARRAY['open'::text, 'covered'::text, 'cancelled'::text, 'expired'::text])))
);

CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    opened_with text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.sign_in_attempts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind text NOT NULL,
    email text,
    network text NOT NULL,
    made_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.sign_in_codes (
    email text NOT NULL,
    network text NOT NULL,
    code_hash text NOT NULL,
    tries smallint NOT NULL,
    tries_from_elsewhere smallint NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.streets (
    commune text NOT NULL,
    city text NOT NULL,
    postcode text NOT NULL,
    name text NOT NULL,
    terms text NOT NULL COLLATE pg_catalog."C",
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    numbers jsonb NOT NULL
);

CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text,
    created_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.withdrawals (
    profile_id uuid NOT NULL,
    request_id uuid NOT NULL,
    version integer NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'e927f0bd326b4691eaf87ba41d4a5a5a4d4bec3a73aedb7786900d61237e034a', 1799221765465),
	(2, '8a0fcf48666dddef1dbb8c4d7161ba13b6da3d4fe020c749aaf1d224ed2df9cc', 1799221767753);

INSERT INTO public.access_tokens VALUES
	('aSFUOKX4Nvm1y--Cdql3CnKTf2iKsvsCgfoZlupVrOw', 'a3438d0f-eecb-42ff-851f-a05e7a685cbc', '2027-03-01 09:15:00+00'),
	('z5LRDfvwqKrWBjbFjWRUNo6Syzts5xSghLvXnhYJfCw', 'de5893a7-8fc3-4df7-809f-9a9b0cded362', '2027-03-01 09:15:00+00'),
	('qoF9VTsVgrOG9ftG_-yoP4PeNVGJnlt28q18okkgHuE', '7e8c3525-13b6-4c40-ba79-bfc4f964ff65', '2027-03-01 09:15:00+00');

INSERT INTO public.alert_counts VALUES
	('c3e87a21-89f4-4116-a5ac-b34e04f5cf45', '2027-03-01', 3);

INSERT INTO public.availability_slots VALUES
	('e86fb82f-e00f-43a5-8e85-4ab1a0033a44', '44a56d3b-5085-45f7-9754-3167196e98fe', 2, 480, 1440),
	('1b5b0b3e-2897-4d5c-80eb-ebcf25eef8cd', 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 2, 480, 1440);

INSERT INTO public.certifications VALUES
	('653ee551-a0b1-484b-b59c-85ed670eca1e', 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'aqua', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '505ddcfe-da19-4f1a-a50d-f7f12e6c22f8', 'pending', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('3de15179-824c-4f88-8088-4b68378c9c68', 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'yoga', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '505ddcfe-da19-4f1a-a50d-f7f12e6c22f8', 'approved', NULL, '14475cbe-a320-4ab8-bb75-e909d5a487ed', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00'),
	('ab54a552-56b8-4188-a479-040dc25dfa2a', 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'pilates', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '505ddcfe-da19-4f1a-a50d-f7f12e6c22f8', 'rejected', 'Not on the document', '14475cbe-a320-4ab8-bb75-e909d5a487ed', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.files VALUES
	('505ddcfe-da19-4f1a-a50d-f7f12e6c22f8', 'd0cdded2-58e4-4240-bcdf-5cc883b769ba', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a', '2027-03-01 09:00:00+00'),
	('ac936fed-dd42-4660-b049-dd1a45b40d6e', 'c76715c1-b117-42a0-96d8-24e2f8835949', 'photo', 'image/jpeg', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000607ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0082008d197fffd9', '2027-03-01 09:00:00+00');

INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('3064261d-6914-4940-b890-5108873ba294', 1, 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'certification_reviewed', NULL, NULL, '3de15179-824c-4f88-8088-4b68378c9c68', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('6890e139-db01-439b-894b-f573f202befd', 2, 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'certification_reviewed', NULL, NULL, 'ab54a552-56b8-4188-a479-040dc25dfa2a', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('328f4f79-0fef-4c57-992b-40b8f9191000', 3, 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'new_nearby', '2e36d1fc-859b-4ea6-8cd7-e980bd788e7c', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('d816a8fa-8756-4d1b-a3b6-ab4eb315ba33', 4, '44a56d3b-5085-45f7-9754-3167196e98fe', 'covered', '2e36d1fc-859b-4ea6-8cd7-e980bd788e7c', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('b743701e-a4fb-41da-9af6-336aa2296b1a', 5, 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'new_nearby', '998b4da8-50ce-4f2b-b636-07c4dbc0afce', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('731d3fb4-59ec-45ca-8cff-5d7d51ec91c4', 6, '44a56d3b-5085-45f7-9754-3167196e98fe', 'covered', '998b4da8-50ce-4f2b-b636-07c4dbc0afce', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('86ae6068-03bc-4ca4-90c3-927e81c3f800', 7, '44a56d3b-5085-45f7-9754-3167196e98fe', 'withdrawn', '998b4da8-50ce-4f2b-b636-07c4dbc0afce', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('d7d6deee-458d-454e-b013-ba723688de30', 8, 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'new_nearby', '85e94301-31b3-45ca-89ec-64f1c0873d23', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.profiles VALUES
	('c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'd0cdded2-58e4-4240-bcdf-5cc883b769ba', 'Substitute', 'Sample', '+33639980002', NULL, '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'verified', 'en', true, true, NULL, '2027-03-01 09:00:00+00'),
	('44a56d3b-5085-45f7-9754-3167196e98fe', 'c76715c1-b117-42a0-96d8-24e2f8835949', 'Requester', 'Sample', '+33639980001', 'ac936fed-dd42-4660-b049-dd1a45b40d6e', '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'none', 'en', true, true, NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.queued_mails VALUES
	('0f38d92c-6102-4f35-94ae-b53ef18fec1b', 'reviewer@example.org', 'Your Relève sign-in code', 'Your sign-in code: 416168

It lasts 10 minutes and works once. Do not share it with anyone.
If you did not ask for it, ignore this message.', 0, 0, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00');

INSERT INTO public.requests VALUES
	('2e36d1fc-859b-4ea6-8cd7-e980bd788e7c', 2, '44a56d3b-5085-45f7-9754-3167196e98fe', 'c3e87a21-89f4-4116-a5ac-b34e04f5cf45', 'covered', 'Covered studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 17:00:00+00', '2027-03-02', '2027-03-02 18:00:00+00', 60, 3550, 'EUR', 'Code à l’entrée 🧘', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('998b4da8-50ce-4f2b-b636-07c4dbc0afce', 3, '44a56d3b-5085-45f7-9754-3167196e98fe', NULL, 'open', 'Reopened studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.87, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 11:00:00+00', '2027-03-02', '2027-03-02 12:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('85e94301-31b3-45ca-89ec-64f1c0873d23', 2, '44a56d3b-5085-45f7-9754-3167196e98fe', NULL, 'cancelled', 'Cancelled studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 14:00:00+00', '2027-03-02', '2027-03-02 15:00:00+00', 60, 3500, 'EUR', NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.sessions VALUES
	('a3438d0f-eecb-42ff-851f-a05e7a685cbc', '14475cbe-a320-4ab8-bb75-e909d5a487ed', '-w0hjvpGqsLWintANzy4NIub7Rd56sA5-OwC37f2kmY', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('7e8c3525-13b6-4c40-ba79-bfc4f964ff65', 'd0cdded2-58e4-4240-bcdf-5cc883b769ba', 'ard9cZr_C_fQvzZSJoV2jPuH_rtrVwMhiK4lE252i3k', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('de5893a7-8fc3-4df7-809f-9a9b0cded362', 'c76715c1-b117-42a0-96d8-24e2f8835949', 'uHr3PwtivgS3ubk3owl4s6u4ZDnusM4BDJkVgP4bjv8', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00');

INSERT INTO public.sign_in_attempts VALUES
	('adf81344-97dc-42d0-8840-9c30d9ce868d', 'call', NULL, '127.0.0.1', '2027-03-01 09:00:00+00'),
	('505606b2-9362-4e6d-9b15-3e5315ad5752', 'code', 'reviewer@example.org', '127.0.0.1', '2027-03-01 09:00:00+00');

INSERT INTO public.sign_in_codes VALUES
	('reviewer@example.org', '127.0.0.1', 'q0tQLRmyxQpmbrY6nG84W_n6AV0ooV2A00W_CHgi8kE', 0, 0, '2027-03-01 09:10:00+00');

INSERT INTO public.streets VALUES
	('42218', 'Saint-Étienne', '42000', 'Rue des Exemples', 'exemples rue', 45.44, 4.39, '{"12": "45.44,4.39"}');

INSERT INTO public.users VALUES
	('14475cbe-a320-4ab8-bb75-e909d5a487ed', 'reviewer@example.org', NULL, '2027-03-01 09:00:00+00'),
	('c76715c1-b117-42a0-96d8-24e2f8835949', 'requester@example.org', NULL, '2027-03-01 09:00:00+00'),
	('d0cdded2-58e4-4240-bcdf-5cc883b769ba', 'substitute@example.org', '$argon2id$v=19$m=19456,t=2,p=1$i3lzsGpN8H4aJcaNTJGNMw$UPjKkDwsSl4UEKGjNfGQ/0UaV51hJkwvH1dXzEQZo6Y', '2027-03-01 09:00:00+00');

INSERT INTO public.withdrawals VALUES
	('c3e87a21-89f4-4116-a5ac-b34e04f5cf45', '998b4da8-50ce-4f2b-b636-07c4dbc0afce', 3);

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);

SELECT pg_catalog.setval('public.notifications_position_seq', 8, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.alert_counts
    ADD CONSTRAINT alert_counts_profile_id_day_pk PRIMARY KEY (profile_id, day);

ALTER TABLE ONLY public.availability_slots
    ADD CONSTRAINT availability_slots_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT one_cover_at_a_time EXCLUDE USING gist (substitute_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE ((status = 'covered'::text));

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT "profiles_userId_unique" UNIQUE (user_id);

ALTER TABLE ONLY public.queued_mails
    ADD CONSTRAINT queued_mails_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE (refresh_token_hash);

ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_email_network_pk PRIMARY KEY (email, network);

ALTER TABLE ONLY public.streets
    ADD CONSTRAINT streets_commune_name_city_postcode_pk PRIMARY KEY (commune, name, city, postcode);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_profile_id_request_id_pk PRIMARY KEY (profile_id, request_id);

CREATE INDEX access_tokens_by_session ON public.access_tokens USING btree (session_id);

CREATE INDEX certifications_by_expiry ON public.certifications USING btree (expires_on) WHERE (status = 'approved'::text);

CREATE INDEX certifications_by_file ON public.certifications USING btree (file_id);

CREATE INDEX certifications_by_profile ON public.certifications USING btree (profile_id, discipline, status, expires_on);

CREATE INDEX certifications_by_reviewer ON public.certifications USING btree (reviewed_by);

CREATE INDEX certifications_pending ON public.certifications USING btree (created_at, id) WHERE (status = 'pending'::text);

CREATE INDEX files_by_owner ON public.files USING btree (owner_id);

CREATE INDEX notifications_by_profile ON public.notifications USING btree (profile_id, "position");

CREATE INDEX notifications_by_request ON public.notifications USING btree (request_id, request_version);

CREATE INDEX notifications_to_mail ON public.notifications USING btree (mail_due_at) WHERE (mail_due_at IS NOT NULL);

CREATE INDEX notifications_unread ON public.notifications USING btree (profile_id) WHERE (read_at IS NULL);

CREATE UNIQUE INDEX one_notice_per_certification ON public.notifications USING btree (certification_id, kind) WHERE (certification_id IS NOT NULL);

CREATE UNIQUE INDEX one_still_open_notice ON public.notifications USING btree (request_id) WHERE (kind = 'still_open'::text);

CREATE INDEX profiles_by_photo ON public.profiles USING btree (photo_id);

CREATE INDEX profiles_to_alert ON public.profiles USING btree (base_lat, base_lng, radius_km) WHERE (available AND (verification_status = 'verified'::text));

CREATE INDEX queued_mails_in_order ON public.queued_mails USING btree (rank, due_at);

CREATE INDEX requests_by_posting ON public.requests USING btree (requester_id, created_at);

CREATE INDEX requests_by_requester ON public.requests USING btree (requester_id, starts_at, id);

CREATE INDEX requests_by_substitute ON public.requests USING btree (substitute_id, starts_at, id) WHERE (substitute_id IS NOT NULL);

CREATE INDEX requests_cancelled_by_requester ON public.requests USING btree (requester_id, starts_at, id) WHERE (status = 'cancelled'::text);

CREATE INDEX requests_open_by_coarse_cell ON public.requests USING btree (coarse_cell, starts_at, lat, lng) INCLUDE (id, discipline, starts_on) WHERE (status = 'open'::text);

CREATE INDEX requests_open_by_fine_cell ON public.requests USING btree (fine_cell, starts_at, lat, lng) INCLUDE (id, discipline, starts_on) WHERE (status = 'open'::text);

CREATE INDEX requests_open_by_start ON public.requests USING btree (starts_at) WHERE (status = 'open'::text);

CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);

CREATE INDEX sign_in_attempts_by_email ON public.sign_in_attempts USING btree (email, kind, made_at);

CREATE INDEX sign_in_attempts_by_network ON public.sign_in_attempts USING btree (network, kind, made_at);

CREATE INDEX slots_by_profile ON public.availability_slots USING btree (profile_id, weekday, start_min, end_min);

CREATE INDEX streets_by_terms ON public.streets USING btree (terms, commune);

ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.alert_counts
    ADD CONSTRAINT alert_counts_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.availability_slots
    ADD CONSTRAINT availability_slots_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_file_id_files_id_fk FOREIGN KEY (file_id) REFERENCES public.files(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_reviewed_by_users_id_fk FOREIGN KEY (reviewed_by) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_certification_id_certifications_id_fk FOREIGN KEY (certification_id) REFERENCES public.certifications(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_photo_id_files_id_fk FOREIGN KEY (photo_id) REFERENCES public.files(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_requester_id_profiles_id_fk FOREIGN KEY (requester_id) REFERENCES public.profiles(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_substitute_id_profiles_id_fk FOREIGN KEY (substitute_id) REFERENCES public.profiles(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
