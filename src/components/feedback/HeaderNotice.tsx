import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';
import { Notice } from './Notice';

/** A `Notice` between a screen's header and its body, inside the gutter. */
export function HeaderNotice(
  props: ComponentProps<typeof Notice>,
): ReactElement {
  const { gutter } = useLayout();
  return (
    <View style={[styles.container, { paddingHorizontal: gutter }]}>
      <Notice {...props} isPinned />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: SPACING.md },
});
