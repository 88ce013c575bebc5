alter table incidents
  add column held_by bigint references users on delete set null,
  add column held_until timestamptz;

-- An election incident's place in the officers' line, lowest first: by severity, and then by type.
create function triage_rank(severity text, type text) returns integer language sql immutable as $$
  select 10 * array_position(array['high', 'medium', 'low'], severity)
    + array_position(array['violence', 'intimidation', 'voteBuying', 'other', 'materialsLate'], type)
$$;

create index triage_line on incidents (triage_rank(severity, type), id) where status = 'pending';
create index triage_line_by_state on incidents (left(unit_code, 2), triage_rank(severity, type), id)
  where status = 'pending';
create index serious_incidents on incidents (left(unit_code, 2))
  where status = 'pending' and severity = 'high';
create index on incidents (held_by) where held_by is not null;

-- Append-only, and for officers alone. The words are sealed, since they may name people.
create table incident_notes (
  id bigint generated always as identity primary key,
  incident_id bigint not null references incidents,
  officer_id bigint references users on delete set null,
  sealed_text bytea,
  passed_to text check (passed_to in ('police', 'inec', 'coordinator', 'lawyers')),
  created_at timestamptz not null,
  check (sealed_text is not null or passed_to is not null)
);
create index on incident_notes (incident_id);
create index on incident_notes (officer_id);
