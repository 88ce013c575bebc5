create table contests (
  id bigint generated always as identity primary key,
  name text not null,
  poll_date date not null,
  unit_ids bigint[] not null, -- its areas, none inside another
  parties text[] not null,
  status text not null default 'open' check (status in ('open', 'closed'))
);

-- A submission's figures never change. A correction is another submission.
create table results (
  id bigint primary key default nextval('report_ids'),
  contest_id bigint not null references contests,
  pu_id bigint not null references units,
  unit_code text collate "C" not null, -- a copy, as in incidents
  reporter_id bigint references users on delete set null,
  client_id text,
  votes jsonb not null, -- without the parties that have none, so that equal sheets are equal here
  registered integer not null,
  accredited integer not null,
  rejected integer not null,
  status text not null default 'pending' check (status in ('pending', 'verified', 'rejected')),
  reason text,
  claimed_by bigint references users on delete set null,
  claimed_until timestamptz,
  made_at timestamptz not null,
  created_at timestamptz not null,
  unique (reporter_id, client_id),
  check (0 <= rejected and rejected <= accredited and accredited <= registered)
);
create unique index one_verified_result on results (contest_id, pu_id) where status = 'verified';
create index on results (pu_id, contest_id);
create index on results (left(unit_code, 2), id);
create index on results (left(unit_code, 5), id);
create index on results (left(unit_code, 8), id);
create index on results (status, id);
create index on results (claimed_by) where claimed_by is not null;

create function add_votes(total jsonb, more jsonb, sign integer) returns jsonb
language plpgsql immutable as $$
begin
  return total || coalesce(
    jsonb_object_agg(key, coalesce((total -> key)::integer, 0) + sign * value::integer), '{}'
  )
  from jsonb_each(more);
end
$$;

-- What one polling unit adds to a tally: its verified sheet, or else the fact that one is waiting.
create view unit_tallies as
select contest_id, pu_id, 1 as verified, 0 as pending, registered, accredited, rejected, votes
from results where status = 'verified'
union all
select contest_id, pu_id, 0, 1, 0, 0, 0, '{}'::jsonb
from results r where status = 'pending' and not exists (
  select from results other
  where other.contest_id = r.contest_id and other.pu_id = r.pu_id
    and (other.status = 'verified' or (other.status = 'pending' and other.id < r.id))
);

-- The sum of unit_tallies over each ward and each LGA. See domains/tally/totals.ts.
create table area_tallies (
  contest_id bigint not null references contests,
  area_id bigint not null references units,
  verified integer not null default 0,
  pending integer not null default 0,
  registered integer not null default 0,
  accredited integer not null default 0,
  rejected integer not null default 0,
  votes jsonb not null default '{}',
  primary key (contest_id, area_id)
) with (fillfactor = 70);
