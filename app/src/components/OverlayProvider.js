import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect } from 'react';
import { DialogHost } from './DialogHost';
import { dialogStore } from './dialogs';
import { Fill } from './Layout';

/** Draws the menus and questions of the screens inside it, and takes them away when those screens go. */
export function OverlayProvider({ children }) {
  useEffect(() => () => dialogStore.read().question?.answer(null), []);
  return (
    <>
      <ActionSheetProvider>
        <Fill>{children}</Fill>
      </ActionSheetProvider>
      <DialogHost />
    </>
  );
}
