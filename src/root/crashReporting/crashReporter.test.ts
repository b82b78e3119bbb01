import * as Sentry from '@sentry/react-native';

import { initCrashReporter, reportError } from './crashReporter';

const TITLE = 'ConfidentialMerger';
/** Only parsed: the test transport replaces the network. */
const DSN = 'https://key@sentry.invalid/1';

const envelopes = [];

function createTestTransport() {
  return {
    async send(envelope) {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  };
}

async function getSentEvents() {
  await Sentry.flush();
  return envelopes.flatMap(([, items]) => items.map(([, event]) => event));
}

beforeEach(() => {
  envelopes.length = 0;
});

test('creates no client without a DSN', () => {
  initCrashReporter({ dsn: '', transport: createTestTransport });

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    // The SDK passes an unhandled error on to the previous handler, which would throw it.
    ErrorUtils.setGlobalHandler(() => undefined);
    initCrashReporter({ dsn: DSN, release: 'ringlow@1.2.3', transport: createTestTransport });
  });

  test('sends the type, the stack and the app version of an unhandled error', async () => {
    await ErrorUtils.getGlobalHandler()(new TypeError('Failed'), true);

    const [event] = await getSentEvents();
    expect(event).toMatchObject({ level: 'fatal', release: 'ringlow@1.2.3' });
    expect(event.exception.values[0].type).toBe('TypeError');
    expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
  });

  test('omits a title in the message, the cause, the breadcrumbs and the scope', async () => {
    Sentry.addBreadcrumb({ message: `Pressed ${TITLE}` });
    Sentry.withScope((scope) => {
      scope.setTag('task', TITLE).setExtra('task', TITLE).setUser({ username: TITLE });
      scope.setContext('device', { name: TITLE });
      reportError(new Error(`Cannot save ${TITLE}`, { cause: new Error(TITLE) }));
    });

    expect(await getSentEvents()).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toContain(TITLE);
  });

  test.each([
    ['a thrown string', TITLE],
    ['a thrown record', { name: TITLE, [TITLE]: true }],
    ['the name of an error', Object.assign(new Error(), { name: TITLE })],
    ['a note that resembles a frame', new Error(`Note:\n    at ${TITLE} (${TITLE}.js:1:2)`)],
  ])('omits a title in %s', async (_, error) => {
    reportError(error);

    expect(await getSentEvents()).toHaveLength(1);
    expect(JSON.stringify(envelopes)).not.toContain(TITLE);
  });
});
