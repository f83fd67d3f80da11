import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Notice } from '../../components/feedback/Notice';
import { FormTextField } from '../../components/inputs/FormTextField';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';
import { getCheckInWindow } from '../../utils/slot-times';
import { createOffsetSchemas, type SlotForm } from './slot-form';

/** The window's offsets, and the clock times that they result in. */
export function CheckInWindowFields({
  form: { control },
}: {
  form: SlotForm;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { hasLargeText } = useLayout();
  const [startTime, endTime, openBeforeMin, closeAfterStartMin] = useWatch({
    control,
    name: ['startTime', 'endTime', 'openBeforeMin', 'closeAfterStartMin'],
  });
  const offsets = z
    .object(createOffsetSchemas(t))
    .safeParse({ openBeforeMin, closeAfterStartMin }).data;
  const checkInWindow =
    offsets &&
    getCheckInWindow(
      { startTime, endTime },
      offsets.openBeforeMin,
      offsets.closeAfterStartMin,
    );

  return (
    <>
      <View style={hasLargeText ? styles.column : styles.row}>
        <View style={!hasLargeText && styles.half}>
          <FormTextField
            control={control}
            name="openBeforeMin"
            label={t('schedule.window.opens')}
            hint={t('schedule.window.opensHint')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
        <View style={!hasLargeText && styles.half}>
          <FormTextField
            control={control}
            name="closeAfterStartMin"
            label={t('schedule.window.closes')}
            hint={t('schedule.window.closesHint')}
            placeholder={t('schedule.window.closesAtEnd')}
            inputMode="numeric"
            selectTextOnFocus
          />
        </View>
      </View>
      {checkInWindow && (
        <Notice
          tone="accent"
          icon={DoorOpen}
          message={t('schedule.window.summary', {
            opensAt: formatTime(checkInWindow.opensAt),
            closesAt: formatTime(checkInWindow.closesAt),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { gap: SPACING.lg },
  half: { flex: 1 },
});
