import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { useCallback, useContext, type ReactElement } from 'react';
import { ListGroup } from './Card';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { OverlayHostContext } from './overlayContexts';
import { SheetModal } from './SheetModal';

export interface MenuAction {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
  /** When given, the menu is a picker and this marks the current choice. */
  selected?: boolean;
}

export interface MenuOptions {
  title: string;
  /** Falsy entries are skipped, so an action can be written `isOwner && { … }`. */
  actions: readonly (MenuAction | false | null | undefined)[];
}

function ActionMenu({
  title,
  actions,
  onClose,
}: MenuOptions & { onClose: () => void }): ReactElement {
  function handlePress(action: MenuAction): void {
    onClose();
    action.onPress();
  }

  return (
    <SheetModal title={title} onClose={onClose}>
      <ListGroup>
        {actions.map(
          (action, index) =>
            action && (
              <ListRow
                key={index}
                role={action.selected === undefined ? 'button' : 'radio'}
                aria-checked={action.selected}
                title={action.label}
                subtitle={action.description}
                icon={action.icon}
                tone={action.destructive ? 'danger' : 'ink'}
                trailing={
                  action.selected ? (
                    <Icon icon={CheckIcon} weight="bold" size={18} />
                  ) : null
                }
                onPress={() => handlePress(action)}
              />
            ),
        )}
      </ListGroup>
    </SheetModal>
  );
}

/** Returns a function that opens a sheet of actions or choices. */
export function useActionMenu(): (options: MenuOptions) => void {
  const { showDialog } = useContext(OverlayHostContext);
  return useCallback(
    options => showDialog(close => <ActionMenu {...options} onClose={close} />),
    [showDialog],
  );
}
