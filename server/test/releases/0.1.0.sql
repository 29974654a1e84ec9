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
    named_profile_id uuid,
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
	(1, 'b467e6d3523036f3cfd710bc5f883ebc896269819490e6eda6928af9f9ada2b9', 1799219695681),
	(2, '8a0fcf48666dddef1dbb8c4d7161ba13b6da3d4fe020c749aaf1d224ed2df9cc', 1799219697071);

INSERT INTO public.access_tokens VALUES
	('HteLjhn_zYkVEAKwDy1mOzyIDWG-yFiwy8wPExjrYyU', '73428ad8-d18d-4e6c-8e2f-18e9ecd5dd3d', '2027-03-01 09:15:00+00'),
	('6OK3txAd8c7ikRorcdXoPR3XWvZ41fheyhU4GLkhd-I', '7387c169-1e62-4c6e-8f15-fb02e2e1015d', '2027-03-01 09:15:00+00'),
	('BDcsIqtmbwVwXPNKx37iM0BpmsbfkDVpaNcL1t1vVJs', 'b0d5bbdc-528e-47d1-9053-c8565fb0c11c', '2027-03-01 09:15:00+00');

INSERT INTO public.alert_counts VALUES
	('e4964670-ed73-4ea2-a7b5-6f96b2b065b7', '2027-03-01', 3);

INSERT INTO public.availability_slots VALUES
	('4dda0b18-fdeb-45db-a9a3-1ffcaf6734db', '60f5d400-fb58-457e-9733-52fb52f982ed', 2, 480, 1440),
	('a8ed9066-1c7d-402e-8fbc-51ff2bf1762c', 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 2, 480, 1440);

