-- The bytes that a user has sent against each allowance, on the last Lagos day that they sent any.
-- Unlogged, so that counting adds no wait for the disk to an upload. A crash only resets the counts.
create unlogged table upload_totals (
  user_id bigint not null references users on delete cascade,
  allowance text not null check (allowance in ('sheets', 'otherFiles')),
  day date not null,
  bytes integer not null,
  primary key (user_id, allowance)
);
