create table points_entries (
  id bigint primary key generated always as identity,
  user_id uuid not null references users,
  delta integer not null check (delta <> 0),
  reason text not null check (reason in ('checkin', 'review', 'redeem', 'refund', 'admin')),
  ref_id text,
  created_at timestamptz(3) not null default now(),
  -- A day, a beer or an order moves points once for each reason.
  unique (user_id, reason, ref_id)
);
create index on points_entries (user_id, id);

create function post_points_entry() returns trigger language plpgsql as $$
begin
  update users set points = points + new.delta where id = new.user_id;
  return null;
end $$;

create trigger post_entry after insert on points_entries
  for each row execute function post_points_entry();

create function refuse_points_edit() returns trigger language plpgsql as $$
begin
  raise exception 'Points change only by adding a row to points_entries';
end $$;

create trigger append_only before update or delete on points_entries
  for each row execute function refuse_points_edit();
create trigger start_at_zero before insert on users
  for each row when (new.points <> 0) execute function refuse_points_edit();
create trigger follow_ledger before update of points on users
  for each row when (pg_trigger_depth() = 0) execute function refuse_points_edit();
