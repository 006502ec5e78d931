import { ListRow, type ListRowProps } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';
import type { PressHandler } from './Touchable';

export interface SheetAction extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  onPress: PressHandler;
}

interface ActionSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It closes, then runs the chosen action. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  return (
    <Sheet {...sheetProps} holdsRows>
      {actions.map(({ onPress, ...rowProps }) => (
        <ListRow
          {...rowProps}
          key={rowProps.title}
          titleColor={rowProps.tone === 'error' ? 'error' : 'text'}
          trailing={null}
          onPress={() => {
            sheetProps.onClose();
            return onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
