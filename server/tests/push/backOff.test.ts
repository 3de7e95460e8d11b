import { MINUTE_MS } from '@storm-alert/domain';
import { expect, it } from 'vitest';

import { WatchedSender } from '../../src/alerts/watchedSender.ts';

function watched() {
  const clock = { nowMs: 0 };
  const sender = new WatchedSender({ send: async (_, { result }) => result }, () => clock.nowMs);
  const send = (token, result, alert = {}) => sender.send(token, { result, alert });
  return { clock, sender, send };
}
const fault = (kind, retryAfterMs) => ({ kind, message: kind, retryAfterMs });

it('pauses for longer and longer, then tries one push, until the service takes one', async () => {
  const { clock, sender, send } = watched();
  const pauses = [];
  for (const retryAfterMs of [0, 0, 10_000, 0, 0, 0, 0, 600_000]) {
    const startMs = clock.nowMs;
    for (const token of 'ab') await send(token, fault('service', retryAfterMs));
    while (sender.allowance(500) === 0) clock.nowMs += 1000;
    pauses.push((clock.nowMs - startMs) / 1000);
  }
  expect([pauses, sender.allowance(500)]).toEqual([[1, 2, 10, 8, 16, 32, 60, 60], 1]);
  await send('a', fault('unread', 600_000));
  await send('b', 'delivered');
  expect(sender.allowance(500)).toBe(500);
});

it('reports a fault while half of the last phones are not reached, for 15 minutes', async () => {
  const { clock, sender, send } = watched();
  for (const token of 'abc') await send(token, 'delivered');
  for (const token of 'ddde') await send(token, fault('device'));
  for (const token of 'xyz') await send(token, fault('device'), { test: true });
  expect(sender.fault).toBeUndefined();
  await send('f', fault('device'));
  await send('g', 'dead_token');
  expect([sender.fault, sender.allowance(500)]).toEqual(['device', 500]);
  clock.nowMs += 15 * MINUTE_MS;
  expect(sender.fault).toBeUndefined();
});
