import type { ReactNode } from 'react';
import { Card } from '@/shared/ui/Card';
import { InfoItem, type InfoItemProps } from '@/shared/ui/InfoItem';
import type { Tint } from '@/shared/ui/tones';

interface InfoCardProps {
  items: readonly InfoItemProps[];
  tint?: Tint;
}

export function InfoCard({ items, tint }: InfoCardProps): ReactNode {
  return (
    <Card padded className="gap-4">
      {items.map((item) => (
        <InfoItem key={item.title} tint={tint} {...item} />
      ))}
    </Card>
  );
}
