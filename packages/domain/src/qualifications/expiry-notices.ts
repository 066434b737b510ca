/** How many days before `validUntil` the holder of a qualification or document is reminded. */
export const FIRST_EXPIRY_NOTICE_DAYS = 60;
export const FINAL_EXPIRY_NOTICE_DAYS = 14;
