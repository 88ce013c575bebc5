-- Set when an officer confirms that no election was held at the unit.
alter table contest_units
  add column not_held boolean not null default false,
  drop constraint contest_units_status_check,
  add check (status in ('verified', 'notHeld', 'pending', 'irregular', 'silent'));

alter table area_tallies add column not_held integer not null default 0;
