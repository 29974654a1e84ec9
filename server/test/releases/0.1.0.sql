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
	(1, '786d1767fef60dc1e000527d63f760f8247670482db77931bda95bdf35c4b436', 1799222054760),
	(2, '8a0fcf48666dddef1dbb8c4d7161ba13b6da3d4fe020c749aaf1d224ed2df9cc', 1799222056282);

INSERT INTO public.access_tokens VALUES
	('3pbLzlvM-ND3Etov2EZivUwukGDncgzNZDmCqKTPS4Y', '3101ab4b-c46b-4af4-a264-1aeadc7b4e81', '2027-03-01 09:15:00+00'),
	('gJH_kcCOIP2T3o9MMZZAKE7UWKPWip4zBtkAgnl1PSA', '17d97339-bdfd-4323-9049-301a3e458dd2', '2027-03-01 09:15:00+00'),
	('_sJhTA4hozijXf7YnY-ISSsdoO6LNL4uFq69U-8U59c', 'ca37472c-1c76-4284-a503-2f60269e26c9', '2027-03-01 09:15:00+00');

INSERT INTO public.alert_counts VALUES
	('f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', '2027-03-01', 3);

INSERT INTO public.availability_slots VALUES
	('a8e2a8d9-19db-4c05-961a-81dac0a55c5e', '948a7a86-b9a2-4cac-8be2-839d9679ebd1', 2, 480, 1440),
	('9b384343-387b-4215-acd0-7145c750470c', 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 2, 480, 1440);

