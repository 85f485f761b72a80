/** Storage keys of the dev entry, which browser tests also read and write. */

export const THUMBNAIL_KEY_PREFIX = "local-thumbnails:";
export const DEV_BAR_HIDDEN_KEY = "dev-menu:is-bar-hidden";
