import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Perk } from '@/shared/navigation/routes';
import { InfoItem } from '@/shared/ui/InfoItem';
import { PERKS } from './perks';

export function PerkList({ first }: { first?: Perk }): ReactNode {
  const perks = [...PERKS].sort((a, b) => Number(b.id === first) - Number(a.id === first));
  return (
    <View className="gap-3.5">
      {perks.map(({ id, icon, title, detail }) => (
        <InfoItem key={id} icon={icon} title={title} detail={detail} tint="brand" />
      ))}
    </View>
  );
}
