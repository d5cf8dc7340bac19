import { createContext, type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRequiredContext } from '@/hooks/useRequiredContext';

import { Sheet } from '../Sheet';
import { type Confirmation, ConfirmDialog } from './ConfirmDialog';
import { type Menu, MenuDialog } from './MenuDialog';

/** Each promise resolves with `false` or `undefined` when the user dismisses the dialog. */
interface Dialogs {
  confirm(confirmation: Confirmation): Promise<boolean>;
  choose<Value>(menu: Menu<Value>): Promise<Value | undefined>;
  /** The content can use the store, but not the navigation hooks. */
  open<Value>(render: (close: (value?: Value) => void) => ReactNode): Promise<Value | undefined>;
}

interface OpenDialog {
  id: number;
  content: ReactNode;
  dismiss(): void;
}

const DialogContext = createContext<Dialogs | undefined>(undefined);

/**
 * Draws dialogs as views above the navigator. A native `Modal` cannot be presented on iOS while
 * another is presented or being dismissed, and it would cover the toasts.
 */
export function DialogProvider({ children }: PropsWithChildren): ReactNode {
  const [openDialogs, setOpenDialogs] = useState<OpenDialog[]>([]);
  const topDialog = openDialogs.at(-1);
  const dialogs = useMemo(() => createDialogs(setOpenDialogs), []);

  useHardwareBack(topDialog?.dismiss);

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={topDialog !== undefined} collapsable={false} style={styles.content}>
        {children}
      </View>
      {topDialog && (
        <Sheet key={topDialog.id} onClose={topDialog.dismiss}>
          {topDialog.content}
        </Sheet>
      )}
    </DialogContext>
  );
}

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogContext, 'DialogProvider');
}

function createDialogs(
  updateDialogs: (update: (dialogs: OpenDialog[]) => OpenDialog[]) => void,
): Dialogs {
  let nextId = 0;

  function open<Value>(
    render: (close: (value?: Value) => void) => ReactNode,
  ): Promise<Value | undefined> {
    Keyboard.dismiss();
    return new Promise(resolve => {
      function close(value?: Value): void {
        updateDialogs(dialogs => dialogs.filter(other => other !== dialog));
        resolve(value);
      }
      const dialog: OpenDialog = { id: nextId++, content: render(close), dismiss: () => close() };
      updateDialogs(dialogs => [...dialogs, dialog]);
    });
  }

  return {
    open,
    choose: menu => open(close => <MenuDialog menu={menu} onChoose={close} />),
    async confirm(confirmation) {
      const answer = await open<boolean>(close => (
        <ConfirmDialog confirmation={confirmation} onAnswer={close} />
      ));
      return answer ?? false;
    },
  };
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
