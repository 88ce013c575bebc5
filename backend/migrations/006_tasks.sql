create table tasks (
  id bigint generated always as identity primary key,
  unit_id bigint not null references units,
  title text not null,
  description text not null,
  points integer not null check (points between 1 and 500),
  deadline timestamptz not null,
  slots integer not null,
  accepted_count integer not null default 0,
  closed_at timestamptz,
  created_by bigint references users on delete set null,
  client_id text not null,
  unique (created_by, client_id),
  constraint slots_never_oversold check (accepted_count between 0 and slots)
);
create index on tasks (unit_id, deadline);

-- One row per try: a member whose work was rejected may accept the task again.
create table assignments (
  id bigint generated always as identity primary key,
  task_id bigint not null references tasks,
  user_id bigint not null references users on delete cascade,
  status text not null
    check (status in ('accepted', 'submitted', 'approved', 'rejected', 'expired')),
  -- The task's deadline, except that extending it does not revive an assignment that has expired.
  due_at timestamptz not null,
  client_id text, -- of the completion
  note text,
  photo_count integer not null default 0,
  arrived_late boolean not null default false,
  reviewer_id bigint references users on delete set null,
  reason text,
  updated_at timestamptz not null,
  unique (user_id, client_id)
);
create unique index one_slot_per_member on assignments (task_id, user_id)
  where status in ('accepted', 'submitted', 'approved');
create index on assignments (user_id, task_id, id);
create index on assignments (id) where status = 'submitted';
create index on assignments (reviewer_id) where reviewer_id is not null;

-- Expiry follows from the clock, so it is exact and needs no job.
create function assignment_status(a assignments, at_time timestamptz) returns text
language sql immutable as $$
  select case when a.status = 'accepted' and a.due_at < at_time then 'expired' else a.status end
$$;

create function task_status(t tasks, at_time timestamptz) returns text
language sql immutable as $$
  select case
    when t.closed_at is not null or t.deadline < at_time then 'closed'
    when t.accepted_count = t.slots then 'full'
    else 'open'
  end
$$;
