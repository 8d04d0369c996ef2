import Svg, { Path, Rect } from 'react-native-svg';
import { mediaColors, palettes } from '../theme/colors';

const LEFT_PLANK_PATH = 'M24 46a26 26 0 0 1 9-19.7q3-2.3 3 1.7v48q0 3-3 3h-6q-3 0-3-3z';
const RIGHT_PLANK_PATH = 'M76 46a26 26 0 0 0-9-19.7q-3-2.3-3 1.7v48q0 3 3 3h6q3 0 3-3z';
const CENTER_PLANK_PATH =
  'M40 24.5q0-2.7 3-3.5a26 26 0 0 1 14 0q3 .8 3 3.5V76q0 3-3 3H43q-3 0-3-3z';
const KEYHOLE_PATH = 'M47.8 52.5 46.5 61h7l-1.3-8.5a5 5 0 1 0-4.4 0z';
const GATE_PATH = LEFT_PLANK_PATH + RIGHT_PLANK_PATH + CENTER_PLANK_PATH + KEYHOLE_PATH;

/** The Kalitka mark: a wicket gate on the brand colour, as on the app icon. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={palettes.light.brand} />
      <Path d={GATE_PATH} fill={mediaColors.foreground} fillRule="evenodd" />
    </Svg>
  );
}
