-- One observer at one unit on one polling day. Ids come from the reports' own run, so that
-- "Show reporter" takes a posting as it takes a report.
create table postings (
  id bigint primary key default nextval('report_ids'),
  user_id bigint references users on delete set null,
  poll_date date not null,
  pu_id bigint not null references units,
  status text not null check (status in ('posted', 'withdrawn')),
  chosen_at timestamptz, -- when the observer last chose or left it
  answers jsonb not null default '{}',
  answered_at jsonb not null default '{}', -- when each question was last answered
  changed_at timestamptz not null, -- the latest of those times
  hidden boolean not null default false -- from its own account, after an admin's reset
);
create index on postings (user_id, poll_date);
create index on postings (pu_id, poll_date);

-- An officer's decision on the word that no election was held at a unit.
create table not_held_reviews (
  poll_date date not null,
  pu_id bigint not null references units,
  status text not null check (status in ('verified', 'rejected')),
  reviewer_id bigint references users on delete set null,
  created_at timestamptz not null,
  primary key (poll_date, pu_id)
);

-- What the two tables above come to in each polling unit, ward and LGA.
-- See domains/postings/counting.ts.
create table day_counts (
  poll_date date not null,
  unit_id bigint not null references units,
  counts jsonb not null, -- the contract's DayCounts
  primary key (poll_date, unit_id)
) with (fillfactor = 70);

create function add_counts(total jsonb, more jsonb) returns jsonb
language sql immutable as 'select add_votes(total, more, 1)';

-- For the Overview, which adds up every contest of a day and counts that day's incidents.
create index on area_tallies (area_id);
create index incidents_by_time on incidents (made_at) include (unit_code, type, status)
  where kind = 'election' and contest_id is null and status <> 'rejected';
