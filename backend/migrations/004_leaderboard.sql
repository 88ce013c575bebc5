-- Each member's place on the boards. Ledger ids rise with time, so among members with equal
-- points the lower last_entry_id got there first.
create table standings (
  user_id bigint primary key references users on delete cascade,
  points integer not null,
  last_entry_id bigint not null,
  state_id bigint not null,
  lga_id bigint not null,
  ward_id bigint not null
);
create index on standings (points desc, last_entry_id);
create index on standings (state_id, points desc, last_entry_id);
create index on standings (lga_id, points desc, last_entry_id);
create index on standings (ward_id, points desc, last_entry_id);
