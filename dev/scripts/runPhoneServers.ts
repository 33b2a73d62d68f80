// `npm run dev:phone`: the server, the fakes and the development client's bundler, on the local network.
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { DEVELOPMENT_PORTS } from '../server/developmentPorts.ts';
import { startDevelopmentServer } from '../server/startDevelopmentServer.ts';
import { registerShutdown } from './registerShutdown.ts';
import { REPOSITORY_DIRECTORY, spawnExpo } from './spawnExpo.ts';

const localNetworkAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
const host = process.env.DEV_HOST ?? localNetworkAddress;
if (!host)
  throw new Error('This machine has no IPv4 network address. Join the same network as the iPhone, or set DEV_HOST.');

const server = await startDevelopmentServer(host);
const bundler = spawnExpo(
  ['start', '--dev-client', '--scheme', 'creatorpipeline', '--port', String(DEVELOPMENT_PORTS.bundler)],
  {
    cwd: path.join(REPOSITORY_DIRECTORY, 'dev/mobile'),
    env: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
    stdio: 'inherit',
  },
);
registerShutdown(server, bundler);
