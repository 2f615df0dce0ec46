CREATE TABLE public.agencies (
    id uuid NOT NULL,
    name text NOT NULL,
    region text NOT NULL,
    medical_control_phone text,
    join_code text NOT NULL,
    is_listed boolean NOT NULL,
    requires_join_code boolean NOT NULL
);
CREATE TABLE public.alembic_version (
    version_num character varying(32) NOT NULL
);
CREATE TABLE public.attachments (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    content_type text NOT NULL,
    size integer NOT NULL,
    unreferenced_since timestamp with time zone
);
CREATE TABLE public.hospitals (
    id uuid NOT NULL,
    agency_id uuid NOT NULL,
    name text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    phone text NOT NULL,
    place_id text,
    address text NOT NULL,
    facility_kind text NOT NULL,
    opening_status text NOT NULL,
    trauma_level integer,
    pediatric_trauma_level integer,
    stroke_level text NOT NULL,
    stemi boolean NOT NULL,
    pediatric boolean NOT NULL,
    burn boolean NOT NULL,
    ob boolean NOT NULL,
    helipad boolean NOT NULL,
    diversion_note text NOT NULL,
    diversion_expires_at timestamp with time zone,
    admin_fields text[] NOT NULL,
    revision integer NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.login_sessions (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.manual_excerpts (
    id uuid NOT NULL,
    protocol_id uuid NOT NULL,
    page_id uuid NOT NULL,
    index_on_page integer NOT NULL,
    markdown text NOT NULL,
    flags text[] NOT NULL
);
CREATE TABLE public.manual_imports (
    id uuid NOT NULL,
    agency_id uuid NOT NULL,
    file_name text NOT NULL,
    file_sha256 text NOT NULL,
    status text NOT NULL,
    failure_code text,
    attempt_count integer NOT NULL,
    page_count integer NOT NULL,
    processed_page_count integer NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.manual_pages (
    file_id uuid NOT NULL,
    import_id uuid NOT NULL,
    page_number integer NOT NULL,
    width integer NOT NULL,
    height integer NOT NULL
);
CREATE TABLE public.medications (
    id uuid NOT NULL,
    agency_id uuid NOT NULL,
    status text NOT NULL,
    revision integer NOT NULL,
    verified_json jsonb,
    draft_json jsonb,
    CONSTRAINT ck_medications_has_record CHECK (((verified_json IS NOT NULL) OR (draft_json IS NOT NULL)))
);
CREATE TABLE public.password_reset_codes (
    user_id uuid NOT NULL,
    code_digest text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.pending_tasks (
    id uuid NOT NULL,
    name text NOT NULL,
    arguments jsonb NOT NULL,
    attempt_count integer NOT NULL,
    due_at timestamp with time zone NOT NULL
);
CREATE TABLE public.protocol_versions (
    protocol_id uuid NOT NULL,
    version integer NOT NULL,
    verified_at timestamp with time zone NOT NULL,
    category text NOT NULL,
    title text NOT NULL,
    body_md text NOT NULL,
    original_pages jsonb NOT NULL,
    verifier_id uuid
);
CREATE TABLE public.protocols (
    id uuid NOT NULL,
    agency_id uuid NOT NULL,
    status text NOT NULL,
    version integer NOT NULL,
    revision integer NOT NULL,
    pending_edit jsonb,
    verified_at timestamp with time zone,
    updated_at timestamp with time zone NOT NULL,
    category text NOT NULL,
    title text NOT NULL,
    body_md text NOT NULL,
    original_pages jsonb NOT NULL,
    verifier_id uuid
);
CREATE TABLE public.quota_counters (
    subject text NOT NULL,
    name text NOT NULL,
    use_count integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.subscriptions (
    store text NOT NULL,
    reference text NOT NULL,
    user_id uuid NOT NULL,
    product_id text NOT NULL,
    paid_through_at timestamp with time zone,
    last_paid_at timestamp with time zone NOT NULL,
    checked_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_changes (
    scope_id uuid NOT NULL,
    record_type text NOT NULL,
    record_id uuid NOT NULL,
    revision bigint NOT NULL,
    record json,
    record_size integer NOT NULL,
    updated_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sync_scopes (
    id uuid NOT NULL,
    revision bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    agency_id uuid,
    role text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    trial_ends_at timestamp with time zone NOT NULL
);
INSERT INTO public.agencies VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'Lane County EMS', 'Oregon', NULL, 'M97KZFMS', false, false);
INSERT INTO public.alembic_version VALUES ('0006');
INSERT INTO public.hospitals VALUES ('72c49ab7-d7fc-43d0-86f2-b019f9bd4bca', '73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'Alder General', 44.05, -123.09, '', NULL, '', 'acuteCare', 'open', NULL, NULL, 'none', false, false, false, false, false, '', NULL, '{lat,lng,name}', 1, '2027-01-11 07:06:29.942639+00');
INSERT INTO public.login_sessions VALUES ('c42fd046-e80a-4741-b376-acbc1d01efa8', '8611df47-7be8-4de7-a172-a2905c3e7e7c', '2027-04-11 07:06:29.705387+00');
INSERT INTO public.medications VALUES ('c60ab608-230c-44ff-82a1-fa5f017c73ea', '73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'verified', 2, '{"id": "c60ab608-230c-44ff-82a1-fa5f017c73ea", "name": "Epinephrine", "unit": "mg", "rules": [{"id": "b36aef45-a0e6-5933-8537-ecc493f60e2d", "unit": "mg", "route": "IV/IO", "dosePerKg": 0.01, "fixedDose": null, "upperDose": null, "indication": "Bradycardia", "isInfusion": false, "population": "", "protocolId": null, "maxWeightKg": null, "minWeightKg": null, "instructions": "", "medicationId": "c60ab608-230c-44ff-82a1-fa5f017c73ea", "maxSingleDose": 0.5, "minSingleDose": null, "isMaxWeightInclusive": true, "isMinWeightInclusive": true, "requiresMedicalControl": false}], "agencyId": "73a9b6e2-71b4-48bb-9555-cfe0b1da91dd", "updatedAt": "2027-01-11T07:06:29.914236Z", "pubchemCid": null, "presentation": "", "concentrationMgPerMl": 0.1, "concentrationUnitsPerMl": null}', NULL);
INSERT INTO public.protocol_versions VALUES ('514ae4cc-0ddc-4705-99b6-5f295ca83274', 1, '2027-01-11 07:06:29.839061+00', 'Cardiac', 'Chest Pain', 'Aspirin 324 mg', '[]', '8611df47-7be8-4de7-a172-a2905c3e7e7c');
INSERT INTO public.protocols VALUES ('514ae4cc-0ddc-4705-99b6-5f295ca83274', '73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'verified', 1, 3, '{"title": "Chest Pain", "bodyMd": "Aspirin 162 mg", "category": "Cardiac", "originalPages": []}', '2027-01-11 07:06:29.839061+00', '2027-01-11 07:06:29.873+00', 'Cardiac', 'Chest Pain', 'Aspirin 324 mg', '[]', '8611df47-7be8-4de7-a172-a2905c3e7e7c');
INSERT INTO public.quota_counters VALUES ('127.0.0.1', 'sign-up', 1, '2027-01-11 08:06:29.637257+00');
INSERT INTO public.quota_counters VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'agency creation', 1, '2027-01-12 07:06:29.752578+00');
INSERT INTO public.quota_counters VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'record write', 6, '2027-01-11 08:06:29.981102+00');
INSERT INTO public.sync_changes VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'agency', '73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 1, '{"id":"73a9b6e2-71b4-48bb-9555-cfe0b1da91dd","name":"Lane County EMS","region":"Oregon","medicalControlPhone":null}', 115, '2027-01-11 07:06:29.761026+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'account', '8611df47-7be8-4de7-a172-a2905c3e7e7c', 2, '{"id":"8611df47-7be8-4de7-a172-a2905c3e7e7c","email":"admin@jumpbag.example","agencyId":"73a9b6e2-71b4-48bb-9555-cfe0b1da91dd","role":"admin","createdAt":"2027-01-11T07:06:29.695826Z","trialEndsAt":"2027-01-25T07:06:29.691887Z"}', 228, '2027-01-11 07:06:29.767067+00');
INSERT INTO public.sync_changes VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'protocol', '514ae4cc-0ddc-4705-99b6-5f295ca83274', 2, '{"category":"Cardiac","title":"Chest Pain","bodyMd":"Aspirin 324 mg","originalPages":[],"id":"514ae4cc-0ddc-4705-99b6-5f295ca83274","agencyId":"73a9b6e2-71b4-48bb-9555-cfe0b1da91dd","status":"verified","version":1,"verifiedBy":"admin@jumpbag.example","verifiedAt":"2027-01-11T07:06:29.839061Z","updatedAt":"2027-01-11T07:06:29.839061Z","sections":[{"anchor":"overview","heading":"Overview","start":0,"end":14}]}', 411, '2027-01-11 07:06:29.852808+00');
INSERT INTO public.sync_changes VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'medication', 'c60ab608-230c-44ff-82a1-fa5f017c73ea', 3, '{"name":"Epinephrine","unit":"mg","concentrationMgPerMl":0.1,"concentrationUnitsPerMl":null,"presentation":"","pubchemCid":null,"id":"c60ab608-230c-44ff-82a1-fa5f017c73ea","agencyId":"73a9b6e2-71b4-48bb-9555-cfe0b1da91dd","rules":[{"indication":"Bradycardia","route":"IV/IO","population":"","dosePerKg":0.01,"fixedDose":null,"upperDose":null,"minSingleDose":null,"maxSingleDose":0.5,"isInfusion":false,"minWeightKg":null,"maxWeightKg":null,"isMinWeightInclusive":true,"isMaxWeightInclusive":true,"instructions":"","requiresMedicalControl":false,"protocolId":null,"id":"b36aef45-a0e6-5933-8537-ecc493f60e2d","medicationId":"c60ab608-230c-44ff-82a1-fa5f017c73ea","unit":"mg"}],"updatedAt":"2027-01-11T07:06:29.914236Z"}', 717, '2027-01-11 07:06:29.917266+00');
INSERT INTO public.sync_changes VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'hospital', '72c49ab7-d7fc-43d0-86f2-b019f9bd4bca', 4, '{"name":"Alder General","lat":44.05,"lng":-123.09,"phone":"","placeId":null,"address":"","facilityKind":"acuteCare","openingStatus":"open","traumaLevel":null,"pediatricTraumaLevel":null,"strokeLevel":"none","stemi":false,"pediatric":false,"burn":false,"ob":false,"helipad":false,"id":"72c49ab7-d7fc-43d0-86f2-b019f9bd4bca","agencyId":"73a9b6e2-71b4-48bb-9555-cfe0b1da91dd","revision":1,"diversionNote":"","diversionExpiresAt":null,"updatedAt":"2027-01-11T07:06:29.942639Z"}', 473, '2027-01-11 07:06:29.958464+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'shift', '8481416a-630f-4a3c-bd46-c763629ad54e', 3, '{"start":"2026-03-02T07:00:00Z","end":"2026-03-02T19:00:00Z","breakMinutes":30,"rate":30.0,"note":"","jobId":null,"rotationId":null,"updatedAt":"2026-03-01T12:00:00Z","id":"8481416a-630f-4a3c-bd46-c763629ad54e"}', 211, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'job', 'bd6a5232-8f8c-4ee2-a775-350f6d11fbbd', 4, '{"name":"County EMS","color":"blue","rate":30.0,"otThresholdHours":40.0,"otMultiplier":1.5,"periodStartDay":0,"payPeriodWeeks":1,"payPeriodAnchor":null,"otPeriodDays":7,"otPeriodAnchor":null,"updatedAt":"2026-03-01T12:00:00Z","id":"bd6a5232-8f8c-4ee2-a775-350f6d11fbbd"}', 270, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'paySettings', '8611df47-7be8-4de7-a172-a2905c3e7e7c', 5, '{"name":"","color":"teal","rate":null,"otThresholdHours":40.0,"otMultiplier":1.5,"periodStartDay":0,"payPeriodWeeks":1,"payPeriodAnchor":null,"otPeriodDays":7,"otPeriodAnchor":null,"updatedAt":"2026-03-01T12:00:00Z","id":"8611df47-7be8-4de7-a172-a2905c3e7e7c"}', 260, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'certification', 'ca8f9660-d3d4-4e45-b566-9823b2136584', 6, '{"issuedOn":"2026-04-01","expiresOn":"2028-03-31","name":"Paramedic","issuer":"NREMT","number":"M0000000","requiredCeHours":60.0,"reminderDays":60,"template":null,"requirements":[],"previousCycles":[],"updatedAt":"2026-03-01T12:00:00Z","id":"ca8f9660-d3d4-4e45-b566-9823b2136584"}', 280, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'ceEntry', '82446690-b945-4c69-aa79-4fcac5cb1f43', 7, '{"certificationId":"ca8f9660-d3d4-4e45-b566-9823b2136584","course":"Airway lab","hours":4.0,"category":"Airway","date":"2026-05-01","cycleIndex":0,"attachmentUri":null,"attachmentName":"","attachmentType":"","updatedAt":"2026-03-01T12:00:00Z","id":"82446690-b945-4c69-aa79-4fcac5cb1f43"}', 287, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_changes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'shift', 'c665f001-7b7c-40d5-a949-d59403fecb6b', 8, NULL, 0, '2026-03-01 12:00:00+00');
INSERT INTO public.sync_scopes VALUES ('73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 4);
INSERT INTO public.sync_scopes VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 8);
INSERT INTO public.users VALUES ('8611df47-7be8-4de7-a172-a2905c3e7e7c', 'admin@jumpbag.example', '$argon2id$v=19$m=19456,t=2,p=1$W+vdW+vdOydESMm5V0oJwQ$bhhJorMAdxvI9ihb+3tBuPucXxi7csRfpGSyJBaQHjo', '73a9b6e2-71b4-48bb-9555-cfe0b1da91dd', 'admin', '2027-01-11 07:06:29.695826+00', '2027-01-25 07:06:29.691887+00');
ALTER TABLE ONLY public.agencies
    ADD CONSTRAINT agencies_join_code_key UNIQUE (join_code);
ALTER TABLE ONLY public.agencies
    ADD CONSTRAINT agencies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alembic_version
    ADD CONSTRAINT alembic_version_pkc PRIMARY KEY (version_num);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_pkey PRIMARY KEY (user_id, id);
ALTER TABLE ONLY public.hospitals
    ADD CONSTRAINT hospitals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT login_sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.manual_excerpts
    ADD CONSTRAINT manual_excerpts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.manual_imports
    ADD CONSTRAINT manual_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.manual_pages
    ADD CONSTRAINT manual_pages_pkey PRIMARY KEY (file_id);
ALTER TABLE ONLY public.medications
    ADD CONSTRAINT medications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.pending_tasks
    ADD CONSTRAINT pending_tasks_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.protocol_versions
    ADD CONSTRAINT protocol_versions_pkey PRIMARY KEY (protocol_id, version);
ALTER TABLE ONLY public.protocols
    ADD CONSTRAINT protocols_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quota_counters
    ADD CONSTRAINT quota_counters_pkey PRIMARY KEY (subject, name);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (store, reference);
ALTER TABLE ONLY public.sync_changes
    ADD CONSTRAINT sync_changes_pkey PRIMARY KEY (scope_id, record_type, record_id);
ALTER TABLE ONLY public.sync_scopes
    ADD CONSTRAINT sync_scopes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX ix_hospitals_agency_id ON public.hospitals USING btree (agency_id);
CREATE INDEX ix_login_sessions_user_id ON public.login_sessions USING btree (user_id);
CREATE INDEX ix_manual_excerpts_page_id ON public.manual_excerpts USING btree (page_id);
CREATE INDEX ix_manual_excerpts_protocol_id ON public.manual_excerpts USING btree (protocol_id);
CREATE INDEX ix_manual_imports_agency_id ON public.manual_imports USING btree (agency_id);
CREATE INDEX ix_manual_pages_import_id ON public.manual_pages USING btree (import_id);
CREATE INDEX ix_medications_agency_id ON public.medications USING btree (agency_id);
CREATE INDEX ix_protocol_versions_verifier_id ON public.protocol_versions USING btree (verifier_id);
CREATE INDEX ix_protocols_agency_id ON public.protocols USING btree (agency_id);
CREATE INDEX ix_protocols_verifier_id ON public.protocols USING btree (verifier_id);
CREATE INDEX ix_subscriptions_user_id ON public.subscriptions USING btree (user_id);
CREATE UNIQUE INDEX ix_sync_changes_scope_id_revision ON public.sync_changes USING btree (scope_id, revision);
CREATE INDEX ix_users_agency_id ON public.users USING btree (agency_id);
ALTER TABLE ONLY public.attachments
    ADD CONSTRAINT attachments_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.hospitals
    ADD CONSTRAINT hospitals_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.agencies(id);
ALTER TABLE ONLY public.login_sessions
    ADD CONSTRAINT login_sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.manual_excerpts
    ADD CONSTRAINT manual_excerpts_page_id_fkey FOREIGN KEY (page_id) REFERENCES public.manual_pages(file_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.manual_excerpts
    ADD CONSTRAINT manual_excerpts_protocol_id_fkey FOREIGN KEY (protocol_id) REFERENCES public.protocols(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.manual_imports
    ADD CONSTRAINT manual_imports_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.agencies(id);
ALTER TABLE ONLY public.manual_pages
    ADD CONSTRAINT manual_pages_import_id_fkey FOREIGN KEY (import_id) REFERENCES public.manual_imports(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.medications
    ADD CONSTRAINT medications_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.agencies(id);
ALTER TABLE ONLY public.password_reset_codes
    ADD CONSTRAINT password_reset_codes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.protocol_versions
    ADD CONSTRAINT protocol_versions_protocol_id_fkey FOREIGN KEY (protocol_id) REFERENCES public.protocols(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.protocol_versions
    ADD CONSTRAINT protocol_versions_verifier_id_fkey FOREIGN KEY (verifier_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.protocols
    ADD CONSTRAINT protocols_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.agencies(id);
ALTER TABLE ONLY public.protocols
    ADD CONSTRAINT protocols_verifier_id_fkey FOREIGN KEY (verifier_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_changes
    ADD CONSTRAINT sync_changes_scope_id_fkey FOREIGN KEY (scope_id) REFERENCES public.sync_scopes(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_agency_id_fkey FOREIGN KEY (agency_id) REFERENCES public.agencies(id);
