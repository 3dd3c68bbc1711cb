import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { colors, radii, sizes, spacing } from '@/constants/theme';

export const INDEX_BAR_WIDTH = sizes.touchTarget;

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const MIN_LABEL_HEIGHT = 15;
const MAX_LABEL_HEIGHT = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface IndexBarProps {
  /** The letters that have entries, in order. A screen reader steps through these. */
  usedLetters: string[];
  activeLetter: string | undefined;
  onSelect: (letter: string) => void;
}

/** One control rather than 26 small buttons: tap or drag anywhere on it, or adjust it with a screen reader. */
export function IndexBar({ usedLetters, activeLetter, onSelect }: IndexBarProps): ReactElement {
  const letters = usedLetters[0] === '#' ? ['#', ...ALPHABET] : ALPHABET;
  const maxHeight = letters.length * MAX_LABEL_HEIGHT;
  const [height, setHeight] = useState(maxHeight);
  const drag = useRef({ barTop: 0, letter: '' });
  const activeIndex = Math.max(usedLetters.indexOf(activeLetter ?? ''), 0);
  // A short screen labels every second or third letter. The letters between them can still be reached by dragging.
  const labelInterval = Math.ceil((letters.length * MIN_LABEL_HEIGHT) / Math.max(height, MIN_LABEL_HEIGHT));

  function selectTouchedLetter({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.floor(((nativeEvent.pageY - drag.current.barTop) / height) * letters.length);
    const letter = letters[Math.min(Math.max(index, 0), letters.length - 1)];
    if (letter === undefined || letter === drag.current.letter) return;
    drag.current.letter = letter;
    onSelect(letter);
  }

  function startDrag(event: GestureResponderEvent): void {
    // Android reports locationY relative to whichever view is under the finger once it leaves the bar.
    drag.current = { barTop: event.nativeEvent.pageY - event.nativeEvent.locationY, letter: '' };
    selectTouchedLetter(event);
  }

  function selectAdjacentLetter({ nativeEvent }: AccessibilityActionEvent): void {
    const letter = usedLetters[activeIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)];
    if (letter !== undefined) onSelect(letter);
  }

  return (
    <View style={styles.track}>
      <View
        accessible
        role="slider"
        aria-label="Alphabetical index"
        aria-valuemin={0}
        aria-valuemax={usedLetters.length - 1}
        aria-valuenow={activeIndex}
        aria-valuetext={usedLetters[activeIndex]}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={selectAdjacentLetter}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={selectTouchedLetter}
        style={[styles.bar, { maxHeight }]}
      >
        {letters.map((letter, index) => {
          const isActive = letter === activeLetter;
          return (
            <View key={letter} style={[styles.slot, isActive && styles.activeSlot]}>
              {(isActive || index % labelInterval === 0) && (
                <View style={[styles.label, isActive && styles.activeLabel]}>
                  <AppText
                    variant="label"
                    color={isActive ? 'onAccent' : 'textMuted'}
                    allowFontScaling={false}
                    style={styles.letter}
                  >
                    {letter}
                  </AppText>
                </View>
              )}
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', top: spacing.md, right: 0, bottom: spacing.md, justifyContent: 'center' },
  bar: { flex: 1, width: INDEX_BAR_WIDTH, userSelect: 'none' },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  activeSlot: { zIndex: 1 },
  label: { position: 'absolute', width: 18, height: 18, justifyContent: 'center', borderRadius: radii.chip },
  activeLabel: { backgroundColor: colors.accent },
  letter: { textAlign: 'center', letterSpacing: 0 },
});
