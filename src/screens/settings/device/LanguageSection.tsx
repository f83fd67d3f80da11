import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/inputs/ChoiceRow';
import { RowGroup } from '../../../components/layout/Card';
import { Typography } from '../../../components/text/Typography';
import { LANGUAGES } from '../../../i18n/languages';
import { updatePreferences } from '../../../redux/actions';
import { useStoreDispatch, useStoreSelector } from '../../../redux/hooks';
import { selectPreferences } from '../../../redux/selectors';

export function LanguageSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { language } = useStoreSelector(selectPreferences);
  const options = [
    { tag: null, name: t('settings.language.system') },
    ...LANGUAGES,
  ];
  return (
    <>
      <View role="radiogroup" aria-label={t('settings.language.title')}>
        <RowGroup>
          {options.map(({ tag, name }) => (
            <ChoiceRow
              key={tag ?? 'system'}
              role="radio"
              title={name}
              isChecked={tag === language}
              onPress={() => dispatch(updatePreferences({ language: tag }))}
            />
          ))}
        </RowGroup>
      </View>
      <Typography variant="caption" color="textMuted">
        {t('settings.language.footnote')}
      </Typography>
    </>
  );
}
