import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { startSeaweed } from '../../scripts/services/seaweed.js';
import { providePostgres } from '../support/operations/services.js';

const JEST = createRequire(import.meta.url).resolve('jest/bin/jest');

test("a request goes from the phone's file and upload code to a decision, on PostgreSQL and S3", async (t) => {
  const seaweed = await startSeaweed();
  t.after(() => seaweed.stop());
  const postgres = await providePostgres();
  t.after(() => postgres.stop());

  const env = { ...process.env, TEST_BUCKET: JSON.stringify(await seaweed.createBucket()) };
  const command = [JEST, 'tests/screens/requestJourney.test.js', '--json', '--selectProjects', 'ios'];
  const { stdout } = await promisify(execFile)(process.execPath, command, { env });
  assert.equal(JSON.parse(stdout).numPassedTests, 1);
});
