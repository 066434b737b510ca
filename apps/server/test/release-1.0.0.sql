-- The public schema of release 1.0.0, from pg_dump, with invented rows and only the localities that they refer to.
-- migrate-database.test.ts applies every later migration to it. Never edit or regenerate this file.

CREATE TABLE public.application_events (
    id bigint NOT NULL,
    application_id uuid NOT NULL,
    from_status text,
    to_status text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.application_events ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.application_events_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.application_reminders (
    company_id uuid NOT NULL,
    reminded_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.applications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    offer_id uuid NOT NULL,
    company_id uuid NOT NULL,
    tradesperson_id uuid NOT NULL,
    cover_note text,
    company_note text,
    status text NOT NULL,
    rejection_reason text,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    opened_at timestamp(3) with time zone,
    responded_at timestamp(3) with time zone,
    CONSTRAINT applications_check CHECK (((rejection_reason IS NULL) OR (status = 'rejected'::text))),
    CONSTRAINT applications_status_check CHECK ((status = ANY (ARRAY['submitted'::text, 'shortlisted'::text, 'accepted'::text, 'rejected'::text, 'withdrawn'::text])))
);
CREATE TABLE public.attached_cvs (
    application_id uuid NOT NULL,
    file_key text NOT NULL,
    locale text NOT NULL,
    generated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    blocked_name text,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocker_id <> blocked_id))
);
CREATE TABLE public.candidate_listings (
    id uuid NOT NULL,
    listed_at timestamp(3) with time zone NOT NULL,
    latitude double precision,
    longitude double precision,
    is_visible boolean NOT NULL,
    search_vector tsvector NOT NULL
)
WITH (fillfactor='90');
ALTER TABLE ONLY public.candidate_listings ALTER COLUMN search_vector SET STATISTICS 0;
CREATE TABLE public.company_profiles (
    user_id uuid NOT NULL,
    name text NOT NULL,
    tax_id text,
    description text NOT NULL,
    region text NOT NULL,
    city text NOT NULL,
    locality_id integer,
    logo_key text,
    contact_email text NOT NULL,
    contact_phone text,
    verified_at timestamp(3) with time zone
);
CREATE TABLE public.cv_files (
    user_id uuid NOT NULL,
    file_key text NOT NULL,
    locale text NOT NULL,
    content_hash text NOT NULL,
    requires_application boolean DEFAULT false NOT NULL,
    generated_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.documents (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    valid_until date,
    requires_application boolean NOT NULL,
    file_key text NOT NULL,
    thumbnail_key text,
    mime_type text NOT NULL,
    size_bytes integer NOT NULL,
    uploaded_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT documents_kind_check CHECK ((kind = ANY (ARRAY['certificate'::text, 'licence'::text, 'diploma'::text, 'other'::text])))
);
CREATE TABLE public.education_entries (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    school text NOT NULL,
    qualification text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT education_entries_check CHECK ((end_date >= start_date))
);
CREATE TABLE public.experience_entries (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    role text NOT NULL,
    employer text NOT NULL,
    trade text,
    description text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT experience_entries_check CHECK ((end_date >= start_date))
);
CREATE TABLE public.expiry_reminders (
    user_id uuid NOT NULL,
    data jsonb NOT NULL,
    valid_until date NOT NULL,
    notice_day_count integer NOT NULL
);
CREATE VIEW public.file_references AS
 SELECT documents.file_key
   FROM public.documents
UNION ALL
 SELECT documents.thumbnail_key AS file_key
   FROM public.documents
UNION ALL
 SELECT cv_files.file_key
   FROM public.cv_files
UNION ALL
 SELECT attached_cvs.file_key
   FROM public.attached_cvs
UNION ALL
 SELECT company_profiles.logo_key AS file_key
   FROM public.company_profiles;
CREATE TABLE public.invitations (
    id uuid NOT NULL,
    offer_id uuid NOT NULL,
    company_id uuid NOT NULL,
    candidate_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    declined_at timestamp(3) with time zone
);
CREATE TABLE public.job_alert_matches (
    offer_id uuid NOT NULL,
    job_alert_ids uuid[] NOT NULL
);
CREATE TABLE public.job_alerts (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    active boolean NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    filters jsonb NOT NULL,
    filters_hash text NOT NULL,
    search_query tsquery NOT NULL,
    locality_id integer,
    radius_km double precision,
    min_hourly_pay integer,
    trades text[] NOT NULL,
    regions text[] NOT NULL,
    CONSTRAINT job_alerts_check CHECK (((locality_id IS NULL) = (radius_km IS NULL)))
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.localities (
    id integer NOT NULL,
    name text NOT NULL,
    region text NOT NULL,
    latitude double precision NOT NULL,
    longitude double precision NOT NULL,
    population integer NOT NULL,
    nearby_town text
);
CREATE TABLE public.locality_keys (
    key text NOT NULL COLLATE pg_catalog."C",
    locality_id integer NOT NULL,
    is_name boolean NOT NULL,
    population integer NOT NULL
);
CREATE TABLE public.messages (
    id uuid NOT NULL,
    application_id uuid NOT NULL,
    sender_id uuid NOT NULL,
    text text,
    template text,
    parameters jsonb,
    created_at timestamp(3) with time zone NOT NULL,
    read_at timestamp(3) with time zone,
    CONSTRAINT messages_check CHECK (((text IS NULL) <> (template IS NULL))),
    CONSTRAINT messages_check1 CHECK (((template IS NULL) = (parameters IS NULL)))
);
CREATE TABLE public.moderation_actions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    type text NOT NULL,
    operator_email text NOT NULL,
    user_id uuid NOT NULL,
    offer_id uuid,
    reason text NOT NULL,
    violation jsonb,
    verification_method text,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT moderation_actions_check CHECK (((type = ANY (ARRAY['remove_offer'::text, 'suspend_account'::text])) = (violation IS NOT NULL))),
    CONSTRAINT moderation_actions_check1 CHECK (((type = 'approve_verification'::text) = (verification_method IS NOT NULL))),
    CONSTRAINT moderation_actions_type_check CHECK ((type = ANY (ARRAY['remove_offer'::text, 'suspend_account'::text, 'restore_account'::text, 'dismiss_report'::text, 'approve_verification'::text, 'reject_verification'::text]))),
    CONSTRAINT moderation_actions_verification_method_check CHECK ((verification_method = ANY (ARRAY['phone'::text, 'email'::text, 'letter'::text])))
);
CREATE TABLE public.notification_settings (
    user_id uuid NOT NULL,
    disabled_types text[] DEFAULT '{}'::text[] NOT NULL,
    email_digest_enabled boolean DEFAULT true NOT NULL,
    last_digest_at timestamp(3) with time zone
);
CREATE TABLE public.notifications (
    user_id uuid NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    type text GENERATED ALWAYS AS ((data ->> 'type'::text)) STORED NOT NULL,
    data jsonb NOT NULL,
    application_status text,
    valid_until date,
    read_at timestamp(3) with time zone,
    is_email_pending boolean NOT NULL
);
CREATE TABLE public.offer_listings (
    id uuid NOT NULL,
    listed_at timestamp(3) with time zone NOT NULL,
    latitude double precision,
    longitude double precision,
    max_hourly_pay integer,
    search_vector tsvector NOT NULL
)
WITH (fillfactor='90');
ALTER TABLE ONLY public.offer_listings ALTER COLUMN search_vector SET STATISTICS 0;
ALTER TABLE ONLY public.offer_listings ALTER COLUMN search_vector SET STORAGE EXTERNAL;
CREATE TABLE public.offers (
    id uuid NOT NULL,
    company_id uuid NOT NULL,
    title text NOT NULL,
    trade text NOT NULL,
    type text NOT NULL,
    description text NOT NULL,
    requirements text NOT NULL,
    region text NOT NULL,
    city text NOT NULL,
    locality_id integer,
    pay jsonb,
    pay_text text,
    work_conditions jsonb NOT NULL,
    accommodation text GENERATED ALWAYS AS ((work_conditions ->> 'accommodation'::text)) STORED,
    required_qualifications text[] NOT NULL,
    required_languages jsonb NOT NULL,
    start_date date,
    status text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    published_at timestamp(3) with time zone NOT NULL,
    closed_at timestamp(3) with time zone,
    expires_at timestamp(3) with time zone NOT NULL,
    expiry_reminded_at timestamp(3) with time zone,
    removed_at timestamp(3) with time zone,
    CONSTRAINT offers_check CHECK (((status = 'closed'::text) = (closed_at IS NOT NULL))),
    CONSTRAINT offers_check1 CHECK (((removed_at IS NULL) OR (status = 'closed'::text))),
    CONSTRAINT offers_status_check CHECK ((status = ANY (ARRAY['open'::text, 'closed'::text]))),
    CONSTRAINT offers_type_check CHECK ((type = ANY (ARRAY['job'::text, 'contract'::text])))
);
CREATE TABLE public.operator_sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.profile_views (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    tradesperson_id uuid NOT NULL,
    resource text NOT NULL,
    document_id uuid,
    is_from_search boolean NOT NULL,
    view_date date NOT NULL,
    viewed_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT profile_views_check CHECK (((document_id IS NOT NULL) = (resource = 'document'::text))),
    CONSTRAINT profile_views_resource_check CHECK ((resource = ANY (ARRAY['profile'::text, 'cv'::text, 'document'::text])))
);
CREATE TABLE public.push_batches (
    id bigint NOT NULL,
    deliveries json NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL
);
ALTER TABLE ONLY public.push_batches ALTER COLUMN deliveries SET STORAGE EXTERNAL;
ALTER TABLE public.push_batches ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.push_batches_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.push_tickets (
    id bigint NOT NULL,
    receipt_id text NOT NULL,
    delivery jsonb NOT NULL,
    attempt_count integer NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
ALTER TABLE public.push_tickets ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.push_tickets_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.push_tokens (
    id bigint NOT NULL,
    token text NOT NULL,
    platform text NOT NULL,
    user_id uuid NOT NULL,
    session_id uuid NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT push_tokens_platform_check CHECK ((platform = ANY (ARRAY['ios'::text, 'android'::text])))
);
ALTER TABLE public.push_tokens ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.push_tokens_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.qualifications (
    user_id uuid NOT NULL,
    code text NOT NULL,
    valid_until date,
    scope_text text,
    document_id uuid
);
CREATE TABLE public.rate_limit_counters (
    name text NOT NULL,
    subject text NOT NULL,
    used_count integer NOT NULL,
    window_ends_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    target_type text NOT NULL,
    target_id uuid NOT NULL,
    target_user_id uuid NOT NULL,
    target_text text,
    reason text NOT NULL,
    details text,
    good_faith_confirmed boolean NOT NULL,
    reporter_id uuid,
    reporter_name text,
    reporter_email text,
    locale text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    action_id uuid,
    CONSTRAINT reports_target_type_check CHECK ((target_type = ANY (ARRAY['offer'::text, 'company'::text, 'candidate'::text, 'message'::text])))
);
CREATE TABLE public.saved_candidates (
    company_id uuid NOT NULL,
    tradesperson_id uuid NOT NULL,
    saved_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.saved_offers (
    user_id uuid NOT NULL,
    offer_id uuid NOT NULL,
    saved_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_challenges (
    id uuid NOT NULL,
    email text NOT NULL,
    client_address text NOT NULL,
    locale text NOT NULL,
    code_hash bytea NOT NULL,
    code_length integer NOT NULL,
    failed_attempt_count integer DEFAULT 0 NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    used_at timestamp(3) with time zone
);
CREATE TABLE public.tradesperson_profiles (
    user_id uuid NOT NULL,
    display_name text,
    headline text DEFAULT ''::text NOT NULL,
    trades text[] DEFAULT '{}'::text[] NOT NULL,
    skills text[] DEFAULT '{}'::text[] NOT NULL,
    region text,
    city text,
    locality_id integer,
    availability text,
    available_from date,
    phone text,
    languages jsonb DEFAULT '[]'::jsonb NOT NULL,
    work_countries text[] DEFAULT '{}'::text[] NOT NULL,
    visible_in_search boolean DEFAULT false NOT NULL,
    verified_companies_only boolean DEFAULT false NOT NULL,
    is_complete boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT tradesperson_profiles_availability_check CHECK ((availability = ANY (ARRAY['available_now'::text, 'available_from'::text, 'not_available'::text]))),
    CONSTRAINT tradesperson_profiles_check CHECK (((NOT (availability IS DISTINCT FROM 'available_from'::text)) = (available_from IS NOT NULL)))
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    role text,
    locale text NOT NULL,
    analytics_consent boolean DEFAULT false NOT NULL,
    disclaimer_accepted_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    suspended_at timestamp(3) with time zone,
    deleted_at timestamp(3) with time zone,
    CONSTRAINT users_check CHECK (((email IS NULL) = (deleted_at IS NOT NULL))),
    CONSTRAINT users_locale_check CHECK ((locale = ANY (ARRAY['pl'::text, 'de'::text, 'en'::text]))),
    CONSTRAINT users_role_check CHECK ((role = ANY (ARRAY['tradesperson'::text, 'company'::text])))
);
CREATE TABLE public.verification_requests (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    register_number text,
    rejection_reason text,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.worker_heartbeats (
    pool_id text NOT NULL,
    recorded_at timestamp(3) with time zone NOT NULL
);
INSERT INTO public.application_events OVERRIDING SYSTEM VALUE VALUES
	(1, '35f3a7c4-3775-4ecb-8110-9635cf27110d', NULL, 'submitted', '2027-01-08 09:34:42.759+00'),
	(2, '35f3a7c4-3775-4ecb-8110-9635cf27110d', 'submitted', 'shortlisted', '2027-01-08 09:34:43.006+00');
INSERT INTO public.application_reminders VALUES
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '2027-01-08 09:34:44.17+00');
INSERT INTO public.applications VALUES
	('35f3a7c4-3775-4ecb-8110-9635cf27110d', 'ca2734f9-e19c-4774-b6b0-c6184a917703', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker', 'companymarker', 'shortlisted', NULL, '2027-01-08 09:34:42.759+00', '2027-01-08 09:34:43.006+00', NULL, '2027-01-08 09:34:43.006+00');
INSERT INTO public.attached_cvs VALUES
	('35f3a7c4-3775-4ecb-8110-9635cf27110d', 'e332e552-e64e-40fb-8a67-12f6a3bd04e1', 'pl', '2027-01-08 09:34:41.368+00');
INSERT INTO public.blocks VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '54434329-8664-4280-b6aa-a7da1abdbba0', NULL, '2027-01-08 09:34:43.994+00'),
	('54434329-8664-4280-b6aa-a7da1abdbba0', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker', '2027-01-08 09:34:43.994+00'),
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '28ccdf56-6b52-4143-9ae4-e374b7b62e10', NULL, '2027-01-08 09:34:44.145+00'),
	('28ccdf56-6b52-4143-9ae4-e374b7b62e10', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker', '2027-01-08 09:34:44.145+00');
INSERT INTO public.candidate_listings VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:40.423+00', 54.51889, 18.53188, true, '''#'' ''#availability=available_now'' ''#cell=100:11:60'' ''#cell=12.5:91:484'' ''#cell=200:5:30'' ''#cell=25:45:242'' ''#cell=50:22:121'' ''#city=gdynia'' ''#period=12:41652'' ''#period=2400:208'' ''#period=480:1041'' ''#period=96:5206'' ''#qualification=iso_9606_1_141'' ''#region=PL-22'' ''#trade=welder'' ''#tradeCell=welder:100:11:60'' ''#tradeCell=welder:12.5:91:484'' ''#tradeCell=welder:200:5:30'' ''#tradeCell=welder:25:45:242'' ''#tradeCell=welder:50:22:121'''),
	('28ccdf56-6b52-4143-9ae4-e374b7b62e10', '2027-01-08 09:34:44.107+00', 54.51889, 18.53188, false, '''#'' ''#availability=available_now'' ''#cell=100:11:60'' ''#cell=12.5:91:484'' ''#cell=200:5:30'' ''#cell=25:45:242'' ''#cell=50:22:121'' ''#city=gdynia'' ''#period=12:41652'' ''#period=2400:208'' ''#period=480:1041'' ''#period=96:5206'' ''#region=PL-22'' ''#trade=welder'' ''#tradeCell=welder:100:11:60'' ''#tradeCell=welder:12.5:91:484'' ''#tradeCell=welder:200:5:30'' ''#tradeCell=welder:25:45:242'' ''#tradeCell=welder:50:22:121''');
INSERT INTO public.company_profiles VALUES
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker', NULL, 'companymarker', 'PL-22', 'Gdańsk', 3099434, '344a0ba0-48de-45a7-bf43-68324b689218', 'companymarker@example.com', NULL, NULL),
	('54434329-8664-4280-b6aa-a7da1abdbba0', 'Odra Stal', NULL, '', 'PL-22', 'Gdańsk', 3099434, NULL, 'praca@odra-stal.example', NULL, NULL);
INSERT INTO public.cv_files VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '54dc445a-47f2-4ed1-9530-ffe59e6dc478', 'de', '0212b68de3c669c1961b1c152f99676428873f9efd4947bebf7f3d6b770c8961', false, '2027-01-08 09:34:43.211+00');
INSERT INTO public.documents VALUES
	('8a9073cc-de8a-48db-96cf-4b73b302d8f8', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'certificate', 'tradespersonmarker', NULL, false, '5b065bda-040f-41b8-b407-4233e75d0a3c', '738e9f78-8df6-4761-a952-d070028df2d6', 'image/png', 2285, '2027-01-08 09:34:40.761+00');
INSERT INTO public.education_entries VALUES
	('66715911-81f5-4953-916a-b78f57db4c6f', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker', 'Ship fitter', '2010-09-01', '2014-06-30', '2027-01-08 09:34:40.566+00');
INSERT INTO public.experience_entries VALUES
	('be03bcc8-b4ba-4792-b8cb-0fabb718be70', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'Pipe welder', 'tradespersonmarker', NULL, 'tradespersonmarker', '2015-03-01', '2019-08-31', '2027-01-08 09:34:40.524+00');
INSERT INTO public.expiry_reminders VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '{}', '2030-01-01', 60);
INSERT INTO public.invitations VALUES
	('2cd005a9-522c-49de-9104-f524429a2557', 'ca2734f9-e19c-4774-b6b0-c6184a917703', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', '650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:42.634+00', NULL);
INSERT INTO public.job_alert_matches VALUES
	('ca2734f9-e19c-4774-b6b0-c6184a917703', '{544885d3-e9bd-4021-88c6-ea9de18f67af}');
INSERT INTO public.job_alerts VALUES
	('544885d3-e9bd-4021-88c6-ea9de18f67af', '650177c4-9c30-441c-97b6-ff7fe99240a2', true, '2027-01-08 09:34:41.694+00', '{"searchText": "tradespersonmarker"}', '1jxjUIt7C4WWk6K8etfyE9JruQ2NA0zh0Ln86jL3ojA', '''tradespersonmarker'' | ''#cityWord=tradespersonmarker''', NULL, NULL, NULL, '{*}', '{*}');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-08T09:33:49.954Z'),
	('002-rate-limits', '2027-01-08T09:33:49.957Z'),
	('003-worker-heartbeats', '2027-01-08T09:33:49.959Z'),
	('004-localities', '2027-01-08T09:33:52.902Z'),
	('005-profiles', '2027-01-08T09:33:52.910Z'),
	('006-entries', '2027-01-08T09:33:52.915Z'),
	('007-documents-and-cvs', '2027-01-08T09:33:52.921Z'),
	('008-qualifications', '2027-01-08T09:33:52.926Z'),
	('009-candidate-listings', '2027-01-08T09:33:52.930Z'),
	('010-companies', '2027-01-08T09:33:52.932Z'),
	('011-saved-candidates', '2027-01-08T09:33:52.934Z'),
	('012-profile-views', '2027-01-08T09:33:52.938Z'),
	('013-blocks', '2027-01-08T09:33:52.941Z'),
	('014-offers', '2027-01-08T09:33:52.948Z'),
	('015-job-alerts', '2027-01-08T09:33:52.952Z'),
	('016-saved-offers', '2027-01-08T09:33:52.954Z'),
	('017-applications', '2027-01-08T09:33:52.962Z'),
	('018-messages', '2027-01-08T09:33:52.966Z'),
	('019-invitations', '2027-01-08T09:33:52.969Z'),
	('020-attached-cvs', '2027-01-08T09:33:52.973Z'),
	('021-file-references', '2027-01-08T09:33:52.974Z'),
	('022-notifications', '2027-01-08T09:33:52.985Z'),
	('023-moderation', '2027-01-08T09:33:53.011Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.localities VALUES
	(3099424, 'Gdynia', 'PL-22', 54.51889, 18.53188, 244969, NULL),
	(3099434, 'Gdańsk', 'PL-22', 54.35227, 18.64912, 461865, NULL);
INSERT INTO public.locality_keys VALUES
	('danzig', 3099434, true, 461865),
	('gdansk', 3099434, true, 461865),
	('gdingen', 3099424, true, 244969),
	('gdynia', 3099424, true, 244969);
INSERT INTO public.messages VALUES
	('e039926d-b104-4f60-901d-f55d54b6486c', '35f3a7c4-3775-4ecb-8110-9635cf27110d', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker', NULL, NULL, '2027-01-08 09:34:43.428+00', NULL),
	('b3cf3eed-e39d-4edf-b372-baba5bcf2da2', '35f3a7c4-3775-4ecb-8110-9635cf27110d', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker', NULL, NULL, '2027-01-08 09:34:43.542+00', NULL);
INSERT INTO public.moderation_actions VALUES
	('408b3a70-9b68-44ea-9ef3-08d3b35f10b0', 'restore_account', 'operator@example.com', '650177c4-9c30-441c-97b6-ff7fe99240a2', NULL, '', NULL, NULL, '2027-01-08 09:34:43.994+00'),
	('c823a79b-d689-432d-9a0d-c79a484b72bb', 'restore_account', 'operator@example.com', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', NULL, '', NULL, NULL, '2027-01-08 09:34:44.145+00');
INSERT INTO public.notification_settings VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '{}', true, NULL),
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '{}', true, NULL);
INSERT INTO public.notifications VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:42.634+00', '87fb6696-81f7-4553-9e62-5e33bd247feb', DEFAULT, '{"type": "invitation", "offerId": "ca2734f9-e19c-4774-b6b0-c6184a917703", "invitationId": "2cd005a9-522c-49de-9104-f524429a2557"}', NULL, NULL, '2027-01-08 09:34:42.759+00', false),
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '2027-01-08 09:34:42.759+00', '8ef3a941-4fa0-4f76-9f3a-962d97b50f70', DEFAULT, '{"type": "application_status", "applicationId": "35f3a7c4-3775-4ecb-8110-9635cf27110d"}', 'submitted', NULL, NULL, true),
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:43.006+00', '56aa7e81-5675-4e5b-a0eb-2bb2dad58052', DEFAULT, '{"type": "application_status", "applicationId": "35f3a7c4-3775-4ecb-8110-9635cf27110d"}', 'shortlisted', NULL, NULL, true),
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '2027-01-08 09:34:43.428+00', '212795ce-7ed7-426b-b06e-0ee503d54484', DEFAULT, '{"type": "message", "applicationId": "35f3a7c4-3775-4ecb-8110-9635cf27110d"}', 'shortlisted', NULL, NULL, true),
	('650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:43.542+00', '7d1b3655-55a8-4170-bba3-a4a3d04cf0ad', DEFAULT, '{"type": "message", "applicationId": "35f3a7c4-3775-4ecb-8110-9635cf27110d"}', 'shortlisted', NULL, NULL, true);
INSERT INTO public.offer_listings VALUES
	('ca2734f9-e19c-4774-b6b0-c6184a917703', '2027-01-08 09:34:42.315+00', 54.35227, 18.64912, NULL, '''#'' ''#cell=100:11:60'' ''#cell=12.5:92:482'' ''#cell=200:5:30'' ''#cell=25:46:241'' ''#cell=50:23:120'' ''#city=gdansk'' ''#cityWord=gdansk'' ''#companyId=f86ec95d-3dea-4cf8-8403-e0024b17168f'' ''#country=PL'' ''#period=1:499833'' ''#period=64:7809'' ''#period=8:62479'' ''#region=PL-22'' ''#trade=welder'' ''#tradeCell=welder:100:11:60'' ''#tradeCell=welder:12.5:92:482'' ''#tradeCell=welder:200:5:30'' ''#tradeCell=welder:25:46:241'' ''#tradeCell=welder:50:23:120'' ''#type=job'' ''c'' ''co'' ''com'' ''comp'' ''compa'' ''compan'' ''company'' ''companym'' ''companyma'' ''companymar'' ''companymark'' ''companymarke'' ''companymarker'' ''m'' ''ma'' ''mag'' ''mi'' ''mig'' ''w'' ''we'' ''wel'' ''weld'' ''welde'' ''welder''');
INSERT INTO public.offers VALUES
	('ca2734f9-e19c-4774-b6b0-c6184a917703', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'Welder MIG/MAG', 'welder', 'job', 'companymarker', 'companymarker', 'PL-22', 'Gdańsk', 3099434, NULL, 'companymarker', '{"rotation": null, "transport": null, "weeklyHours": null, "contractForm": null, "accommodation": null, "dailyAllowance": null, "contractCountry": null, "accommodationMonthlyCost": null}', DEFAULT, '{}', '[]', NULL, 'open', '2027-01-08 09:34:42.315+00', '2027-01-08 09:34:42.315+00', '2027-01-08 09:34:42.315+00', NULL, '2027-03-09 09:34:42.315+00', NULL, NULL);
INSERT INTO public.operator_sessions VALUES
	('c5bf58af-09ba-4979-acb2-4aeaa868b9c8', 'operator@example.com', '2027-01-08 17:34:40.271+00');
INSERT INTO public.profile_views VALUES
	('b21d6539-613f-4df5-9e59-8c5fdacbb4d9', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'profile', NULL, true, '2027-01-08', '2027-01-08 09:34:42.469+00');
INSERT INTO public.push_batches OVERRIDING SYSTEM VALUE VALUES
	(1, '[{"pushTokenId": "1", "notificationId": "7d1b3655-55a8-4170-bba3-a4a3d04cf0ad"}]', 0);
INSERT INTO public.push_tickets OVERRIDING SYSTEM VALUE VALUES
	(1, 'receipt-1', '{"pushTokenId": "1", "notificationId": "7d1b3655-55a8-4170-bba3-a4a3d04cf0ad"}', 0, '2027-01-08 09:34:40.271+00');
INSERT INTO public.push_tokens OVERRIDING SYSTEM VALUE VALUES
	(1, 'ExponentPushToken[tradespersonmarker]', 'android', '650177c4-9c30-441c-97b6-ff7fe99240a2', '3a834a6b-bb2d-4460-87e1-e8b58ee1337c', '2027-01-08 09:34:43.375+00'),
	(2, 'ExponentPushToken[companymarker]', 'android', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', '428283b0-47bd-4296-ba4e-cccce04405bb', '2027-01-08 09:34:43.527+00');
INSERT INTO public.qualifications VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', 'iso_9606_1_141', NULL, 'tradespersonmarker', '8a9073cc-de8a-48db-96cf-4b73b302d8f8');
INSERT INTO public.rate_limit_counters VALUES
	('uploads_per_day', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 1, '2027-01-09 09:34:42.198+00'),
	('offers_per_day', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 1, '2027-01-09 09:34:42.315+00'),
	('invitations_per_day', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 1, '2027-01-09 09:34:42.634+00'),
	('applications_per_day', '650177c4-9c30-441c-97b6-ff7fe99240a2', 1, '2027-01-09 09:34:42.759+00'),
	('uploads_per_day', '650177c4-9c30-441c-97b6-ff7fe99240a2', 3, '2027-01-09 09:34:40.936+00'),
	('messages_per_day', '650177c4-9c30-441c-97b6-ff7fe99240a2', 1, '2027-01-09 09:34:43.428+00'),
	('messages_per_day', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 1, '2027-01-09 09:34:43.542+00'),
	('reports_per_hour', '127.0.0.1', 2, '2027-01-08 10:34:43.577+00');
INSERT INTO public.reports VALUES
	('5c950401-2d39-4dfb-bb68-8bfa4657907d', 'company', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker
companymarker', 'scam', NULL, false, '650177c4-9c30-441c-97b6-ff7fe99240a2', NULL, NULL, 'en', '2027-01-08 09:34:43.577+00', NULL),
	('014749ba-7e17-4fc5-b149-a68e4156c203', 'candidate', '650177c4-9c30-441c-97b6-ff7fe99240a2', '650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker
tradespersonmarker
tradespersonmarker', 'scam', NULL, false, 'f86ec95d-3dea-4cf8-8403-e0024b17168f', NULL, NULL, 'en', '2027-01-08 09:34:44.043+00', NULL);
INSERT INTO public.saved_candidates VALUES
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', '650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-01-08 09:34:42.579+00');
INSERT INTO public.saved_offers VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', 'ca2734f9-e19c-4774-b6b0-c6184a917703', '2027-01-08 09:34:42.457+00');
INSERT INTO public.sessions VALUES
	('3a834a6b-bb2d-4460-87e1-e8b58ee1337c', '650177c4-9c30-441c-97b6-ff7fe99240a2', '2027-07-07 09:34:40.271+00'),
	('428283b0-47bd-4296-ba4e-cccce04405bb', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', '2027-07-07 09:34:41.874+00'),
	('e9d6e559-0ce3-43c7-826b-a8244f2d35c4', '54434329-8664-4280-b6aa-a7da1abdbba0', '2027-07-07 09:34:43.889+00'),
	('6adbe28e-edaf-44a4-ba95-a9f53eb52736', '28ccdf56-6b52-4143-9ae4-e374b7b62e10', '2027-07-07 09:34:44.088+00');
INSERT INTO public.sign_in_challenges VALUES
	('c8c2879d-bcf8-45f0-9152-15ce2ab35c56', 'tradespersonmarker@example.com', '127.0.0.1', 'en', '\xa8eb7a5f6e5fd9c978e37196dc400a74e3e91ad4edb641a0b64a4bc6585c5173', 6, 0, '2027-01-08 09:34:39.957+00', '2027-01-08 09:44:39.957+00', '2027-01-08 09:34:40.242+00'),
	('770a3def-8519-48b1-992a-f9385363b70e', 'companymarker@example.com', '127.0.0.1', 'en', '\x7608192f581f800a6e4fd2930af4a0ce7f1855a9717e8f2b0ffcf4cb2b093c1c', 6, 0, '2027-01-08 09:34:41.77+00', '2027-01-08 09:44:41.77+00', '2027-01-08 09:34:41.813+00'),
	('3ab76267-730d-452c-881e-b9907010bb54', '49874417-b5cf-48b5-8465-9957150f03f2@example.com', '127.0.0.1', 'en', '\xd35f3a076bca3eef999023791fa56777e1847205c2da1edcac1d1dea1ab1e682', 6, 0, '2027-01-08 09:34:43.645+00', '2027-01-08 09:44:43.645+00', '2027-01-08 09:34:43.833+00'),
	('fbfd6091-f3df-4def-8f1d-29d9afc6747c', 'dbcb9d1f-663e-4f44-956e-4420d1ac0b1e@example.com', '127.0.0.1', 'en', '\x33b627c6861183a9f9a682afe069e33ce222697f15b1264df4731467b95f2336', 6, 0, '2027-01-08 09:34:44.065+00', '2027-01-08 09:44:44.065+00', '2027-01-08 09:34:44.082+00');
INSERT INTO public.tradesperson_profiles VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker', 'tradespersonmarker', '{welder}', '{tradespersonmarker}', 'PL-22', 'Gdynia', 3099424, 'available_now', NULL, NULL, '[]', '{}', true, false, true, '2027-01-08 09:34:40.423+00'),
	('28ccdf56-6b52-4143-9ae4-e374b7b62e10', 'Marek Sowa', '', '{welder}', '{}', 'PL-22', 'Gdynia', 3099424, 'available_now', NULL, NULL, '[]', '{}', false, false, true, '2027-01-08 09:34:44.107+00');
INSERT INTO public.users VALUES
	('650177c4-9c30-441c-97b6-ff7fe99240a2', 'tradespersonmarker@example.com', 'tradesperson', 'en', false, '2027-01-08 09:34:40.423+00', '2027-01-08 09:34:40.271+00', NULL, NULL),
	('f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker@example.com', 'company', 'en', false, '2027-01-08 09:34:41.915+00', '2027-01-08 09:34:41.874+00', NULL, NULL),
	('54434329-8664-4280-b6aa-a7da1abdbba0', '49874417-b5cf-48b5-8465-9957150f03f2@example.com', 'company', 'en', false, '2027-01-08 09:34:43.928+00', '2027-01-08 09:34:43.889+00', NULL, NULL),
	('28ccdf56-6b52-4143-9ae4-e374b7b62e10', 'dbcb9d1f-663e-4f44-956e-4420d1ac0b1e@example.com', 'tradesperson', 'en', false, '2027-01-08 09:34:44.107+00', '2027-01-08 09:34:44.088+00', NULL, NULL);
INSERT INTO public.verification_requests VALUES
	('780fcf37-ec64-4272-ac04-8074c9c24484', 'f86ec95d-3dea-4cf8-8403-e0024b17168f', 'companymarker', NULL, '2027-01-08 09:34:42.245+00');
INSERT INTO public.worker_heartbeats VALUES
	('pool-1', '2027-01-08 09:34:40.271+00');
SELECT pg_catalog.setval('public.application_events_id_seq', 2, true);
SELECT pg_catalog.setval('public.push_batches_id_seq', 1, true);
SELECT pg_catalog.setval('public.push_tickets_id_seq', 1, true);
SELECT pg_catalog.setval('public.push_tokens_id_seq', 2, true);
ALTER TABLE ONLY public.application_events
    ADD CONSTRAINT application_events_application_id_to_status_key UNIQUE (application_id, to_status);
ALTER TABLE ONLY public.application_events
    ADD CONSTRAINT application_events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.application_reminders
    ADD CONSTRAINT application_reminders_pkey PRIMARY KEY (company_id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_tradesperson_id_offer_id_key UNIQUE (tradesperson_id, offer_id);
ALTER TABLE ONLY public.attached_cvs
    ADD CONSTRAINT attached_cvs_pkey PRIMARY KEY (application_id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.candidate_listings
    ADD CONSTRAINT candidate_listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.company_profiles
    ADD CONSTRAINT company_profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.cv_files
    ADD CONSTRAINT cv_files_file_key_key UNIQUE (file_key);
ALTER TABLE ONLY public.cv_files
    ADD CONSTRAINT cv_files_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_file_key_key UNIQUE (file_key);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_thumbnail_key_key UNIQUE (thumbnail_key);
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_user_id_id_key UNIQUE (user_id, id);
ALTER TABLE ONLY public.education_entries
    ADD CONSTRAINT education_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.experience_entries
    ADD CONSTRAINT experience_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.expiry_reminders
    ADD CONSTRAINT expiry_reminders_pkey PRIMARY KEY (user_id, data, valid_until, notice_day_count);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_offer_id_candidate_id_key UNIQUE (offer_id, candidate_id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.job_alert_matches
    ADD CONSTRAINT job_alert_matches_pkey PRIMARY KEY (offer_id);
ALTER TABLE ONLY public.job_alerts
    ADD CONSTRAINT job_alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.job_alerts
    ADD CONSTRAINT job_alerts_user_id_filters_hash_key UNIQUE (user_id, filters_hash);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.localities
    ADD CONSTRAINT localities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.locality_keys
    ADD CONSTRAINT locality_keys_pkey PRIMARY KEY (key, locality_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.moderation_actions
    ADD CONSTRAINT moderation_actions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (user_id, created_at, id);
ALTER TABLE ONLY public.offer_listings
    ADD CONSTRAINT offer_listings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_sessions
    ADD CONSTRAINT operator_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profile_views
    ADD CONSTRAINT profile_views_company_id_view_date_tradesperson_id_resource_key UNIQUE NULLS NOT DISTINCT (company_id, view_date, tradesperson_id, resource, document_id);
ALTER TABLE ONLY public.profile_views
    ADD CONSTRAINT profile_views_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_batches
    ADD CONSTRAINT push_batches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tickets
    ADD CONSTRAINT push_tickets_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_token_key UNIQUE (token);
ALTER TABLE ONLY public.qualifications
    ADD CONSTRAINT qualifications_pkey PRIMARY KEY (user_id, code) INCLUDE (valid_until);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT rate_limit_counters_pkey PRIMARY KEY (subject, name);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saved_candidates
    ADD CONSTRAINT saved_candidates_pkey PRIMARY KEY (tradesperson_id, company_id);
ALTER TABLE ONLY public.saved_offers
    ADD CONSTRAINT saved_offers_pkey PRIMARY KEY (user_id, offer_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_challenges
    ADD CONSTRAINT sign_in_challenges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tradesperson_profiles
    ADD CONSTRAINT tradesperson_profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.verification_requests
    ADD CONSTRAINT verification_requests_company_id_key UNIQUE (company_id);
ALTER TABLE ONLY public.verification_requests
    ADD CONSTRAINT verification_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.worker_heartbeats
    ADD CONSTRAINT worker_heartbeats_pkey PRIMARY KEY (pool_id);
CREATE INDEX applications_access_index ON public.applications USING btree (tradesperson_id, company_id);
CREATE INDEX applications_company_index ON public.applications USING btree (company_id, created_at, id) INCLUDE (status, responded_at);
CREATE INDEX applications_offer_index ON public.applications USING btree (offer_id, company_id, created_at, id);
CREATE INDEX applications_offer_status_index ON public.applications USING btree (offer_id, status, company_id, created_at, id);
CREATE INDEX applications_tradesperson_index ON public.applications USING btree (tradesperson_id, created_at, id);
CREATE INDEX applications_unanswered_index ON public.applications USING btree (created_at) INCLUDE (company_id) WHERE ((status = 'submitted'::text) AND (responded_at IS NULL));
CREATE INDEX attached_cvs_file_index ON public.attached_cvs USING btree (file_key);
CREATE INDEX blocks_blocked_index ON public.blocks USING btree (blocked_id, blocker_id);
CREATE INDEX candidate_listings_search_index ON public.candidate_listings USING gin (search_vector) WITH (fastupdate=off);
CREATE INDEX candidate_listings_time_index ON public.candidate_listings USING btree (listed_at);
CREATE UNIQUE INDEX company_profiles_logo_index ON public.company_profiles USING btree (logo_key) WHERE (logo_key IS NOT NULL);
CREATE INDEX documents_valid_until_index ON public.documents USING btree (valid_until) WHERE (valid_until IS NOT NULL);
CREATE INDEX education_entries_user_index ON public.education_entries USING btree (user_id);
CREATE INDEX experience_entries_user_index ON public.experience_entries USING btree (user_id) INCLUDE (start_date, end_date);
CREATE INDEX invitations_candidate_index ON public.invitations USING btree (candidate_id, created_at, id);
CREATE INDEX invitations_company_index ON public.invitations USING btree (company_id, created_at, id);
CREATE INDEX job_alerts_scope_index ON public.job_alerts USING gin (trades, regions) WITH (fastupdate=off) WHERE active;
CREATE INDEX localities_position_index ON public.localities USING btree (latitude, longitude, id);
CREATE INDEX messages_application_index ON public.messages USING btree (application_id, created_at, id);
CREATE INDEX messages_sender_index ON public.messages USING btree (sender_id);
CREATE INDEX messages_unread_index ON public.messages USING btree (application_id, sender_id) WHERE (read_at IS NULL);
CREATE INDEX moderation_actions_log_index ON public.moderation_actions USING btree (created_at, id);
CREATE INDEX moderation_actions_offer_index ON public.moderation_actions USING btree (offer_id);
CREATE INDEX moderation_actions_user_index ON public.moderation_actions USING btree (user_id, created_at, id);
CREATE INDEX notifications_created_index ON public.notifications USING btree (created_at);
CREATE INDEX notifications_email_index ON public.notifications USING btree (created_at, user_id) WHERE is_email_pending;
CREATE INDEX offer_listings_search_index ON public.offer_listings USING gin (search_vector) WITH (gin_pending_list_limit='64');
CREATE INDEX offer_listings_time_index ON public.offer_listings USING btree (listed_at);
CREATE INDEX offers_company_index ON public.offers USING btree (company_id, published_at, id);
CREATE INDEX offers_company_status_index ON public.offers USING btree (company_id, status, published_at, id);
CREATE INDEX offers_expiry_index ON public.offers USING btree (expires_at) WHERE (status = 'open'::text);
CREATE INDEX offers_expiry_reminder_index ON public.offers USING btree (expires_at) WHERE ((status = 'open'::text) AND (expiry_reminded_at IS NULL));
CREATE INDEX offers_open_index ON public.offers USING btree (published_at, id) WHERE (status = 'open'::text);
CREATE INDEX offers_open_region_index ON public.offers USING btree (region, published_at, id) WHERE (status = 'open'::text);
CREATE INDEX offers_open_region_trade_index ON public.offers USING btree (region, trade, published_at, id) WHERE (status = 'open'::text);
CREATE INDEX offers_open_trade_index ON public.offers USING btree (trade, published_at, id) WHERE (status = 'open'::text);
CREATE INDEX profile_views_expiry_index ON public.profile_views USING btree (viewed_at);
CREATE INDEX profile_views_tradesperson_index ON public.profile_views USING btree (tradesperson_id, viewed_at, id);
CREATE INDEX push_tokens_session_index ON public.push_tokens USING btree (session_id);
CREATE INDEX push_tokens_user_index ON public.push_tokens USING btree (user_id) INCLUDE (id);
CREATE INDEX qualifications_code_index ON public.qualifications USING btree (code, user_id) INCLUDE (valid_until);
CREATE INDEX qualifications_document_index ON public.qualifications USING btree (document_id) WHERE (document_id IS NOT NULL);
CREATE INDEX qualifications_expiry_index ON public.qualifications USING btree (valid_until) WHERE (valid_until IS NOT NULL);
CREATE INDEX reports_action_index ON public.reports USING btree (action_id) WHERE (action_id IS NOT NULL);
CREATE UNIQUE INDEX reports_duplicate_index ON public.reports USING btree (target_id, reason, md5(details), reporter_id, reporter_email) NULLS NOT DISTINCT WHERE (action_id IS NULL);
CREATE INDEX reports_queue_index ON public.reports USING btree (created_at, id) WHERE (action_id IS NULL);
CREATE INDEX reports_reporter_index ON public.reports USING btree (reporter_id);
CREATE INDEX reports_target_user_index ON public.reports USING btree (target_user_id);
CREATE INDEX saved_candidates_company_index ON public.saved_candidates USING btree (company_id, saved_at, tradesperson_id);
CREATE INDEX saved_offers_offer_index ON public.saved_offers USING btree (offer_id);
CREATE INDEX saved_offers_user_index ON public.saved_offers USING btree (user_id, saved_at, offer_id);
CREATE INDEX sessions_user_index ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_challenges_client_index ON public.sign_in_challenges USING btree (client_address, created_at);
CREATE INDEX sign_in_challenges_email_index ON public.sign_in_challenges USING btree (email);
CREATE INDEX users_suspended_index ON public.users USING btree (id) WHERE (suspended_at IS NOT NULL);
CREATE INDEX verification_requests_queue_index ON public.verification_requests USING btree (created_at, id) WHERE (rejection_reason IS NULL);
ALTER TABLE ONLY public.application_events
    ADD CONSTRAINT application_events_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.application_reminders
    ADD CONSTRAINT application_reminders_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.applications
    ADD CONSTRAINT applications_tradesperson_id_fkey FOREIGN KEY (tradesperson_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.attached_cvs
    ADD CONSTRAINT attached_cvs_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.candidate_listings
    ADD CONSTRAINT candidate_listings_id_fkey FOREIGN KEY (id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.company_profiles
    ADD CONSTRAINT company_profiles_locality_id_fkey FOREIGN KEY (locality_id) REFERENCES public.localities(id);
ALTER TABLE ONLY public.company_profiles
    ADD CONSTRAINT company_profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.cv_files
    ADD CONSTRAINT cv_files_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.documents
    ADD CONSTRAINT documents_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.education_entries
    ADD CONSTRAINT education_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.experience_entries
    ADD CONSTRAINT experience_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expiry_reminders
    ADD CONSTRAINT expiry_reminders_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_candidate_id_fkey FOREIGN KEY (candidate_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.invitations
    ADD CONSTRAINT invitations_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.job_alert_matches
    ADD CONSTRAINT job_alert_matches_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.job_alerts
    ADD CONSTRAINT job_alerts_locality_id_fkey FOREIGN KEY (locality_id) REFERENCES public.localities(id);
ALTER TABLE ONLY public.job_alerts
    ADD CONSTRAINT job_alerts_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.locality_keys
    ADD CONSTRAINT locality_keys_locality_id_fkey FOREIGN KEY (locality_id) REFERENCES public.localities(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_application_id_fkey FOREIGN KEY (application_id) REFERENCES public.applications(id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.moderation_actions
    ADD CONSTRAINT moderation_actions_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.moderation_actions
    ADD CONSTRAINT moderation_actions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.notification_settings
    ADD CONSTRAINT notification_settings_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.offer_listings
    ADD CONSTRAINT offer_listings_id_fkey FOREIGN KEY (id) REFERENCES public.offers(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_locality_id_fkey FOREIGN KEY (locality_id) REFERENCES public.localities(id);
ALTER TABLE ONLY public.profile_views
    ADD CONSTRAINT profile_views_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.profile_views
    ADD CONSTRAINT profile_views_tradesperson_id_fkey FOREIGN KEY (tradesperson_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_fkey FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.qualifications
    ADD CONSTRAINT qualifications_user_id_document_id_fkey FOREIGN KEY (user_id, document_id) REFERENCES public.documents(user_id, id) ON DELETE SET NULL (document_id);
ALTER TABLE ONLY public.qualifications
    ADD CONSTRAINT qualifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_action_id_fkey FOREIGN KEY (action_id) REFERENCES public.moderation_actions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_target_user_id_fkey FOREIGN KEY (target_user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.saved_candidates
    ADD CONSTRAINT saved_candidates_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.saved_candidates
    ADD CONSTRAINT saved_candidates_tradesperson_id_fkey FOREIGN KEY (tradesperson_id) REFERENCES public.tradesperson_profiles(user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.saved_offers
    ADD CONSTRAINT saved_offers_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.saved_offers
    ADD CONSTRAINT saved_offers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.tradesperson_profiles
    ADD CONSTRAINT tradesperson_profiles_locality_id_fkey FOREIGN KEY (locality_id) REFERENCES public.localities(id);
ALTER TABLE ONLY public.tradesperson_profiles
    ADD CONSTRAINT tradesperson_profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.verification_requests
    ADD CONSTRAINT verification_requests_company_id_fkey FOREIGN KEY (company_id) REFERENCES public.company_profiles(user_id) ON DELETE CASCADE;
