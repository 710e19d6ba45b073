create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (follower_id, followee_id),
  check (follower_id <> followee_id)
);
create index on follows (followee_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz(3) not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

create table contact_allowances (
  user_id uuid primary key references users,
  day date not null,
  used integer not null
);

create table posts (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  topic text not null check (topic in ('meetup', 'find_friends', 'homebrewing', 'recipe', 'general')),
  title text not null check (char_length(title) between 1 and 60),
  body text not null check (char_length(body) <= 5000),
  photo_urls text[] not null default '{}' check (cardinality(photo_urls) <= 9),
  recipe jsonb,
  meetup_at timestamptz(3),
  meetup_place text,
  capacity integer,
  joined_count integer not null default 0,
  likes integer not null default 0,
  comment_count integer not null default 0,
  status text not null default 'visible' check (status in ('visible', 'hidden')),
  created_at timestamptz(3) not null default now(),
  check ((topic = 'meetup') = (meetup_at is not null and meetup_place is not null and capacity is not null)),
  constraint within_capacity check (joined_count <= capacity)
);
create index on posts (created_at, id);
create index on posts (topic, created_at, id);
create index on posts (user_id, created_at, id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  text text not null check (char_length(text) between 1 and 500),
  created_at timestamptz(3) not null default now()
);
create index on comments (post_id, created_at, id);
create trigger count_comments after insert or delete on comments
  for each row execute function keep_count('posts', 'comment_count', 'post_id');

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index on post_likes (user_id);
create trigger count_likes after insert or delete on post_likes
  for each row execute function keep_count('posts', 'likes', 'post_id');

create table meetup_places (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index on meetup_places (user_id);
create trigger count_places after insert or delete on meetup_places
  for each row execute function keep_count('posts', 'joined_count', 'post_id');

-- A report stays once an operator has settled it, so the same person cannot count against the post again.
create table reports (
  id uuid primary key default gen_random_uuid(),
  target_type text not null check (target_type = 'post'),
  target_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  reason text,
  settled boolean not null default false,
  unique (target_id, user_id)
);
create index on reports (user_id);
