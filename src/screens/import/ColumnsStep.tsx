import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/dialogs/Sheet';
import { ChipGroup } from '../../components/inputs/ChipGroup';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
import { FieldFrame } from '../../components/inputs/FieldFrame';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { RowGroup } from '../../components/layout/Card';
import { ListRow } from '../../components/layout/ListRow';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Typography } from '../../components/text/Typography';
import { useLayout } from '../../hooks/useLayout';
import type {
  ImportColumn,
  ImportColumnRole,
  ImportPreview,
} from '../../types/api';
import { assignColumnRole } from './import-draft';

const SELECTABLE_ROLES: ImportColumnRole[] = [
  'name',
  'firstName',
  'lastName',
  'rank',
  'stripes',
  'classCount',
  'status',
  'ignore',
];

interface ColumnRowProps {
  title: string;
  column: ImportColumn;
  onChangeRole(role: ImportColumnRole): void;
}

function ColumnRow({
  title,
  column,
  onChangeRole,
}: ColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const [isOpen, setIsOpen] = useState(false);
  const samples = column.samples.join(' · ');

  function chooseRole(role: ImportColumnRole): void {
    setIsOpen(false);
    onChangeRole(role);
  }

  return (
    <>
      <ListRow
        hasChevron
        title={title}
        subtitle={samples}
        numberOfLines={1}
        accessory={
          <Typography
            variant="label"
            align={hasLargeText ? 'left' : 'right'}
            color={column.role === 'ignore' ? 'textMuted' : 'accentText'}
            style={!hasLargeText && styles.role}
          >
            {t(`imports.columns.roles.${column.role}`)}
          </Typography>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={title}
          subtitle={samples}
          onClose={() => setIsOpen(false)}
        >
          <View role="radiogroup" aria-label={title}>
            <RowGroup>
              {SELECTABLE_ROLES.map(role => (
                <ChoiceRow
                  key={role}
                  role="radio"
                  title={t(`imports.columns.roles.${role}`)}
                  isChecked={role === column.role}
                  onPress={() => chooseRole(role)}
                />
              ))}
            </RowGroup>
          </View>
        </Sheet>
      )}
    </>
  );
}

interface ColumnsStepProps {
  preview: ImportPreview;
  onEdit(preview: ImportPreview): void;
  onChangeSheet(sheetIndex: number): void;
  onChangeHeaderRow(headerRow: number): void;
}

export function ColumnsStep({
  preview,
  onEdit,
  onChangeSheet,
  onChangeHeaderRow,
}: ColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetIndex, headerRow, likelyHeaderRow } = preview;
  return (
    <ScrollBody>
      <Typography color="textMuted">{t('imports.columns.message')}</Typography>
      {sheetNames.length > 1 && (
        <FieldFrame label={t('imports.columns.sheet')}>
          <ChipGroup
            label={t('imports.columns.sheet')}
            options={sheetNames.map((label, value) => ({ label, value }))}
            value={sheetIndex}
            onChange={onChangeSheet}
          />
        </FieldFrame>
      )}
      <RowGroup>
        <SwitchRow
          title={t('imports.columns.hasHeader', { rowNumber: likelyHeaderRow })}
          value={headerRow !== 0}
          onChange={hasHeader =>
            onChangeHeaderRow(hasHeader ? likelyHeaderRow : 0)
          }
        />
      </RowGroup>
      <RowGroup>
        {preview.columns.map((column, index) => (
          <ColumnRow
            key={index}
            title={
              column.title ||
              t('imports.columns.untitled', { columnNumber: index + 1 })
            }
            column={column}
            onChangeRole={role =>
              onEdit(assignColumnRole(preview, index, role))
            }
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: '35%' },
});
