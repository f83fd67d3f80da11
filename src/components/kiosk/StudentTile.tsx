import Check from 'lucide-react-native/icons/check';
import { memo, useRef, type ReactElement } from 'react';
import { Pressable, Text, View, type TextStyle } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { createStyleHook, useTheme } from '../../hooks/useTheme';
import { useStoreSelector } from '../../redux/hooks';
import { selectIsCheckedIn } from '../../redux/selectors';
import { RADIUS, SPACING } from '../../themes/metrics';
import { FONTS } from '../../themes/typography';
import type { Belt, Student } from '../../types/api';
import type { GridLayout } from '../../utils/grid-layout';
import { splitName } from '../../utils/names';
import { fitText, type TextFit } from '../../utils/text-fit';
import { MiniBelt } from '../belts/MiniBelt';

const TILE_PADDING = SPACING.lg;
const FIRST_NAME_FONT_SIZE = 25;
/** Leaves room for the rest of a long name to wrap. */
const REDUCED_FIRST_NAME_FONT_SIZE = 18;
const MIN_FIRST_NAME_FONT_SIZE = 14;
const REMAINDER_FONT_SIZE = 16;
const MIN_REMAINDER_FONT_SIZE = 12;
const MAX_LINE_COUNT = 4;
/** Noto Sans from the descent to the top of É. iOS clips the top of a shorter line. */
const LINE_HEIGHT_RATIO = 1.235;

interface StudentTileProps {
  student: Student;
  belt: Belt;
  /** Null while no class is open, which disables the tile. */
  sessionId: string | null;
  layout: GridLayout;
  checkedInLabel: string;
  onPress(student: Student): void;
}

function getFitStyle({ fontSize }: TextFit): TextStyle {
  return { fontSize, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) };
}

/** Reads its own tick from the store, so that a check-in re-renders this tile alone. */
export const StudentTile = memo(function StudentTileContent({
  student,
  belt,
  sessionId,
  layout,
  checkedInLabel,
  onPress,
}: StudentTileProps): ReactElement {
  const { formatRank } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();
  const isCheckedIn = useStoreSelector(
    state =>
      sessionId !== null && selectIsCheckedIn(state, sessionId, student.id),
  );

  const touchedStudentIdRef = useRef<string | null>(null);

  /** A sync can move another student onto this tile while a finger is on it. */
  function handlePress(): void {
    const touchedStudentId = touchedStudentIdRef.current ?? student.id;
    touchedStudentIdRef.current = null;
    if (touchedStudentId === student.id) {
      onPress(student);
    }
  }

  const label = `${student.displayName}, ${formatRank(belt.name, student.stripes)}`;
  const { tileWidth, tileHeight, fontScale } = layout;
  const textWidth = tileWidth - 2 * TILE_PADDING;
  const { firstName, remainder } = splitName(student.displayName);
  const remainderFit = fitText(remainder, textWidth, {
    min: MIN_REMAINDER_FONT_SIZE,
    max: REMAINDER_FONT_SIZE * fontScale,
  });
  const maxFirstNameSize =
    remainderFit.lineCount > 1
      ? REDUCED_FIRST_NAME_FONT_SIZE
      : FIRST_NAME_FONT_SIZE;
  const firstNameFit = fitText(firstName, textWidth, {
    min: MIN_FIRST_NAME_FONT_SIZE,
    max: maxFirstNameSize * fontScale,
  });

  return (
    <Pressable
      testID="student-tile"
      role="button"
      aria-label={isCheckedIn ? `${label}, ${checkedInLabel}` : label}
      disabled={sessionId === null}
      onPressIn={() => {
        touchedStudentIdRef.current = student.id;
      }}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.tile,
        { width: tileWidth, height: tileHeight },
        pressed && styles.pressedTile,
        isCheckedIn && styles.checkedInTile,
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={MAX_LINE_COUNT - 1}
        style={[
          styles.firstName,
          getFitStyle(firstNameFit),
          isCheckedIn && styles.checkedInText,
        ]}
      >
        {firstName}
      </Text>
      <Text
        allowFontScaling={false}
        numberOfLines={Math.max(1, MAX_LINE_COUNT - firstNameFit.lineCount)}
        style={[
          styles.remainder,
          getFitStyle(remainderFit),
          isCheckedIn && styles.checkedInText,
        ]}
      >
        {remainder}
      </Text>
      <MiniBelt belt={belt} stripes={student.stripes} />
      {isCheckedIn && (
        <View style={styles.tick}>
          <Check size={18} strokeWidth={3} color={colors.accent} />
        </View>
      )}
    </Pressable>
  );
});

const useStyles = createStyleHook(colors => ({
  tile: {
    paddingHorizontal: TILE_PADDING,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surface,
  },
  pressedTile: { backgroundColor: colors.border, transform: [{ scale: 0.97 }] },
  checkedInTile: { backgroundColor: colors.accent },
  firstName: {
    fontFamily: FONTS.semiBold,
    letterSpacing: -0.3,
    color: colors.text,
  },
  remainder: {
    marginBottom: 'auto',
    fontFamily: FONTS.regular,
    color: colors.textMuted,
  },
  checkedInText: { color: colors.onAccent },
  tick: {
    position: 'absolute',
    right: 10,
    bottom: 8,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.onAccent,
  },
}));
