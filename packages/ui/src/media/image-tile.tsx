import { Image, type ImageProps } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ScalePressable } from '../buttons/scale-pressable';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { mediaColors } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';

const CAPTION_GRADIENT = ['rgba(0, 0, 0, 0)', 'rgba(0, 0, 0, 0.75)'] as const;

interface TileContentProps {
  uri: string | null | undefined;
  caption?: string;
  /** Marks a cached image that may be out of date. */
  isDimmed?: boolean;
  /** Replaces the image with an explanation. */
  unavailableMessage?: string;
  /** Visible until the image has loaded, and when it is missing. */
  placeholderIcon?: IconName;
  imageProps?: Omit<ImageProps, 'style'>;
}

interface ImageTileProps extends TileContentProps {
  onPress?(): void;
  radius?: number;
  'aria-label'?: string;
  /** Must set the size, for example with `width` and `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

export function ImageTile({
  onPress,
  radius = radii.thumbnail,
  'aria-label': accessibleName,
  style,
  ...contentProps
}: ImageTileProps) {
  const { colors } = useTheme();
  const tileStyle = [
    styles.tile,
    { borderRadius: radius, backgroundColor: colors.surfaceMuted },
    style,
  ];
  const content = contentProps.unavailableMessage ? (
    <UnavailableContent {...contentProps} />
  ) : (
    <ImageContent {...contentProps} />
  );

  if (onPress) {
    return (
      <ScalePressable aria-label={accessibleName} onPress={onPress} style={tileStyle}>
        {content}
      </ScalePressable>
    );
  }
  if (accessibleName) {
    return (
      <View accessible role="img" aria-label={accessibleName} style={tileStyle}>
        {content}
      </View>
    );
  }
  return <View style={tileStyle}>{content}</View>;
}

function ImageContent({
  uri,
  caption,
  isDimmed = false,
  placeholderIcon = 'image-outline',
  imageProps,
}: TileContentProps) {
  return (
    <>
      {!(uri && isDimmed) && <Icon name={placeholderIcon} size={24} color="textSecondary" />}
      {uri ? (
        <View style={[StyleSheet.absoluteFill, isDimmed && styles.dimmed]}>
          <Image
            source={{ uri }}
            recyclingKey={uri}
            transition={150}
            {...imageProps}
            style={styles.image}
          />
        </View>
      ) : null}
      {caption ? (
        <LinearGradient colors={CAPTION_GRADIENT} style={styles.captionGradient}>
          <Text variant="detailStrong" isTabular numberOfLines={1} style={styles.caption}>
            {caption}
          </Text>
        </LinearGradient>
      ) : null}
    </>
  );
}

function UnavailableContent({ caption, unavailableMessage }: TileContentProps) {
  return (
    <View style={styles.unavailable}>
      <Icon name="videocam-off-outline" size={24} color="textSecondary" />
      {caption ? (
        <Text variant="detailStrong" numberOfLines={1}>
          {caption}
        </Text>
      ) : null}
      <Text variant="detail" color="textSecondary" align="center" numberOfLines={2}>
        {unavailableMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { flex: 1 },
  // iOS ignores the grayscale filter and applies only the opacity.
  dimmed: { opacity: 0.65, filter: 'grayscale(1)' },
  captionGradient: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingHorizontal: 10,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  caption: { color: mediaColors.foreground },
  unavailable: { alignItems: 'center', alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
