/** The picker always reports the camera as allowed, so this asks the browser. Not every browser will say. */
export async function mayUseCamera(): Promise<boolean> {
  const status = await navigator.permissions?.query({ name: 'camera' }).catch(() => undefined);
  return status?.state !== 'denied';
}

/** A page cannot open the browser's settings. */
export const openSettings = undefined;
