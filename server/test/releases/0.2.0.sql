-- A database as version 0.2.0 wrote it, with sample rows in every table. It is never edited: migrations must carry it.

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

CREATE TABLE public.alert_jobs (
    id bigint NOT NULL,
    cause text NOT NULL,
    request_ids uuid[] NOT NULL,
    except_id uuid,
    slice integer DEFAULT 0 NOT NULL,
    profile_ids uuid[],
    failures integer DEFAULT 0 NOT NULL
);

ALTER TABLE public.alert_jobs ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.alert_jobs_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.availability_slots (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    profile_id uuid NOT NULL,
    weekday smallint NOT NULL,
    start_min smallint NOT NULL,
    end_min smallint NOT NULL
);

CREATE TABLE public.batches (
    id uuid NOT NULL,
    profile_id uuid NOT NULL,
    digest text NOT NULL,
    request_ids uuid[] NOT NULL
);

CREATE TABLE public.block_counts (
    profile_id uuid NOT NULL,
    day date NOT NULL,
    made smallint NOT NULL
);

CREATE TABLE public.blocks (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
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
    created_at timestamp(3) with time zone NOT NULL,
    announced boolean DEFAULT false NOT NULL,
    replaces_file_id uuid
);

CREATE TABLE public.fetched_versions (
    profile_id uuid NOT NULL,
    request_id uuid NOT NULL,
    version integer NOT NULL
);

CREATE TABLE public.files (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    owner_id uuid NOT NULL,
    purpose text NOT NULL,
    media_type text NOT NULL,
    content bytea NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE ONLY public.files ALTER COLUMN content SET STORAGE EXTERNAL;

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
    created_at timestamp(3) with time zone NOT NULL,
    facts jsonb,
    alert_round integer,
    alerted_on date,
    distance_m integer,
    class_count smallint,
    other_request_ids uuid[]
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
    created_at timestamp(3) with time zone NOT NULL,
    unsubscribe_token uuid DEFAULT gen_random_uuid() NOT NULL,
    suspended_at timestamp(3) with time zone,
    suspension_reason text,
    search_text text NOT NULL
);

CREATE TABLE public.queued_mails (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    recipient text NOT NULL,
    rank smallint NOT NULL,
    attempts smallint DEFAULT 0 NOT NULL,
    due_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    content jsonb NOT NULL,
    "position" bigint NOT NULL
);

ALTER TABLE public.queued_mails ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.queued_mails_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.recent_posts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    mailbox_digest text NOT NULL,
    posted_at timestamp(3) with time zone NOT NULL
);

CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    kind text NOT NULL,
    reporter_id uuid,
    reported_id uuid,
    request_id uuid,
    request_text jsonb,
    reason text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    closed_by uuid,
    closed_at timestamp(3) with time zone
);

ALTER TABLE public.reports ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reports_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);

CREATE TABLE public.request_revisions (
    request_id uuid NOT NULL,
    last_version integer NOT NULL,
    card jsonb NOT NULL
);

CREATE TABLE public.request_views (
    request_id uuid NOT NULL,
    profile_id uuid NOT NULL,
    alert_round integer NOT NULL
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
    title text,
    private_notes text,
    release_asked_at timestamp(3) with time zone,
    terms_version integer DEFAULT 1 NOT NULL,
    alert_round integer DEFAULT 1 NOT NULL,
    last_round_at timestamp(3) with time zone,
    batch_id uuid,
    paid_at timestamp(3) with time zone,
    removed_at timestamp(3) with time zone,
    post_digest text,
    edit_count smallint DEFAULT 0 NOT NULL,
    edits_since timestamp(3) with time zone,
    CONSTRAINT requests_status CHECK ((status = ANY (ARRAY['open'::text, 'covered'::text, 'cancelled'::text, 'expired'::text])))
);

CREATE TABLE public.review_mailing (
    id smallint DEFAULT 1 NOT NULL,
    mailed_at timestamp(3) with time zone NOT NULL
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
    expires_at timestamp(3) with time zone NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL
);

CREATE TABLE public.staff_actions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    "position" bigint NOT NULL,
    kind text NOT NULL,
    profile_id uuid,
    request_id uuid,
    discipline text,
    reason text NOT NULL,
    reviewer_id uuid,
    created_at timestamp(3) with time zone NOT NULL
);

ALTER TABLE public.staff_actions ALTER COLUMN "position" ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.staff_actions_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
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

CREATE TABLE public.suspended_mailboxes (
    mailbox_digest text NOT NULL
);

CREATE TABLE public.timetable_entries (
    profile_id uuid NOT NULL,
    id uuid NOT NULL,
    weekday smallint NOT NULL,
    start_min smallint NOT NULL,
    duration_min smallint NOT NULL,
    discipline text NOT NULL,
    venue_name text NOT NULL,
    venue_address text NOT NULL,
    city text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    "precision" text NOT NULL,
    time_zone text NOT NULL,
    pay_cents integer NOT NULL,
    title text,
    notes text,
    private_notes text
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
    version integer NOT NULL,
    times smallint DEFAULT 1 NOT NULL
);

ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);

INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '786d1767fef60dc1e000527d63f760f8247670482db77931bda95bdf35c4b436', 1799222054760),
	(2, '8a0fcf48666dddef1dbb8c4d7161ba13b6da3d4fe020c749aaf1d224ed2df9cc', 1799222056282),
	(3, '9fd96011829a72a2070dd9bd9bd24fb6281e6e734c7190b41c1183913b6f5c27', 1799270015470),
	(4, 'ddfa83ca0593a0359478543d27c3566626676271b2a0fd59c41d928ba565cb2b', 1799270308122),
	(5, 'd72e12e678f2ae69fdbae842505ee2bf010900ee6eb956711a798ef533fa6945', 1799270581745),
	(6, '200bc873e3cb6666832417424ae92970f98e2a9edc047fd4cbfcf673c15b38fe', 1799270583061),
	(7, 'e8954721343f0d18f5df5948c7ea7d28e903493b6e525e61111342ac4807fa08', 1799270752269),
	(8, 'b710079fad0e3e3dd85a7dc47f8cfc53c8ba80868cb3c606a80ec1ec8f60fc2e', 1799271119516),
	(9, 'ab23a6d4652fe84ceaa99eb2aaaa578508be79202d3a0731f67589a964851d66', 1799271216214),
	(10, 'bfaf75943bcc643d3aaecf4e4df2115da26ce7acc84c6274093e512b40cd22e6', 1799271268603),
	(11, 'e5599be4e7c8c2b404b4a9fa6262e736a446d5946658fd56af22e1854d300770', 1799271410334),
	(12, '16aa9c4c5ba2edcee8696e93dbac2bfe4286f8d343b94e4f7ad935d6b8e12417', 1799271701137),
	(13, '99e353bdc0d84a9fd23d6cd01957be4d10690d9e2829d9a53fd0a49649d7e287', 1799271898951),
	(14, 'f3551a7c29f34ae71abea42a24a6be6d8ea0b87bdc53173972d4ad7480358830', 1799271963204),
	(15, '3622a61654904188afbb2544bf99531e7493b8a9d93d6d1b4d8a118dfb40944e', 1799273349615),
	(16, '5c60f202981017c2192857fced75763dc05a835fecd73ce4b880bba45afe9e7c', 1799273865999),
	(17, '41e16e29108d7667f25c76a2a6ee2e52961b181fccc5c28e4b7371bceec232d9', 1799279761736),
	(18, '8106d73ea181568163153bab00cc2f49c876802896de6f8ed5605b2a5c425aa7', 1799280610218);

INSERT INTO public.access_tokens VALUES
	('J10FJuPyKSzINOFh05kL6VqebcKzkaZIBDAf57g2hf8', '3db771fd-a7e4-456a-9a74-6d498430b9eb', '2027-03-01 09:15:00+00'),
	('X328G0zGUqgXNj_LEobfgVqHZ3XyrSITlObiFB4p7R4', '3801f82a-6421-4b79-9f2a-ff99e076db31', '2027-03-01 09:15:00+00'),
	('M2pU84EVbnEN57Tg8sGGFEvdqez2rxUNJxlbLi6r-CI', 'f24579bd-8479-404a-bbfa-f39edd7693e2', '2027-03-01 09:15:00+00'),
	('BqQNwBMfcioe35CbulwGz5_sfTm45erBBTfg0scV4vk', 'ca3ef097-5f90-487b-b21c-1d0ab63adfe5', '2027-03-01 09:15:00+00'),
	('TVnIiOgE-FWwJCKql4r41DMd_faJpxa8iXGJliaOcjs', 'b2ce3237-8272-4775-88f9-dabae14cf0a7', '2027-03-01 09:15:00+00');

INSERT INTO public.alert_counts VALUES
	('2a5e186f-24d4-4c37-9e05-f851baaf0fcd', '2027-03-01', 3);

INSERT INTO public.alert_jobs OVERRIDING SYSTEM VALUE VALUES
	(11, 'posted', '{a9169b8c-3840-45d8-ae6b-99152f126eb1}', NULL, 0, NULL, 0);

INSERT INTO public.availability_slots VALUES
	('0fa7c662-b55a-453c-97fc-dcc67a0b98e8', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 0, 0, 1440),
	('86b556f8-8a7d-45a5-b93f-2a243a98943f', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 1, 0, 1440),
	('a829f0b6-bf35-4fe7-8899-54e1d231336c', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 2, 0, 1440),
	('961441f1-6e09-4511-9b3e-3abc2457a699', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 3, 0, 1440),
	('4622ddfc-4dc7-474c-b2d3-5dba2dfeba7b', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 4, 0, 1440),
	('53d147d1-3b4c-477a-aed4-36d4f6560440', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 5, 0, 1440),
	('bbc52d20-b29a-4795-8f05-cc440bc1bdfa', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 6, 0, 1440),
	('2f314d42-19ce-4c20-8ecc-2239c23655b9', '087ef65b-6110-4f2f-af55-4f1752ba5102', 0, 0, 1440),
	('4c632014-df1f-45b3-a4ff-a2a8f442ee5f', '087ef65b-6110-4f2f-af55-4f1752ba5102', 1, 0, 1440),
	('d00c9c57-a6ed-4bb3-b4e0-c6f309ffded8', '087ef65b-6110-4f2f-af55-4f1752ba5102', 2, 0, 1440),
	('fe5b8adb-71c1-45be-b194-1684e25bf36a', '087ef65b-6110-4f2f-af55-4f1752ba5102', 3, 0, 1440),
	('34eecafb-ca81-4032-9b42-1d31b29e4333', '087ef65b-6110-4f2f-af55-4f1752ba5102', 4, 0, 1440),
	('13d243e6-906d-4cf1-aec7-3e04c21c0c88', '087ef65b-6110-4f2f-af55-4f1752ba5102', 5, 0, 1440),
	('c914ee45-959d-4cdc-9b1e-c3b7a600df6f', '087ef65b-6110-4f2f-af55-4f1752ba5102', 6, 0, 1440),
	('208136f2-9c6d-4f20-b267-bc7aa0751ab6', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 0, 0, 1440),
	('6b4df782-a1e6-459c-81b4-150bffc6825e', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 1, 0, 1440),
	('aa03a87e-e683-40a1-853b-6c6bd7530733', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 2, 0, 1440),
	('c87aec88-4b3c-4378-adf2-2af58e1312e4', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 3, 0, 1440),
	('bc26a67b-2069-4115-ac11-3d81aaf79201', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 4, 0, 1440),
	('eb3e44bf-d789-4156-9759-ac140722c679', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 5, 0, 1440),
	('28a9b18f-81cc-4271-bad2-5bc14ac8a631', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 6, 0, 1440),
	('6c07a6ea-3099-4528-afc6-5366696eb301', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 2, 480, 1440),
	('89f01589-5cbc-4294-9953-d71a7ce149e4', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 3, 480, 1440),
	('21b567c3-4227-42e4-9c6f-f2f57cc52349', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 4, 480, 1440);

