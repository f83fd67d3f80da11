import { resolveLanguage } from './languages';

it.each([
  [['pt-PT'], 'pt-BR'],
  [['de-DE', 'es-MX'], 'es'],
  [['ja-JP'], 'en'],
])('follows the device languages %j to %s', (deviceTags, expectedTag) => {
  expect(resolveLanguage(null, deviceTags).languageTag).toBe(expectedTag);
});

it('prefers the choice in Settings to the device language', () => {
  expect(resolveLanguage('es', ['en-GB']).languageTag).toBe('es');
});

it("formats dates for the device's region of the language", () => {
  expect(resolveLanguage('en', ['de-DE', 'en-GB']).regionalTag).toBe('en-GB');
});
