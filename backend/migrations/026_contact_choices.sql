alter table users
  -- Who may have the user's full name and phone number. Null until the user has been asked.
  add shares_with_coordinators boolean,
  add shares_with_members boolean, -- those of the area that the user coordinates
  -- From each new password until the user makes a recovery code or declines to.
  add recovery_code_due boolean not null default false;

create index on users (scope_unit_id) where scope_unit_id is not null;
