// Jest gives each test file a copy of `process.env`; only the original resets V8's time zone.
const { env } = process.getBuiltinModule('node:process');

/** Runs the tests of the enclosing `describe` block in `timeZone`. */
export function runInTimeZone(timeZone: string): void {
  const originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    env.TZ = originalTimeZone;
  });
}
