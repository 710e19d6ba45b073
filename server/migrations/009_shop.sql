create table addresses (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  name text not null,
  phone text not null,
  region text not null,
  line text not null,
  is_default boolean not null,
  created_at timestamptz(3) not null default now()
);
create index on addresses (user_id);
create unique index on addresses (user_id) where is_default;

create table products (
  id uuid primary key default gen_random_uuid(),
  store text not null check (store in ('import', 'points', 'members')),
  title text not null,
  description text,
  photo_url text,
  beer_id uuid references beers,
  price_fen integer check (price_fen > 0),
  points_cost integer check (points_cost > 0),
  stock integer not null constraint stock_never_negative check (stock >= 0),
  limit_per_user integer check (limit_per_user > 0),
  active boolean not null default true,
  created_at timestamptz(3) not null default now(),
  check ((store = 'points') = (points_cost is not null) and (store = 'points') = (price_fen is null))
);
create index on products (store, created_at, id) where active;
create index on products (beer_id);

create table cart_items (
  user_id uuid not null references users,
  product_id uuid not null references products,
  qty integer not null check (qty > 0),
  added_at timestamptz not null default now(),
  primary key (user_id, product_id)
);

create table tastings (
  id uuid primary key default gen_random_uuid(),
  title text not null,
  beer_id uuid not null references beers,
  slots integer not null check (slots > 0),
  apply_start timestamptz(3) not null,
  apply_end timestamptz(3) not null,
  review_deadline timestamptz(3) not null,
  winners_picked boolean not null default false,
  check (apply_start < apply_end and apply_end < review_deadline)
);
create index on tastings (apply_end, id);

create table orders (
  id uuid primary key default gen_random_uuid(),
  number bigint not null unique generated always as identity (start 100001),
  user_id uuid not null references users,
  total_fen bigint not null check (total_fen >= 0),
  total_points integer not null check (total_points >= 0),
  address_id uuid references addresses on delete set null,
  address jsonb,
  status text not null check (status in ('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'refunded')),
  payment_ref text,
  pay_by timestamptz(3),
  tasting_id uuid references tastings,
  idempotency_key text,
  request_hash text,
  created_at timestamptz(3) not null default now(),
  unique (user_id, idempotency_key),
  check (total_fen = 0 or total_points = 0)
);
create index on orders (user_id, created_at, id);
create index on orders (status, created_at, id);
create index on orders (pay_by) where status = 'pending_payment';
create index on orders (address_id);

-- A deleted account's address stays on an order only for as long as the parcel needs it.
create function scrub_closed_order() returns trigger language plpgsql as $$
begin
  if (select deleted from users where id = new.user_id) then
    new.address = null;
  end if;
  return new;
end $$;

create trigger scrub before update of status on orders
  for each row when (new.status in ('delivered', 'cancelled', 'refunded')) execute function scrub_closed_order();

create table order_items (
  order_id uuid not null references orders,
  -- Null for a tasting's beer.
  product_id uuid references products,
  title text not null,
  qty integer not null check (qty > 0),
  unit_price_fen integer not null,
  unit_points integer not null,
  unique (order_id, product_id)
);

-- Written before the provider is called, with `id` as the charge's key, so a crash in between can be finished later.
create table payments (
  id uuid primary key default gen_random_uuid(),
  order_id uuid not null references orders,
  amount_fen bigint not null,
  status text not null check (status in ('charging', 'declined', 'confirmed', 'refunding', 'refunded')),
  ref text,
  -- Until then, one server is talking to the provider about it.
  busy_until timestamptz(3) not null default '-infinity'
);
create unique index on payments (order_id) where status <> 'declined';
create index on payments (busy_until) where status in ('charging', 'refunding');

create table tasting_applications (
  tasting_id uuid not null references tastings,
  user_id uuid not null references users,
  reason text not null check (char_length(reason) <= 300),
  address_id uuid references addresses on delete set null,
  -- Used if the address itself is deleted before the winners are picked.
  address jsonb,
  state text not null default 'applied' check (state in ('applied', 'selected', 'not_selected', 'reviewed', 'lapsed')),
  order_id uuid references orders,
  created_at timestamptz(3) not null default now(),
  primary key (tasting_id, user_id)
);
create index on tasting_applications (user_id);
create index on tasting_applications (address_id);
create index on tasting_applications (tasting_id) where state in ('applied', 'selected');

alter table beer_reviews add tasting_id uuid references tastings;
