create table donations (
  id bigint generated always as identity primary key,
  user_id bigint references users on delete set null,
  amount_kobo integer not null check (amount_kobo > 0),
  processor text not null check (processor in ('paystack', 'flutterwave')),
  reference text not null unique,
  status text not null default 'pending' check (status in ('pending', 'success', 'failed')),
  flag text check (flag in ('mismatch', 'refund', 'chargeback')),
  checkout_url text,
  -- The processor's own names for the payment. Flutterwave's refunds and chargebacks give only these.
  aliases text[] not null default '{}',
  checked_at timestamptz,
  last_check_failed boolean not null default false,
  next_check_at timestamptz not null,
  created_at timestamptz not null
);
create index on donations (user_id, id);
create index on donations (next_check_at) where status <> 'success';
create index on donations (id) where flag is not null;
create index on donations using gin (aliases);
