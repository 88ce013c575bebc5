create table badges (
  id bigint generated always as identity primary key,
  name text not null,
  description text not null,
  metric text not null
    check (metric in ('points', 'tasks', 'events', 'referrals', 'modules', 'donations', 'logins')),
  threshold integer not null check (threshold > 0)
);

create table user_badges (
  user_id bigint not null references users on delete cascade,
  badge_id bigint not null references badges on delete cascade,
  earned_at timestamptz not null,
  seen boolean not null default false,
  primary key (user_id, badge_id)
);

insert into badges (name, description, metric, threshold) values
  ('First Step', 'Had a first task approved.', 'tasks', 1),
  ('Steady Hand', 'Had ten tasks approved.', 'tasks', 10),
  ('Present', 'Checked in at an event.', 'events', 1),
  ('Familiar Face', 'Checked in at ten events.', 'events', 10),
  ('Well Prepared', 'Finished six training modules.', 'modules', 6),
  ('Town Crier', 'Brought in three active volunteers.', 'referrals', 3),
  ('Supporter', 'Gave to the movement.', 'donations', 1),
  ('Faithful', 'Opened Townbell on thirty days.', 'logins', 30),
  ('Pillar of the Ward', 'Earned a thousand points.', 'points', 1000);
