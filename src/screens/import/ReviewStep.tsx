import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Notice } from '../../components/feedback/Notice';
import { Divider } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';
import type { ImportPreview, ImportRow } from '../../types/api';
import type { ImportOutcomes, ImportStep, SkippedRow } from './import-draft';
import { OUTCOME_KINDS, type OutcomeKind, OutcomeTiles } from './OutcomeTiles';
import { PreviewRow } from './PreviewRow';

interface ReviewStepProps {
  preview: ImportPreview;
  outcomes: ImportOutcomes;
  onOpenStep(step: ImportStep): void;
}

function StepButtons({
  preview,
  onOpenStep,
}: Omit<ReviewStepProps, 'outcomes'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.stepButtons}>
      <PillButton
        isCompact
        variant="secondary"
        label={t('imports.review.editColumns')}
        onPress={() => onOpenStep('columns')}
      />
      {preview.unknownRanks.length > 0 && (
        <PillButton
          isCompact
          variant="secondary"
          label={t('imports.review.editRanks')}
          onPress={() => onOpenStep('ranks')}
        />
      )}
      {preview.namesakeGroups.length > 0 && (
        <PillButton
          isCompact
          variant="secondary"
          label={t('imports.namesakes.title')}
          onPress={() => onOpenStep('namesakes')}
        />
      )}
    </View>
  );
}

export function ReviewStep({
  preview,
  outcomes,
  onOpenStep,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const [shownKind, setShownKind] = useState<OutcomeKind>(
    OUTCOME_KINDS.find(kind => outcomes[kind].length > 0) ?? 'added',
  );
  const ignoredTitles = preview.columns.flatMap((column, index) =>
    column.role === 'ignore'
      ? [
          column.title ||
            t('imports.columns.untitled', { columnNumber: index + 1 }),
        ]
      : [],
  );
  return (
    <FlatList<ImportRow | SkippedRow>
      data={outcomes[shownKind]}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <PreviewRow row={item} />}
      initialNumToRender={12}
      windowSize={7}
      contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {ignoredTitles.length > 0 && (
            <Notice
              tone="neutral"
              icon={Info}
              message={t('imports.review.ignoredColumns', {
                titles: ignoredTitles.join(', '),
              })}
            />
          )}
          <StepButtons preview={preview} onOpenStep={onOpenStep} />
          <OutcomeTiles
            outcomes={outcomes}
            selection={{ value: shownKind, onChange: setShownKind }}
          />
          {outcomes.unchangedCount > 0 && (
            <Typography variant="caption" color="textMuted">
              {t('imports.review.unchanged', {
                count: outcomes.unchangedCount,
              })}
            </Typography>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={ListChecks}
          tone="neutral"
          title={t(`imports.review.empty.${shownKind}`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  stepButtons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
