import { createThemedStyles, radii, ScalePressable, spacing, Text } from '@kalitka/ui';
import { useTranslation } from 'react-i18next';
import { copyText } from './copy-text';

export function DoorCode({ code, isActive }: { code: string; isActive: boolean }) {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  const hint = isActive ? t('code.copyHint') : undefined;

  return (
    <ScalePressable
      // The spaces make a screen reader say six digits instead of one number.
      aria-label={`${t('code.label')} ${[...code].join(' ')}`}
      accessibilityHint={hint}
      disabled={!isActive}
      haptic="selection"
      onPress={() => copyText(code, t('code.copied'))}
      style={[styles.container, !isActive && styles.endedContainer]}
    >
      <Text variant="overline" color={isActive ? 'accent' : 'textSecondary'}>
        {t('code.label')}
      </Text>
      <Text
        variant="display"
        color={isActive ? 'textPrimary' : 'textSecondary'}
        isTabular
        style={!isActive && styles.endedCode}
      >
        {`${code.slice(0, 3)} ${code.slice(3)}`}
      </Text>
      {hint && (
        <Text variant="detail" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  endedContainer: { backgroundColor: colors.surfaceMuted },
  endedCode: { textDecorationLine: 'line-through' },
}));
