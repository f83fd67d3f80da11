import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { createStyleHook } from '../../hooks/useTheme';
import { ToastRequestContext } from '../../hooks/useToast';
import { RADIUS, SPACING } from '../../themes/metrics';
import { DARK_PALETTE } from '../../themes/palettes';
import { Typography } from '../text/Typography';

const TOAST_DURATION_MS = 3500;

interface ToastPillProps {
  message?: string;
  icon: ReactElement;
}

function ToastPill({ message, icon }: ToastPillProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      {icon}
      <Typography variant="label" color="onOverlay" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

// A toast is dark in both themes. The library keeps a hidden toast mounted, where a screen reader would find it.
const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) =>
    isVisible && (
      <ToastPill
        message={text1}
        icon={<CircleCheck size={20} color={DARK_PALETTE.accent} />}
      />
    ),
  error: ({ text1, isVisible }) =>
    isVisible && (
      <ToastPill
        message={text1}
        icon={<CircleAlert size={20} color={DARK_PALETTE.danger} />}
      />
    ),
};

/**
 * A modal covers the root host, so each modal mounts its own. The library uses
 * the host that rendered last. Every host renders for each request and precedes
 * its siblings, which makes that the host of the innermost modal.
 */
export function ToastHost(): ReactElement {
  useContext(ToastRequestContext);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast
        config={TOAST_CONFIG}
        topOffset={insets.top + SPACING.md}
        visibilityTime={TOAST_DURATION_MS}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  host: { position: 'absolute', inset: 0, zIndex: 1, pointerEvents: 'none' },
  pill: {
    maxWidth: '92%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: 14,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.overlaySurface,
    boxShadow: '0 6px 24px rgba(0, 0, 0, 0.35)',
  },
  message: { flexShrink: 1 },
}));
