import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuAction {
  label: string;
  detail?: string;
  icon: LucideIcon;
  onPress: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props {
  /** The name of the thing that the actions are for. */
  title: string;
  actions: readonly MenuAction[];
}

/** A sheet of actions. The chosen one runs once the sheet has gone, so it can open another. */
export function ActionSheet({ title, actions, open, onClose }: Props & { open: boolean; onClose: () => void }) {
  const chosen = useRef<MenuAction>(undefined);

  function runChosen() {
    const action = chosen.current;
    chosen.current = undefined;
    action?.onPress();
  }

  return (
    <Sheet title={title} open={open} onClose={onClose} onClosed={runChosen}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            icon={action.icon}
            title={action.label}
            subtitle={action.detail}
            color={action.destructive ? 'danger' : undefined}
            disabled={action.disabled}
            onPress={() => {
              chosen.current = action;
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A "more" button that opens an `ActionSheet`. */
export function ActionMenu(props: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreFor', { name: props.title })} onPress={() => setOpen(true)} />
      <ActionSheet {...props} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
