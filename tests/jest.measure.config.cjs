const { projects, ...shared } = require('./jest.config.cjs');

// Measurements that need the real screens. They vary from run to run, so `npm test` leaves them out.
module.exports = {
  ...shared,
  projects: [{ ...projects[0], testMatch: ['<rootDir>/journeys/*.measure.ts'] }],
};