INSERT INTO public.certifications VALUES
	('399fa161-73f8-4b8e-9d02-53ef730bfbdb', 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'aqua', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '79a75721-bdd7-4b5a-b22f-af53da0b6eba', 'pending', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('c173895f-df7a-4796-b081-687f898709c7', 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'yoga', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '79a75721-bdd7-4b5a-b22f-af53da0b6eba', 'approved', NULL, 'fc69b28c-4054-42ce-9239-c20bc4ac8108', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00'),
	('c1e4445c-bece-43d3-8208-510cd954d660', 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'pilates', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '79a75721-bdd7-4b5a-b22f-af53da0b6eba', 'rejected', 'Not on the document', 'fc69b28c-4054-42ce-9239-c20bc4ac8108', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.files VALUES
	('79a75721-bdd7-4b5a-b22f-af53da0b6eba', '71bf1d6b-29cc-48a5-994e-5846b7563acc', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a', '2027-03-01 09:00:00+00'),
	('296f8a61-3e45-4aa2-99d3-d77d3cbb3674', 'fc38a349-36f6-4fa6-a921-3632ea8db4eb', 'photo', 'image/jpeg', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000006ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000607ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0082008d197fffd9', '2027-03-01 09:00:00+00');

INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('65233926-05dc-4ccc-afae-e70e1695a355', 1, 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'certification_reviewed', NULL, NULL, 'c173895f-df7a-4796-b081-687f898709c7', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('5633959b-ab14-4508-81ce-989d30942562', 2, 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'certification_reviewed', NULL, NULL, 'c1e4445c-bece-43d3-8208-510cd954d660', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('84465208-d37f-4ad9-b0f3-0b94bdeb5803', 3, 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'new_nearby', '4e42251f-644c-4c9c-a9b1-46720cf84e80', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('51ad3d83-ee7b-4c50-a7d6-57a38c595bc0', 4, '60f5d400-fb58-457e-9733-52fb52f982ed', 'covered', '4e42251f-644c-4c9c-a9b1-46720cf84e80', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('592692c8-6bdb-4b44-af01-4f375465bba3', 5, 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'new_nearby', 'aee4354f-5f67-4806-b3a4-d00ab823a7f1', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00'),
	('1527d0d2-ba7e-4282-813d-441dbbc5c63e', 6, '60f5d400-fb58-457e-9733-52fb52f982ed', 'covered', 'aee4354f-5f67-4806-b3a4-d00ab823a7f1', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('8a2c715c-d439-4435-9210-8ec077495aba', 7, '60f5d400-fb58-457e-9733-52fb52f982ed', 'withdrawn', 'aee4354f-5f67-4806-b3a4-d00ab823a7f1', NULL, NULL, '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('4d0de110-5848-4831-9bf0-92e740b7df21', 8, 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'new_nearby', '6f16e01c-5832-4151-913d-33323d2b69b4', 1, NULL, '2027-03-01 09:02:00+00', NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.profiles VALUES
	('e4964670-ed73-4ea2-a7b5-6f96b2b065b7', '71bf1d6b-29cc-48a5-994e-5846b7563acc', 'Substitute', 'Sample', '+33639980002', NULL, '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'verified', 'en', true, true, NULL, '2027-03-01 09:00:00+00'),
	('60f5d400-fb58-457e-9733-52fb52f982ed', 'fc38a349-36f6-4fa6-a921-3632ea8db4eb', 'Requester', 'Sample', '+33639980001', '296f8a61-3e45-4aa2-99d3-d77d3cbb3674', '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'none', 'en', true, true, NULL, '2027-03-01 09:00:00+00');

INSERT INTO public.queued_mails VALUES
	('53c33f77-2a7f-437e-a57f-797ad8ef69b7', 'reviewer@example.org', 'Your Relève sign-in code', 'Your sign-in code: 416238

It lasts 10 minutes and works once. Do not share it with anyone.
If you did not ask for it, ignore this message.', NULL, 0, 0, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00');

INSERT INTO public.requests VALUES
	('4e42251f-644c-4c9c-a9b1-46720cf84e80', 2, '60f5d400-fb58-457e-9733-52fb52f982ed', 'e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'covered', 'Covered studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 17:00:00+00', '2027-03-02', '2027-03-02 18:00:00+00', 60, 3550, 'EUR', 'Code à l’entrée 🧘', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00'),
	('aee4354f-5f67-4806-b3a4-d00ab823a7f1', 3, '60f5d400-fb58-457e-9733-52fb52f982ed', NULL, 'open', 'Reopened studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.87, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 11:00:00+00', '2027-03-02', '2027-03-02 12:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00'),
	('6f16e01c-5832-4151-913d-33323d2b69b4', 2, '60f5d400-fb58-457e-9733-52fb52f982ed', NULL, 'cancelled', 'Cancelled studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-02 14:00:00+00', '2027-03-02', '2027-03-02 15:00:00+00', 60, 3500, 'EUR', NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00');

INSERT INTO public.sessions VALUES
	('73428ad8-d18d-4e6c-8e2f-18e9ecd5dd3d', 'fc69b28c-4054-42ce-9239-c20bc4ac8108', 'uz1psFK8PbcYFtmBkxASVYBcNniSsa2Z-v0VNlAOQGc', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('b0d5bbdc-528e-47d1-9053-c8565fb0c11c', '71bf1d6b-29cc-48a5-994e-5846b7563acc', 'j32CDFz5dHRW_1Nje1V6kUrfk7r3dGbcZ_qbwrUEiYA', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00'),
	('7387c169-1e62-4c6e-8f15-fb02e2e1015d', 'fc38a349-36f6-4fa6-a921-3632ea8db4eb', 'uHr3PwtivgS3ubk3owl4s6u4ZDnusM4BDJkVgP4bjv8', 'code', '2027-03-01 09:00:00+00', '2027-04-30 09:00:00+00');

INSERT INTO public.sign_in_attempts VALUES
	('3e2fae38-843f-42f3-84ec-b100a95a85c9', 'call', NULL, '127.0.0.1', '2027-03-01 09:00:00+00'),
	('94002ad9-1063-4cdd-8339-4b48fb7fcc15', 'code', 'reviewer@example.org', '127.0.0.1', '2027-03-01 09:00:00+00');

INSERT INTO public.sign_in_codes VALUES
	('reviewer@example.org', '127.0.0.1', 'gz_77Q5IzOODCjnfwB4h4U69JuiOrXFvKqmk74vJ8Ic', 0, 0, '2027-03-01 09:10:00+00');

INSERT INTO public.streets VALUES
	('42218', 'Saint-Étienne', '42000', 'Rue des Exemples', 'exemples rue', 45.44, 4.39, '{"12": "45.44,4.39"}');

INSERT INTO public.users VALUES
	('fc69b28c-4054-42ce-9239-c20bc4ac8108', 'reviewer@example.org', NULL, '2027-03-01 09:00:00+00'),
	('fc38a349-36f6-4fa6-a921-3632ea8db4eb', 'requester@example.org', NULL, '2027-03-01 09:00:00+00'),
	('71bf1d6b-29cc-48a5-994e-5846b7563acc', 'substitute@example.org', '$argon2id$v=19$m=19456,t=2,p=1$QhL9WVVlccnPlgq2DvSRhg$cST4VQl350O7/5LOmwGOzMrO01ThazHca3rqT3l0O2M', '2027-03-01 09:00:00+00');

INSERT INTO public.withdrawals VALUES
	('e4964670-ed73-4ea2-a7b5-6f96b2b065b7', 'aee4354f-5f67-4806-b3a4-d00ab823a7f1', 3);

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

ALTER TABLE ONLY public.queued_mails
    ADD CONSTRAINT queued_mails_named_profile_id_profiles_id_fk FOREIGN KEY (named_profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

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
