-- Stored files that no document holds: uploads under way, and what deleted documents left. Only these are ever swept,
-- so a server started on the wrong database removes nobody's passport.
create table loose_files (
  file_path text primary key,
  remove_at timestamptz(3) not null
);

create index on documents (file_path);

-- A trigger, so that documents which go with their lead are counted too.
create function loosen_document_file() returns trigger language plpgsql as $$
begin
  insert into loose_files (file_path, remove_at) values (old.file_path, 'epoch') on conflict do nothing;
  return null;
end
$$;

create trigger documents_loosen_file after delete on documents for each row execute function loosen_document_file();
