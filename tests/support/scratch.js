import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

async function administer(statement) {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Environment variables for an empty installation: a temporary `DATA_DIR` and, when `TEST_DATABASE_URL`
 * names a PostgreSQL server and `engine` allows, a new database on it.
 */
export async function createScratch({ engine = process.env.TEST_DATABASE_URL ? 'postgres' : 'sqlite' } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'skincare-'));
  const environment = { DATA_DIR: folder, DATABASE_URL: '' };
  const database = engine === 'postgres' && `test_${randomUUID().replaceAll('-', '')}`;
  if (database) {
    await administer(`create database ${database}`);
    environment.DATABASE_URL = new URL(database, process.env.TEST_DATABASE_URL).href;
  }

  async function remove() {
    if (database) await administer(`drop database ${database} with (force)`);
    await rm(folder, { recursive: true, force: true });
  }

  return { folder, environment, remove };
}
