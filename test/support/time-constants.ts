export const HOUR_MS = 3_600_000;

/** Sat 9 Jan 2027, 09:42 in London. */
export const TEST_TIME = Date.parse('2027-01-09T09:42:00Z');

/** The `validUntil` of an inspection started at `TEST_TIME`, unless it is a tower's. */
export const EXPIRY_TIME = TEST_TIME + 12 * HOUR_MS;
