// The dev entry point for an iPhone: the real device adapters, with fake sign-in and purchases.
import Constants from 'expo-constants';
import { registerApp } from '../../apps/mobile/registerApp.tsx';
import { createDeviceServices } from '../../apps/mobile/src/device/createDeviceServices.ts';
import { createFakeAccount } from '../fakes/device/createFakeAccount.ts';
import { EXAMPLE_LEGAL_URLS } from '../fakes/exampleLegalUrls.ts';
import { DEVELOPMENT_PORTS } from '../server/developmentPorts.ts';

// The server and the fakes run on the machine that serves this bundle.
const bundlerAddress = Constants.expoConfig?.hostUri;
if (!bundlerAddress) throw new Error('expoConfig.hostUri is missing; start the bundler with `npm run dev:phone`');
const serverOrigin = `http://${bundlerAddress.replace(/:\d+$/, '')}`;

const deviceServices = createDeviceServices({
  apiUrl: `${serverOrigin}:${DEVELOPMENT_PORTS.api}`,
  ...EXAMPLE_LEGAL_URLS,
});
const { appleSignIn, purchases } = createFakeAccount(
  `${serverOrigin}:${DEVELOPMENT_PORTS.outsideServices}`,
  deviceServices,
).services;

// Without a DSN, Sentry discards every reported error.
registerApp({ ...deviceServices, appleSignIn, purchases, errorReporter: { reportError: console.error } });
