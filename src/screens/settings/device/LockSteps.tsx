import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/layout/Card';
import { SectionTitle } from '../../../components/text/SectionTitle';
import { Typography } from '../../../components/text/Typography';
import { createStyleHook } from '../../../hooks/useTheme';
import { RADIUS, SPACING } from '../../../themes/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../../themes/typography';

interface LockStepsProps {
  title: string;
  steps: string[];
  footnote: string;
}

export function LockSteps({
  title,
  steps,
  footnote,
}: LockStepsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.steps}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.number}>
              <Typography
                variant="label"
                color="accentText"
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
              >
                {index + 1}
              </Typography>
            </View>
            <Typography style={styles.text}>{step}</Typography>
          </View>
        ))}
      </Card>
      <Typography variant="caption" color="textMuted">
        {footnote}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  section: { gap: SPACING.sm, marginTop: SPACING.xs },
  steps: { gap: SPACING.lg },
  step: { flexDirection: 'row', gap: SPACING.md },
  number: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentSurface,
  },
  text: { flex: 1, paddingTop: 3 },
}));
