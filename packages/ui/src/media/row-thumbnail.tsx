import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { ROW_THUMBNAIL_SIZE } from '../theme/tokens';
import { ImageTile } from './image-tile';

/** The square image at the start of a list row. */
export function RowThumbnail(props: Omit<ComponentProps<typeof ImageTile>, 'style'>) {
  return <ImageTile {...props} style={styles.thumbnail} />;
}

const styles = StyleSheet.create({
  thumbnail: { width: ROW_THUMBNAIL_SIZE, height: ROW_THUMBNAIL_SIZE },
});
