-- The tree of places: the nation, its states, their LGAs, wards and polling units.
create table units (
  id bigint generated always as identity primary key,
  level text not null check (level in ('national', 'state', 'lga', 'ward', 'pu')),
  name text not null,
  -- A code starts with its parent's, so an area's units are one range of this index.
  -- Deferrable, so that one register can swap two units' codes.
  code text collate "C" not null unique deferrable,
  previous_code text collate "C",
  parent_id bigint references units,
  lat double precision,
  lng double precision,
  -- The rest is derived, and kept right by the import.
  path bigint[] not null, -- ids from the nation down to this unit: [nation, state, lga, ward, pu]
  trail text[] not null, -- names above this unit, nearest first, without the nation
  pu_count integer not null
);
create index on units (parent_id);

insert into units (level, name, code, path, trail, pu_count)
values ('national', 'Nigeria', '', '{1}', '{}', 0);

-- A unit as other records carry it: the contract's UnitRef. Null for an outer join's missing row.
create function unit_ref(u units) returns json language sql stable as $$
  select case when u.id is not null then json_build_object(
    'id', u.id::text, 'level', u.level, 'name', u.name, 'code', u.code, 'trail', u.trail
  ) end
$$;

create function trail_below(parent units) returns text[] language sql immutable as $$
  select case when parent.level = 'national' then '{}' else parent.name || parent.trail end
$$;
