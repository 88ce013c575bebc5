-- `in_area` for a prepared statement. With the length of the area's code written into the statement,
-- PostgreSQL picks the index once, and need not plan each call afresh.
create function in_area(code text, area text, area_length integer) returns boolean
language sql immutable as $$
  select case area_length
    when 0 then area = ''
    when 2 then left(code, 2) = area
    when 5 then left(code, 5) = area
    when 8 then left(code, 8) = area
    else left(code, 8) = left(area, 8) and starts_with(code, area)
  end
$$;

create or replace function in_area(code text, area text) returns boolean
language sql immutable as 'select in_area(code, area, length(area))';

-- The ids of a place and all in it. For an LGA or less, starting from these is quicker than walking
-- a table in search of a page's worth.
create function unit_ids_in(area text) returns bigint[] language plpgsql stable as $$
begin
  return array(select id from units where code between area and area || '~');
end
$$;

-- Counted from the index alone.
drop index serious_incidents;
create index serious_incidents on incidents (left(unit_code, 2))
  include (unit_code, created_at, held_by, held_until)
  where status = 'pending' and severity = 'high';
