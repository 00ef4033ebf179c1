import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { client } from '../../api/client';
import { watchConnection } from '../../api/connection';

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

const answers = async (config) => ({ status: 204, config });
const hangs = (config) =>
  new Promise((_resolve, reject) =>
    setTimeout(reject, config.timeout, new AxiosError('', AxiosError.ECONNABORTED, config)),
  );
const proxyRefuses = async (config) => {
  throw new AxiosError('', undefined, config, {}, { status: 502, data: '<html>' });
};

describe('the connection', () => {
  let routes;
  let stop;
  const search = () => void client.get('/restaurants').catch(() => {});

  beforeEach(() => {
    jest.useFakeTimers();
    client.defaults.adapter = (config) => routes[config.url](config);
    stop = watchConnection();
  });
  afterEach(() => stop());

  describe.each([
    ['hangs', hangs],
    ['meets a proxy’s 502', proxyRefuses],
  ])('when a request %s', (_name, trouble) => {
    test('stays online if the API is alive', async () => {
      routes = { '/restaurants': trouble, '/health': answers };
      const onChange = jest.fn();
      const unsubscribe = onlineManager.subscribe(onChange);
      search();
      await wait(60_000);
      unsubscribe();
      expect(onChange).not.toHaveBeenCalled();
    });

    test('is offline for as long as the API gives no sign of life', async () => {
      routes = { '/restaurants': trouble, '/health': trouble };
      search();
      await wait(17_000);
      expect(onlineManager.isOnline()).toBe(false);

      const changes = [];
      const unsubscribe = onlineManager.subscribe((online) => changes.push(online));
      await wait(30_000);
      expect(changes).toEqual([]);

      routes['/health'] = answers;
      await wait(30_000);
      unsubscribe();
      expect(changes).toEqual([true]);
    });
  });
});

describe('the API’s address in development', () => {
  function apiUrlWith(expoConfig) {
    jest.resetModules();
    jest.doMock('expo-constants', () => ({ expoConfig }));
    return require('../../config').API_URL;
  }

  afterEach(() => delete globalThis.location);

  test('is the computer that Expo Go names', () => {
    expect(apiUrlWith({ hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:3000/api');
  });

  test('is the computer that served the bundle to a build of one’s own', () => {
    globalThis.location = new URL('http://192.168.1.21:8081');
    expect(apiUrlWith({})).toBe('http://192.168.1.21:3000/api');
  });
});
