import { ScrollView, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, spacing } from '../theme/tokens';
import { CHIP_TOUCH_PADDING, Chip } from './chip';
import type { OptionGroupProps, OptionValue } from './option-group';

interface ChipGroupProps<Value extends OptionValue> extends OptionGroupProps<Value> {
  /** Wraps the chips onto further lines. By default they scroll across the screen margins. */
  isWrapping?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  isWrapping = false,
  'aria-label': accessibleName,
  style,
}: ChipGroupProps<Value>) {
  const chips = options.map((option) => (
    <Chip
      key={option.value}
      label={option.label}
      isSelected={option.value === value}
      onPress={() => onChange(option.value)}
    />
  ));
  return (
    <View
      role="radiogroup"
      aria-label={accessibleName}
      style={[styles.group, isWrapping ? styles.wrappingGroup : styles.scrollingGroup, style]}
    >
      {isWrapping ? (
        chips
      ) : (
        <ScrollView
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
  scrollingGroup: { marginHorizontal: -SCREEN_MARGIN },
  scrollContent: { gap: spacing.sm, paddingHorizontal: SCREEN_MARGIN },
});
