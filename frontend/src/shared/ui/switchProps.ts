export interface SwitchProps {
  /** The accessibility label. It is not rendered. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  testID?: string;
}
