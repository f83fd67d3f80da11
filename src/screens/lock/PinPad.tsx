import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { IconCircle } from '../../components/feedback/IconCircle';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Typography } from '../../components/text/Typography';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useActivityReporter } from '../../hooks/useIdleTimeout';
import { useLayout } from '../../hooks/useLayout';
import { usePinCheck } from '../../hooks/usePinCheck';
import { SPACING } from '../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE, TEXT_STYLES } from '../../themes/typography';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

const MIN_HEIGHT_FOR_LARGE_KEYS = 760;

interface PinPadProps {
  pinHash: string;
  pinLength: number;
  onAccept(): void;
  onCancel(): void;
  onForgotPin(): void;
}

export function PinPad({
  pinHash,
  pinLength,
  onAccept,
  onCancel,
  onForgotPin,
}: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const { height, isShort, fontScale } = useLayout();
  const reportActivity = useActivityReporter();
  const { checkPin, isLockedOut, errorMessage, clearError } = usePinCheck();
  const [digits, setDigits] = useState('');
  const isChecking = digits.length >= pinLength;
  const hasError = errorMessage !== undefined;
  const isLarge = height >= MIN_HEIGHT_FOR_LARGE_KEYS;

  useAnnouncement(errorMessage);

  async function changeDigits(nextDigits: string): Promise<void> {
    if (isChecking) {
      return;
    }
    reportActivity();
    clearError();
    setDigits(nextDigits);
    if (nextDigits.length < pinLength) {
      return;
    }
    if (await checkPin(nextDigits, pinHash)) {
      onAccept();
    } else {
      setDigits('');
    }
  }

  const forgotPinButton = (
    <PillButton
      label={t('access.pin.forgot')}
      variant="link"
      isCompact
      onPress={onForgotPin}
    />
  );

  return (
    <ScrollBody contentStyle={[styles.body, isShort && styles.sideBySideBody]}>
      <View style={[styles.prompt, isLarge && styles.largePrompt]}>
        <IconCircle
          icon={Lock}
          tone={isLockedOut ? 'danger' : 'accent'}
          size={isLarge ? 72 : 52}
        />
        <Typography variant="heading" role="heading" align="center">
          {t('access.pin.title')}
        </Typography>
        <PinDots
          pinLength={pinLength}
          enteredCount={digits.length}
          isInvalid={hasError}
        />
        <Typography
          variant="label"
          color="danger"
          align="center"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          // The reserved line keeps the keys in place when a message appears.
          style={{
            minHeight:
              TEXT_STYLES.label.lineHeight *
              Math.min(fontScale, MAX_DISPLAY_FONT_SCALE),
          }}
        >
          {errorMessage}
        </Typography>
        {isShort && forgotPinButton}
      </View>
      <PinKeypad
        keySize={isLarge ? 80 : 66}
        disabled={isLockedOut}
        onDigit={digit => changeDigits(digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
        onCancel={onCancel}
      />
      {!isShort && forgotPinButton}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  body: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  sideBySideBody: { flexDirection: 'row', justifyContent: 'space-evenly' },
  prompt: {
    width: 328,
    maxWidth: '100%',
    alignItems: 'center',
    gap: SPACING.md,
  },
  largePrompt: { gap: 20 },
});
