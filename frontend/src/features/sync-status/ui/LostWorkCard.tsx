import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';
import type { LostWork } from '../model/lostWork';
import { useLostWorkActions } from '../model/useLostWorkActions';
import { LostWorkRows } from './LostWorkRows';

export function LostWorkCard({ work }: { work: LostWork }): ReactNode {
  const { discardWork } = useLostWorkActions(work);
  return (
    <Card divided role="group" aria-label={work.tripName}>
      <ListRow
        strong
        icon="bag-suitcase-outline"
        title={work.tripName}
        subtitle={work.lossReason ?? 'You no longer have this trip. Save your work to keep it.'}
      />
      <LostWorkRows work={work} />
      <View className="p-3.5">
        <Button variant="outlined" label="Discard" onPress={discardWork} />
      </View>
    </Card>
  );
}
