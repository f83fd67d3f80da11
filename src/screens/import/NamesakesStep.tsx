import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { Badge } from '../../components/feedback/Badge';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { Typography } from '../../components/text/Typography';
import { useLayout } from '../../hooks/useLayout';
import { useStoreSelector } from '../../redux/hooks';
import { selectStudentsById } from '../../redux/selectors';
import { SPACING } from '../../themes/metrics';
import type { ImportNamesakeGroup, ImportRow } from '../../types/api';
import { decideOneRowPerName, type NamesakeDecisions } from './import-draft';
import { useRowText } from './useRowText';

interface NamesakeCardProps {
  choice: ImportNamesakeGroup['choices'][number];
  decision: ImportRow | null | undefined;
  /** Students that some row updates. No second row may update them. */
  claimedStudentIds: Set<string>;
  onDecide(decision: ImportRow | null): void;
}

function NamesakeCard({
  choice: { rowNumber, options },
  decision,
  claimedStudentIds,
  onDecide,
}: NamesakeCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { describeValues } = useRowText();
  const studentsById = useStoreSelector(selectStudentsById);
  const shownRow = decision ?? options[0];
  if (!shownRow) {
    return null;
  }

  function renderOption(option: ImportRow): ReactElement {
    const { studentId } = option;
    const student = studentsById[studentId ?? ''];
    const isChecked = decision?.studentId === studentId;
    return (
      <ChoiceRow
        key={studentId}
        role="radio"
        title={t(
          studentId ? 'imports.namesakes.update' : 'imports.namesakes.add',
        )}
        subtitle={
          student &&
          t('imports.namesakes.current', { values: describeValues(student) })
        }
        isChecked={isChecked}
        disabled={!isChecked && claimedStudentIds.has(studentId ?? '')}
        onPress={() => onDecide(option)}
        style={styles.option}
      />
    );
  }

  return (
    <RowGroup>
      <ListRow
        title={shownRow.displayName}
        subtitle={describeValues(shownRow)}
        accessory={
          <Badge isSmall label={t('imports.rowNumber', { rowNumber })} />
        }
      />
      <View
        role="radiogroup"
        aria-label={t('imports.namesakes.groupLabel', {
          name: shownRow.displayName,
          rowNumber,
        })}
        style={styles.options}
      >
        {options.map(renderOption)}
        <ChoiceRow
          role="radio"
          title={t('imports.namesakes.skip')}
          isChecked={decision === null}
          onPress={() => onDecide(null)}
          style={styles.option}
        />
      </View>
    </RowGroup>
  );
}

interface NamesakesStepProps {
  groups: ImportNamesakeGroup[];
  decisions: NamesakeDecisions;
  onChange(decisions: NamesakeDecisions): void;
}

export function NamesakesStep({
  groups,
  decisions,
  onChange,
}: NamesakesStepProps): ReactElement {
  const { t } = useTranslation();
  const { gutter } = useLayout();
  const claimedStudentIds = new Set(
    Object.values(decisions).flatMap(row => row?.studentId ?? []),
  );
  const repeatedGroups = groups.filter(group => group.studentCount <= 1);
  return (
    <FlatList
      data={groups.flatMap(group => group.choices)}
      keyExtractor={choice => String(choice.rowNumber)}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={[styles.list, { paddingHorizontal: gutter }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Typography color="textMuted">
            {t('imports.namesakes.message')}
          </Typography>
          {repeatedGroups.length > 1 && (
            <PillButton
              isCompact
              variant="secondary"
              label={t('imports.namesakes.keepOne')}
              onPress={() =>
                onChange({
                  ...decisions,
                  ...decideOneRowPerName(repeatedGroups),
                })
              }
            />
          )}
        </View>
      }
      renderItem={({ item }) => (
        <NamesakeCard
          choice={item}
          decision={decisions[item.rowNumber]}
          claimedStudentIds={claimedStudentIds}
          onDecide={decision =>
            onChange({ ...decisions, [item.rowNumber]: decision })
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md },
  options: { paddingVertical: SPACING.xs },
  option: { minHeight: 48 },
});
