import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Typography } from '../../components/text/Typography';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { FONTS, MAX_DISPLAY_FONT_SCALE } from '../../themes/typography';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinKeypadProps {
  keySize: number;
  /** Leaves Cancel enabled. */
  disabled: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onCancel(): void;
}

export function PinKeypad({
  keySize,
  disabled,
  onDigit,
  onDelete,
  onCancel,
}: PinKeypadProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const gap = keySize / 5;
  const keyStyle = [styles.key, { width: keySize + gap / 2, height: keySize }];
  const rowStyle = [styles.row, { gap }];

  function renderDigit(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={keyStyle}
      >
        <View style={[styles.circle, { width: keySize, height: keySize }]}>
          <Typography variant="title" style={styles.digit}>
            {digit}
          </Typography>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={{ gap }}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits.join()} style={rowStyle}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={rowStyle}>
        <Touchable onPress={() => onCancel()} style={keyStyle}>
          <Typography
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
            style={styles.cancelLabel}
          >
            {t('common.cancel')}
          </Typography>
        </Touchable>
        {renderDigit('0')}
        <Touchable
          aria-label={t('access.pin.deleteDigit')}
          disabled={disabled}
          onPress={() => onDelete()}
          style={keyStyle}
        >
          <Delete size={28} color={colors.text} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: { flexDirection: 'row' },
  key: { alignItems: 'center', justifyContent: 'center' },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  digit: { fontFamily: FONTS.medium, letterSpacing: 0 },
  cancelLabel: { fontFamily: FONTS.medium },
}));
