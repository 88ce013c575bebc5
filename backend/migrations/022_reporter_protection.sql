-- Hidden from the reporter's own account, from an admin's reset until an officer gives it back.
alter table incidents add column hidden boolean not null default false;
alter table results add column hidden boolean not null default false;

-- A photo that arrived while its report was hidden. Coordinators and admins never see it.
alter table media add column sent_while_hidden boolean not null default false;

-- The accounts that wait for an officer. Whoever holds an account can change its name and phone,
-- so those from before the reset are kept here.
create table admin_resets (
  id bigint generated always as identity primary key,
  user_id bigint not null unique references users on delete cascade,
  sealed_name bytea not null,
  sealed_phone bytea,
  created_at timestamptz not null
);

-- Read by officers alone. It says whose report was asked about only through the report itself.
create table officer_log (
  id bigint generated always as identity primary key,
  officer_id bigint references users on delete set null,
  action text not null,
  allowance text, -- the hourly allowance that a "Show reporter" counted against
  subject_kind text,
  subject_id bigint,
  user_id bigint references users on delete set null, -- the account that was given back
  created_at timestamptz not null
);
create index on officer_log (officer_id, created_at);
create index on officer_log (user_id) where user_id is not null;

alter table users add column role_since timestamptz;

-- An officer was appointed by the first change of role since the last one to another role.
update users set role_since = (
  select min(created_at) from audit_entries
  where action = 'member.setRole' and subject_id = users.id and id > (
    select coalesce(max(id), 0) from audit_entries
    where action = 'member.setRole' and subject_id = users.id and detail ->> 'role' <> 'officer'
  )
) where role = 'officer';
