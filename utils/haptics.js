import * as Haptics from 'expo-haptics';
import { createLogger } from './logger';

const log = createLogger('haptics');

// A phone with no vibration motor rejects; the tap that asked for it must still go through.
const feedback = (play) => async () => {
  try {
    await play();
  } catch (error) {
    log.debug(error);
  }
};

export const haptics = {
  light: feedback(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  medium: feedback(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  tick: feedback(() => Haptics.selectionAsync()),
  success: feedback(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: feedback(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  alarm: feedback(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error)),
};
