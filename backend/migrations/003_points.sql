-- Append-only. A mistake is undone by a negative entry that names the one it reverses.
create table points_entries (
  id bigint generated always as identity primary key,
  user_id bigint not null references users on delete cascade,
  amount integer not null,
  reason text not null
    check (reason in ('task', 'event', 'dailyLogin', 'referral', 'donation', 'training')),
  ref_id text not null,
  title text,
  reverses_id bigint references points_entries,
  created_at timestamptz not null,
  check (case when reverses_id is null then amount > 0 else amount < 0 end)
);
create unique index one_award_per_reference on points_entries (user_id, reason, ref_id)
  where reverses_id is null;
create unique index one_reversal_per_entry on points_entries (reverses_id)
  where reverses_id is not null;
create index on points_entries (user_id, id);
