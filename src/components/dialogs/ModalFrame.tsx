import { useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { useSplitLayoutLock } from '../../hooks/useSplitLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../themes/metrics';
import { RelockNotice } from '../feedback/RelockNotice';
import { ToastHost } from '../feedback/ToastHost';
import { ActivityView } from '../layout/ActivityView';
import { IosModal } from './IosModal';

interface ModalFrameProps {
  label: string;
  isFullScreen?: boolean;
  /** Also called for the Android back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Open while mounted. */
export function ModalFrame({
  label,
  isFullScreen = false,
  onRequestClose,
  children,
}: ModalFrameProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  // When this changes, Android recreates the window above any modal that is open over it.
  const [animationType] = useState<'slide' | 'fade'>(
    isFullScreen ? 'slide' : 'fade',
  );
  useSplitLayoutLock();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };
  const content = (
    <>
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
    </>
  );

  if (Platform.OS === 'ios') {
    return <IosModal onRequestClose={onRequestClose}>{content}</IosModal>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isMotionReduced ? 'none' : animationType}
      onRequestClose={onRequestClose}
    >
      {content}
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
