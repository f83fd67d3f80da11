import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type ModalProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import { RelockNotice } from '../feedback/RelockNotice';
import { ToastHost } from '../feedback/ToastHost';
import { ActivityView } from '../layout/ActivityView';

const ORIENTATIONS: ModalProps['supportedOrientations'] = [
  'portrait',
  'portrait-upside-down',
  'landscape',
];

interface ModalFrameProps {
  label: string;
  isFullScreen?: boolean;
  /** Also called for the Android back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Open while mounted. iOS shows a second modal only when it is rendered inside the first. */
export function ModalFrame({
  label,
  isFullScreen = false,
  onRequestClose,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const animationType = isFullScreen ? 'slide' : 'fade';
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : animationType}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onRequestClose}
    >
      <ToastHost />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.fill,
          {
            backgroundColor: isFullScreen ? colors.background : colors.backdrop,
          },
        ]}
      >
        <ActivityView style={[styles.fill, safeAreaPadding]}>
          <View style={[styles.fill, !isFullScreen && styles.centered]}>
            {children}
          </View>
          <RelockNotice />
        </ActivityView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
  },
});
