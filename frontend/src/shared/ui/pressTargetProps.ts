import type { ViewProps } from 'react-native';

export interface PressTargetProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
}
