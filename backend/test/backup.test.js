import assert from 'node:assert/strict';
import { copyFile, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import {
  assertScoresInStep,
  call,
  serverFor,
  storageFor,
  withConnection,
} from './support/faults.js';
import { addWriters, failuresIn, keepWriting } from './support/writers.js';
import { runCli } from './support/serverProcess.js';

const emptyFolder = async (t) => (await storageFor(t, 'sqlite')).DATA_DIR;

test('a backup taken under load restores with its reports, scores and sign-ins', async (t) => {
  const env = await storageFor(t, 'sqlite');
  const server = await serverFor(t, env);
  const writers = await withConnection(env, addWriters);
  const load = keepWriting(t, server, writers);
  await load.untilMoreAcknowledged(40);
  const filedBefore = writers.flatMap((writer) => [...writer.acknowledged.keys()]);

  const file = path.join(await emptyFolder(t), "Monday's", 'backup.sqlite');
  const { code, stderr } = await runCli(['backup', file], env);
  await load.untilMoreAcknowledged(10);
  await load.stop();

  assert.deepEqual([code, stderr], [0, '']);
  assert.deepEqual(failuresIn(load.statuses), new Set());
  assert.deepEqual(await readdir(path.dirname(file)), ['backup.sqlite']);
  assert.equal((await stat(file)).mode & 0o077, 0, 'only its owner may read it');

  const restoredEnv = await storageFor(t, 'sqlite');
  await copyFile(file, path.join(restoredEnv.DATA_DIR, 'fee-guide.sqlite'));
  const restored = await serverFor(t, restoredEnv);
  await withConnection(restoredEnv, async (db) => {
    const kept = await db
      .selectFrom('reports')
      .select('id')
      .where('id', 'in', filedBefore)
      .execute();
    assert.equal(kept.length, filedBefore.length);
    await assertScoresInStep(db);
  });
  const { diner } = writers[0];
  const { body: me } = await call(restored, diner, 'GET', '/me');
  assert.equal(me.email, diner.email);
});

test('backup overwrites no file', async (t) => {
  const env = await storageFor(t, 'sqlite');
  const file = path.join(env.DATA_DIR, 'taken');
  await writeFile(file, 'precious');

  const { code, stderr } = await runCli(['backup', file], env);
  assert.equal(code, 1);
  assert.match(stderr, /^error: .*taken already exists.*\n$/);
  assert.equal(await readFile(file, 'utf8'), 'precious');
});

test('backup makes no empty copy of a missing database', async (t) => {
  const env = await storageFor(t, 'sqlite');

  const { code, stderr } = await runCli(['backup', path.join(env.DATA_DIR, 'copy')], env);
  assert.equal(code, 1);
  assert.match(stderr, /^error: There is no database at .*\n$/);
  assert.deepEqual(await readdir(env.DATA_DIR), []);
});

test('backup leaves no file when the database is unreadable', async (t) => {
  const env = await storageFor(t, 'sqlite');
  await writeFile(path.join(env.DATA_DIR, 'fee-guide.sqlite'), 'not a database '.repeat(100));
  const folder = await emptyFolder(t);

  const { code } = await runCli(['backup', path.join(folder, 'copy')], env);
  assert.equal(code, 1);
  assert.deepEqual(await readdir(folder), []);
});

test('backup points to pg_dump when PostgreSQL is in use', async (t) => {
  const env = { ...(await storageFor(t, 'sqlite')), DATABASE_URL: 'postgres://127.0.0.1/unused' };

  const { code, stderr } = await runCli(['backup', path.join(env.DATA_DIR, 'copy')], env);
  assert.equal(code, 1);
  assert.match(stderr, /pg_dump/);
});
