/** Browsers offer only a coarse buzz, which is worse than nothing. */
export function haptic(): void {}
