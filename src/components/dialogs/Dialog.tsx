import noop from 'lodash/noop';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../themes/metrics';
import type { StatusTone } from '../../themes/palettes';
import { PillButton } from '../buttons/PillButton';
import { IconCircle } from '../feedback/IconCircle';
import { Notice } from '../feedback/Notice';
import { Typography } from '../text/Typography';
import { ModalFrame } from './ModalFrame';

export interface DialogProps {
  icon: LucideIcon;
  /** `danger` also makes the confirm button red. */
  tone?: StatusTone;
  title: string;
  message?: string;
  /** Fields, between the message and the buttons. */
  children?: ReactNode;
  errorMessage?: string;
  confirmLabel: string;
  /** Null leaves only the confirm button. */
  cancelLabel?: string | null;
  isPending?: boolean;
  onConfirm(): void;
  onClose(): void;
}

/** Open while mounted. */
export function Dialog({
  icon,
  tone = 'accent',
  title,
  message,
  children,
  errorMessage,
  confirmLabel,
  cancelLabel,
  isPending = false,
  onConfirm,
  onClose,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort, hasLargeText } = useLayout();
  return (
    <ModalFrame label={title} onRequestClose={isPending ? noop : onClose}>
      <View style={styles.dialog}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            {!isShort && !hasLargeText && (
              <IconCircle icon={icon} tone={tone} size={64} />
            )}
            <Typography
              variant="heading"
              align="center"
              role="heading"
              style={styles.title}
            >
              {title}
            </Typography>
            {message ? (
              <Typography color="textMuted" align="center">
                {message}
              </Typography>
            ) : null}
          </View>
          {children}
          {errorMessage ? (
            <Notice tone="danger" message={errorMessage} />
          ) : null}
          <View style={styles.buttons}>
            <PillButton
              label={confirmLabel}
              variant={tone === 'danger' ? 'danger' : 'primary'}
              isLoading={isPending}
              onPress={onConfirm}
            />
            {cancelLabel !== null && (
              <PillButton
                label={cancelLabel ?? t('common.cancel')}
                variant="secondary"
                disabled={isPending}
                onPress={onClose}
              />
            )}
          </View>
        </ScrollView>
      </View>
    </ModalFrame>
  );
}

const useStyles = createStyleHook(colors => ({
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.modalBackground,
    overflow: 'hidden',
  },
  content: { gap: 20, padding: SPACING.xl },
  heading: { alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.xs },
  buttons: { gap: SPACING.sm },
}));
