import {
  createContext,
  type ReactNode,
  useCallback,
  useContext,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { OverlayHost } from './OverlayHost';

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

interface OpenRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

const ConfirmContext = createContext<Confirm>(() => Promise.resolve(false));

/** Also hosts the sheets, so that their content can call `useConfirm`. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<OpenRequest | null>(null);
  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);
  return (
    <ConfirmContext value={confirm}>
      <OverlayHost>
        {children}
        {request && (
          <ConfirmDialog
            {...request.options}
            onAnswer={(isConfirmed) => {
              setRequest(null);
              request.resolve(isConfirmed);
            }}
          />
        )}
      </OverlayHost>
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  return useContext(ConfirmContext);
}
