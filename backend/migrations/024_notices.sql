-- What a user is told: a kind and the id of its subject. The words are the phone's.
create table notices (
  id bigint generated always as identity primary key,
  -- It is for one user or, stored once, for all who live in a unit.
  user_id bigint references users on delete cascade,
  unit_id bigint references units,
  kind text not null,
  subject_id bigint,
  -- It is about a report that is hidden from the reporter's own account.
  hidden boolean not null default false,
  read_at timestamptz,
  created_at timestamptz not null,
  check ((user_id is null) <> (unit_id is null)),
  -- The same news of the same subject takes the place of the earlier notice.
  unique (user_id, kind, subject_id)
);
create index on notices (user_id, id) where user_id is not null;
create index on notices (unit_id, id) where unit_id is not null;
create index on notices (created_at);

-- Who has read a unit's notice.
create table notice_reads (
  user_id bigint not null references users on delete cascade,
  notice_id bigint not null references notices on delete cascade,
  read_at timestamptz not null,
  primary key (user_id, notice_id)
);
create index on notice_reads (notice_id);

-- A user's own notices, and those that their home's units have had since they joined or moved there.
create function inbox_of(reader bigint, home_path bigint[])
returns table (id bigint, kind text, subject_id bigint, read_at timestamptz, created_at timestamptz)
language sql stable as $$
  select id, kind, subject_id, read_at, created_at from notices where user_id = reader and not hidden
  union all
  select n.id, kind, subject_id,
    (select read_at from notice_reads where user_id = reader and notice_id = n.id), created_at
  from notices n
  -- The sub-select hides the array's length, which would have PostgreSQL plan each call afresh.
  where unit_id = any((select home_path)::bigint[])
    and created_at >= (select greatest(created_at, home_unit_changed_at) from users where id = reader)
$$;

-- A notice's subject as it now stands: the contract's NoticeSubject. Null if there is none.
create function notice_subject(kind text, subject bigint) returns json
language plpgsql stable as $$
begin
  case split_part(kind, '.', 1)
    when 'work' then
      return json_build_object('id', t.id::text, 'name', t.title, 'note', a.reason, 'points', a.points)
      from assignments a join tasks t on t.id = a.task_id where a.id = subject;
    when 'task' then
      return json_build_object('id', id::text, 'name', title, 'at', deadline)
      from tasks where id = subject;
    when 'event' then
      return json_build_object('id', id::text, 'name', title, 'note', venue, 'at', starts_at)
      from events where id = subject;
    when 'incident', 'result' then
      return json_build_object('id', subject::text);
    when 'group' then
      return json_build_object('id', id::text, 'name', name, 'note', review_note)
      from groups where id = subject;
    when 'donation' then
      return json_build_object('id', reference, 'amountKobo', amount_kobo)
      from donations where id = subject;
    when 'points' then
      return json_build_object('id', id::text, 'name', title, 'points', abs(amount))
      from points_entries where id = subject;
    when 'badge' then
      return json_build_object('id', id::text, 'name', name) from badges where id = subject;
    when 'role' then
      return json_build_object('id', id::text, 'name', name) from units where id = subject;
    when 'announcement' then
      return json_build_object('id', n.id::text, 'name', n.title, 'note', u.name)
      from news n join units u on u.id = n.unit_id where n.id = subject;
    else
      return null;
  end case;
end
$$;

create index on assignments (due_at) where status = 'accepted';

alter table news
  add unit_id bigint not null default 1 references units, -- its area; unit 1 is the nation
  add priority text not null default 'normal' check (priority in ('normal', 'important', 'urgent'));
drop index news_pinned_id_idx;
create index on news (unit_id, pinned, id) where not retracted;

create table news_reads (
  news_id bigint not null references news,
  user_id bigint not null references users on delete cascade,
  primary key (news_id, user_id)
);
create index on news_reads (user_id);
