/** On a queued request: the server's time, in ISO 8601, when it last answered before the work was made. */
export const LAST_CONTACT_HEADER = 'last-contact';

/** The seconds since then by the phone's clock, from which the server sees whether that clock jumped. */
export const SINCE_CONTACT_HEADER = 'since-contact';
