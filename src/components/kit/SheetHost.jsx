import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Hides the screen under an open sheet from screen readers. Returns a clean-up function. */
export const CoverScreen = createContext(null);

export const CoveredBySheet = createContext(false);

/** Where the sheets of a screen are drawn: above all of it, the tab bar included. */
export default function SheetHost({ children }) {
  const [openSheets, setOpenSheets] = useState(0);
  const cover = useCallback(() => {
    setOpenSheets((count) => count + 1);
    return () => setOpenSheets((count) => count - 1);
  }, []);

  return (
    <CoverScreen value={cover}>
      <View style={styles.fill}>
        <PortalProvider>
          <View aria-hidden={openSheets > 0} collapsable={false} style={styles.fill}>
            <CoveredBySheet value={openSheets > 0}>{children}</CoveredBySheet>
          </View>
        </PortalProvider>
      </View>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
