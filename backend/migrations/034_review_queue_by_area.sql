-- A copy of the code of the task's unit, as in incidents, so that an area's review queue has an index.
alter table assignments add column unit_code text collate "C";

alter table assignments disable trigger user; -- nobody's figures change
update assignments set unit_code = u.code
from tasks t join units u on u.id = t.unit_id where t.id = task_id;
alter table assignments enable trigger user;

alter table assignments alter column unit_code set not null;

create index on assignments (left(unit_code, 2), id) where status = 'submitted';
create index on assignments (left(unit_code, 5), id) where status = 'submitted';
create index on assignments (left(unit_code, 8), id) where status = 'submitted';
