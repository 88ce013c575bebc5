-- What was declared for a place in a contest. Append-only: a correction is the next version.
create table declared_results (
  contest_id bigint not null references contests on delete cascade,
  unit_id bigint not null references units,
  version integer not null,
  votes jsonb not null, -- a party that is missing is unknown, not 0
  source text not null,
  officer_id bigint references users on delete set null,
  created_at timestamptz not null,
  primary key (contest_id, unit_id, version)
);
create index on declared_results (officer_id);

create view current_declared_results as
select * from declared_results d
where not exists (
  select from declared_results later
  where (later.contest_id, later.unit_id) = (d.contest_id, d.unit_id) and later.version > d.version
);
