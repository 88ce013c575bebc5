-- Every night's line starts empty, and then any index on it looks as good as another. Only a query
-- for one state meets the added condition, so the nation's always takes the index that is in order.
drop index review_line_by_state;
create index review_line_by_state on contest_units (left(unit_code, 2), (review_ids[1]))
  where review_ids <> '{}' and left(unit_code, 2) is not null;
