import { onTestFinished } from 'vitest';

import { openStore } from '../../src/store/openStore.ts';
import { commandFor } from './databases.ts';
import { controlsOf } from './inProcess.ts';
import { loopbackApple, loopbackGoogle } from './pushServices.ts';
import { scratchFolder } from './scratch.ts';
import { startServerProcess } from './serverProcess.ts';

/** The bundled command, sending to both stand-in services. Give it an earlier one to restart that. */
export async function serveWithPush({
  address = { folder: scratchFolder() },
  folder = scratchFolder(),
  services,
  env,
} = {}) {
  services ??= { ios: await loopbackApple(), android: await loopbackGoogle() };
  const both = Object.values(services);
  const { db } = await openStore(address);
  const command = commandFor(address);
  const server = await startServerProcess(
    ['--feed', folder, ...command.args],
    Object.assign(command.env, ...both.map((service) => service.settingsIn(scratchFolder())), env),
  );
  onTestFinished(async () => {
    await server.kill();
    for (const service of both) service.close();
    await db.destroy();
  });
  const accepted = () => both.flatMap((service) => service.accepted);
  return {
    ...server,
    ...controlsOf(server.url, folder, db, server.output),
    address,
    services,
    accepted,
    told: () =>
      accepted()
        .map(({ token }) => token)
        .sort(),
  };
}
