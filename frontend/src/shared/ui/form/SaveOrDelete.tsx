import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../Button';

interface SaveOrDeleteProps {
  onSave: () => void;
  onDelete: () => void;
}

/** The footer of a sheet that edits a record. */
export function SaveOrDelete({ onSave, onDelete }: SaveOrDeleteProps): ReactNode {
  return (
    <View className="flex-row gap-3">
      <Button variant="danger" label="Delete" onPress={onDelete} />
      <Button label="Save" onPress={onSave} className="flex-1" />
    </View>
  );
}
