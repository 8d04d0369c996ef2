export type OptionValue = string | number;

interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
}

/** The props of a control that selects at most one of `options`. */
export interface OptionGroupProps<Value extends OptionValue> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: NoInfer<Value>): void;
  'aria-label': string;
}
