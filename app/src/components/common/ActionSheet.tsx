import {Column, ListRow, type IconName} from '../ui';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

export function ActionSheet({title, actions, onClose}: {title: string; actions: SheetAction[]; onClose: () => void}) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {actions.map(({label, icon, danger, onPress}) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            tone={danger ? 'danger' : undefined}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
