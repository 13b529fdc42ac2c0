import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process.env`; only the real one moves the clock's zone.
const realEnv = runInThisContext('process.env');

/** Runs the tests of the enclosing `describe` in a time zone. */
export function inTimeZone(zone) {
  const original = realEnv.TZ;
  beforeAll(() => {
    realEnv.TZ = zone;
  });
  afterAll(() => {
    if (original === undefined) delete realEnv.TZ;
    else realEnv.TZ = original;
  });
}

export const TIME_ZONES = ['UTC', 'America/Los_Angeles', 'Pacific/Auckland'];
