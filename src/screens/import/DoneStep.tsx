import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import type { ImportOutcomes } from './import-draft';
import { OutcomeTiles } from './OutcomeTiles';

export function DoneStep({
  outcomes,
}: {
  outcomes: ImportOutcomes;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.centered}>
      <EmptyState
        icon={Check}
        title={t('imports.done.title')}
        message={t('imports.done.message')}
      />
      <OutcomeTiles outcomes={outcomes} />
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { marginVertical: 'auto' },
});
