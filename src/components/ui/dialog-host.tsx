import { PortalHost } from '@rn-primitives/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const useOpenDialogCount = create(() => 0);

/** Returns the function that unregisters the dialog. */
export function registerOpenDialog(): () => void {
  useOpenDialogCount.setState((count) => count + 1);
  return () => useOpenDialogCount.setState((count) => count - 1);
}

/** Renders the open dialogs above children. */
export function DialogHost({ children }: { children: ReactNode }) {
  const isCovered = useOpenDialogCount() > 0;
  return (
    <>
      <View
        // A flattened view would reattach the native screens whenever isCovered changes.
        collapsable={false}
        // TalkBack ignores a dialog's aria-modal.
        importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      <PortalHost />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
