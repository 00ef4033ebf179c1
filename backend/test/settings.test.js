import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import { readSettings } from '../settings.js';

describe('settings', () => {
  it('are safe when nothing is set, or only blanks', () => {
    const { webDir, ...settings } = readSettings({ PORT: ' ', DATABASE_URL: '' });
    assert.deepEqual(settings, {
      port: 3000,
      host: '127.0.0.1',
      dataDir: path.resolve('data'),
      databaseUrl: undefined,
      trustProxy: false,
      rateLimits: true,
      logLevel: 'warn',
      sentryDsn: undefined,
    });
  });

  it('are read whatever their case and spacing', () => {
    const { port, rateLimits, trustProxy } = readSettings({
      PORT: ' 0 ',
      RATE_LIMITS: 'OFF',
      TRUST_PROXY: '192.0.2.0/24, ::1 loopback',
    });
    assert.deepEqual(
      [port, rateLimits, trustProxy],
      [0, false, ['192.0.2.0/24', '::1', 'loopback']],
    );
  });

  for (const [name, value] of [
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['RATE_LIMITS', 'false'],
    ['TRUST_PROXY', 'true'],
    ['DATABASE_URL', 'mysql://user:secret@example.com/guide'],
    ['SENTRY_DSN', 'key@sentry'],
  ]) {
    it(`refuse ${name}=${value} by name, without repeating it`, () => {
      assert.throws(
        () => readSettings({ [name]: value }),
        ({ message }) => message.startsWith(`${name} must `) && !message.includes(value),
      );
    });
  }
});
