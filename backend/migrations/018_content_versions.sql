-- A version rises with each edit, so that an edit made from an older copy can be refused.
alter table news add version integer not null default 1;
alter table modules add version integer not null default 1;
alter table badges add version integer not null default 1;
alter table groups add version integer not null default 1;
alter table group_members add version integer not null default 1;

create index on news (id) where retracted;
