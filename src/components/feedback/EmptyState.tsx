import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';
import type { StatusTone } from '../../themes/palettes';
import { Typography } from '../text/Typography';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { isShort } = useLayout();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {!isShort && <IconCircle icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Typography variant="subheading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textMuted" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  shortContainer: { paddingVertical: SPACING.sm },
  texts: { maxWidth: 380, gap: SPACING.xs },
  actions: { minWidth: 200, gap: SPACING.sm, marginTop: SPACING.xs },
});
