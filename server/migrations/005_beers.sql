create table breweries (
  id uuid primary key default gen_random_uuid(),
  external_id text,
  name text not null,
  -- The folded name, by which a sheet or a suggestion finds its brewery.
  name_key text not null constraint one_brewery_per_name unique,
  country text,
  city text,
  lat double precision,
  lng double precision
);

create table beers (
  id uuid primary key default gen_random_uuid(),
  external_id text unique,
  name text not null,
  brewery_id uuid references breweries,
  style text,
  style_key text,
  abv numeric(4, 2) check (abv between 0 and 70),
  ibu integer check (ibu >= 0),
  photo_url text,
  description text,
  status text not null default 'active' check (status in ('active', 'pending', 'rejected')),
  suggested_by uuid references users,
  -- A suggestion's brewery gets a row of its own only on approval.
  suggested_brewery text,
  avg_colour numeric(3, 2),
  avg_aroma numeric(3, 2),
  avg_flavour numeric(3, 2),
  avg_mouthfeel numeric(3, 2),
  avg_overall numeric(3, 2),
  review_count integer not null default 0,
  created_at timestamptz(3) not null default now(),
  unique (id, status)
);
create index on beers (brewery_id);
create index on beers (status, created_at, id);
create index on beers (suggested_by) where suggested_by is not null;
create index on beers (review_count, id) where status = 'active';
create index on beers (style_key, review_count, id) where status = 'active';

-- The search index: see features/beers/terms.js. The filters are copied in, so a search reads this index alone.
create table beer_terms (
  tier smallint not null,
  term text collate "C" not null,
  beer_id uuid not null,
  style_key text,
  abv real,
  only_for uuid references users,
  primary key (tier, term, beer_id) include (style_key, abv, only_for)
);
create index on beer_terms (beer_id);
create index on beer_terms (only_for) where only_for is not null;

create table beer_barcodes (
  code text not null,
  beer_id uuid not null,
  status text not null,
  primary key (code, beer_id),
  foreign key (beer_id, status) references beers (id, status) on update cascade on delete cascade
);
create index on beer_barcodes (beer_id);
-- Any number of people may suggest a code, but it belongs to one beer in the catalogue.
create unique index one_beer_per_barcode on beer_barcodes (code) where status = 'active';

create table beer_reviews (
  id uuid primary key default gen_random_uuid(),
  beer_id uuid not null references beers,
  user_id uuid not null references users,
  colour smallint not null check (colour between 1 and 5),
  aroma smallint not null check (aroma between 1 and 5),
  flavour smallint not null check (flavour between 1 and 5),
  mouthfeel smallint not null check (mouthfeel between 1 and 5),
  overall smallint not null check (overall between 1 and 5),
  text text not null default '' check (char_length(text) <= 1000),
  photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 6),
  likes integer not null default 0 check (likes >= 0),
  created_at timestamptz(3) not null default now(),
  unique (beer_id, user_id)
);
create index on beer_reviews (beer_id, created_at, id);
create index on beer_reviews (beer_id, likes, created_at, id);
create index on beer_reviews (user_id, created_at, id);

create table beer_review_likes (
  review_id uuid not null references beer_reviews on delete cascade,
  user_id uuid not null references users,
  primary key (review_id, user_id)
);
create index on beer_review_likes (user_id);

-- Keeps a parent's count of its rows. The arguments are the parent table, its counter, and the column that points to it.
create function keep_count() returns trigger language plpgsql as $$
begin
  execute format('update %I set %2$I = %2$I + $1 where id = ($2).%3$I', tg_argv[0], tg_argv[1], tg_argv[2])
    using case tg_op when 'INSERT' then 1 else -1 end, coalesce(new, old);
  return null;
end $$;

create trigger count_likes after insert or delete on beer_review_likes
  for each row execute function keep_count('beer_reviews', 'likes', 'review_id');

create table venue_beers (
  venue_id integer not null references venues,
  beer_id uuid not null references beers,
  reported_by uuid references users,
  reported_at timestamptz(3) not null default now(),
  primary key (venue_id, beer_id)
);
create index on venue_beers (beer_id);
