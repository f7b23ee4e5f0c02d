import type { ReactNode } from 'react';
import { Card } from '@/shared/ui/Card';
import { Point, type PointProps } from '@/shared/ui/Point';
import type { Tint } from '@/shared/ui/tones';

interface PointCardProps {
  points: readonly PointProps[];
  tint?: Tint;
}

export function PointCard({ points, tint }: PointCardProps): ReactNode {
  return (
    <Card padded className="gap-4">
      {points.map((point) => (
        <Point key={point.title} tint={tint} {...point} />
      ))}
    </Card>
  );
}
