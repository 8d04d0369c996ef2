import Svg, { Path, Rect } from 'react-native-svg';
import { mediaColors, palettes } from '../theme/colors';

const GATE_PATH = 'M30 76V44a20 20 0 0 1 40 0v32z';

/** The Kalitka mark: a wicket gate on the brand colour, as on the app icon. */
export function Logo({ size = 72 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={28} fill={palettes.light.brand} />
      <Path d={GATE_PATH} fill={mediaColors.foreground} fillRule="evenodd" />
    </Svg>
  );
}
