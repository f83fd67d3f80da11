import { createI18n } from './create-i18n';

const CLASS_COUNTS = [
  ['en', ['0 classes', '1 class', '2 classes']],
  ['es', ['0 clases', '1 clase', '2 clases']],
  ['pt-BR', ['0 aulas', '1 aula', '2 aulas']],
] as const;

function formatClassCounts(languageTag: string) {
  const { t } = createI18n(languageTag);
  return [0, 1, 2].map(count => t('common.classCount', { count }));
}

describe('with Intl.PluralRules', () => {
  it.each(CLASS_COUNTS)('counts in %s', (languageTag, expectedTexts) => {
    expect(formatClassCounts(languageTag)).toEqual(expectedTexts);
  });
});

describe('without Intl.PluralRules, as on Hermes', () => {
  const { PluralRules } = Intl;
  beforeEach(() => {
    Object.assign(Intl, { PluralRules: undefined });
  });
  afterEach(() => {
    Object.assign(Intl, { PluralRules });
  });

  it.each(CLASS_COUNTS)('counts in %s', (languageTag, expectedTexts) => {
    expect(formatClassCounts(languageTag)).toEqual(expectedTexts);
  });
});

it.each([
  ['en', 'Monday', 'Add a class on Monday'],
  ['es', 'Lunes', 'Agregar una clase el lunes'],
  ['pt-BR', 'Segunda-feira', 'Adicionar aula de segunda-feira'],
])(
  'cases a weekday inside a sentence in %s',
  (languageTag, weekday, expectedText) => {
    const { t } = createI18n(languageTag);

    expect(t('schedule.addOnDay', { weekday })).toBe(expectedText);
  },
);
