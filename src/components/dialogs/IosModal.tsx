import {
  useContext,
  useLayoutEffect,
  type Context,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Animated, Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useAnimationProgress } from '../../hooks/useAnimationProgress';
import { SystemDialogContext } from '../../hooks/useRelockCountdown';

declare module 'react-native' {
  // eslint-disable-next-line @typescript-eslint/no-shadow -- merges with the imported class
  namespace ScrollView {
    /** Public in React Native's Flow types, and missing from its TypeScript types. */
    const Context: Context<null>;
  }
}

const FADE_DURATION_MS = 180;

interface IosModalProps {
  /** Called for VoiceOver's escape gesture. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Replaces `Modal`, which presents a view controller on iOS. When that unmounts
 * under a second modal, a file picker or a share sheet, UIKit dismisses only the
 * upper one, and the lower one blocks every touch until the app is restarted.
 */
export function IosModal({
  onRequestClose,
  children,
}: IosModalProps): ReactElement {
  // An overlay stays above every view controller, so it must hide for a system dialog.
  const isHidden = useContext(SystemDialogContext);
  const opacity = useAnimationProgress(FADE_DURATION_MS);

  // A covered text field would keep the focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isHidden}>
      <View
        testID="ios-modal"
        // The overlay ignores the order of its native children, so it gets exactly one.
        collapsable={false}
        aria-hidden={isHidden}
        onAccessibilityEscape={onRequestClose}
        // Otherwise an unhandled touch bubbles to the React ancestors beneath the overlay.
        onStartShouldSetResponder={() => true}
        style={[styles.fill, isHidden && styles.hidden]}
      >
        <Animated.View style={[styles.fill, { opacity }]}>
          {/* As in `Modal`: a list in here is not nested in an ancestor's scroll view. */}
          <ScrollView.Context value={null}>{children}</ScrollView.Context>
        </Animated.View>
      </View>
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
