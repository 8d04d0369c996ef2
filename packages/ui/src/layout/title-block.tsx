import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../primitives/text';

interface TitleBlockProps {
  title: string;
  subtitle?: string;
  style?: StyleProp<ViewStyle>;
}

/** A heading over a line of detail, as at the top of a card, a sheet or a nested screen. */
export function TitleBlock({ title, subtitle, style }: TitleBlockProps) {
  return (
    <View style={style}>
      <Text role="heading" variant="heading" numberOfLines={3}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="detail" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
