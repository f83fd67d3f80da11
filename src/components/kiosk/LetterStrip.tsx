import clamp from 'lodash/clamp';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../themes/metrics';
import { FONTS } from '../../themes/typography';
import { LETTER_STRIP_WIDTH } from '../../utils/grid-layout';
import { INDEX_LETTERS, OTHER_INDEX_LETTER } from '../../utils/names';

const LETTER_HEIGHT = 18;
const MIN_LABEL_SPACING = 14;
const BUBBLE_SIZE = 72;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface LetterProps {
  letter: string;
  top: number;
  isUsed: boolean;
  isActive: boolean;
}

const Letter = memo(function LetterContent({
  letter,
  top,
  isUsed,
  isActive,
}: LetterProps): ReactElement {
  const styles = useStyles();
  return (
    <Text
      allowFontScaling={false}
      aria-disabled={!isUsed}
      style={[
        styles.letter,
        { top },
        !isUsed && styles.unusedLetter,
        isActive && styles.activeLetter,
      ]}
    >
      {letter}
    </Text>
  );
});

interface LetterStripProps {
  /** The letters that have students, in order. */
  usedLetters: string[];
  activeLetter: string;
  onSelect(letter: string): void;
}

/** One control that follows the finger. When it is too short for all letters, it labels every second or third. */
export const LetterStrip = memo(function LetterStripContent({
  usedLetters,
  activeLetter,
  onSelect,
}: LetterStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const letters = INDEX_LETTERS.filter(
    letter => letter !== OTHER_INDEX_LETTER || usedLetters.includes(letter),
  );
  const cellHeight = height / letters.length;
  const labelInterval = Math.ceil(MIN_LABEL_SPACING / cellHeight);

  function selectLetterAt({ y }: { y: number }): void {
    const index = clamp(Math.floor(y / cellHeight), 0, letters.length - 1);
    const letter = letters[index];
    if (letter && index !== touchedIndex) {
      setTouchedIndex(index);
      onSelect(letter);
    }
  }

  function selectAdjacentLetter({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    const letter = usedLetters[usedLetters.indexOf(activeLetter) + step];
    if (letter) {
      onSelect(letter);
    }
  }

  const panGesture = usePanGesture({
    testID: 'letter-strip-gesture',
    minDistance: 0,
    onBegin: selectLetterAt,
    onUpdate: selectLetterAt,
    onFinalize: () => setTouchedIndex(null),
  });

  return (
    <View style={styles.container}>
      <GestureDetector gesture={panGesture}>
        <View
          testID="letter-strip"
          accessible
          collapsable={false}
          role="slider"
          aria-label={t('kiosk.jumpToLetter')}
          aria-valuemin={0}
          aria-valuemax={letters.length - 1}
          aria-valuenow={letters.indexOf(activeLetter)}
          aria-valuetext={activeLetter}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={selectAdjacentLetter}
          onLayout={event => setHeight(event.nativeEvent.layout.height)}
          style={styles.strip}
        >
          {height > 0 &&
            letters.map(
              (letter, index) =>
                index % labelInterval === 0 && (
                  <Letter
                    key={letter}
                    letter={letter}
                    top={(index + 0.5) * cellHeight - LETTER_HEIGHT / 2}
                    isUsed={usedLetters.includes(letter)}
                    isActive={letter === activeLetter}
                  />
                ),
            )}
        </View>
      </GestureDetector>
      {touchedIndex !== null && (
        <View
          testID="letter-bubble"
          style={[
            styles.bubble,
            {
              top: clamp(
                (touchedIndex + 0.5) * cellHeight - BUBBLE_SIZE / 2,
                0,
                height - BUBBLE_SIZE,
              ),
            },
          ]}
        >
          <Text allowFontScaling={false} style={styles.bubbleLetter}>
            {letters[touchedIndex]}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = createStyleHook(colors => ({
  container: { marginBottom: 12 },
  strip: { flex: 1, width: LETTER_STRIP_WIDTH },
  letter: {
    position: 'absolute',
    width: LETTER_STRIP_WIDTH,
    textAlign: 'center',
    fontFamily: FONTS.bold,
    fontSize: 13,
    lineHeight: LETTER_HEIGHT,
    color: colors.textMuted,
    userSelect: 'none',
  },
  unusedLetter: { color: colors.textDisabled },
  activeLetter: { color: colors.accentText },
  bubble: {
    position: 'absolute',
    right: LETTER_STRIP_WIDTH + 12,
    width: BUBBLE_SIZE,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.text,
    boxShadow: '0 4px 20px rgba(0, 0, 0, 0.4)',
    pointerEvents: 'none',
  },
  bubbleLetter: {
    fontFamily: FONTS.bold,
    fontSize: 36,
    lineHeight: 46,
    color: colors.background,
  },
}));
