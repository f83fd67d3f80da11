import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { advanceAppTime } from './render-app';

/** The returned function calls the handlers newest first, as Android does, and tells whether one consumed the press. */
export function installBackButton() {
  type Handler = Parameters<typeof BackHandler.addEventListener>[1];
  const handlers = new Set<Handler>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return async function pressBack() {
    const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
    let isConsumed = false;
    act(() => {
      isConsumed = [...handlers].reverse().some(handler => handler(event));
    });
    await advanceAppTime();
    return isConsumed;
  };
}
