import { getEngineErrorCode } from '@endleaf/contracts/engine/engine-error';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { useServices } from '../../context/services.context';
import { useAppDispatch } from '../../context/store.hooks';
import { getItemFile, type Item } from '../../domain/item';
import { getItemPasswordKey } from '../../domain/secret-keys';
import { refreshItemMetadata } from '../../services/metadata/refresh-metadata';
import { type PasswordEntry, PdfPasswordDialog } from './pdf-password-dialog.component';

export interface PdfAccess {
  password: string | undefined;
  /** Unmounts the children and shows the prompt, for a file that rejected `password`. */
  requestPassword: () => void;
}

type GateState = { status: 'loading' | 'locked' } | { status: 'unlocked'; password?: string };

/** The reader holds one `Item` object until it closes, so a password outlasts a change of mode. */
const enteredPasswords = new WeakMap<Item, string>();

/** Renders its children once the item's password, if it has one, is known. */
export function PdfPasswordGate({
  item,
  onClose,
  children,
}: {
  item: Item;
  onClose: () => void;
  children: (access: PdfAccess) => ReactNode;
}): ReactNode {
  const { adapters, engine } = useServices();
  const { secureStorage, crashReporter } = adapters;
  const dispatch = useAppDispatch();
  const { isPasswordProtected, isAnalysisPending } = item.contentInfo;
  const key = getItemPasswordKey(item.id);
  const [enteredPassword] = useState(() => enteredPasswords.get(item));
  const [state, setState] = useState<GateState>({
    status: isPasswordProtected ? 'loading' : 'unlocked',
  });
  const requestPassword = useCallback(() => setState({ status: 'locked' }), []);

  useEffect(() => {
    if (!isPasswordProtected) return;
    secureStorage.getValue({ key }).then((storedPassword) => {
      const password = enteredPassword ?? storedPassword;
      setState(password === null ? { status: 'locked' } : { status: 'unlocked', password });
    }, requestPassword);
  }, [enteredPassword, isPasswordProtected, key, requestPassword, secureStorage]);

  const password = state.status === 'unlocked' ? state.password : undefined;
  useEffect(() => {
    if (password === undefined || !isAnalysisPending) return;
    // After a failure the analysis stays pending, and runs again at the next opening.
    dispatch(refreshItemMetadata({ itemId: item.id, password })).catch(() => undefined);
  }, [dispatch, isAnalysisPending, item.id, password]);

  async function unlockItem(entry: PasswordEntry): Promise<boolean> {
    const errorCode = await engine
      .runJob({
        name: 'readPdfStructure',
        parameters: { password: entry.password },
        file: getItemFile(item),
        lane: 'interactive',
      })
      .then(() => null, getEngineErrorCode);
    // The view reports any other failure, or may be able to open what the engine cannot.
    if (errorCode === 'incorrectPassword') return false;
    enteredPasswords.set(item, entry.password);
    const pendingWrite = entry.isRemembered
      ? secureStorage.setValue({ key, value: entry.password })
      : secureStorage.removeValue({ key });
    await pendingWrite.catch((error: unknown) => crashReporter.reportError(error));
    setState({ status: 'unlocked', password: entry.password });
    return true;
  }

  if (state.status === 'loading') return null;
  if (state.status === 'locked')
    return <PdfPasswordDialog title={item.title} onSubmit={unlockItem} onCancel={onClose} />;
  return children({ password, requestPassword });
}
