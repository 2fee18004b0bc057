import { useRef, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { t } from '../../text/translate';
import { createSliderProps } from '../../ui/accessibility';
import { useBottomInset } from '../../ui/bottom-inset';
import { usePlatform } from '../../ui/platform-context';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { radii, shadows, sizes, spacing } from '../../ui/tokens';
import type { IndexEntry } from './index-entries';

const ENTRY_HEIGHT = 17;
const MINIMUM_MARK_HEIGHT = 11;
const BUBBLE_SIZE = 60;

interface IndexBarProps {
  entries: IndexEntry[];
  onSelect: (entry: IndexEntry) => void;
}

/** The A–Z strip at the edge of a list. A touch or a drag selects the entry under the finger. */
export function IndexBar({ entries, onSelect }: IndexBarProps) {
  const { haptics } = usePlatform();
  const backgroundColor = useColors().textPrimary;
  const bottom = useBottomInset();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isDragging, setIsDragging] = useState(false);
  // The bar shrinks on a short screen.
  const [entryHeight, setEntryHeight] = useState(ENTRY_HEIGHT);
  const barPageY = useRef(0);
  // A short bar draws only some of its marks. Every entry can still be selected.
  const markInterval = Math.ceil(MINIMUM_MARK_HEIGHT / entryHeight);
  const selectedLabel = entries[selectedIndex]?.label;

  const clampIndex = (index: number) => Math.max(0, Math.min(entries.length - 1, index));
  const getTouchedIndex = (event: GestureResponderEvent) =>
    clampIndex(Math.floor((event.nativeEvent.pageY - barPageY.current) / entryHeight));

  function selectEntry(index: number) {
    const entry = entries[index];
    if (!entry) return;
    setSelectedIndex(index);
    haptics.playImpact();
    onSelect(entry);
  }

  function startDrag(event: GestureResponderEvent) {
    barPageY.current = event.nativeEvent.pageY - event.nativeEvent.locationY;
    setIsDragging(true);
    selectEntry(getTouchedIndex(event));
    // On Android, true keeps the pager from taking over the touch.
    return true;
  }

  return (
    <View style={[styles.track, { bottom }]}>
      <View
        {...createSliderProps((direction) => selectEntry(clampIndex(selectedIndex + direction)))}
        aria-label={t('library.listIndex')}
        aria-valuemin={0}
        aria-valuemax={entries.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedLabel}
        onLayout={(event) => setEntryHeight(event.nativeEvent.layout.height / entries.length)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => {
          if (getTouchedIndex(event) !== selectedIndex) selectEntry(getTouchedIndex(event));
        }}
        onResponderRelease={() => setIsDragging(false)}
        onResponderTerminate={() => setIsDragging(false)}
        style={[styles.bar, { height: entries.length * ENTRY_HEIGHT }]}
      >
        {entries.map((entry, index) => (
          <View key={entry.label} style={styles.entry}>
            {index % markInterval === 0 && (
              <Text
                variant="tab"
                color="accent"
                allowFontScaling={false}
                selectable={false}
                style={styles.mark}
              >
                {entry.mark}
              </Text>
            )}
          </View>
        ))}
        {isDragging && (
          <View
            style={[
              styles.bubble,
              { backgroundColor, top: (selectedIndex + 0.5) * entryHeight - BUBBLE_SIZE / 2 },
            ]}
          >
            <Text variant="title" color="background" allowFontScaling={false} numberOfLines={1}>
              {selectedLabel}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: 0,
    right: 0,
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: { width: sizes.touchTarget, maxHeight: '100%' },
  entry: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  mark: { position: 'absolute' },
  bubble: {
    position: 'absolute',
    right: sizes.touchTarget + spacing.md,
    width: BUBBLE_SIZE + spacing.lg,
    height: BUBBLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
