import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SkeletonRows } from '../../components/feedback/SkeletonRows';
import { TextField } from '../../components/inputs/TextField';
import { RowGroup } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../themes/metrics';

interface SourceStepProps {
  pastedText: string;
  onChangePastedText(text: string): void;
  onPickFile(): void;
}

export function SourceStep({
  pastedText,
  onChangePastedText,
  onPickFile,
}: SourceStepProps): ReactElement {
  const { t } = useTranslation();
  // The card shrinks to its button, which leaves room for the field above the keyboard.
  const [isPasting, setIsPasting] = useState(pastedText !== '');
  const fileButton = (
    <PillButton
      label={t('imports.source.chooseFile')}
      icon={FolderOpen}
      variant={isPasting ? 'secondary' : 'primary'}
      onPress={onPickFile}
    />
  );
  return (
    <>
      {isPasting ? (
        fileButton
      ) : (
        <RowGroup style={styles.fileCard}>
          <EmptyState
            icon={FileSpreadsheet}
            title={t('imports.source.fileTitle')}
            message={t('imports.source.fileMessage')}
          >
            {fileButton}
          </EmptyState>
        </RowGroup>
      )}
      <TextField
        multiline
        label={t('imports.source.pasteLabel')}
        hint={t('imports.source.pasteHint')}
        placeholder={t('imports.source.pastePlaceholder')}
        autoCapitalize="words"
        value={pastedText}
        onFocus={() => setIsPasting(true)}
        onChangeText={onChangePastedText}
      />
    </>
  );
}

export function ReadingStep(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Typography color="textMuted" aria-live="polite">
        {t('imports.source.reading')}
      </Typography>
      <RowGroup>
        <SkeletonRows rowCount={6} />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  fileCard: { paddingVertical: SPACING.sm },
});
