import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { TURIN } from '../../../domain/tests/cells.ts';
import { openStore } from '../../src/store/openStore.ts';
import { storeCrowd } from '../support/crowd.ts';
import { START_MS } from '../support/inProcess.ts';
import { loopbackCertificate } from '../support/loopback.ts';
import { loopbackApple, loopbackGoogle } from '../support/pushServices.ts';
import { writeStormFrame } from '../support/radarFiles.ts';
import { scratchFolder } from '../support/scratch.ts';
import { startServerProcess } from '../support/serverProcess.ts';
import { commandFor } from '../support/stores.ts';

const PHONES = 2000;

it.each([
  ['android', 'delivered', loopbackGoogle, undefined],
  ['ios', 'dead_token', loopbackApple, { status: 410, reason: 'Unregistered' }],
])('reads the replies to a crowd of %s pushes as %s', async (platform, outcome, start, fate) => {
  const [address, folder, keys] = [{ folder: scratchFolder() }, scratchFolder(), scratchFolder()];
  const { db } = await openStore(address);
  onTestFinished(() => db.destroy());
  const tokens = await storeCrowd(db, PHONES, TURIN, { platform });
  const tls = await loopbackCertificate();
  const service = await start({ tls });
  onTestFinished(service.close);
  service.answer = () => wait(30, fate);
  writeFileSync(join(keys, 'ca.pem'), tls.cert);
  const server = await startServerProcess(['--feed', folder, ...commandFor(address).args], {
    ...service.settingsIn(keys),
    NODE_EXTRA_CA_CERTS: join(keys, 'ca.pem'),
  });
  onTestFinished(() => server.kill());

  await writeStormFrame(folder, START_MS, [{ ...TURIN, radiusKm: 5, peakDbz: 50 }]);
  const answered = () =>
    db.selectFrom('alerts').select('id').where('outcome', '=', outcome).execute();
  await expect
    .poll(async () => server.child.exitCode !== null || (await answered()).length === PHONES)
    .toBe(true);
  expect(server.child.exitCode, server.output()).toBeNull();
  expect(service.seen.map(({ token }) => token).sort()).toEqual(tokens);
});
