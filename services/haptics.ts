import * as Haptics from 'expo-haptics';

// A device without a motor refuses, which is nothing to tell anyone about.
const ignore = (): void => undefined;

export const haptics = {
  tick: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore),
};
