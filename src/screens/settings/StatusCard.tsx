import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../components/feedback/IconCircle';
import { Card } from '../../components/layout/Card';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../themes/metrics';
import type { StatusTone } from '../../themes/palettes';

interface StatusCardProps {
  icon: LucideIcon;
  tone?: StatusTone;
  title: string;
  message: string;
  /** Notices and buttons. */
  children?: ReactNode;
}

/** The summary at the top of a Settings section. */
export function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconCircle icon={icon} tone={tone} size={56} />
        <View style={styles.texts}>
          <Typography variant="subheading" aria-live="polite">
            {title}
          </Typography>
          <Typography color="textMuted">{message}</Typography>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flex: 1, gap: 2 },
});
