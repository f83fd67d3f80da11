import Config from 'react-native-config';
import { getApiBaseUrl } from './api-base-url';

jest.mock('react-native-config', () => ({}));

it('returns the configured address', () => {
  Config.API_BASE_URL = 'https://bowin.example.com ';

  expect(getApiBaseUrl()).toBe('https://bowin.example.com');
});

it.each([undefined, '', 'bowin.example.com'])(
  'names the setting when the address is %p',
  apiBaseUrl => {
    Config.API_BASE_URL = apiBaseUrl;

    expect(getApiBaseUrl).toThrow('API_BASE_URL must be');
  },
);
