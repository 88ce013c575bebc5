-- Each domain looks for the units that an import has moved, while other writes wait.
create index on units (id) where previous_code is not null;