INSERT INTO public.certifications VALUES
	('9b23fc63-a45c-418f-889d-79764833ec6e', 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'aqua', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'e5a2b527-cba1-4856-bd5f-0da4711452be', 'pending', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('b917d992-03ff-4892-ba0c-7a11ea2ff79c', 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'yoga', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'e5a2b527-cba1-4856-bd5f-0da4711452be', 'approved', NULL, 'ecc79918-00e1-4282-a7f9-7989021b881f', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00'),
	('d7931a57-fe8d-4bd8-b25f-daa11e6dfe26', 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'pilates', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'e5a2b527-cba1-4856-bd5f-0da4711452be', 'rejected', 'Not on the document', 'ecc79918-00e1-4282-a7f9-7989021b881f', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.files VALUES
	('e5a2b527-cba1-4856-bd5f-0da4711452be', 'b0e4be08-cebc-4de4-8256-7bdd3d41bddc', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a', '2027-03-01 09:00:00+00'),
	('31bd4e65-b658-4c18-8f05-a81ef0e94c6e', '876df236-a907-4fa5-ad03-7a941437e351', 'photo', 'image/jpeg', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000607ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0082008d197fffd9', '2027-03-01 09:00:00+00');

INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('e7089517-1be5-4fb4-922c-930802ee4af6', 1, 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'certification_reviewed', NULL, NULL, 'b917d992-03ff-4892-ba0c-7a11ea2ff79c', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('ce3849b0-103a-489a-ac4f-e53f2cbb38f2', 2, 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'certification_reviewed', NULL, NULL, 'd7931a57-fe8d-4bd8-b25f-daa11e6dfe26', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('797ead50-3517-449f-9dd0-789c9c4b0524', 3, 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'new_nearby', 'cf883886-a44d-45ee-b405-5b804f902cdf', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('56c38791-6134-43f6-9c0c-4ce08493670f', 4, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', 'covered', 'cf883886-a44d-45ee-b405-5b804f902cdf', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('3aa29ef4-1713-438c-a1e3-a7c2da6d27dc', 5, 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'new_nearby', '8fc01b42-6ce3-4ec2-b44e-1a44dc94773e', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('aab2d136-51df-467e-95cc-3af031c2a401', 6, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', 'covered', '8fc01b42-6ce3-4ec2-b44e-1a44dc94773e', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('6ea07c5a-db67-45a0-b241-ddd193406775', 7, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', 'withdrawn', '8fc01b42-6ce3-4ec2-b44e-1a44dc94773e', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('d2436089-c71e-4151-a76c-766b07d109cd', 8, 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'new_nearby', '8d5f4ab1-60fe-4497-b905-511ef80afed6', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.profiles VALUES
	('f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'b0e4be08-cebc-4de4-8256-7bdd3d41bddc', 'Substitute', 'Sample', '+33639980002', NULL, '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'verified', 'en', true, true, NULL, '2027-03-01 09:00:00+00'),
	('948a7a86-b9a2-4cac-8be2-839d9679ebd1', '876df236-a907-4fa5-ad03-7a941437e351', 'Requester', 'Sample', '+33639980001', '31bd4e65-b658-4c18-8f05-a81ef0e94c6e', '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'none', 'en', true, true, NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.queued_mails VALUES
	('7fa208d2-2dc5-4e17-8156-be1a7c7e6b1f', 'reviewer@example.org', 'Your Relève sign-in code', 'Your sign-in code: 513796

It lasts 10 minutes and works once. Do not share it with anyone.
If you did not ask for it, ignore this message.', 0, 0, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00');

INSERT INTO public.requests VALUES
	('cf883886-a44d-45ee-b405-5b804f902cdf', 2, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', 'f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', 'covered', 'Covered studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 17:00:00+00', '2027-03-02', '2027-03-02 18:00:00+00', 60, 3550, 'EUR', 'Code à l’entrée 🧘', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('8fc01b42-6ce3-4ec2-b44e-1a44dc94773e', 3, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', NULL, 'open', 'Reopened studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.87, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 11:00:00+00', '2027-03-02', '2027-03-02 12:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('8d5f4ab1-60fe-4497-b905-511ef80afed6', 2, '948a7a86-b9a2-4cac-8be2-839d9679ebd1', NULL, 'cancelled', 'Cancelled studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 14:00:00+00', '2027-03-02', '2027-03-02 15:00:00+00', 60, 3500, 'EUR', NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.sessions VALUES
	('3101ab4b-c46b-4af4-a264-1aeadc7b4e81', 'ecc79918-00e1-4282-a7f9-7989021b881f', 'Jiqbr6d9BqWwBcTEKOCGRWA6pkpJ2XjDkPd5BX-NiMo', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('ca37472c-1c76-4284-a503-2f60269e26c9', 'b0e4be08-cebc-4de4-8256-7bdd3d41bddc', '3Hmb0Ui2SsAYfOJHlkPp-hZITn4a0NfzM2WEe1XpROE', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('17d97339-bdfd-4323-9049-301a3e458dd2', '876df236-a907-4fa5-ad03-7a941437e351', 'uHr3PwtivgS3ubk3owl4s6u4ZDnusM4BDJkVgP4bjv8', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00');

INSERT INTO public.sign_in_attempts VALUES
	('74d1f396-e722-46f9-88de-a8d3a64d2887', 'call', NULL, '127.0.0.1', '2027-03-01 09:00:00+00'),
	('5717d78a-d034-4d38-aaf4-489f8543d030', 'code', 'reviewer@example.org', '127.0.0.1', '2027-03-01 09:00:00+00');

INSERT INTO public.sign_in_codes VALUES
	('reviewer@example.org', '127.0.0.1', 'mjUlmojX7Nh2CNQmUbBs6BTFy1xi-DS_9aLtJb9Kers', 0, 0, '2027-03-01 09:10:00+00');

INSERT INTO public.streets VALUES
	('42218', 'Saint-Étienne', '42000', 'Rue des Exemples', 'exemples rue', 45.44, 4.39, '{"12": "45.44,4.39"}');

INSERT INTO public.users VALUES
	('ecc79918-00e1-4282-a7f9-7989021b881f', 'reviewer@example.org', NULL, '2027-03-01 09:00:00+00'),
	('876df236-a907-4fa5-ad03-7a941437e351', 'requester@example.org', NULL, '2027-03-01 09:00:00+00'),
	('b0e4be08-cebc-4de4-8256-7bdd3d41bddc', 'substitute@example.org', '$argon2id$v=19$m=19456,t=2,p=1$M6IeNMwt2KP5zGdov3/E4g$i80gfAXC+m26VJL9qGCkVBDkR9CLVXH/B299jQIgoPI', '2027-03-01 09:00:00+00');

INSERT INTO public.withdrawals VALUES
	('f0acfe7c-725a-43f7-8c6c-24fa5605e7d8', '8fc01b42-6ce3-4ec2-b44e-1a44dc94773e', 3);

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

CREATE INDEX profiles_to_alert ON public.profiles USING gist (box(point((base_lng - (((radius_km)::double precision / (111)::double precision) / cos(radians(LEAST((abs(base_lat) + ((radius_km)::double precision / (111)::double precision)), (90)::double precision))))), (base_lat - ((radius_km)::double precision / (111)::double precision))), point((base_lng + (((radius_km)::double precision / (111)::double precision) / cos(radians(LEAST((abs(base_lat) + ((radius_km)::double precision / (111)::double precision)), (90)::double precision))))), (base_lat + ((radius_km)::double precision / (111)::double precision))))) WHERE (available AND (verification_status = 'verified'::text));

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
