create table groups (
  id bigint generated always as identity primary key,
  name text not null,
  category text not null
    check (category in ('professional', 'religious', 'artisan', 'humanitarian')),
  unit_id bigint not null references units,
  leader_id bigint references users on delete set null,
  sealed_leader_name bytea,
  sealed_leader_phone bytea,
  member_count integer not null,
  description text not null,
  document_count integer not null,
  status text not null default 'submitted' check (status in ('submitted', 'approved', 'rejected')),
  review_note text,
  reviewer_id bigint references users on delete set null,
  client_id text, -- of the latest submission
  unique (leader_id, client_id)
);
create index on groups (unit_id);
create index on groups (status, id);

-- A leader's private list. These are not accounts, and nothing links them to any.
create table group_members (
  id bigint generated always as identity primary key,
  group_id bigint not null references groups on delete cascade,
  sealed_name bytea not null,
  sealed_phone bytea not null,
  phone_hash bytea not null, -- keyed by group too, so that it matches no other table or group
  unique (group_id, phone_hash)
);
create index on group_members (group_id, id);
