import { MINUTE_MS } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { PushFault } from '../../src/push/sender.ts';
import { ServiceState } from '../../src/push/serviceState.ts';

function serviceOf() {
  const clock = { nowMs: 0 };
  const service = new ServiceState({ send: (_, { answer }) => answer() }, () => clock.nowMs);
  const send = (token, answer, alert = {}) => service.send(token, { answer, alert });
  return {
    clock,
    service,
    send,
    deliver: () => send('good', async () => 'delivered'),
    fail: (token, kind, alert) =>
      send(token, () => Promise.reject(new PushFault(kind, kind)), alert),
  };
}

it('pauses for longer and longer once three phones fail in a row, until one is reached', async () => {
  const { clock, service, deliver, fail } = serviceOf();
  const pauses = [];
  for (const token of 'aaabcdefghi') {
    await fail(token, 'service');
    pauses.push(service.pauseMs / 1000);
    clock.nowMs += service.pauseMs;
  }
  expect(pauses).toEqual([0, 0, 0, 0, 1, 2, 4, 8, 16, 30, 30]);
  expect([service.isDown, service.fault]).toEqual([true, 'service']);
  await deliver();
  expect([service.isDown, service.fault]).toEqual([false, null]);
});

it('holds nothing against the service for hung pushes that later ones overtook', async () => {
  const { service, send, deliver } = serviceOf();
  const timeouts = [];
  const hung = [...'abcd'].map((token) =>
    send(token, () => new Promise((_, reject) => timeouts.push(reject))),
  );
  await deliver();
  for (const reject of timeouts) reject(new PushFault('service', 'no answer'));
  await Promise.all(hung);
  expect([service.pauseMs, service.fault]).toEqual([0, null]);
});

it('never pauses for bad tokens, but reports twenty in a row unless they were tests', async () => {
  const { clock, service, fail } = serviceOf();
  for (let i = 0; i < 30; i++) await fail(`test ${i}`, 'device', { test: true });
  for (let i = 0; i < 19; i++) await fail(`${i}`, 'device');
  expect(service.fault).toBe(null);
  await fail('last', 'device');
  expect([service.pauseMs, service.fault]).toEqual([0, 'device']);
  clock.nowMs += 15 * MINUTE_MS;
  expect(service.fault).toBe(null);
});
