import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type LinkAction, TextLink } from '../buttons/text-link';
import { Icon, type IconName } from '../primitives/icon';
import { Text } from '../primitives/text';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { useTheme } from '../theme/theme-provider';
import { radii, spacing } from '../theme/tokens';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: LinkAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  action,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        <View accessible role="alert">
          <Text variant={message ? 'bodyStrong' : 'label'} color={foreground}>
            {title}
          </Text>
          {message ? (
            <Text variant="detail" color={foreground} isTabular>
              {message}
            </Text>
          ) : null}
        </View>
        {action && <TextLink {...action} color="textPrimary" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
  action: {
    alignSelf: 'flex-start',
    alignItems: 'flex-start',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
