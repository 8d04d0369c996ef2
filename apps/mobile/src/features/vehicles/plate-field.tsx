import { spacing, type TextFieldProps, useIsNarrowLayout } from '@kalitka/ui';
import { type Control, type FieldPath, type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField } from '@/components/forms/form-text-field';
import { NumberPlate } from './number-plate';
import { normalizePlate } from './plate';

interface PlateFieldProps<Values extends FieldValues, Output>
  extends Pick<
    TextFieldProps,
    'autoFocus' | 'onSubmitEditing' | 'returnKeyType' | 'submitBehavior'
  > {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A form field that draws the plate as soon as the text is a valid one. */
export function PlateField<Values extends FieldValues, Output>(
  props: PlateFieldProps<Values, Output>,
) {
  const { t } = useTranslation('vehicles');
  const isNarrowLayout = useIsNarrowLayout();
  const plate = normalizePlate(useWatch({ control: props.control, name: props.name }));
  const preview = plate && <NumberPlate plate={plate} />;

  return (
    <View style={styles.field}>
      <FormTextField
        {...props}
        label={t('plate.label')}
        hint={plate ? undefined : t('plate.hint')}
        placeholder="А000АА00"
        autoCapitalize="characters"
        autoComplete="off"
        spellCheck={false}
        trailing={!isNarrowLayout && preview}
      />
      {isNarrowLayout && preview && <View style={styles.previewRow}>{preview}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  previewRow: { flexDirection: 'row' },
});
