import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import { Typography } from '../text/Typography';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends Partial<FieldTexts> {
  children: ReactNode;
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps): ReactElement {
  return (
    <View style={styles.frame}>
      {label ? (
        <Typography variant="label" color="textMuted">
          {label}
        </Typography>
      ) : null}
      {children}
      {error ? <FieldErrorText message={error} /> : null}
      {hint && !error ? (
        <Typography variant="caption" color="textMuted">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

function FieldErrorText({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <CircleAlert size={18} color={colors.danger} />
      <Typography color="danger" style={styles.errorText}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  errorText: { flex: 1, fontSize: 14, lineHeight: 20 },
});
