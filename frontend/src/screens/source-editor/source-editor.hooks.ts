import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { type UseFormReturn, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useCloseWhenFinished } from '../../shared/context/close-screen.hooks';
import { useSaveOperation } from '../../shared/context/database-write.hooks';
import type { Source } from '../../shared/domain/sources/source';
import type { ConnectionResult } from '../../shared/services/sources/connection-test';
import {
  removeSource,
  saveSource,
  testSourceDraft,
} from '../../shared/services/sources/sources.service';
import {
  createFormInput,
  type SourceFormInput,
  type SourceFormOutput,
  sourceFormSchema,
} from './source-form';

const resolver = zodResolver(sourceFormSchema);

export type SourceForm = UseFormReturn<SourceFormInput, unknown, SourceFormOutput>;
type FormAction = 'test' | 'save';

interface SourceEditorState {
  form: SourceForm;
  hasUnsavedChanges: boolean;
  pendingAction: FormAction | null;
  /** The test result for the current input. */
  result: ConnectionResult | null;
  /** `save` tests first and stops at a failure. After a shown failure, it saves regardless. */
  submitForm: (action: FormAction) => void;
  removeServer: () => void;
}

export function useSourceEditor(savedSource: Source | null): SourceEditorState {
  const runOperation = useSaveOperation();
  const form = useForm({ resolver, defaultValues: createFormInput(savedSource) });
  const [pendingAction, setPendingAction] = useState<FormAction | null>(null);
  const [result, setResult] = useState<ConnectionResult | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  /** Changes with each edit and when the screen closes, which discards a running test. */
  const revisionRef = useRef(0);

  useEffect(() => {
    const discardTest = (): void => {
      revisionRef.current += 1;
      setResult(null);
      setPendingAction(null);
    };
    const subscription = form.watch(discardTest);
    return () => {
      subscription.unsubscribe();
      discardTest();
    };
  }, [form]);

  useCloseWhenFinished(isFinished);

  /** Takes a password that was pasted as part of the address off the screen. */
  function moveAddressCredentials({ address, username, password }: SourceFormOutput): void {
    if (!address.username && !address.password) return;
    form.setValue('address', address.url);
    form.setValue('username', username || address.username);
    form.setValue('password', password || address.password);
  }

  async function runAction(action: FormAction, output: SourceFormOutput): Promise<void> {
    Keyboard.dismiss();
    moveAddressCredentials(output);
    const revision = revisionRef.current;
    const draft = { ...output, savedSource };
    const knownResult = action === 'save' ? result : null;
    setResult(knownResult);
    setPendingAction(action);
    await runOperation(async (services) => {
      const testResult = knownResult ?? (await testSourceDraft(services, draft));
      if (revision !== revisionRef.current) return;
      if (action === 'test' || (testResult.failure && !knownResult)) return setResult(testResult);
      await saveSource(services, { draft, result: testResult });
      setIsFinished(true);
    });
    if (revision === revisionRef.current) setPendingAction(null);
  }

  return {
    form,
    hasUnsavedChanges: form.formState.isDirty && !isFinished,
    pendingAction,
    result,
    submitForm(action) {
      if (!pendingAction && !isFinished)
        void form.handleSubmit((output) => runAction(action, output))();
    },
    removeServer() {
      if (savedSource)
        void runOperation((services) => removeSource(services, savedSource)).then(setIsFinished);
    },
  };
}
