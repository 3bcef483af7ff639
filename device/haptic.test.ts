import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { playHaptic } from './haptic';

jest.mock('expo-haptics');

const [playEffect, expectedEffects] =
  Platform.OS === 'ios'
    ? [jest.mocked(Haptics.notificationAsync), ['success', 'error']]
    : [jest.mocked(Haptics.performAndroidHapticsAsync), ['confirm', 'reject']];

test("a save and a refusal play the platform's own effects", () => {
  playEffect.mockResolvedValue();
  playHaptic('saved');
  playHaptic('refused');
  expect(playEffect.mock.calls.flat()).toEqual(expectedEffects);
});

test('the rejection for an unsupported effect is handled', () => {
  const rejection = Promise.reject(new Error('Haptics are not supported'));
  const handleRejection = jest.spyOn(rejection, 'catch');
  playEffect.mockReturnValue(rejection);
  playHaptic('saved');
  expect(handleRejection).toHaveBeenCalled();
});
