import { DEVELOPMENT_PORTS } from '../server/developmentPorts.ts';

const searchParams = new URLSearchParams(location.search);

/** The ports of `npm run dev`, unless the query string names those of a test's own server. */
export const API_URL = `http://127.0.0.1:${Number(searchParams.get('apiPort') ?? DEVELOPMENT_PORTS.api)}`;
export const OUTSIDE_SERVICES_URL = `http://127.0.0.1:${Number(searchParams.get('outsideServicesPort') ?? DEVELOPMENT_PORTS.outsideServices)}`;
