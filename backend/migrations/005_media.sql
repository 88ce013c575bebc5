-- A stored photo or document. Its bytes are in MEDIA_DIR, encrypted, under this id.
create table media (
  id uuid primary key,
  position bigint generated always as identity,
  parent_kind text not null
    check (parent_kind in ('assignment', 'incident', 'result', 'group', 'news', 'module')),
  parent_id bigint not null,
  owner_id bigint references users on delete set null,
  client_id text,
  content_type text not null,
  sha256 text not null,
  created_at timestamptz not null,
  unique (owner_id, client_id)
);
create index on media (parent_kind, parent_id, position);
