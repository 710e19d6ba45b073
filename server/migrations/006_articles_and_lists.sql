create table articles (
  id uuid primary key default gen_random_uuid(),
  kind text not null check (kind in ('news', 'knowledge', 'daily_pick')),
  title text not null,
  body text not null,
  cover_url text,
  beer_id uuid references beers,
  publish_date date not null,
  created_at timestamptz(3) not null default now(),
  check (kind <> 'daily_pick' or beer_id is not null)
);
create index on articles (kind, publish_date, created_at, id);

-- The phone chooses a list's id, so that it can make and fill a list offline.
create table beer_lists (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null check (char_length(name) between 1 and 30),
  created_at timestamptz(3) not null default now()
);
create index on beer_lists (user_id);

create table beer_list_items (
  list_id uuid not null references beer_lists on delete cascade,
  beer_id uuid not null references beers on delete cascade,
  position integer not null,
  primary key (list_id, beer_id)
);
