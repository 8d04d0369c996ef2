import { fontFamilies } from '@kalitka/ui';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { splitPlate } from './plate';

/** The width of the widest national plate at the regular size. */
export const MAX_PLATE_WIDTH = 140;

const SIZE_SCALES = { regular: 1, large: 1.5 };
/** The largest scale at which a plate fits a card on a 320-point screen. */
const MAX_SCALES = { regular: 1.3, large: 1.6 };
// A plate depicts a physical object, so its colours are the same in both themes.
const PLATE_COLORS = { background: '#FFFFFF', foreground: '#111111' };

interface NumberPlateProps {
  /** A normalised plate, or any text that the barrier has read. */
  plate: string;
  size?: keyof typeof SIZE_SCALES;
}

export function NumberPlate({ plate, size = 'regular' }: NumberPlateProps) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(SIZE_SCALES[size] * fontScale, MAX_SCALES[size]);
  const { serial, region } = splitPlate(plate);

  return (
    <View
      accessible
      role="img"
      aria-label={plate}
      style={[styles.plate, { padding: scale, borderRadius: 7 * scale }]}
    >
      <View style={[styles.border, { borderWidth: 1.5 * scale, borderRadius: 6 * scale }]}>
        <View style={[styles.serial, { paddingHorizontal: 7 * scale }]}>
          <PlateText text={serial} fontSize={16 * scale} />
        </View>
        {region && (
          <View
            style={[styles.region, { borderLeftWidth: 1.5 * scale, paddingHorizontal: 4 * scale }]}
          >
            <PlateText text={region} fontSize={12 * scale} />
            <PlateText text="RUS" fontSize={7 * scale} />
          </View>
        )}
      </View>
    </View>
  );
}

function PlateText({ text, fontSize }: { text: string; fontSize: number }) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.text, { fontSize, lineHeight: Math.round(fontSize * 1.15) }]}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: { maxWidth: '100%', backgroundColor: PLATE_COLORS.background },
  border: { flexDirection: 'row', borderColor: PLATE_COLORS.foreground },
  serial: { flexShrink: 1, justifyContent: 'center', minHeight: 26 },
  region: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderColor: PLATE_COLORS.foreground,
  },
  text: {
    fontFamily: fontFamilies.extraBold,
    color: PLATE_COLORS.foreground,
    includeFontPadding: false,
  },
});
