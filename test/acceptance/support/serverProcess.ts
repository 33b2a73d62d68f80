// The child process of `setUpServerProcess`. It stops when its parent disconnects.
import { createLogger } from '../../../apps/server/src/createLogger.ts';
import { createFakeClock } from '../../../dev/fakes/createFakeClock.ts';
import { createTemporaryDatabase, dropTemporaryDatabase } from '../../../dev/server/postgres.ts';
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes.ts';

const databaseUrl = await createTemporaryDatabase();
const clock = createFakeClock();
const logLines = [];
const logger = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startServerWithFakes({ databaseUrl, overrides: { clock, logger } });
const callTargets = { ...server, clock, getLogLines: () => logLines };

process.on('message', async ({ functionPath, functionArguments }) => {
  const targetFunction = functionPath.split('.').reduce((target, name) => target[name], callTargets);
  process.send({ result: await targetFunction(...functionArguments) });
});

process.once('disconnect', async () => {
  await server.stop();
  await dropTemporaryDatabase(databaseUrl);
});

process.send({ apiUrl: server.url, outsideServicesUrl: server.outsideServices.url });
