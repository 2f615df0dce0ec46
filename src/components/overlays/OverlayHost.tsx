import {
  createContext,
  type ReactNode,
  useContext,
  useEffect,
  useReducer,
} from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

const ChangeCountContext = createContext((_change: 1 | -1) => {});

/** Shows sheets and dialogs above `children`, which screen readers then skip. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [openCount, changeCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  return (
    <ChangeCountContext value={changeCount}>
      <Portal.Host>
        <View
          aria-hidden={openCount > 0}
          collapsable={false}
          style={{ flex: 1 }}>
          {children}
        </View>
      </Portal.Host>
    </ChangeCountContext>
  );
}

export function Overlay({ children }: { children: ReactNode }) {
  const changeCount = useContext(ChangeCountContext);
  useEffect(() => {
    changeCount(1);
    return () => changeCount(-1);
  }, [changeCount]);
  return <Portal>{children}</Portal>;
}
