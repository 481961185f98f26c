import pg from 'pg';

const TEMPLATE_LIFETIME_MS = 24 * 3600 * 1000;

/** A template's comment holds the time of its last use. One without a comment gets one, and so expires later. */
export async function dropStaleTemplates(client: pg.Client) {
  const { rows } = await client.query(`
    select datname as name, shobj_description(oid, 'pg_database') as "usedAt" from pg_database
    where starts_with(datname, 'woolgather_template_') and pg_has_role(datdba, 'usage')`);
  for (const { name, usedAt } of rows) {
    const isStale =
      usedAt && Date.now() - Date.parse(usedAt) > TEMPLATE_LIFETIME_MS;
    if ((isStale || !usedAt) && (await tryLockTemplate(client, name))) {
      await (isStale
        ? client.query(`drop database if exists ${pg.escapeIdentifier(name)}`)
        : markTemplateUsed(client, name));
    }
  }
}

async function tryLockTemplate(client: pg.Client, name: string) {
  const { rows } = await client.query(
    'select pg_try_advisory_lock(hashtext($1)) as "isLocked"',
    [name],
  );
  return rows[0].isLocked;
}

export function markTemplateUsed(client: pg.Client, name: string) {
  return client.query(
    `comment on database ${pg.escapeIdentifier(name)} is '${new Date().toISOString()}'`,
  );
}
