alter table contests
  add column office text,
  add column unit_codes text[] collate "C", -- the codes of `unit_ids`, to find a place's contests
  add column version integer not null default 1;

update contests set unit_codes = array(select code from units where id = any(unit_ids));
alter table contests alter column unit_codes set not null;

alter table results
  add column sheet_from_id bigint, -- the earlier result whose photo this one shares
  add column corrects_id bigint, -- on an officer's correction, the result that it corrects
  add column corrected_by bigint references users on delete set null, -- and that officer
  add column superseded_by bigint, -- the correction that took this one's place
  add column duplicate text check (duplicate in ('agrees', 'differs')),
  add column time_doubtful boolean not null default false,
  drop column claimed_by,
  drop column claimed_until;

create index on results (corrected_by) where corrected_by is not null;

-- The address of a result's photo. Null until it has arrived.
create function sheet_url(r results) returns text language plpgsql stable as $$
begin
  return '/media/' || id from media
  where parent_kind = 'result' and parent_id = coalesce(r.sheet_from_id, r.id);
end
$$;

-- From here on `votes` holds every party that was typed, zeros too. A missing one was not typed.
update results r set
  votes = (select jsonb_object_agg(party, 0) from unnest(c.parties) party) || r.votes,
  duplicate = (
    select case
      when (votes, registered, accredited, rejected) = (r.votes, r.registered, r.accredited, r.rejected)
      then 'agrees' else 'differs' end
    from results other
    where other.contest_id = r.contest_id and other.pu_id = r.pu_id and other.id <> r.id
      and (other.id < r.id or other.status = 'verified')
    order by other.status = 'verified' desc, other.status = 'rejected', other.id limit 1
  )
from contests c where c.id = r.contest_id;

alter table incidents
  add column contest_id bigint references contests, -- set on a result sheet that does not add up
  add column time_doubtful boolean not null default false;

create index on incidents (contest_id, unit_id) where contest_id is not null;

-- Such a sheet used to name its contest only in its description.
update incidents i set contest_id = (
  select c.id from contests c join units u on u.id = i.unit_id
  where i.description = 'The result sheet for ' || c.name || ' does not add up.'
    and u.level = 'pu' and u.path && c.unit_ids
  order by abs(c.poll_date - i.made_at::date), c.id limit 1
)
where figures is not null;

-- Where a polling unit stands in a contest, once anything has come from it. Its row is the lock
-- on its results, and its place in the officers' review line.
create table contest_units (
  contest_id bigint not null references contests,
  pu_id bigint not null references units,
  unit_code text collate "C" not null,
  status text not null default 'silent'
    check (status in ('verified', 'pending', 'irregular', 'silent')),
  verified_id bigint,
  review_ids bigint[] not null default '{}', -- its results that need a review, oldest first
  held_by bigint references users on delete set null,
  held_until timestamptz,
  primary key (contest_id, pu_id)
);

create index review_line on contest_units ((review_ids[1])) where review_ids <> '{}';
create index review_line_by_state on contest_units (left(unit_code, 2), (review_ids[1]))
  where review_ids <> '{}';
create index on contest_units (held_by) where held_by is not null;

insert into contest_units (contest_id, pu_id, unit_code, status, verified_id, review_ids)
select r.contest_id, r.pu_id, min(r.unit_code),
  case when min(verified.id) is not null then 'verified'
    when bool_or(r.status = 'pending') then 'pending'
    else 'silent' end,
  min(verified.id),
  coalesce(array_agg(r.id order by r.id) filter (
    where r.status = 'pending' and sheet.id is not null
      and (verified.id is null or r.duplicate = 'differs')
  ), '{}')
from results r
left join results verified
  on (verified.contest_id, verified.pu_id, verified.status) = (r.contest_id, r.pu_id, 'verified')
left join media sheet on sheet.parent_kind = 'result' and sheet.parent_id = r.id
group by r.contest_id, r.pu_id;

insert into contest_units as known (contest_id, pu_id, unit_code, status)
select distinct contest_id, unit_id, unit_code, 'irregular' from incidents
where contest_id is not null and status <> 'rejected'
on conflict (contest_id, pu_id) do update set status = 'irregular' where known.status = 'silent';

insert into contest_units (contest_id, pu_id, unit_code)
select distinct contest_id, unit_id, unit_code from incidents where contest_id is not null
on conflict do nothing;

drop view unit_tallies;

alter table area_tallies add column irregular integer not null default 0;

insert into area_tallies (contest_id, area_id, irregular)
select contest_id, area_id, count(*)
from contest_units join units on units.id = pu_id, unnest(path[3:4]) area_id
where status = 'irregular' group by contest_id, area_id
on conflict (contest_id, area_id) do update set irregular = excluded.irregular;

-- The ids of the places that a unit is in. Null for a level below the unit's own.
create function state_of(u units) returns bigint language sql immutable as 'select u.path[2]';
create function lga_of(u units) returns bigint language sql immutable as 'select u.path[3]';
create function ward_of(u units) returns bigint language sql immutable as 'select u.path[4]';

-- Whether a unit's code lies in an area's, written so that the indexes on a code's state, LGA and
-- ward can serve it. The nation's code is empty.
create function in_area(code text, area text) returns boolean language sql immutable as $$
  select case length(area)
    when 0 then true
    when 2 then left(code, 2) = area
    when 5 then left(code, 5) = area
    else left(code, 8) = left(area, 8) and starts_with(code, area)
  end
$$;
