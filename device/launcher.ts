import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { Launcher } from '@/services/device';

export const launcher: Launcher = {
  async call(number) {
    try {
      await openURL(`tel:${number}`);
    } catch (error) {
      // iOS asks before it dials, and reports Cancel as a failure.
      if (Platform.OS !== 'ios') throw error;
    }
  },

  async message(number, text) {
    const separator = Platform.OS === 'ios' ? '&' : '?';
    await openURL(`sms:${number}${text ? `${separator}body=${encodeURIComponent(text)}` : ''}`);
  },

  openSettings,
};
