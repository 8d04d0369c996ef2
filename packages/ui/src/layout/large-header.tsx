import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { MIN_TOUCH_TARGET, SCREEN_MARGIN, spacing } from '../theme/tokens';
import { typography } from '../theme/typography';

/** Extends the overline to the minimum touch target; a negative margin keeps the layout. */
const OVERLINE_TOUCH_PADDING = (MIN_TOUCH_TARGET - typography.overline.lineHeight) / 2;

interface LargeHeaderProps {
  title: string;
  overline?: string;
  onOverlinePress?(): void;
  /** Tells screen-reader users what `onOverlinePress` does. */
  overlineHint?: string;
  action?: ReactNode;
}

export function LargeHeader({
  title,
  overline,
  onOverlinePress,
  overlineHint,
  action,
}: LargeHeaderProps) {
  const overlineText = overline ? (
    <Text
      variant="overline"
      color="accent"
      numberOfLines={1}
      ellipsizeMode="middle"
      style={styles.overline}
    >
      {overline}
    </Text>
  ) : null;

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline && onOverlinePress ? (
          <ScalePressable
            aria-label={overline}
            accessibilityHint={overlineHint}
            haptic="selection"
            onPress={onOverlinePress}
            style={styles.overlineButton}
          >
            {overlineText}
            <Icon name="chevron-down" size={14} color="accent" />
          </ScalePressable>
        ) : (
          overlineText
        )}
        <Text role="heading" variant="title" numberOfLines={2} adjustsFontSizeToFit>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titles: { flex: 1, paddingTop: spacing.lg, paddingBottom: spacing.md },
  overline: { flexShrink: 1 },
  overlineButton: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    marginVertical: -OVERLINE_TOUCH_PADDING,
    paddingVertical: OVERLINE_TOUCH_PADDING,
  },
});
