create table street_files (
  id integer primary key generated always as identity,
  name text not null unique,
  credit text not null,
  -- West, south, east, north.
  bounds double precision[] not null
);

-- One file's share of a tile, as gzipped JSON. It is kept so that a tile which files share can be cut again.
create table street_pieces (
  tile text not null,
  file_id integer not null references street_files on delete cascade,
  features bytea not null,
  primary key (tile, file_id)
);
create index on street_pieces (file_id);

-- What is served: gzipped vector tiles, by "z/x/y".
create table street_tiles (
  tile text primary key,
  body bytea not null
);
