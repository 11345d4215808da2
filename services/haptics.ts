import * as Haptics from 'expo-haptics';

// A device without a motor refuses, which is nothing to tell anyone about.
const ignore = (): void => undefined;

function play(effect: () => Promise<void>): void {
  // A browser logs an error if a page vibrates before its first tap, as when it opens on a celebration.
  if (globalThis.navigator?.userActivation?.hasBeenActive !== false) effect().catch(ignore);
}

export const haptics = {
  tick: (): void => play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  success: (): void => play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
};
