import { radii, useTheme } from '@kalitka/ui';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const PALETTES = {
  light: {
    skyTop: '#FFDCCB',
    skyBottom: '#FFC4B5',
    sun: '#FFF8F0',
    farWall: '#F7AE9F',
    wall: '#FFFAF7',
    window: '#F5D5CB',
    litWindow: '#FFC857',
    tree: '#3FA585',
    farTree: '#7CC4A4',
    ground: '#E3B5A3',
    path: '#F6D9CB',
    fence: '#26344A',
  },
  dark: {
    skyTop: '#16264A',
    skyBottom: '#53395E',
    sun: '#FDEBC8',
    farWall: '#2B3156',
    wall: '#33456B',
    window: '#243457',
    litWindow: '#FFC857',
    tree: '#1F6B62',
    farTree: '#1C5256',
    ground: '#1B2A44',
    path: '#33456B',
    fence: '#0B1727',
  },
};

type Palette = (typeof PALETTES)['light'];

const GROUND_Y = 318;
const WINDOW_PITCH = 26;
const FENCE_BAR_XS = [8, 26, 44, 62, 80, 98, 252, 270, 288, 306, 324, 342];

/** A gate in front of an apartment block: morning in the light theme, night in the dark one. */
export function CourtyardIllustration() {
  const { colorScheme, colors } = useTheme();
  const palette = PALETTES[colorScheme];

  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 350 350"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.skyTop} />
            <Stop offset="1" stopColor={palette.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={350} height={350} fill="url(#sky)" />
        <Circle cx={276} cy={74} r={46} fill={palette.sun} opacity={0.2} />
        <Circle cx={276} cy={74} r={28} fill={palette.sun} />
        <Rect x={-10} y={128} width={110} height={200} rx={10} fill={palette.farWall} />
        <Rect x={250} y={156} width={110} height={170} rx={10} fill={palette.farWall} />
        <Windows x={8} y={146} columnCount={3} rowCount={4} palette={palette} opacity={0.55} />
        <Windows x={278} y={174} columnCount={3} rowCount={3} palette={palette} opacity={0.55} />
        <Rect x={86} y={58} width={178} height={270} rx={14} fill={palette.wall} />
        <Windows x={102} y={78} columnCount={6} rowCount={5} palette={palette} opacity={1} />
        <Circle cx={22} cy={268} r={38} fill={palette.farTree} />
        <Circle cx={70} cy={282} r={42} fill={palette.tree} />
        <Circle cx={332} cy={272} r={44} fill={palette.tree} />
        <Circle cx={280} cy={292} r={32} fill={palette.farTree} />
        <Rect y={GROUND_Y} width={350} height={32} fill={palette.ground} />
        <Path d={`M130 ${GROUND_Y}h90l34 32H96z`} fill={palette.path} />
        <Gate palette={palette} color={colors.brand} />
      </Svg>
    </View>
  );
}

interface WindowsProps {
  x: number;
  y: number;
  columnCount: number;
  rowCount: number;
  opacity: number;
  palette: Palette;
}

function Windows({ x, y, columnCount, rowCount, opacity, palette }: WindowsProps) {
  const windows = Array.from({ length: columnCount * rowCount }, (_, index) => ({
    x: x + (index % columnCount) * WINDOW_PITCH,
    y: y + Math.floor(index / columnCount) * WINDOW_PITCH,
    // The moduli only scatter the lit windows.
    fill: index % 11 === 4 || index % 13 === 7 ? palette.litWindow : palette.window,
  }));

  return (
    <G opacity={opacity}>
      {windows.map((pane) => (
        <Rect key={`${pane.x},${pane.y}`} {...pane} width={16} height={16} rx={4} />
      ))}
    </G>
  );
}

function Gate({ palette, color }: { palette: Palette; color: string }) {
  const fenceBars = FENCE_BAR_XS.map((x) => `M${x} 264V${GROUND_Y}`).join('');

  return (
    <G strokeLinecap="round" strokeLinejoin="round" fill="none">
      <Path
        d={`${fenceBars}M0 276h112M238 276h112M0 308h112M238 308h112`}
        stroke={palette.fence}
        strokeWidth={3}
      />
      <Path
        d="M136 316v-62a39 39 0 0 1 78 0v62z"
        fill={palette.litWindow}
        fillOpacity={0.3}
        stroke={color}
        strokeWidth={7}
      />
      <Path d="M155.5 222v94M175 216v100M194.5 222v94M136 274h78" stroke={color} strokeWidth={5} />
      <Rect x={108} y={240} width={22} height={81} rx={6} fill={palette.fence} />
      <Rect x={220} y={240} width={22} height={81} rx={6} fill={palette.fence} />
      <Rect x={224} y={250} width={14} height={26} rx={4} fill={palette.sun} />
      <Circle cx={231} cy={258} r={3.5} fill={palette.fence} />
      <Circle cx={231} cy={269} r={2.5} fill={color} />
      <Path
        d="M236 227a14 14 0 0 1 14 12M237 217a24 24 0 0 1 23 21"
        stroke={color}
        strokeWidth={3.5}
      />
    </G>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, overflow: 'hidden', borderRadius: radii.sheet },
});
