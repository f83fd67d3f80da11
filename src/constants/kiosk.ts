export const CONFIRMATION_DURATION_MS = 6000;
export const ALREADY_CHECKED_IN_DURATION_MS = 3000;
/** Further taps are ignored for this long after one that changes the screen. */
export const TAP_GUARD_DURATION_MS = 600;
export const KIOSK_IDLE_TIMEOUT_MS = 20_000;
/** How long the header keeps a class that a student chose over the current one. */
export const CLASS_CHOICE_TIMEOUT_MS = 20_000;
export const ENTRANCE_ANIMATION_DURATION_MS = 600;
