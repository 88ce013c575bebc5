/** A Wednesday morning. Each worker's clock runs on from here, so the real date decides no test. */
export const TESTS_START_AT = '2027-01-06T07:00:00+01:00';
