import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../../components/buttons/PillButton';
import { RowGroup } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { Typography } from '../../../components/text/Typography';
import { useInstantFormatter } from '../../../hooks/useInstantFormatter';
import { useStoreSelector } from '../../../redux/hooks';
import { selectSetAsideOperations } from '../../../redux/selectors';
import { SPACING } from '../../../themes/metrics';
import { SetAsideRow } from './SetAsideRow';

const PAGE_SIZE = 20;

/** The operations that the server refused. Renders nothing when there are none. */
export function SetAsideList(): ReactElement | null {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const operations = useStoreSelector(selectSetAsideOperations);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (operations.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionTitle>{t('settings.setAside.title')}</SectionTitle>
      <Typography variant="caption" color="textMuted">
        {t('settings.setAside.message')}
      </Typography>
      <RowGroup>
        {operations.slice(0, visibleCount).map(operation => (
          <SetAsideRow
            key={operation.opId}
            operation={operation}
            timeText={formatInstant(Date.parse(operation.payload.occurredAt))}
          />
        ))}
      </RowGroup>
      {operations.length > visibleCount && (
        <PillButton
          label={t('settings.setAside.showMore')}
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
});
