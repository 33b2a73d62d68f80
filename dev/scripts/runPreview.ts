// `npm run dev`: the server, the fakes and the browser preview, on loopback.
import closeWithGrace from 'close-with-grace';
import { DEVELOPMENT_PORTS } from '../server/developmentPorts.ts';
import { startDevelopmentServer } from '../server/startDevelopmentServer.ts';
import { startPreviewBundler } from './startPreviewBundler.ts';

const server = await startDevelopmentServer('127.0.0.1');
const { url, bundler } = await startPreviewBundler(DEVELOPMENT_PORTS.bundler);

const { close } = closeWithGrace({ delay: 5000, logger: false }, async ({ err: error }) => {
  if (error) console.error(error);
  bundler.kill();
  await server.stop();
});
bundler.once('exit', () => {
  close();
});

console.log(`\nCreator Content Pipeline is running at ${url}\nPress Ctrl-C to stop.`);
