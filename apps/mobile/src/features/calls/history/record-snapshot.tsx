import { IconButton, ImageTile, radii, spacing } from '@kalitka/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const ENLARGED_ASPECT_RATIO = 1;

/** Starts enlarged on the centre, where the visitor stands. Its button shows the whole frame. */
export function RecordSnapshot({ url }: { url: string | null }) {
  const { t } = useTranslation('calls');
  const [imageAspectRatio, setImageAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  const [isEnlarged, setIsEnlarged] = useState(true);

  return (
    <View>
      <ImageTile
        uri={url}
        aria-label={url ? t('picture.snapshot') : undefined}
        unavailableMessage={url ? undefined : t('record.noSnapshot')}
        placeholderIcon="person-outline"
        radius={radii.card}
        imageProps={{ onLoad: ({ source }) => setImageAspectRatio(source.width / source.height) }}
        style={{ aspectRatio: isEnlarged ? ENLARGED_ASPECT_RATIO : imageAspectRatio }}
      />
      {url !== null && (
        <IconButton
          icon={isEnlarged ? 'contract-outline' : 'expand-outline'}
          aria-label={isEnlarged ? t('record.shrink') : t('record.enlarge')}
          variant="overlay"
          onPress={() => setIsEnlarged(!isEnlarged)}
          style={styles.zoomButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  zoomButton: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
