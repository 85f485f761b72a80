/** The feeding sequence, in milliseconds since it began. */

export const FIRST_FLIGHT_MS = 250;
export const FLIGHT_DURATION_MS = 520;
export const CHEW_MS = 1150;
export const CHEER_MS = 1900;
export const SETTLE_MS = 2400;
export const END_MS = 3300;
