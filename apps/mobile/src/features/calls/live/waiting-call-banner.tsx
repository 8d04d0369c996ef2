import {
  createThemedStyles,
  Icon,
  ImageTile,
  radii,
  spacing,
  Text,
  useAnnouncement,
} from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppSelector } from '@/store/hooks';
import { selectWaitingCall } from '../live-calls-slice';

/** A call from another door. It takes over the screen when the current call ends. */
export function WaitingCallBanner() {
  const { t } = useTranslation('calls');
  const styles = useStyles();
  const call = useAppSelector(selectWaitingCall);
  useAnnouncement(call && `${t('live.waiting')}: ${call.doorName}`);
  if (!call) return null;

  return (
    <View accessible role="alert" style={styles.banner}>
      <ImageTile
        uri={call.snapshotUrl}
        placeholderIcon="person-outline"
        radius={radii.small}
        style={styles.snapshot}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {t('live.waiting')}
        </Text>
        <Text variant="detail" color="textSecondary" numberOfLines={1}>
          {call.doorName} · {call.addressLabel}
        </Text>
      </View>
      <Icon name="notifications-outline" color="accent" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  snapshot: { width: 44, height: 44 },
  texts: { flex: 1 },
}));
