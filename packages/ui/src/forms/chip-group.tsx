import { useEffect, useRef } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SCREEN_MARGIN, spacing } from '../theme/tokens';
import { CHIP_TOUCH_PADDING, Chip } from './chip';
import type { OptionGroupProps, OptionValue } from './option-group';

interface ChipGroupProps<Value extends OptionValue> extends OptionGroupProps<Value> {
  /** Stretches and wraps the chips. By default they scroll across the screen margins. */
  isWrapping?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  isWrapping = false,
  'aria-label': accessibleName,
}: ChipGroupProps<Value>) {
  const scrollView = useRef<ScrollView>(null);
  const chipLayouts = useRef(new Map<Value | null | undefined, LayoutRectangle>());
  const { width: windowWidth } = useWindowDimensions();

  // The selection can change without a press, to a chip that is scrolled out of view.
  useEffect(() => {
    const layout = chipLayouts.current.get(value);
    if (!layout) return;
    scrollView.current?.scrollTo({ x: Math.max(0, layout.x - (windowWidth - layout.width) / 2) });
  }, [value, windowWidth]);

  const chips = options.map((option) => (
    <View
      key={option.value}
      onLayout={({ nativeEvent }) => chipLayouts.current.set(option.value, nativeEvent.layout)}
      style={isWrapping && styles.stretchedItem}
    >
      <Chip
        label={option.label}
        isSelected={option.value === value}
        isStretched={isWrapping}
        onPress={() => onChange(option.value)}
      />
    </View>
  ));
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      style={[styles.group, isWrapping ? styles.wrappingGroup : styles.scrollingGroup]}
    >
      {isWrapping ? (
        chips
      ) : (
        <ScrollView
          ref={scrollView}
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: -CHIP_TOUCH_PADDING },
  wrappingGroup: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  stretchedItem: { flexGrow: 1 },
  scrollingGroup: { marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
