-- Each area's figures by month. A user counts in the ward where they now live, and all above it.
--
-- Triggers only append to `users_to_recount`, so writes never queue for a shared total.
-- `recount_areas` then works those users out afresh, and adds the difference to the totals.

create table users_to_recount (
  user_id bigint not null
);

-- What each user was last counted as. No foreign key: a deleted user has yet to be taken off.
create table user_figures (
  user_id bigint not null,
  month date not null,
  ward_code text collate "C" not null,
  joined integer not null,
  active integer not null,
  trained integer not null,
  tasks_done integer not null,
  check_ins integer not null,
  primary key (user_id, month)
);

create table area_figures (
  area_code text collate "C" not null,
  month date not null,
  joined integer not null,
  active integer not null,
  trained integer not null,
  tasks_done integer not null,
  check_ins integer not null,
  primary key (area_code, month)
) with (fillfactor = 70);

-- Each user who is counted, once, with indexes that `in_area` can use.
create view area_members as select user_id, ward_code from user_figures where joined = 1;
create index on user_figures (left(ward_code, 2), user_id) where joined = 1;
create index on user_figures (left(ward_code, 5), user_id) where joined = 1;
create index on user_figures (left(ward_code, 8), user_id) where joined = 1;

-- Groups are few enough to be counted on each read, given a quick way to their units' codes.
create index on units (id) include (code);

-- All that makes a user active. Opening the app is left out, since they may open it to report.
create view activities as
select id as user_id, 'joined' as kind, created_at as done_at from users
union all
select user_id, 'task', updated_at from assignments where status = 'approved'
union all
select user_id, 'checkIn', checked_in_at from rsvps
where status = 'checkedIn' and checked_in_at is not null
union all
select user_id, 'module', completed_at from training_progress;

-- A user is trained once they have finished every module that is on offer.
create view trained_users as
select user_id, max(completed_at) as trained_at
from training_progress join modules on modules.id = module_id and not retired
group by user_id having count(*) = (select count(*) from modules where not retired);

create function figures_of(member_id bigint) returns setof user_figures language sql stable as $$
  select m.id, date_trunc('month', done_at at time zone 'Africa/Lagos')::date, left(home.code, 8),
    count(*) filter (where kind = 'joined')::int as joined,
    1 as active,
    count(*) filter (where kind = 'trained')::int as trained,
    count(*) filter (where kind = 'task')::int as tasks_done,
    count(*) filter (where kind = 'checkIn')::int as check_ins
  from users m
  join units home on home.id = m.home_unit_id
  cross join (
    select kind, done_at from activities where user_id = member_id
    union all
    select 'trained', trained_at from trained_users where user_id = member_id
  ) done
  where m.id = member_id and m.suspended_at is null
  group by 1, 2, 3
$$;

-- Takes up to that many rows of `users_to_recount`, or all for null.
create function recount_areas(most integer) returns void language plpgsql set jit = off as $$
declare
  user_ids bigint[];
begin
  if not exists (select from users_to_recount) then
    return;
  end if;
  perform pg_advisory_xact_lock(hashtextextended('area figures', 0));

  with taken as (
    delete from users_to_recount
    where ctid = any(array(select ctid from users_to_recount limit most)) returning user_id
  )
  select array_agg(distinct user_id) into user_ids from taken;

  with fresh as (
    select figures.* from unnest(user_ids) id, figures_of(id) figures
  ), earlier as (
    select * from user_figures where user_id = any(user_ids)
  ), removed as (
    delete from user_figures where (user_id, month) in (
      select user_id, month from earlier except select user_id, month from fresh
    )
  ), saved as (
    insert into user_figures select * from fresh except select * from earlier
    on conflict (user_id, month) do update
    set ward_code = excluded.ward_code, joined = excluded.joined, trained = excluded.trained,
      tasks_done = excluded.tasks_done, check_ins = excluded.check_ins
  )
  insert into area_figures as total
  select left(ward_code, code_length), month, sum(sign * joined), sum(sign * active),
    sum(sign * trained), sum(sign * tasks_done), sum(sign * check_ins)
  from (select *, 1 as sign from fresh union all select *, -1 from earlier) changes,
    unnest('{0, 2, 5, 8}'::int[]) code_length -- of the nation, a state, an LGA and a ward
  group by 1, 2
  on conflict (area_code, month) do update
  set joined = total.joined + excluded.joined, active = total.active + excluded.active,
    trained = total.trained + excluded.trained, tasks_done = total.tasks_done + excluded.tasks_done,
    check_ins = total.check_ins + excluded.check_ins;
end
$$;

create function recount_user() returns trigger language plpgsql as $$
begin
  insert into users_to_recount values (coalesce(new.id, old.id));
  return null;
end
$$;

create function recount_owner() returns trigger language plpgsql as $$
begin
  insert into users_to_recount values (coalesce(new.user_id, old.user_id));
  return null;
end
$$;

create function recount_learners() returns trigger language plpgsql as $$
begin
  insert into users_to_recount select distinct user_id from training_progress;
  return null;
end
$$;

create trigger recount after insert or delete or update of home_unit_id, suspended_at, created_at
  on users for each row execute function recount_user();
create trigger recount_new after insert or update
  on assignments for each row when (new.status = 'approved') execute function recount_owner();
create trigger recount_old after update or delete
  on assignments for each row when (old.status = 'approved') execute function recount_owner();
create trigger recount_new after insert or update
  on rsvps for each row when (new.status = 'checkedIn') execute function recount_owner();
create trigger recount_old after update or delete
  on rsvps for each row when (old.status = 'checkedIn') execute function recount_owner();
create trigger recount after insert or delete or update
  on training_progress for each row execute function recount_owner();
create trigger recount after insert or update of retired
  on modules for each row execute function recount_learners();

insert into users_to_recount select id from users;
select recount_areas(null);
