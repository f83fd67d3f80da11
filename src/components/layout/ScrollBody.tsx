import type { ReactElement, ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';

interface ScrollBodyProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The scrolling part of a screen, pane or sheet, with the standard gutter and gaps. */
export function ScrollBody({
  children,
  contentStyle,
}: ScrollBodyProps): ReactElement {
  const { gutter } = useLayout();
  return (
    <ScrollView
      // A hardware keyboard can scroll only what it can focus.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: gutter },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, paddingBottom: SPACING.xl },
});
