-- The audit log's filters.
create index on audit_entries (actor_id, id);
create index on audit_entries (split_part(action, '.', 1), id);

-- Why the same user's work on the same task was last rejected, before this try.
create function earlier_rejection(try assignments) returns text language plpgsql stable as $$
begin
  return (
    select reason from assignments
    where user_id = try.user_id and task_id = try.task_id and id < try.id and status = 'rejected'
    order by id desc limit 1
  );
end
$$;

alter table events add description text not null default '';

alter table rsvps
  -- A coordinator made the check-in, and so can undo it.
  add by_hand boolean not null default false,
  -- What that check-in paid. Null if it paid nothing.
  add by_hand_award_id bigint references points_entries on delete set null,
  -- How many such awards were taken back. The next award's reference carries this number.
  add undone_awards integer not null default 0;
create index on rsvps (by_hand_award_id) where by_hand_award_id is not null;

update rsvps r
set by_hand = true, by_hand_award_id = (
  select id from points_entries
  where user_id = r.user_id and reason = 'event' and ref_id = r.event_id::text and reverses_id is null
)
where status = 'checkedIn' and id in (select subject_id from audit_entries where action = 'rsvp.checkIn');

alter table groups
  add shares_phone boolean not null default false,
  -- Rejected after it had been approved.
  add withdrawn boolean not null default false,
  -- An approved group's new name and area, until an admin has reviewed them.
  add proposed_name text,
  add proposed_unit_id bigint references units,
  add check ((proposed_name is null) = (proposed_unit_id is null));
alter table groups
  add awaits_review boolean generated always as (status = 'submitted' or proposed_name is not null) stored;
create index on groups (id) where awaits_review;

-- The flag that an admin has dealt with. Any other flag is still open.
alter table donations add dealt_with_flag text;
