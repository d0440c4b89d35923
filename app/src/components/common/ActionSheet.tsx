import {Column, ListRow, type IconName} from '../ui';
import {Sheet} from './Sheet';

export interface SheetAction {
  label: string;
  icon: IconName;
  danger?: boolean;
  onPress: () => void;
}

export function ActionSheet({title, actions, onClose}: {title: string; actions: SheetAction[]; onClose: () => void}) {
  const dangerLast = [...actions.filter(action => !action.danger), ...actions.filter(action => action.danger)];
  return (
    <Sheet title={title} onClose={onClose}>
      <Column gap="none">
        {dangerLast.map(({label, icon, danger, onPress}) => (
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
