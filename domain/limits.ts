/** Input limits shared by the forms, the callables and the docs. */

export const MAX_NAME_LENGTH = 60;
export const MAX_QUANTITY_LENGTH = 20;
export const MAX_ITEM_VALUE = 100_000_000;
export const MIN_DAYS_LEFT = -365;
export const MAX_DAYS_LEFT = 3650;

/** Active plus frozen items. Keeps the kitchen record under Android's 2 MB row limit. */
export const MAX_PANTRY_ITEMS = 3000;

export const MAX_SCAN_ITEMS = 60;
export const MAX_PHOTO_SIDE_PX = 1024;
export const MAX_IMAGE_BASE64_LENGTH = 2_000_000;

export const DEFAULT_SERVINGS = 2;
export const MAX_SERVINGS = 8;

export const FREE_SCANS_PER_DAY = 1;

/** Client deadline for one callable, including sign-in. */
export const CALL_TIMEOUT_MS = 20_000;
