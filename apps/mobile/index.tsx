// The production entry point.
import Constants from 'expo-constants';
import { registerApp } from './registerApp.tsx';
import { createDeviceServices } from './src/device/createDeviceServices.ts';
import type { AppConfiguration } from './src/device/Services.ts';

// app.config.ts validates these values when the app is built.
const configuration = Constants.expoConfig?.extra as AppConfiguration & { sentryDsn?: string };

registerApp(createDeviceServices(configuration));
