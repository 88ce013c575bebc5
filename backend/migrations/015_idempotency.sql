-- One row for each write that came with a clientId and has no record of its own to keep it in.
create table idempotency_keys (
  user_id bigint not null references users on delete cascade,
  client_id text not null,
  action text not null,
  outcome jsonb, -- ids and counts only, never personal data
  created_at timestamptz not null,
  primary key (user_id, client_id, action)
);

create index on idempotency_keys (created_at);
