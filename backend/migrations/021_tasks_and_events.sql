alter table tasks add column version integer not null default 1;
alter table events add column version integer not null default 1;

alter table assignments
  -- The task's points when it was accepted, which is what approval pays.
  add column points integer,
  -- The accept was made with no signal, and arrived after the deadline.
  add column accepted_late boolean not null default false,
  add column time_is_doubtful boolean not null default false;
update assignments a
set points = t.points, accepted_late = a.status = 'accepted' and a.updated_at > a.due_at
from tasks t where t.id = a.task_id;
alter table assignments alter column points set not null;
create index on assignments (task_id, due_at) where status = 'accepted';

alter table rsvps add column time_is_doubtful boolean not null default false;

-- Each is still good for a queued scan that was made before it was replaced.
create table replaced_checkin_codes (
  event_id bigint not null references events,
  code text not null,
  replaced_at timestamptz not null
);
create index on replaced_checkin_codes (event_id, replaced_at);
insert into replaced_checkin_codes
select id, previous_code, code_renewed_at from events where previous_code is not null;
alter table events drop column previous_code, drop column code_renewed_at;
