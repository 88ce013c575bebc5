-- The addresses of a record's files, in order of arrival.
create function media_urls(kind text, parent bigint) returns text[] language plpgsql stable as $$
begin
  return array(
    select '/media/' || id from media where parent_kind = kind and parent_id = parent order by position
  );
end
$$;

-- A rank is one more than the number of users who have more points, or had as many sooner.
create function rank_in_ward(mine standings) returns integer language plpgsql stable as $$
begin
  return 1
    + (select count(*) from standings where ward_id = mine.ward_id and points > mine.points)
    + (select count(*) from standings where ward_id = mine.ward_id and points = mine.points
         and last_entry_id < mine.last_entry_id);
end
$$;

create function rank_in_lga(mine standings) returns integer language plpgsql stable as $$
begin
  return 1
    + (select count(*) from standings where lga_id = mine.lga_id and points > mine.points)
    + (select count(*) from standings where lga_id = mine.lga_id and points = mine.points
         and last_entry_id < mine.last_entry_id);
end
$$;

-- On a state's board or the nation's, the rank at which the user's block begins.
-- See domains/leaderboard/ranks.ts.
create function rank_among_many(mine standings, board bigint) returns integer
language plpgsql stable as $$
declare
  my_block bigint := block_start(mine.last_entry_id);
begin
  return 1
    + (select coalesce(sum(members), 0) from score_counts
       where board_id = board and points > mine.points)
    + (select coalesce(sum(members), 0) from block_counts
       where board_id = board and points = mine.points and block_start < my_block)
    + (select coalesce(sum(members), 0) from count_changes
       where board_id = board
         and (points > mine.points or (points = mine.points and block_start < my_block)));
end
$$;
