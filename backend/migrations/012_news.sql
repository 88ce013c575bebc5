create table news (
  id bigint generated always as identity primary key,
  title text not null,
  body text not null,
  official boolean not null,
  pinned boolean not null,
  published_at timestamptz not null,
  -- The row stays, so that a queued repeat of a retracted article cannot publish it again.
  retracted boolean not null default false,
  author_id bigint references users on delete set null,
  client_id text not null,
  unique (author_id, client_id)
);
create index on news (pinned, id) where not retracted;
