alter table donations add client_id text, add unique (user_id, client_id);

-- Refunds and chargebacks that named no donation when they came. Flutterwave names a payment by a
-- reference of its own, which we learn only when we first verify it.
create table unmatched_payment_flags (
  processor text not null,
  payment_key text not null,
  flag text not null check (flag in ('refund', 'chargeback')),
  primary key (processor, payment_key, flag)
);
