// `npm run dev`: the server, the fakes and the browser preview, on loopback.
import { DEVELOPMENT_PORTS } from '../server/developmentPorts.ts';
import { startDevelopmentServer } from '../server/startDevelopmentServer.ts';
import { registerShutdown } from './registerShutdown.ts';
import { startPreviewBundler } from './startPreviewBundler.ts';

const server = await startDevelopmentServer('127.0.0.1');
const { url, bundler } = await startPreviewBundler(DEVELOPMENT_PORTS.bundler);
registerShutdown(server, bundler);

console.log(
  `\nCreator Content Pipeline is running at ${url}\nThe first load builds the app, which takes up to a minute. Ctrl-C stops everything.`,
);
