import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../buttons/IconButton';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 60;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(query: string): void;
}

export function SearchField({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoComplete="off"
      spellCheck={false}
      enterKeyHint="search"
      // The selection menu has Share and Look Up, which lead out of the kiosk.
      contextMenuHidden
      trailing={
        value !== '' && (
          <IconButton
            label={t('common.clearSearch')}
            icon={X}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
