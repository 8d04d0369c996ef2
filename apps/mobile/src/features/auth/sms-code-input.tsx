import { createThemedStyles, radii, spacing, Text } from '@kalitka/ui';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { normalizeSmsCode, SMS_CODE_LENGTH } from './sms-code';

const CELL_INDEXES = [...Array(SMS_CODE_LENGTH).keys()];

/** Makes the keyboard offer the code of an incoming SMS. */
export const SMS_CODE_INPUT_PROPS = {
  keyboardType: 'number-pad',
  autoComplete: Platform.OS === 'android' ? 'sms-otp' : 'one-time-code',
} as const;

interface SmsCodeInputProps {
  label: string;
  value: string;
  onChange(code: string): void;
  isInvalid: boolean;
  isDisabled: boolean;
}

/** One transparent input over six cells, so that paste, autofill and screen readers see one field. */
export function SmsCodeInput({ label, value, onChange, isInvalid, isDisabled }: SmsCodeInputProps) {
  const styles = useStyles();

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {CELL_INDEXES.map((cellIndex) => (
          <View
            key={cellIndex}
            style={[
              styles.cell,
              cellIndex === value.length && styles.currentCell,
              isInvalid && styles.invalidCell,
              isDisabled && styles.disabledCell,
            ]}
          >
            <Text variant="title" isTabular maxFontSizeMultiplier={1.2}>
              {value[cellIndex]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        {...SMS_CODE_INPUT_PROPS}
        aria-label={label}
        autoFocus
        caretHidden
        editable={!isDisabled}
        value={value}
        onChangeText={(text) => onChange(normalizeSmsCode(text))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 58,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    borderRadius: radii.small,
    backgroundColor: colors.surface,
  },
  currentCell: { borderColor: colors.textPrimary },
  invalidCell: { borderColor: colors.danger },
  disabledCell: { borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
}));
