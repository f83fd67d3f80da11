import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Typography } from '../../components/text/Typography';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../themes/metrics';

const MIN_HEIGHT_FOR_PICTURE = 580;
const MIN_HEIGHT_FOR_HEADING = 370;
/** Safe-area insets take less of the window than this, and a keyboard more. */
const MIN_KEYBOARD_HEIGHT = 150;

interface AuthLayoutProps {
  picture: ReactNode;
  title: string;
  message: string;
  footnote?: string;
  children: ReactNode;
}

/** A centred column. Its texts give way as the keyboard takes the height, so that the form's button stays in view. */
export function AuthLayout({
  picture,
  title,
  message,
  footnote,
  children,
}: AuthLayoutProps): ReactElement {
  const { height: windowHeight, fontScale } = useLayout();
  const [height, setHeight] = useState(windowHeight);
  const hasRoomForPicture = height / fontScale >= MIN_HEIGHT_FOR_PICTURE;
  const isKeyboardOpen = windowHeight - height >= MIN_KEYBOARD_HEIGHT;
  const hasRoomForHeading =
    !isKeyboardOpen || height / fontScale >= MIN_HEIGHT_FOR_HEADING;
  return (
    <View
      style={styles.fill}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      <ScrollBody contentStyle={styles.body}>
        <View style={[styles.column, hasRoomForPicture && styles.tallColumn]}>
          {hasRoomForHeading && (
            <View style={styles.heading}>
              {hasRoomForPicture && (
                <View style={styles.picture}>{picture}</View>
              )}
              <Typography variant="title" role="heading" align="center">
                {title}
              </Typography>
              <Typography color="textMuted" align="center">
                {message}
              </Typography>
            </View>
          )}
          {children}
          {hasRoomForPicture && footnote ? (
            <Typography variant="caption" color="textMuted" align="center">
              {footnote}
            </Typography>
          ) : null}
        </View>
      </ScrollBody>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
  },
  column: {
    width: '100%',
    maxWidth: 440,
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  tallColumn: { gap: 36 },
  heading: { alignItems: 'center', gap: SPACING.xs },
  picture: { marginBottom: SPACING.xl },
});
