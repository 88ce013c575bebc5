-- Each member's place on the boards. Ledger ids rise with time, so among members with equal
-- points the lower last_entry_id got there first.
create table standings (
  user_id bigint primary key references users on delete cascade,
  points integer not null,
  last_entry_id bigint not null,
  state_id bigint not null,
  lga_id bigint not null,
  ward_id bigint not null,
  sealed_name bytea not null
);
create index on standings (points desc, last_entry_id);
create index on standings (state_id, points desc, last_entry_id);
create index on standings (lga_id, points desc, last_entry_id);
create index on standings (ward_id, points desc, last_entry_id);

-- The rest counts the members of the national and state boards. See domains/leaderboard/ranks.ts.
create table score_counts (
  board_id bigint not null,
  points integer not null,
  members integer not null,
  primary key (board_id, points)
) with (fillfactor = 70);

create table block_counts (
  board_id bigint not null,
  points integer not null,
  block_start bigint not null,
  members integer not null,
  primary key (board_id, points, block_start)
) with (fillfactor = 70);

create table count_changes (
  board_id bigint not null,
  points integer not null,
  block_start bigint not null,
  members integer not null
);

create function block_start(entry_id bigint) returns bigint language sql immutable as $$
  select entry_id - entry_id % 4096
$$;

create function note_count_changes() returns trigger language plpgsql as $$
begin
  insert into count_changes
  select board_id, s.points, block_start(s.last_entry_id), s.members
  from (select old.*, -1 as members union all select new.*, 1) s,
    unnest(array[1, s.state_id]) board_id -- unit 1 is the nation
  where s.user_id is not null;
  return null;
end
$$;

create trigger note_count_changes after insert or update or delete on standings
  for each row execute function note_count_changes();
