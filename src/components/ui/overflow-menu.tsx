import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { Card } from './card';
import { ConfirmSheet, type Confirmation } from './confirm-sheet';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { NameSheet } from './name-sheet';
import { Sheet } from './sheet';
import { useOpenSheet } from './sheet-host';
import { Text } from './text';
import type { LabeledAction } from './text-button';

export interface MenuAction extends LabeledAction {
  icon: LucideIcon;
  isDestructive?: boolean;
}

function MenuRow({ label, icon, isDestructive = false, onPress }: MenuAction): ReactElement {
  const color = isDestructive ? 'danger' : 'textPrimary';
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-primary-button flex-row items-center gap-3.5 px-4 active:bg-highlight"
    >
      <Icon icon={icon} color={color} />
      <Text color={color} className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}

interface MenuSheetProps {
  title: string;
  actions: MenuAction[];
  onClose: () => void;
}

function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <Card isRaised className="overflow-hidden">
        {actions.map((action) => (
          <MenuRow
            key={action.label}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}

interface OverflowMenuProps {
  /** The item's name: the menu's title and the initial text of Rename. */
  name: string;
  variant?: 'floating' | 'plain';
  actions?: MenuAction[];
  /** Adds "Rename". */
  onRename?: (name: string) => Promise<unknown>;
  /** Adds "Delete", which asks first. */
  deletion?: Omit<Confirmation, 'confirmLabel'>;
}

/** The "…" button of an item, with its menu and the rename and delete sheets. */
export function OverflowMenu({
  name,
  variant = 'plain',
  actions = [],
  onRename,
  deletion,
}: OverflowMenuProps): ReactElement {
  const openSheet = useOpenSheet();
  const menuActions = [...actions];
  if (onRename) {
    const renderSheet = (closeSheet: () => void): ReactElement => (
      <NameSheet title="Rename" initialName={name} onSave={onRename} onClose={closeSheet} />
    );
    menuActions.push({ label: 'Rename', icon: Pencil, onPress: () => openSheet(renderSheet) });
  }
  if (deletion) {
    const renderSheet = (closeSheet: () => void): ReactElement => (
      <ConfirmSheet {...deletion} confirmLabel="Delete" onClose={closeSheet} />
    );
    menuActions.push({ label: 'Delete', icon: Trash, isDestructive: true, onPress: () => openSheet(renderSheet) });
  }

  return (
    <IconButton
      label={`More for ${name}`}
      icon={Ellipsis}
      variant={variant}
      onPress={() => openSheet((closeSheet) => <MenuSheet title={name} actions={menuActions} onClose={closeSheet} />)}
    />
  );
}
