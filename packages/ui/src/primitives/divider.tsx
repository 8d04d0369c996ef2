import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useTheme } from '../theme/theme-provider';

export function Divider({ isDashed = false }: { isDashed?: boolean }) {
  const { colors } = useTheme();
  if (!isDashed) return <View style={{ height: 1, backgroundColor: colors.border }} />;
  // iOS draws a dashed border only when all four sides have one.
  return (
    <Svg width="100%" height={1}>
      <Line
        x2="100%"
        y1={0.5}
        y2={0.5}
        stroke={colors.textSecondary}
        strokeOpacity={0.35}
        strokeDasharray="3 3"
      />
    </Svg>
  );
}
