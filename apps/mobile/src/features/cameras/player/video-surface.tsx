import { type VideoPlayer, VideoView } from 'expo-video';
import { StyleSheet, View } from 'react-native';

interface VideoSurfaceProps {
  player: VideoPlayer;
  isVisible: boolean;
  testID: string;
}

export function VideoSurface({ player, isVisible, testID }: VideoSurfaceProps) {
  return (
    <View testID={testID} style={[styles.layer, !isVisible && styles.hidden]}>
      <VideoView
        player={player}
        style={styles.video}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores opacity, transforms and clipping.
        surfaceType="textureView"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  hidden: { opacity: 0 },
  video: { width: '100%', height: '100%' },
});
