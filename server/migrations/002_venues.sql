create function new_external_id() returns text language sql
  return 'hw-' || left(md5(gen_random_uuid()::text), 14);

create table venues (
  id integer primary key generated always as identity,
  -- The sheet's `id` column. Every venue has one, so an exported sheet can be edited and imported again.
  external_id text not null unique default new_external_id(),
  name text not null,
  name_en text,
  type text not null check (type in ('bar', 'restaurant_bar', 'shop')),
  address text,
  city text not null,
  phone text,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  hours_text text,
  hours jsonb,
  photo_urls text[] not null default '{}',
  avg_service numeric(3, 2),
  avg_environment numeric(3, 2),
  avg_events numeric(3, 2),
  avg_range numeric(3, 2),
  avg_perks numeric(3, 2),
  score numeric(3, 2),
  review_count integer not null default 0,
  retired boolean not null default false,
  version bigint not null,
  created_at timestamptz(3) not null default now()
);
create index on venues (version, id);

-- What the console's search box looks through.
create function venue_words(name text, name_en text, address text, city text) returns text language sql immutable
  return name || ' ' || coalesce(name_en, '') || ' ' || coalesce(address, '') || ' ' || city;
create index on venues using gin (venue_words(name, name_en, address, city) gin_trgm_ops);

-- Each statement that writes venues takes this row's lock and the next version, so versions rise in commit order.
-- A server's in-memory index that has seen version V needs only the rows above V.
create table venue_version (
  only_row boolean primary key default true check (only_row),
  version bigint not null default 0,
  last_deletion bigint not null default 0
);
insert into venue_version default values;

create function advance_venue_version() returns trigger language plpgsql as $$
begin
  update venue_version set version = version + 1,
    last_deletion = case when tg_op in ('DELETE', 'TRUNCATE') then version + 1 else last_deletion end;
  return null;
end $$;

create trigger advance_version before insert or update or delete or truncate on venues
  for each statement execute function advance_venue_version();

create function stamp_venue_version() returns trigger language plpgsql as $$
begin
  select version into new.version from venue_version;
  return new;
end $$;

create trigger stamp_version before insert or update on venues
  for each row execute function stamp_venue_version();

create table venue_reviews (
  id uuid primary key default gen_random_uuid(),
  venue_id integer not null references venues,
  user_id uuid not null references users,
  service smallint not null check (service between 1 and 5),
  environment smallint not null check (environment between 1 and 5),
  events smallint not null check (events between 1 and 5),
  range smallint not null check (range between 1 and 5),
  perks smallint not null check (perks between 1 and 5),
  text text not null default '' check (char_length(text) <= 1000),
  photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 6),
  created_at timestamptz(3) not null default now(),
  unique (venue_id, user_id)
);
create index on venue_reviews (venue_id, created_at, id);
create index on venue_reviews (user_id, created_at, id);
