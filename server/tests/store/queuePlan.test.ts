import { CompiledQuery } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { waitingPhones } from '../../src/store/alertQueue.ts';
import { openStore } from '../../src/store/openStore.ts';
import { scratchFolder } from '../support/scratch.ts';

it('takes the head of the queue from its index, without sorting all that waits', async () => {
  const store = await openStore({ folder: scratchFolder() });
  onTestFinished(() => store.db.destroy());
  const queries = vi.spyOn(store.db.getExecutor(), 'executeQuery');
  await waitingPhones(store, 'ios', 500, new Set());

  const [{ sql, parameters }] = queries.mock.calls[0];
  const plan = await store.db.executeQuery(
    CompiledQuery.raw(`explain query plan ${sql}`, parameters),
  );
  const steps = plan.rows.map(({ detail }) => detail).join('\n');
  expect(steps).toContain('alertsWaiting');
  expect(steps).not.toContain('TEMP B-TREE');
});
