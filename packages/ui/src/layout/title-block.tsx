import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';

/** A longer line is a name that someone typed, and takes a smaller size so that more of it fits. */
const MAX_HEADING_LINE_LENGTH = 32;

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  /** Limits the height, for a header that does not scroll. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A heading over a line of detail, as at the top of a card, a sheet or a nested screen. */
export function TitleBlock({ title, subtitle, isCompact = false, style }: TitleBlockProps) {
  const isLong = title.split('\n').some((line) => line.length > MAX_HEADING_LINE_LENGTH);
  return (
    <View style={style}>
      <Text
        role="heading"
        variant={isLong ? 'rowTitle' : 'heading'}
        numberOfLines={isCompact ? 2 : 3}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="detail"
          color="textSecondary"
          numberOfLines={isCompact ? 1 : undefined}
          ellipsizeMode="middle"
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
