import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Sheet } from '../../components/dialogs/Sheet';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ChoiceRow } from '../../components/inputs/ChoiceRow';
import { SearchField } from '../../components/inputs/SearchField';
import { Typography } from '../../components/text/Typography';
import { useAdapters } from '../../hooks/useAdapters';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';
import { getGymTime } from '../../utils/gym-time';
import { searchRoster } from '../../utils/names';
import {
  isKnownTimeZone,
  listTimeZoneOptions,
  type TimeZoneOption,
} from '../../utils/time-zones';

interface TimeZoneSheetProps {
  value: string;
  nowMs: number;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZoneSheet({
  value,
  nowMs,
  onSelect,
  onClose,
}: TimeZoneSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { gutter } = useLayout();
  const deviceTimeZone = useAdapters().localization.getTimeZone();
  const [query, setQuery] = useState('');
  const options = useMemo(
    () => listTimeZoneOptions([value, deviceTimeZone].filter(isKnownTimeZone)),
    [value, deviceTimeZone],
  );

  function describeOption(option: TimeZoneOption): string {
    if (option.timeZone === deviceTimeZone) {
      return t('setup.timeZone.device');
    }
    return (
      option.otherCityNames.join(', ') || option.timeZone.replace(/_/g, ' ')
    );
  }

  return (
    <Sheet title={t('setup.timeZone.label')} hasOwnList onClose={onClose}>
      <View style={[styles.search, { paddingHorizontal: gutter }]}>
        <SearchField
          label={t('setup.timeZone.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlatList
        data={searchRoster(options, query)}
        keyExtractor={option => option.timeZone}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        windowSize={5}
        contentContainerStyle={styles.list}
        renderItem={({ item: option }) => (
          <ChoiceRow
            role="radio"
            title={option.cityName}
            subtitle={describeOption(option)}
            isChecked={option.timeZone === value}
            trailing={
              <Typography color="textMuted">
                {formatTime(getGymTime(nowMs, option.timeZone))}
              </Typography>
            }
            onPress={() => onSelect(option.timeZone)}
            style={{ paddingHorizontal: gutter }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('setup.timeZone.noMatch')}
            message={t('setup.timeZone.noMatchHint')}
          />
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: SPACING.sm },
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
});
