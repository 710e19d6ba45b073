create table chats (
  id uuid primary key default gen_random_uuid(),
  last_seq integer not null default 0
);

-- Two rows for each chat, one from either side.
create table chat_members (
  chat_id uuid not null references chats,
  user_id uuid not null references users,
  other_id uuid not null references users,
  read_seq integer not null default 0,
  primary key (chat_id, user_id),
  unique (user_id, other_id)
);

create table chat_photos (
  media_id uuid primary key references media on delete cascade,
  chat_id uuid not null references chats
);

-- The sender chooses the id, so a message sent again is recognised. `seq` numbers a chat's messages in commit order.
create table messages (
  id uuid primary key,
  chat_id uuid not null references chats,
  seq integer not null,
  user_id uuid not null references users,
  text text,
  media_id uuid references chat_photos,
  created_at timestamptz(3) not null default now(),
  unique (chat_id, seq),
  check (num_nonnulls(text, media_id) = 1)
);
create index on messages (user_id);
create index on messages (media_id) where media_id is not null;

-- Every server listens, and passes these on to the sockets that it holds.
create function announce_message() returns trigger language plpgsql as $$
begin
  perform pg_notify('messages', new.id || ' ' || string_agg(user_id::text, ' ')) from chat_members where chat_id = new.chat_id;
  return null;
end $$;

create trigger announce after insert on messages for each row execute function announce_message();

create function announce_sign_out() returns trigger language plpgsql as $$
begin
  perform pg_notify('sign_outs', old.user_id || ' ' || old.token_hash);
  return null;
end $$;

create trigger announce after delete on sessions for each row execute function announce_sign_out();
