import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/inputs/SelectField';
import { useFormatters } from '../../hooks/useFormatters';
import { useScheduleState } from '../../hooks/useScheduleState';
import { getGymTime } from '../../utils/gym-time';
import { getTimeZoneCity } from '../../utils/time-zones';
import { TimeZoneSheet } from './TimeZoneSheet';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { nowMs } = useScheduleState();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={t('setup.timeZone.label')}
        hint={t('setup.timeZone.hint', {
          time: formatTime(getGymTime(nowMs, value)),
        })}
        icon={Globe}
        valueText={getTimeZoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TimeZoneSheet
          value={value}
          nowMs={nowMs}
          onSelect={timeZone => {
            onChange(timeZone);
            setIsOpen(false);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
