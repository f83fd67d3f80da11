import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MiniBelt } from '../../components/belts/MiniBelt';
import { ListRow } from '../../components/layout/ListRow';
import { Typography } from '../../components/text/Typography';
import { API_LIMITS } from '../../constants/api-limits.generated';
import { useStoreSelector } from '../../redux/hooks';
import { selectBeltsById } from '../../redux/selectors';
import type { ImportRow } from '../../types/api';
import type { SkippedRow } from './import-draft';
import { useRowText } from './useRowText';

function PreviewRowContent({
  row,
}: {
  row: ImportRow | SkippedRow;
}): ReactElement {
  const { t } = useTranslation();
  const { describeValues, describeChanges } = useRowText();
  const beltsById = useStoreSelector(selectBeltsById);
  const { rowNumber } = row;
  const rowLabel = t('imports.rowNumber', { rowNumber });
  const leading = (
    <Typography
      variant="caption"
      color="textMuted"
      aria-label={rowLabel}
      style={styles.rowNumber}
    >
      {rowNumber}
    </Typography>
  );

  if ('reason' in row) {
    return (
      <ListRow
        leading={leading}
        title={row.displayName || rowLabel}
        subtitle={t(`imports.skipReasons.${row.reason}`, {
          value: row.value,
          maxNameLength: API_LIMITS.studentNameMaxLength,
          maxClassCount: API_LIMITS.classCountMax,
        })}
        subtitleColor="warning"
        style={styles.row}
      />
    );
  }
  const belt = beltsById[row.beltId];
  return (
    <ListRow
      leading={leading}
      title={row.displayName}
      subtitle={row.studentId ? describeChanges(row) : describeValues(row)}
      accessory={belt && <MiniBelt belt={belt} stripes={row.stripes} />}
      style={styles.row}
    />
  );
}

export const PreviewRow = memo(PreviewRowContent);

const styles = StyleSheet.create({
  row: { paddingHorizontal: 0 },
  rowNumber: { minWidth: 24, textAlign: 'right' },
});
