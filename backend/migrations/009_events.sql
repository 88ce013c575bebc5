create table events (
  id bigint generated always as identity primary key,
  unit_id bigint not null references units,
  title text not null,
  type text not null check (type in ('rally', 'townHall', 'civic')),
  starts_at timestamptz not null,
  ends_at timestamptz not null check (ends_at > starts_at),
  venue text not null,
  lat double precision not null,
  lng double precision not null,
  checkin_code text not null,
  -- Still good for a queued scan that was made before the renewal.
  previous_code text,
  code_renewed_at timestamptz,
  cancelled_at timestamptz,
  created_by bigint references users on delete set null,
  client_id text not null,
  unique (created_by, client_id)
);
create index on events (unit_id, ends_at);
create index on events (starts_at, id);
create index on events (checkin_code);

create table rsvps (
  id bigint generated always as identity primary key,
  event_id bigint not null references events,
  user_id bigint not null references users on delete cascade,
  status text not null check (status in ('going', 'cancelled', 'checkedIn')),
  reminder_set boolean not null default false,
  event_moved boolean not null default false,
  checked_in_at timestamptz,
  arrived_late boolean not null default false,
  unique (user_id, event_id)
);
create index on rsvps (event_id, id);
