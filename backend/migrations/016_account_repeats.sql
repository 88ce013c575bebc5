alter table users
  add version integer not null default 1, -- of the name, phone and email
  add password_client_id text; -- of the registration, reset or change that set the password

-- So that a repeated sign-in gets the same answer. Both are cleared at the first refresh.
alter table sessions add client_id text, add sealed_token bytea;
create unique index on sessions (user_id, client_id) where client_id is not null;

-- Lets a phone learn why it was signed out. It names no user, so it can outlast a deleted account.
create table ended_sessions (
  id bigint primary key,
  current_hash bytea not null unique,
  previous_hash bytea unique,
  reason text not null,
  expires_at timestamptz not null
);
