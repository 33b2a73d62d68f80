import appConfiguration from '../../jest.app.config.js';

export default { ...appConfiguration, testMatch: ['<rootDir>/test/acceptance/*.test.{ts,tsx}'] };
