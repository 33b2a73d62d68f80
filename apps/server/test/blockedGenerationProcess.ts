// A server process whose model call never returns, for a test to kill during a generation.
import { startServerWithFakes } from '../../../dev/server/startServerWithFakes.ts';

const [databaseUrl, mediaDirectory] = process.argv.slice(2);
const generationProvider = { generateVideoHooks: () => new Promise(() => process.send('generating')) };
const { url } = await startServerWithFakes({
  databaseUrl,
  mediaDirectory,
  shouldStartWorkers: false,
  overrides: { generationProvider },
});

process.once('disconnect', () => process.exit());
process.send(url);
