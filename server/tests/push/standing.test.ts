import { MINUTE_MS } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { PushFault } from '../../src/push/sender.ts';
import { Standing } from '../../src/push/standing.ts';

function standingOf() {
  const clock = { nowMs: 0 };
  const standing = new Standing({ send: (_, { answer }) => answer() }, () => clock.nowMs);
  const send = (token, answer, alert = {}) => standing.send(token, { answer, alert });
  return {
    clock,
    standing,
    send,
    deliver: () => send('good', async () => 'delivered'),
    fail: (token, kind, alert) =>
      send(token, () => Promise.reject(new PushFault(kind, kind)), alert),
  };
}

it('pauses for longer and longer once three phones fail in a row, until one is reached', async () => {
  const { clock, standing, deliver, fail } = standingOf();
  const pauses = [];
  for (const token of 'aaabcdefghi') {
    await fail(token, 'service');
    pauses.push(standing.pauseMs / 1000);
    clock.nowMs += standing.pauseMs;
  }
  expect(pauses).toEqual([0, 0, 0, 0, 1, 2, 4, 8, 16, 30, 30]);
  expect([standing.isDown, standing.fault]).toEqual([true, 'service']);
  await deliver();
  expect([standing.isDown, standing.fault]).toEqual([false, null]);
});

it('holds nothing against the service for hung pushes that later ones overtook', async () => {
  const { standing, send, deliver } = standingOf();
  const timeouts = [];
  const hung = [...'abcd'].map((token) =>
    send(token, () => new Promise((_, reject) => timeouts.push(reject))),
  );
  await deliver();
  for (const reject of timeouts) reject(new PushFault('service', 'no answer'));
  await Promise.all(hung);
  expect([standing.pauseMs, standing.fault]).toEqual([0, null]);
});

it('never pauses for bad tokens, but reports twenty in a row unless they were tests', async () => {
  const { clock, standing, fail } = standingOf();
  for (let i = 0; i < 30; i++) await fail(`test ${i}`, 'device', { test: true });
  for (let i = 0; i < 19; i++) await fail(`${i}`, 'device');
  expect(standing.fault).toBe(null);
  await fail('last', 'device');
  expect([standing.pauseMs, standing.fault]).toEqual([0, 'device']);
  clock.nowMs += 15 * MINUTE_MS;
  expect(standing.fault).toBe(null);
});
