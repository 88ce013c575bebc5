-- One row: proof of which DATA_KEY sealed this database.
create table data_key_check (
  only_row boolean primary key default true check (only_row),
  fingerprint bytea not null
);

-- A `sealed_` column is encrypted under DATA_KEY. Phones and emails are found by their keyed hash.
create table users (
  id bigint generated always as identity primary key,
  sealed_name bytea not null,
  sealed_phone bytea,
  sealed_email bytea not null,
  phone_hash bytea constraint users_phone_key unique,
  email_hash bytea not null constraint users_email_key unique,
  password_hash text not null,
  role text not null default 'volunteer'
    check (role in ('volunteer', 'coordinator', 'groupLeader', 'officer', 'admin')),
  scope_unit_id bigint references units,
  home_unit_id bigint references units,
  home_unit_changed_at timestamptz,
  points integer not null default 0,
  referral_code text not null unique,
  referred_by bigint references users on delete set null,
  last_login_award_date date,
  consent_at timestamptz not null,
  consent_version integer not null,
  suspended_at timestamptz,
  created_at timestamptz not null,
  check ((role = 'coordinator') = (scope_unit_id is not null))
);
create index on users (home_unit_id, id);
create index on users (role, id);
create index on users (created_at);
create index on users (referred_by) where referred_by is not null;

-- One row per sign-in. The previous refresh token stays good until the current one is used.
create table sessions (
  id bigint generated always as identity primary key,
  user_id bigint not null references users on delete cascade,
  current_hash bytea not null unique,
  previous_hash bytea unique,
  expires_at timestamptz not null
);
create index on sessions (user_id);

-- A member has at most one code of their own making, and one from an admin.
create table reset_codes (
  user_id bigint not null references users on delete cascade,
  issuer text not null check (issuer in ('member', 'admin')),
  code_hash bytea not null,
  expires_at timestamptz,
  primary key (user_id, issuer)
);

-- Counts tries at guessing a secret, across all server processes.
create table guesses (
  target_hash bytea primary key,
  count integer not null,
  resets_at timestamptz not null
);

-- Ids and fixed words only, never personal data.
create table audit_entries (
  id bigint generated always as identity primary key,
  actor_id bigint not null, -- no foreign key: deleting an account must not erase what it did
  action text not null,
  subject_id bigint,
  detail jsonb not null,
  created_at timestamptz not null
);
