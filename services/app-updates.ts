/** Calls back, with the function that takes it, once a newer version is ready. A phone's updates come from its store. */
export function watchUpdates(_onReady: (update: () => void) => void): void {}
