import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeOnEachEngine } from '../support/engines.js';
import { seededDraws } from '../support/random.js';
import { serverFor, storageFor, withConnection } from '../support/faults.js';
import { addWriters, assertNothingLost, failuresIn, keepWriting } from '../support/writers.js';

const KILLS = 20;

describeOnEachEngine('a server killed in mid-write', (engine) => {
  test(`loses no acknowledged report and leaves no score out of step, ${KILLS} times`, async (t) => {
    const env = await storageFor(t, engine);
    const draws = seededDraws('kills');
    let server = await serverFor(t, env);
    const writers = await withConnection(env, addWriters);
    let interruptedWrites = 0;

    for (let kill = 0; kill < KILLS; kill += 1) {
      const load = keepWriting(t, server, writers);
      await load.untilMoreAcknowledged(1 + draws.below(20));
      await Promise.all([server.stop('SIGKILL'), load.stop()]);
      failuresIn(load.statuses).forEach((failure) => assert.equal(failure, null));
      interruptedWrites += writers.filter((writer) => writer.unanswered).length;

      server = await serverFor(t, env);
      await withConnection(env, (db) => assertNothingLost(db, writers));
    }
    assert.ok(interruptedWrites >= KILLS, 'the kills should have come in mid-write');

    for (const writer of writers) assert.ok((await writer.write(server)).status < 300);
    await withConnection(env, (db) => assertNothingLost(db, writers));
  });
});
