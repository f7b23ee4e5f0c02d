/** The one thing that a banner, heading or empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
}
