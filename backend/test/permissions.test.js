import assert from 'node:assert/strict';
import { before, it } from 'node:test';
import { sql } from 'kysely';
import { CLAIM, suiteApi } from './support/api.js';
import { readContents } from './support/contents.js';
import { describeOnEachEngine } from './support/engines.js';
import { createScene, pathOf, ROLES, ROUTE_TABLE, validRequest } from './support/routeTable.js';

describeOnEachEngine('every route, by every role', (engine) => {
  const api = suiteApi(engine);
  let scene, untouched;

  async function setScene() {
    await sql`delete from restaurants`.execute(api.db);
    await sql`delete from users`.execute(api.db);
    scene = await createScene(api);
    untouched = await readContents(api.db);
  }
  before(setScene);

  it('is in the table', () => {
    assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), [...api.routes].sort());
  });

  for (const [route, [statuses]] of Object.entries(ROUTE_TABLE)) {
    it(route, async () => {
      for (const role of ROLES) {
        const request = validRequest(route, scene);
        const { status, body } = await api.request(
          scene.users[role],
          request.method,
          pathOf(request),
          request.body,
        );
        assert.equal(status, statuses[role], `as ${role}`);
        assertNothingLeaks(JSON.stringify(body), route, role);

        if (status < 300 && request.method !== 'GET') await setScene();
        else assert.deepEqual(await readContents(api.db), untouched, `as ${role}`);
      }
    });
  }

  /** Only the moderators' claim routes may show another user's details, and none shows an id. */
  function assertNothingLeaks(reply, route, role) {
    const { users, claimant } = scene;
    const others = [...Object.values(users), claimant].filter(
      (user) => user && user !== users[role],
    );
    const strangers = others.filter((user) => route !== 'POST /sessions' || user !== claimant);
    const showsClaims = role === 'moderator' && route.includes('/moderation/claims');
    const showsOwnClaims = ['GET /me/claims', 'POST /restaurants/:id/claims'].includes(route);

    const secrets = ['argon2', ...strangers.flatMap((user) => [user.id, user.token])];
    if (!showsClaims)
      secrets.push(...strangers.flatMap((user) => [`"${user.email}"`, `"${user.displayName}"`]));
    if (!showsClaims && !showsOwnClaims) secrets.push(CLAIM.contactPhone, CLAIM.proofNote);
    assert.deepEqual(
      secrets.filter((secret) => reply.includes(secret)),
      [],
      `as ${role}`,
    );
  }

  it('shows a phone number and a proof note to their claimant and to moderators only', async () => {
    const readers = async (path) => {
      const roles = [];
      for (const [role, user] of Object.entries({ ...scene.users, claimant: scene.claimant })) {
        const { body } = await api.request(user, 'GET', path);
        const claim = body.items?.find(({ id }) => id === scene.claim.id);
        if (claim) roles.push([role, claim.contactPhone, claim.proofNote]);
      }
      return roles;
    };
    const details = [CLAIM.contactPhone, CLAIM.proofNote];
    assert.deepEqual(await readers('/me/claims'), [['claimant', ...details]]);
    assert.deepEqual(await readers('/moderation/claims'), [['moderator', ...details]]);
  });

  it('is described by OpenAPI, with its need of a token and its replies', async () => {
    const description = await api.ok(null, 'GET', '/openapi.json');
    for (const [route, [{ guest, ...signedIn }]] of Object.entries(ROUTE_TABLE)) {
      const [method, path] = route.split(' ');
      const { security, responses } =
        description.paths[`/api${path.replace(':id', '{id}')}`][method.toLowerCase()];
      const success = Math.min(...Object.values(signedIn));
      assert.equal(security.length > 0, guest === 401, route);
      assert.equal('content' in responses[success], success !== 204, route);
      assert.ok(responses['4XX'].content, route);
    }
    for (const [, name] of JSON.stringify(description).matchAll(
      /"#\/components\/schemas\/(\w+)"/g,
    )) {
      assert.ok(description.components.schemas[name], name);
    }
  });
});
