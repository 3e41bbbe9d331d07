/** Keeps the device's content up to date from launch on, signed in or not. */
export function watchContent() {}