INSERT INTO public.batches VALUES
	('4fb99ef0-9c7b-4813-a0b2-562a4114556c', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'Zejb6kZQAp6wtZq2lqw9eessoeOYia2PXMG_wLX52w4', '{2714a34b-741b-4845-8165-32b74e9f44f8,0c517ad4-ecb7-4ca1-8a2a-73cdcb4d6f17}');

INSERT INTO public.block_counts VALUES
	('2a5e186f-24d4-4c37-9e05-f851baaf0fcd', '2027-03-01', 1);

INSERT INTO public.blocks VALUES
	('3696bd81-3884-4568-bd28-4d5029039dce', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', '087ef65b-6110-4f2f-af55-4f1752ba5102', '2027-03-01 09:00:00+00');

INSERT INTO public.certifications VALUES
	('29f1664b-fbd2-4375-9b57-0e384d51ca47', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'pilates', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'c3a5d622-b2b7-4a6d-88eb-846b1e5b93a1', 'rejected', 'Not on the document', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-02-26 09:00:00+00', '2027-02-26 09:00:00+00', false, NULL),
	('39408a51-c066-44c4-b8cc-a7467951c330', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'yoga', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'c3a5d622-b2b7-4a6d-88eb-846b1e5b93a1', 'approved', NULL, 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-02-26 09:00:00+00', '2027-02-26 09:00:00+00', false, NULL),
	('7f35aecc-617b-4e9f-9afa-f6bbcb691d2e', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'hiit', 'SAMPLE-1', 'Sample issuer', '2028-06-30', 'c3a5d622-b2b7-4a6d-88eb-846b1e5b93a1', 'rejected', 'Withdrawn by its issuer', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-03-01 09:00:00+00', '2027-02-26 09:00:00+00', false, NULL),
	('b8a0c648-268a-4828-a8c8-5e2b4e78e210', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'aqua', 'SAMPLE-1', 'Sample issuer', '2028-06-30', '4699419f-4cd6-4f2f-b164-aede65874d3d', 'approved', NULL, 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', false, NULL),
	('c9d92bab-6320-4015-ae8c-5c7997ac4907', '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'aqua', 'SAMPLE-2', 'Sample issuer', '2028-06-30', 'e6076d45-40b4-4a9c-b1fd-21676187e2fe', 'pending', NULL, NULL, NULL, '2027-03-01 09:00:00+00', true, '4699419f-4cd6-4f2f-b164-aede65874d3d');

INSERT INTO public.fetched_versions VALUES
	('2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'd7f96d0d-eb47-4948-b888-47c6d7f64c36', 2);

INSERT INTO public.files VALUES
	('afd74e7b-8794-4964-919e-4e76b08adcec', '98b33237-82a3-4d43-ab2c-1f651b189408', 'photo', 'image/jpeg', '\xffd8ffdb0043000503040404030504040405050506070c08070707070f0b0b090c110f1212110f111113161c1713141a1511111821181a1d1d1f1f1f13172224221e241c1e1f1effdb0043010505050706070e08080e1e1411141e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1e1effc00011080008000803012200021101031101ffc4001500010100000000000000000000000000000007ffc40014100100000000000000000000000000000000ffc4001501010100000000000000000000000000000708ffc40014110100000000000000000000000000000000ffda000c03010002110311003f0096003a596fffd9', '2027-02-26 09:00:00+00'),
	('c3a5d622-b2b7-4a6d-88eb-846b1e5b93a1', '591cc3bc-a006-47bd-ae20-de43ec6a23ab', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a', '2027-02-26 09:00:00+00'),
	('4699419f-4cd6-4f2f-b164-aede65874d3d', '98b33237-82a3-4d43-ab2c-1f651b189408', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a', '2027-03-01 09:00:00+00'),
	('e6076d45-40b4-4a9c-b1fd-21676187e2fe', '98b33237-82a3-4d43-ab2c-1f651b189408', 'document', 'application/pdf', '\x255044462d312e340a312030206f626a3c3c2f547970652f436174616c6f673e3e656e646f626a0a747261696c65723c3c2f526f6f742031203020523e3e0a2525454f460a0a', '2027-03-01 09:00:00+00');

INSERT INTO public.notifications OVERRIDING SYSTEM VALUE VALUES
	('22328b47-6416-4d19-8d06-b91cb9ba80a4', 7, '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'new_nearby', 'd7f96d0d-eb47-4948-b888-47c6d7f64c36', 1, NULL, '2027-03-01 09:00:20+00', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, 1, '2027-03-01', 0, 1, NULL),
	('64a61e2d-f030-45eb-a244-d3cd636c87e5', 8, '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'new_nearby', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 1, NULL, '2027-03-01 09:00:20+00', '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, 1, '2027-03-01', 0, 1, NULL),
	('f29c1ff7-150a-4154-bda5-e74d00cca743', 13, '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'new_nearby', '2714a34b-741b-4845-8165-32b74e9f44f8', 1, NULL, '2027-03-01 09:00:20+00', NULL, '2027-03-01 09:00:00+00', NULL, 1, '2027-03-01', 0, 2, '{0c517ad4-ecb7-4ca1-8a2a-73cdcb4d6f17}'),
	('299ac32c-a445-4bf8-acac-a0345aef3cda', 1, '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'certification_reviewed', NULL, NULL, '29f1664b-fbd2-4375-9b57-0e384d51ca47', NULL, NULL, '2027-02-26 09:00:00+00', '{"disciplines": {"approved": ["hiit", "yoga"], "rejected": ["pilates"]}, "certification": {"id": "29f1664b-fbd2-4375-9b57-0e384d51ca47", "status": "rejected", "expiresOn": "2028-06-30", "discipline": "pilates", "rejectReason": "Not on the document"}}', NULL, NULL, NULL, NULL, NULL),
	('0c39828c-b33c-41aa-b364-97b072c59164', 2, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'covered', '4333dbf0-8427-4bc1-8f18-c9f9f3ca75c0', 2, NULL, NULL, NULL, '2027-02-26 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('4a6cbf06-5bd1-49fe-9148-8a2b550e039f', 3, '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'certification_revoked', NULL, NULL, '7f35aecc-617b-4e9f-9afa-f6bbcb691d2e', NULL, NULL, '2027-03-01 09:00:00+00', '{"certification": {"id": "7f35aecc-617b-4e9f-9afa-f6bbcb691d2e", "status": "rejected", "expiresOn": "2028-06-30", "discipline": "hiit", "rejectReason": "Withdrawn by its issuer"}}', NULL, NULL, NULL, NULL, NULL),
	('c23b2baa-1ae0-4661-a892-e974d5ae7105', 4, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'certification_reviewed', NULL, NULL, 'b8a0c648-268a-4828-a8c8-5e2b4e78e210', NULL, NULL, '2027-03-01 09:00:00+00', '{"disciplines": {"approved": ["aqua"], "rejected": []}, "certification": {"id": "b8a0c648-268a-4828-a8c8-5e2b4e78e210", "status": "approved", "expiresOn": "2028-06-30", "discipline": "aqua", "rejectReason": null}}', NULL, NULL, NULL, NULL, NULL),
	('cc34af8d-88bc-45d8-a396-af26a8cca7f8', 5, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'covered', 'd48888bd-a66b-45d0-ab08-990c6ddb1f9b', 2, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('b3230c10-a497-48bb-919c-41facb957fa6', 6, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'release_asked', 'd48888bd-a66b-45d0-ab08-990c6ddb1f9b', 3, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('803fd482-09ca-44d3-a110-162a389bc532', 9, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'covered', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 2, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('8fdd8891-1d5e-48e6-b63e-2ea240fe4eeb', 10, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'withdrawn', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 3, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('6ecb7d6c-ef8d-4ff2-ba70-059af226db74', 11, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'covered', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 4, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('3f3268d4-4324-476e-b731-a12145a840d3', 12, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'withdrawn', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 5, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{}', NULL, NULL, NULL, NULL, NULL),
	('5bedad02-928f-47d5-b9a6-2d7012500973', 14, 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 'removed', '6578290b-0ff9-4cd8-9f7c-42b712e20747', 2, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{"reason": "Not a class"}', NULL, NULL, NULL, NULL, NULL),
	('aa1309fb-afda-411a-94cc-0d653e9ba32a', 15, 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', 'suspended', NULL, NULL, NULL, NULL, NULL, '2027-03-01 09:00:00+00', '{"reason": "Posts advertisements"}', NULL, NULL, NULL, NULL, NULL);

INSERT INTO public.profiles VALUES
	('31a1c7b7-c0f8-43c5-bbed-40f9c061757b', '98b33237-82a3-4d43-ab2c-1f651b189408', 'Requester', 'Sample', '+33639980001', 'afd74e7b-8794-4964-919e-4e76b08adcec', '{yoga,aqua}', 'Paris', 48.8566, 2.3522, 15, true, 'verified', 'en', true, true, NULL, '2027-02-26 09:00:00+00', '31ed80f5-625f-49c4-9542-34ef6035dec1', NULL, NULL, 'requester sample requester@example.org'),
	('2a5e186f-24d4-4c37-9e05-f851baaf0fcd', '591cc3bc-a006-47bd-ae20-de43ec6a23ab', 'Substitute', 'Sample', '+33639980002', NULL, '{yoga,hiit}', 'Paris', 48.8566, 2.3522, 15, true, 'verified', 'en', true, true, NULL, '2027-02-26 09:00:00+00', '5eecb18b-468c-46af-8f11-0a25d7025083', NULL, NULL, 'substitute sample substitute@example.org'),
	('087ef65b-6110-4f2f-af55-4f1752ba5102', '9c99279f-e0ea-4a79-8ef4-348305a71486', 'Blocked', 'Sample', '+33639980003', NULL, '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'none', 'en', true, true, NULL, '2027-02-26 09:00:00+00', 'c645c152-53f1-4fa4-9a87-cb7c00de63db', NULL, NULL, 'blocked sample blocked@example.org'),
	('b2a3b1af-2d51-467a-a949-d6b0a540a1f8', '104c3e7a-b7eb-46d1-ac83-c893e57a2ddd', 'Suspended', 'Sample', '+33639980004', NULL, '{yoga}', 'Paris', 48.8566, 2.3522, 15, true, 'none', 'en', true, true, NULL, '2027-02-26 09:00:00+00', '304aedfc-d8b3-4d44-98dc-3b97bfe6cc67', '2027-03-01 09:00:00+00', 'Posts advertisements', 'suspended sample suspended@example.org');

INSERT INTO public.queued_mails OVERRIDING SYSTEM VALUE VALUES
	('06854e0a-b8d7-4d23-a5d1-f7efcb5271c9', 'reviewer@example.org', 0, 0, '2027-03-01 09:00:00+00', '2027-03-01 09:10:00+00', '{"text": "Votre code de connexion : 268704\n\nIl est valable 10 minutes et ne sert qu’une fois. Ne le communiquez à personne.\nSi vous ne l’avez pas demandé, ignorez ce message.", "type": "text", "subject": "Votre code de connexion Relève"}', 21);

INSERT INTO public.recent_posts VALUES
	('a1db6331-db15-4f5d-ba81-4093161ef0bd', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('dd4667f1-0e3f-4882-ad5f-e802fe19f317', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('f3edd0de-898b-4b9f-8257-85b2ca5f50d8', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('8a01aca3-6b68-419b-ac83-fa0375a61f19', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('5ca69d28-670c-4024-aa50-13c48312fea8', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('a3d00e0d-b73e-43e4-922a-0d14fc578b70', 'QMbuIuMVMOgrFNXdVYBuMxgoe4cW8rAVoGQsW3FUZnA', '2027-03-01 09:00:00+00'),
	('8d010377-8f83-4a71-a2ab-a9ccef19aba3', 'jQML-k6tnCs7X5JMHGQWfgh6WwAZgt2bNfG5Fje1tXo', '2027-03-01 09:00:00+00'),
	('94c9887a-d9b3-4003-9e71-108c9c15b620', 'CHURjSENZw981MdwXBOXN5zm4JwBzOxYZyVqFyt9mPA', '2027-03-01 09:00:00+00');

INSERT INTO public.reports OVERRIDING SYSTEM VALUE VALUES
	('53fffa74-ea27-46c9-b01f-5cf67d5495a7', 1, 'request', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', '6578290b-0ff9-4cd8-9f7c-42b712e20747', NULL, 'An advertisement', '2027-03-01 09:00:00+00', NULL, NULL);

INSERT INTO public.request_revisions VALUES
	('d7f96d0d-eb47-4948-b888-47c6d7f64c36', 1, '{"id": "d7f96d0d-eb47-4948-b888-47c6d7f64c36", "city": "Paris", "title": null, "batchId": null, "version": 1, "currency": "EUR", "payCents": 4000, "startsAt": "2027-03-03T17:00:00.000Z", "timeZone": "Europe/Paris", "precision": "number", "venueName": "Edited studio", "discipline": "yoga", "durationMin": 60}');

INSERT INTO public.request_views VALUES
	('4333dbf0-8427-4bc1-8f18-c9f9f3ca75c0', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 1),
	('d48888bd-a66b-45d0-ab08-990c6ddb1f9b', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 1),
	('d7f96d0d-eb47-4948-b888-47c6d7f64c36', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 2),
	('1031d09f-e929-4921-9aa1-4bc6e4be95ce', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 2);

INSERT INTO public.requests VALUES
	('a9169b8c-3840-45d8-ae6b-99152f126eb1', 1, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', NULL, 'open', 'Unannounced studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-10 17:00:00+00', '2027-03-10', '2027-03-10 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, NULL, NULL, NULL, NULL, 0, NULL),
	('4333dbf0-8427-4bc1-8f18-c9f9f3ca75c0', 2, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'covered', 'Paid studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-02-27 17:00:00+00', '2027-02-27', '2027-02-27 18:00:00+00', 60, 3550, 'EUR', NULL, '2027-02-26 09:00:00+00', NULL, '2027-02-26 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, NULL, '2027-03-01 09:00:00+00', NULL, '3vf_7dt2Oc8OHu9eUUPENI5LGcP1qdBvvOtv8vlNpw0', 0, NULL),
	('d48888bd-a66b-45d0-ab08-990c6ddb1f9b', 3, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', 'covered', 'Covered studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-01 17:00:00+00', '2027-03-01', '2027-03-01 18:00:00+00', 60, 3500, 'EUR', 'Mats are provided', '2027-03-01 09:00:00+00', NULL, '2027-03-01 09:00:00+00', 'Yoga du soir', 'Code à l’entrée 🧘', '2027-03-01 09:00:00+00', 1, 1, NULL, NULL, NULL, NULL, 'kUTFaFEHy5yUyV4dg9zWQCyKFH5PCrlBNzB24FCnT8I', 0, NULL),
	('d7f96d0d-eb47-4948-b888-47c6d7f64c36', 2, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', NULL, 'open', 'Edited studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-03 17:00:00+00', '2027-03-03', '2027-03-03 18:00:00+00', 60, 3000, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 2, 2, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 'ljZrJznpkPc69j4nNoPivqP0Hqlcuowh_uj3oFFE_EQ', 1, '2027-03-01 09:00:00+00'),
	('1031d09f-e929-4921-9aa1-4bc6e4be95ce', 5, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', NULL, 'open', 'Reopened studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-04 17:00:00+00', '2027-03-04', '2027-03-04 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, 3, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 'Umyu7JHjiezIMx4PYZ7By7Kx9SZ2BnTSqu4D3j9wrhw', 0, NULL),
	('0c517ad4-ecb7-4ca1-8a2a-73cdcb4d6f17', 1, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', NULL, 'open', 'Batch studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-16 17:00:00+00', '2027-03-16', '2027-03-16 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '4fb99ef0-9c7b-4813-a0b2-562a4114556c', NULL, NULL, NULL, 0, NULL),
	('2714a34b-741b-4845-8165-32b74e9f44f8', 1, '31a1c7b7-c0f8-43c5-bbed-40f9c061757b', NULL, 'open', 'Batch studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-09 17:00:00+00', '2027-03-09', '2027-03-09 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, '4fb99ef0-9c7b-4813-a0b2-562a4114556c', NULL, NULL, NULL, 0, NULL),
	('eadc4aff-d8e7-465f-bce4-ee245cccee2b', 1, '087ef65b-6110-4f2f-af55-4f1752ba5102', NULL, 'open', 'Blocked studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-05 17:00:00+00', '2027-03-05', '2027-03-05 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, NULL, '2027-03-01 09:00:00+00', NULL, NULL, NULL, 1, 1, NULL, NULL, NULL, NULL, NULL, 0, NULL),
	('6578290b-0ff9-4cd8-9f7c-42b712e20747', 2, 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', NULL, 'cancelled', '—', 'Paris', 'Paris', 48.8566, 2.3522, 799929, 49862, 'number', 'Europe/Paris', 'yoga', '2027-03-06 17:00:00+00', '2027-03-06', '2027-03-06 18:00:00+00', 60, 3500, 'EUR', NULL, NULL, '2027-03-01 09:00:00+00', '2027-03-01 09:00:00+00', NULL, NULL, NULL, 2, 1, NULL, NULL, NULL, '2027-03-01 09:00:00+00', 'fhfQhCs0vFq7n_OXnYXT8t2AUEeQIhgPqS6CBnCTj9Q', 0, NULL);

INSERT INTO public.review_mailing VALUES
	(1, '2027-03-01 09:00:00+00');

INSERT INTO public.sessions VALUES
	('3801f82a-6421-4b79-9f2a-ff99e076db31', '591cc3bc-a006-47bd-ae20-de43ec6a23ab', 'rTQlFDY1naQPKwqfs1oQFxruUb_wWHIii_0nOdwlm5k', 'code', '2027-02-26 09:00:00+00', '2027-04-30 09:00:00+00'),
	('f24579bd-8479-404a-bbfa-f39edd7693e2', '9c99279f-e0ea-4a79-8ef4-348305a71486', '8hpEa0n6AQLqAolB4kL7X9lcTAiMRt6VpoJ7PQAGxgI', 'code', '2027-02-26 09:00:00+00', '2027-04-30 09:00:00+00'),
	('ca3ef097-5f90-487b-b21c-1d0ab63adfe5', '104c3e7a-b7eb-46d1-ac83-c893e57a2ddd', 'Q1xfJ5CqmROXJZH7BgVIEZHLYQZDPBuXIdCSHMepgOA', 'code', '2027-02-26 09:00:00+00', '2027-04-30 09:00:00+00'),
	('b2ce3237-8272-4775-88f9-dabae14cf0a7', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', 'Ejnj-iNbwXEoZH3TRKh0yLKE_uLyoha4KfCHrCS_Cu8', 'code', '2027-02-26 09:00:00+00', '2027-04-30 09:00:00+00'),
	('3db771fd-a7e4-456a-9a74-6d498430b9eb', '98b33237-82a3-4d43-ab2c-1f651b189408', 'uHr3PwtivgS3ubk3owl4s6u4ZDnusM4BDJkVgP4bjv8', 'code', '2027-02-26 09:00:00+00', '2027-04-30 09:00:00+00');

INSERT INTO public.sign_in_attempts VALUES
	('bec6475c-ad3d-4033-a501-783c22ad2fd2', 'call', NULL, '192.0.2.1', '2027-03-01 09:00:00+00'),
	('f57f2e6b-c458-4b8d-9a63-a689e627224f', 'code', 'reviewer@example.org', '192.0.2.1', '2027-03-01 09:00:00+00'),
	('59c4d808-320c-4d6d-98e2-f4e02c20558d', 'mailbox', 'reviewer@example.org', '192.0.2.1', '2027-03-01 09:00:00+00');

INSERT INTO public.sign_in_codes VALUES
	('reviewer@example.org', '192.0.2.1', 'N9gGUNp8Fqxj-4JXVU3zmaj7sSBAQPNDEdfj56LGfVU', 0, 0, '2027-03-01 09:10:00+00', '0e0a5272-85cc-416e-aace-e49fbad6ee56');

INSERT INTO public.staff_actions OVERRIDING SYSTEM VALUE VALUES
	('01d0c27d-64a3-47c9-ab38-c3b8ecaf9974', 1, 'revoke', '2a5e186f-24d4-4c37-9e05-f851baaf0fcd', NULL, 'hiit', 'Withdrawn by its issuer', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-03-01 09:00:00+00'),
	('d4a1a2e6-00b9-4091-92c9-c392cedc9e6e', 2, 'remove', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', '6578290b-0ff9-4cd8-9f7c-42b712e20747', 'yoga', 'Not a class', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-03-01 09:00:00+00'),
	('37c5eb78-8265-4b53-9a72-40c29519473d', 3, 'suspend', 'b2a3b1af-2d51-467a-a949-d6b0a540a1f8', NULL, NULL, 'Posts advertisements', 'd3325ec9-0e38-40b8-80d8-698811b8e8b4', '2027-03-01 09:00:00+00');

INSERT INTO public.streets VALUES
	('42218', 'Saint-Étienne', '42000', 'Rue des Exemples', 'exemples rue', 45.44, 4.39, '{"12": "45.44,4.39"}');

INSERT INTO public.suspended_mailboxes VALUES
	('CHURjSENZw981MdwXBOXN5zm4JwBzOxYZyVqFyt9mPA');

INSERT INTO public.timetable_entries VALUES
	('31a1c7b7-c0f8-43c5-bbed-40f9c061757b', 'ce215aa4-d21e-4fc5-bd37-17e3c5145c00', 2, 1080, 60, 'yoga', 'Sample studio', '1 rue de Rivoli, 75004 Paris', 'Paris', 48.8566, 2.3522, 'number', 'Europe/Paris', 3500, 'Yoga du soir', NULL, 'Code à l’entrée 🧘');

INSERT INTO public.users VALUES
	('98b33237-82a3-4d43-ab2c-1f651b189408', 'requester@example.org', '$argon2id$v=19$m=19456,t=2,p=1$kWNv2pIlR3u7nhtNUjyGKQ$pCk9tPgpdby0YcY1DirJMoRi5FWb+pOiPlhNFWFuoF8', '2027-02-26 09:00:00+00'),
	('591cc3bc-a006-47bd-ae20-de43ec6a23ab', 'substitute@example.org', '$argon2id$v=19$m=19456,t=2,p=1$rnYi2K1uq7CD0VPRjw64UQ$Yz4wK0JSf5dO3j+eEHvQ3qhwyWw5q7p0lj8mYVSZyFY', '2027-02-26 09:00:00+00'),
	('9c99279f-e0ea-4a79-8ef4-348305a71486', 'blocked@example.org', '$argon2id$v=19$m=19456,t=2,p=1$68p825kMl63KgVZE7/GG4w$2yFSb8w1EWe+s2/KtYkg2ywe3SxTpr6WwuV+6Tytk2c', '2027-02-26 09:00:00+00'),
	('104c3e7a-b7eb-46d1-ac83-c893e57a2ddd', 'suspended@example.org', '$argon2id$v=19$m=19456,t=2,p=1$Y36bX3OVvmAl1gYCXBQllg$eEIwZx1w1x4G2Y8ITyVkeXVxbZSybe50se/jQ6fuf0E', '2027-02-26 09:00:00+00'),
	('d3325ec9-0e38-40b8-80d8-698811b8e8b4', 'reviewer@example.org', NULL, '2027-02-26 09:00:00+00');

INSERT INTO public.withdrawals VALUES
	('2a5e186f-24d4-4c37-9e05-f851baaf0fcd', '1031d09f-e929-4921-9aa1-4bc6e4be95ce', 5, 2);

SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 18, true);

SELECT pg_catalog.setval('public.alert_jobs_id_seq', 11, true);

SELECT pg_catalog.setval('public.notifications_position_seq', 15, true);

SELECT pg_catalog.setval('public.queued_mails_position_seq', 21, true);

SELECT pg_catalog.setval('public.reports_position_seq', 1, true);

SELECT pg_catalog.setval('public.staff_actions_position_seq', 3, true);

ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_pkey PRIMARY KEY (token_hash);

ALTER TABLE ONLY public.alert_counts
    ADD CONSTRAINT alert_counts_profile_id_day_pk PRIMARY KEY (profile_id, day);

ALTER TABLE ONLY public.alert_jobs
    ADD CONSTRAINT alert_jobs_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.availability_slots
    ADD CONSTRAINT availability_slots_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.batches
    ADD CONSTRAINT batches_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.block_counts
    ADD CONSTRAINT block_counts_pkey PRIMARY KEY (profile_id);

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.fetched_versions
    ADD CONSTRAINT fetched_versions_profile_id_request_id_pk PRIMARY KEY (profile_id, request_id);

ALTER TABLE ONLY public.files
    ADD CONSTRAINT files_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT one_cover_at_a_time EXCLUDE USING gist (substitute_id WITH =, tstzrange(starts_at, ends_at) WITH &&) WHERE ((status = 'covered'::text));

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_by_unsubscribe_token UNIQUE (unsubscribe_token);

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT "profiles_userId_unique" UNIQUE (user_id);

ALTER TABLE ONLY public.queued_mails
    ADD CONSTRAINT queued_mails_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.recent_posts
    ADD CONSTRAINT recent_posts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.request_revisions
    ADD CONSTRAINT request_revisions_request_id_last_version_pk PRIMARY KEY (request_id, last_version);

ALTER TABLE ONLY public.request_views
    ADD CONSTRAINT request_views_request_id_profile_id_pk PRIMARY KEY (request_id, profile_id);

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.review_mailing
    ADD CONSTRAINT review_mailing_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT "sessions_refreshTokenHash_unique" UNIQUE (refresh_token_hash);

ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.streets
    ADD CONSTRAINT streets_commune_name_city_postcode_pk PRIMARY KEY (commune, name, city, postcode);

ALTER TABLE ONLY public.suspended_mailboxes
    ADD CONSTRAINT suspended_mailboxes_pkey PRIMARY KEY (mailbox_digest);

ALTER TABLE ONLY public.timetable_entries
    ADD CONSTRAINT timetable_entries_profile_id_id_pk PRIMARY KEY (profile_id, id);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_unique UNIQUE (email);

ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_profile_id_request_id_pk PRIMARY KEY (profile_id, request_id);

CREATE INDEX access_tokens_by_session ON public.access_tokens USING btree (session_id);

CREATE INDEX alert_jobs_in_order ON public.alert_jobs USING btree (failures, slice, id);

CREATE INDEX batches_by_profile ON public.batches USING btree (profile_id);

CREATE INDEX blocks_by_blocked ON public.blocks USING btree (blocked_id, blocker_id);

CREATE UNIQUE INDEX blocks_by_blocker ON public.blocks USING btree (blocker_id, blocked_id);

CREATE INDEX certifications_by_approval ON public.certifications USING btree (reviewed_at) WHERE (status = 'approved'::text);

CREATE INDEX certifications_by_expiry ON public.certifications USING btree (expires_on) WHERE (status = 'approved'::text);

CREATE INDEX certifications_by_file ON public.certifications USING btree (file_id);

CREATE INDEX certifications_by_profile ON public.certifications USING btree (profile_id, discipline, status, expires_on);

CREATE INDEX certifications_by_reviewer ON public.certifications USING btree (reviewed_by);

CREATE INDEX certifications_pending ON public.certifications USING btree (created_at, id) WHERE (status = 'pending'::text);

CREATE INDEX files_by_owner ON public.files USING btree (owner_id);

CREATE INDEX notifications_by_age ON public.notifications USING btree (created_at) WHERE (kind <> 'new_nearby'::text);

CREATE INDEX notifications_by_profile ON public.notifications USING btree (profile_id, "position");

CREATE INDEX notifications_by_request ON public.notifications USING btree (request_id, request_version);

CREATE INDEX notifications_to_mail ON public.notifications USING btree (mail_due_at) WHERE (mail_due_at IS NOT NULL);

CREATE INDEX notifications_unread ON public.notifications USING btree (profile_id) WHERE (read_at IS NULL);

CREATE UNIQUE INDEX one_alert_a_day ON public.notifications USING btree (request_id, profile_id, alerted_on) WHERE (kind = 'new_nearby'::text);

CREATE UNIQUE INDEX one_notice_per_certification ON public.notifications USING btree (certification_id, kind) WHERE (certification_id IS NOT NULL);

CREATE UNIQUE INDEX one_open_name_change ON public.reports USING btree (reported_id) WHERE ((kind = 'name_change'::text) AND (closed_at IS NULL));

CREATE UNIQUE INDEX one_reminder_per_version ON public.notifications USING btree (request_id, request_version) WHERE (kind = ANY (ARRAY['still_open'::text, 'cover_reminder'::text]));

CREATE INDEX profiles_by_age ON public.profiles USING btree (created_at, id);

CREATE INDEX profiles_by_photo ON public.profiles USING btree (photo_id);

CREATE INDEX profiles_to_alert ON public.profiles USING gist (box(point((base_lng - (((radius_km)::double precision / (111)::double precision) / cos(radians(LEAST((abs(base_lat) + ((radius_km)::double precision / (111)::double precision)), (90)::double precision))))), (base_lat - ((radius_km)::double precision / (111)::double precision))), point((base_lng + (((radius_km)::double precision / (111)::double precision) / cos(radians(LEAST((abs(base_lat) + ((radius_km)::double precision / (111)::double precision)), (90)::double precision))))), (base_lat + ((radius_km)::double precision / (111)::double precision))))) WHERE (available AND (verification_status = 'verified'::text));

CREATE INDEX queued_mails_in_order ON public.queued_mails USING btree (rank, due_at, "position");

CREATE INDEX recent_posts_by_mailbox ON public.recent_posts USING btree (mailbox_digest, posted_at);

CREATE INDEX reports_by_reported ON public.reports USING btree (reported_id);

CREATE INDEX reports_by_reporter ON public.reports USING btree (reporter_id, created_at);

CREATE INDEX reports_by_request ON public.reports USING btree (request_id);

CREATE INDEX reports_open ON public.reports USING btree ("position") WHERE (closed_at IS NULL);

CREATE INDEX request_views_by_profile ON public.request_views USING btree (profile_id);

CREATE INDEX requests_by_age ON public.requests USING btree (created_at, id);

CREATE INDEX requests_by_batch ON public.requests USING btree (batch_id) WHERE (batch_id IS NOT NULL);

CREATE INDEX requests_by_requester ON public.requests USING btree (requester_id, starts_at, id);

CREATE INDEX requests_by_substitute ON public.requests USING btree (substitute_id, starts_at, id) WHERE (substitute_id IS NOT NULL);

CREATE INDEX requests_cancelled_by_requester ON public.requests USING btree (requester_id, starts_at, id) WHERE (status = 'cancelled'::text);

CREATE INDEX requests_covered_by_start ON public.requests USING btree (starts_at) WHERE (status = 'covered'::text);

CREATE INDEX requests_open_by_coarse_cell ON public.requests USING btree (coarse_cell, starts_at, lat, lng, pay_cents) INCLUDE (starts_on, ends_at, id, requester_id, discipline) WHERE (status = 'open'::text);

CREATE INDEX requests_open_by_fine_cell ON public.requests USING btree (fine_cell, starts_at, lat, lng, pay_cents) INCLUDE (starts_on, ends_at, id, requester_id, discipline) WHERE (status = 'open'::text);

CREATE INDEX requests_open_by_start ON public.requests USING btree (starts_at) WHERE (status = 'open'::text);

CREATE INDEX requests_unpaid_by_substitute ON public.requests USING btree (substitute_id, starts_at, id) WHERE ((substitute_id IS NOT NULL) AND (paid_at IS NULL));

CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);

CREATE INDEX sign_in_attempts_by_email ON public.sign_in_attempts USING btree (email, kind, made_at);

CREATE INDEX sign_in_attempts_by_network ON public.sign_in_attempts USING btree (network, kind, made_at);

CREATE INDEX sign_in_codes_by_email ON public.sign_in_codes USING btree (email);

CREATE INDEX slots_by_profile ON public.availability_slots USING btree (profile_id, weekday, start_min, end_min);

CREATE INDEX staff_actions_by_profile ON public.staff_actions USING btree (profile_id, "position");

CREATE INDEX streets_by_terms ON public.streets USING btree (terms, commune);

CREATE INDEX users_by_undotted_email ON public.users USING btree (replace(email, '.'::text, ''::text) text_pattern_ops);

ALTER TABLE ONLY public.access_tokens
    ADD CONSTRAINT access_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.alert_counts
    ADD CONSTRAINT alert_counts_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.alert_jobs
    ADD CONSTRAINT alert_jobs_except_id_profiles_id_fk FOREIGN KEY (except_id) REFERENCES public.profiles(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.availability_slots
    ADD CONSTRAINT availability_slots_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.batches
    ADD CONSTRAINT batches_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.block_counts
    ADD CONSTRAINT block_counts_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_profiles_id_fk FOREIGN KEY (blocked_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_profiles_id_fk FOREIGN KEY (blocker_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_file_id_files_id_fk FOREIGN KEY (file_id) REFERENCES public.files(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.certifications
    ADD CONSTRAINT certifications_reviewed_by_users_id_fk FOREIGN KEY (reviewed_by) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.fetched_versions
    ADD CONSTRAINT fetched_versions_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.fetched_versions
    ADD CONSTRAINT fetched_versions_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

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

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_closed_by_users_id_fk FOREIGN KEY (closed_by) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reported_id_profiles_id_fk FOREIGN KEY (reported_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_profiles_id_fk FOREIGN KEY (reporter_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.request_revisions
    ADD CONSTRAINT request_revisions_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.request_views
    ADD CONSTRAINT request_views_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.request_views
    ADD CONSTRAINT request_views_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_requester_id_profiles_id_fk FOREIGN KEY (requester_id) REFERENCES public.profiles(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_substitute_id_profiles_id_fk FOREIGN KEY (substitute_id) REFERENCES public.profiles(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.staff_actions
    ADD CONSTRAINT staff_actions_reviewer_id_users_id_fk FOREIGN KEY (reviewer_id) REFERENCES public.users(id) ON DELETE SET NULL;

ALTER TABLE ONLY public.timetable_entries
    ADD CONSTRAINT timetable_entries_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_profile_id_profiles_id_fk FOREIGN KEY (profile_id) REFERENCES public.profiles(id) ON DELETE CASCADE;

ALTER TABLE ONLY public.withdrawals
    ADD CONSTRAINT withdrawals_request_id_requests_id_fk FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE CASCADE;
