delete from standings where user_id in (select id from users where suspended_at is not null);
