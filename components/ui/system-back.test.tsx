import { expect, jest, test } from '@jest/globals';
import { useIsFocused } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { SystemBack } from './system-back';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

test.each([true, false])("Android's Back button is taken only by a screen on show (%s)", (isFocused) => {
  useIsFocused.mockReturnValue(isFocused);
  const listen = jest.spyOn(BackHandler, 'addEventListener').mockClear();
  const onPress = jest.fn();
  render(<SystemBack onPress={onPress} />);
  const taken = listen.mock.calls.map(([, listener]) => listener());
  expect(taken).toEqual(isFocused && Platform.OS === 'android' ? [true] : []);
  expect(onPress).toHaveBeenCalledTimes(taken.length);
});
