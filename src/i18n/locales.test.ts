import uniq from 'lodash/uniq';
import { createI18n } from './create-i18n';
import { LANGUAGES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|other)$/;
const LANGUAGE_TAGS = LANGUAGES.map(({ tag }) => tag);
const TRANSLATED_TAGS = LANGUAGE_TAGS.filter(tag => tag !== 'en');

function listEntries(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

/** The language's own texts by dotted key, without the English fallback. */
function getTexts(languageTag: string) {
  const i18n = createI18n(languageTag);
  return Object.fromEntries(
    listEntries(i18n.getResourceBundle(languageTag, 'translation')),
  );
}

function listBaseKeys(keys: string[]) {
  return uniq(keys.map(key => key.replace(PLURAL_SUFFIX, ''))).sort();
}

function listPluralKeys(texts: Record<string, string>) {
  return Object.keys(texts).filter(key => PLURAL_SUFFIX.test(key));
}

/** Placeholder names, without their formats, and tags. */
function listTokens(text = '') {
  return (text.match(/\{\{\w+|<\/?\w+>/g) ?? []).sort();
}

const englishTexts = getTexts('en');

describe.each(TRANSLATED_TAGS)('the %s translation', languageTag => {
  const texts = getTexts(languageTag);

  it('has the same keys as English', () => {
    expect(listBaseKeys(Object.keys(texts))).toEqual(
      listBaseKeys(Object.keys(englishTexts)),
    );
  });

  it('has the same placeholders and tags as English', () => {
    for (const [key, text] of Object.entries(texts)) {
      const englishText = englishTexts[key.replace(/_zero$/, '_other')];
      expect({ [key]: listTokens(text) }).toEqual({
        [key]: listTokens(englishText),
      });
    }
  });
});

describe.each(LANGUAGE_TAGS)('the %s locale', languageTag => {
  const texts = getTexts(languageTag);

  it('has no blank text', () => {
    expect(Object.keys(texts).filter(key => !texts[key]?.trim())).toEqual([]);
  });

  it('has every plural form that the language needs', () => {
    const isZeroSingular =
      new Intl.PluralRules(languageTag).select(0) === 'one';
    const forms = isZeroSingular ? ['zero', 'one', 'other'] : ['one', 'other'];
    const expectedKeys = listBaseKeys(listPluralKeys(englishTexts)).flatMap(
      key => forms.map(form => `${key}_${form}`),
    );

    expect(listPluralKeys(texts).sort()).toEqual(expectedKeys.sort());
  });
});
