import type { FaceState } from '@kalitka/api-client';
import { type ColorName, ImageTile, radii, useIsNarrowLayout, useTheme } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

const VIEW_BOX = '-80 -80 160 160';
const RING_RADIUS = 77;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const VIEWFINDER_PATH =
  'M-36-18v-6a12 12 0 0 1 12-12h6M18-36h6a12 12 0 0 1 12 12v6M36 18v6a12 12 0 0 1-12 12h-6M-18 36h-6a12 12 0 0 1-12-12v-6';
const SHOULDERS_PATH = 'M-20 24c2-9 10-13 20-13s18 4 20 13';

const STATE_COLORS: Record<FaceState, { foreground: ColorName; background: ColorName }> = {
  none: { foreground: 'accent', background: 'accentSurface' },
  pending: { foreground: 'accent', background: 'accentSurface' },
  active: { foreground: 'success', background: 'successSurface' },
  failed: { foreground: 'danger', background: 'dangerSurface' },
};

interface FaceIllustrationProps {
  state: FaceState;
  /** The filled fraction of the ring, from 0 to 1. */
  progress?: number;
  photoUrl?: string | null;
}

export function FaceIllustration({ state, progress = 0, photoUrl }: FaceIllustrationProps) {
  const { t } = useTranslation('faces');
  const { colors } = useTheme();
  const size = useIsNarrowLayout() ? 128 : 168;
  const { foreground, background } = STATE_COLORS[state];

  return (
    <View style={styles.container}>
      <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
        <Circle r={68} fill={colors[background]} />
        <G fill="none" stroke={colors[foreground]} strokeWidth={4.5} strokeLinecap="round">
          <Circle r={RING_RADIUS} stroke={colors.border} />
          {progress > 0 && (
            <Circle
              r={RING_RADIUS}
              strokeDasharray={[progress * RING_LENGTH, RING_LENGTH]}
              transform="rotate(-90)"
            />
          )}
          <Path d={VIEWFINDER_PATH} />
          <Circle cy={-10} r={13} />
          <Path d={SHOULDERS_PATH} />
        </G>
      </Svg>
      {photoUrl && (
        <ImageTile
          uri={photoUrl}
          aria-label={t('active.photoLabel')}
          placeholderIcon="person-outline"
          radius={radii.full}
          // The photo is biometric data, and a new enrolment reuses its URL.
          imageProps={{ cachePolicy: 'none' }}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  photo: { position: 'absolute', top: '7%', right: '7%', bottom: '7%', left: '7%' },
});
