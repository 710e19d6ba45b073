create extension if not exists pg_trgm;

create table users (
  id uuid primary key default gen_random_uuid(),
  nickname text not null check (char_length(nickname) between 2 and 20),
  avatar_url text,
  email text unique,
  phone_hash text unique,
  is_member boolean not null default false,
  is_operator boolean not null default false,
  profile_complete boolean not null default false,
  notifications boolean not null default true,
  language text not null default 'en' check (language in ('en', 'zh')),
  points bigint not null default 0 constraint points_never_negative check (points >= 0),
  streak integer not null default 0,
  last_checkin_date date,
  deleted boolean not null default false,
  created_at timestamptz(3) not null default now()
);
create index on users (created_at, id);
create index on users using gin (nickname gin_trgm_ops, email gin_trgm_ops);

-- One row per e-mail or phone number, which is stored as a keyed hash.
create table sign_in_codes (
  recipient_hash text primary key,
  code_hash text,
  tries integer not null default 0,
  unused integer not null default 0,
  sent_at timestamptz(3) not null,
  expires_at timestamptz(3) not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table media (
  id uuid primary key default gen_random_uuid(),
  user_id uuid references users,
  is_private boolean not null default false,
  large bytea not null,
  small bytea not null,
  created_at timestamptz(3) not null default now()
);
create index on media (user_id);
-- JPEG does not compress further.
alter table media alter large set storage external, alter small set storage external;
