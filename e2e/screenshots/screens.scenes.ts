import { test } from './support/fixtures';
import type { PersonaName } from './support/personas';

const EMPTY = 'empty';
const MEMBER = 'family-member';
const LONG = 'long-names';

/** A name, a route, the path of its main query, and the personas besides the seeded holder. */
const SCREENS: [string, string, string, PersonaName[]][] = [
  ['home', '/', '/addresses', [MEMBER, LONG]],
  ['calls', '/calls', '/calls', [EMPTY, MEMBER, LONG]],
  ['call-record', '/calls/:id', '/calls/:id', [LONG]],
  ['cameras', '/cameras', '/cameras', [LONG]],
  ['events', '/events', '/events', [EMPTY, LONG]],
  ['exports', '/exports', '/exports', [EMPTY, LONG]],
  ['access', '/access', '/passes', [EMPTY, MEMBER, LONG]],
  ['passes', '/passes', '/passes', [EMPTY, MEMBER, LONG]],
  ['pass', '/passes/:id', '/passes/:id', [LONG]],
  ['family', '/family', '/family', [EMPTY, LONG]],
  ['member', '/family/:id', '/family', [LONG]],
  ['faces', '/faces', '/faces', [EMPTY, MEMBER, LONG]],
  ['vehicles', '/vehicles', '/vehicles', [EMPTY, LONG]],
  ['barrier-log', '/barrier-log', '/barrier-log', [EMPTY, MEMBER, LONG]],
  ['door-log', '/door-log', '/door-log', [EMPTY, MEMBER, LONG]],
  ['settings', '/settings', '/me', [EMPTY, LONG]],
  ['accounts', '/settings/accounts', '/accounts', [MEMBER, LONG]],
  ['devices', '/settings/devices', '/sessions', []],
];

/** These scenes have different content below the first screenful. */
const SCROLLED_SCENES = new Set([
  'home',
  'home-long-names',
  'call-record-long-names',
  'cameras',
  'access',
  'pass-long-names',
  'member',
  'faces',
  'faces-long-names',
  'settings',
]);

for (const [name, route, queryPath, personas] of SCREENS) {
  const endpoint = `GET ${queryPath}`;

  test(name, async ({ app, network }) => {
    await network.holdRequests(endpoint);
    await app.openScreen('holder', route);
    await app.captureState('loading');

    await network.failRequests(endpoint);
    await app.captureState('error');

    await network.passRequests(endpoint);
    await app.pressButton('common:actions.retry');
    await app.captureState('content');
    if (SCROLLED_SCENES.has(name)) await app.captureState('end', { isScrolledToEnd: true });

    await network.goOffline();
    await app.waitForText('common:offline.title');
    await app.captureState('offline');
  });

  for (const persona of personas) {
    test(`${name}-${persona}`, async ({ app }, { title }) => {
      await app.openScreen(persona, route);
      await app.captureState();
      if (SCROLLED_SCENES.has(title)) await app.captureState('end', { isScrolledToEnd: true });
    });
  }
}
