export const DEVELOPMENT_PORTS = { bundler: 8081, api: 8082, outsideServices: 8083 };
