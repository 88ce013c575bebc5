-- Incidents and results share one run of ids, so that one cursor pages through both.
create sequence report_ids;

create table incidents (
  id bigint primary key default nextval('report_ids'),
  kind text not null check (kind in ('election', 'civic')),
  reporter_id bigint references users on delete set null,
  client_id text,
  unit_id bigint not null references units,
  unit_code text collate "C" not null, -- a copy, so that a state, LGA or ward's feed has an index
  type text check (type in ('violence', 'voteBuying', 'materialsLate', 'intimidation', 'other')),
  severity text check (severity in ('low', 'medium', 'high')),
  category text,
  description text not null,
  figures json,
  photo_count integer not null,
  lat double precision,
  lng double precision,
  sealed_address bytea,
  status text not null,
  reason text,
  made_at timestamptz not null,
  created_at timestamptz not null,
  unique (reporter_id, client_id),
  check (case kind
    when 'election' then type is not null and severity is not null
      and status in ('pending', 'verified', 'rejected')
    else category is not null and status in ('open', 'inReview', 'resolved', 'dismissed')
  end)
);
create index on incidents (unit_id);
create index on incidents (left(unit_code, 2), id);
create index on incidents (left(unit_code, 5), id);
create index on incidents (left(unit_code, 8), id);
create index on incidents (status, id);

-- Append-only: every decision on an incident or a result.
create table decisions (
  id bigint generated always as identity primary key,
  report_id bigint not null,
  reviewer_id bigint references users on delete set null,
  client_id text,
  status text not null,
  reason text,
  created_at timestamptz not null
);
create index on decisions (report_id);
create index on decisions (reviewer_id);
