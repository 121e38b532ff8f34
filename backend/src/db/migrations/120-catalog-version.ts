const LISTED = ['title', 'language', 'category', 'visibility', 'microsite_enabled', 'deleted_at'];

const listedOf = (row: string) => `(${LISTED.map((column) => `${row}.${column}`).join()})`;

// Deferred, so that the one row is locked last and only while committing, and no deadlock can form over it.
const outdating = (name: string, events: string, condition: string) => `
  create constraint trigger ${name} after ${events} initially deferred
    for each row when (${condition}) execute function outdate_catalogs();`;

export const catalogVersion = `
  create table catalog_version (changed_by xid8 primary key);
  insert into catalog_version values ('0');

  create function outdate_catalogs() returns trigger language plpgsql as $$
  begin
    update catalog_version set changed_by = pg_current_xact_id() where changed_by <> pg_current_xact_id();
    return null;
  end $$;
  ${outdating('outdate_catalogs', 'update on podcasts', `${listedOf('old')} is distinct from ${listedOf('new')}`)}
  ${outdating('join_catalog', 'insert on distributions', `new.submitted_by = 'catalog'`)}
  ${outdating('change_catalog', 'update on distributions', 'old.submitted_by is distinct from new.submitted_by')}
  ${outdating('leave_catalog', 'delete on distributions', `old.submitted_by = 'catalog'`)}
`;
