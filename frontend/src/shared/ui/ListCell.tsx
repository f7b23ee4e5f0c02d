import { View } from 'react-native';

/** The `CellRendererComponent` of every `FlashList`. Only the web needs a custom one. */
export const ListCell = View;
