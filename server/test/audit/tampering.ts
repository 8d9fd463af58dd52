const GUARDED_TABLES = ['cases', 'case_events', 'photos'];

/** What the database's owner can do, and no member can. */
export function withoutGuards(statements: string): string {
  const guards = (change: string): string =>
    GUARDED_TABLES.map((table) => `alter table ${table} ${change} trigger user`).join(';');
  return `${guards('disable')}; ${statements}; ${guards('enable')}`;
}

export function removalOf({ id }: { id: string }): string {
  return `delete from photos where case_id = '${id}';
    delete from case_events where case_id = '${id}';
    delete from cases where id = '${id}'`;
}
