import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View } from 'react-native';

/** Counts a sheet as visible until the returned function is called. */
const SheetRegistrationContext = createContext<() => () => void>(() => () => undefined);

/**
 * Hosts the sheets, and hides `children` from screen readers while one is visible. `aria-modal`
 * cannot do that: Android ignores it, and iOS applies it only to a view's siblings.
 */
export function SheetProvider({ children }: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  const registerSheet = useCallback(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, []);

  return (
    <SheetRegistrationContext value={registerSheet}>
      <BottomSheetModalProvider>
        {/* A collapsable view would reparent every native screen when `aria-hidden` changes. */}
        <View aria-hidden={sheetCount > 0} collapsable={false} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SheetRegistrationContext>
  );
}

/** A sheet's `containerComponent`, which is mounted until its closing animation ends. */
export function SheetContainer({ children }: PropsWithChildren) {
  const registerSheet = useContext(SheetRegistrationContext);
  useEffect(() => registerSheet(), [registerSheet]);
  return children;
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
