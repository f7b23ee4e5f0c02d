import type { ReactNode } from 'react';
import type { Action } from './action';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { useSheet } from './useSheet';

export interface MenuAction extends Action {
  icon: IconName;
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps {
  title: string;
  actions: readonly MenuAction[];
  onClose: () => void;
}

/** A sheet of actions. It closes before the chosen one runs, which may then open another sheet. */
export function ActionMenu({ title, actions, onClose }: ActionMenuProps): ReactNode {
  const sheet = useSheet(onClose);
  return (
    <Sheet control={sheet} title={title} flush>
      {actions.map(({ label, icon, detail, danger, disabled, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={detail}
          icon={icon}
          tone={danger ? 'bad' : undefined}
          disabled={disabled}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
