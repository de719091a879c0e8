import {
  type RequestCodeRequest,
  requestCodeSchema,
  type VerifyCodeRequest,
  verifyCodeSchema,
} from '@endleaf/contracts/api/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { type Control, type FieldValues, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../shared/context/store.hooks';
import { requestSignInCode, signIn } from '../../shared/services/account/account.thunks';
import { hasErrorCode } from '../../shared/services/account/backend-error';
import { noticeShown } from '../../shared/services/notices/notices.slice';

interface SignInForm<Values extends FieldValues> {
  control: Control<Values>;
  isSubmitting: boolean;
  submitForm: () => void;
}

interface CodeForm extends SignInForm<VerifyCodeRequest> {
  /** Submits as soon as the code is complete. */
  changeCode: (text: string) => void;
  isResending: boolean;
  resendCode: () => void;
}

function getErrorKey(error: unknown): `errors.${'invalidCode' | 'rateLimited' | 'unreachable'}` {
  if (hasErrorCode(error, 'invalidCode')) return 'errors.invalidCode';
  return hasErrorCode(error, 'rateLimited') ? 'errors.rateLimited' : 'errors.unreachable';
}

export function useEmailForm({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent: (email: string) => void;
}): SignInForm<RequestCodeRequest> {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { email },
    resolver: zodResolver(requestCodeSchema, { error: () => t('errors.invalidEmail') }),
  });
  const submitValues = handleSubmit((values) =>
    dispatch(requestSignInCode(values)).then(
      () => onCodeSent(values.email),
      (error: unknown) => setError('email', { message: t(getErrorKey(error)) }),
    ),
  );
  const { isSubmitting } = formState;
  return { control, isSubmitting, submitForm: () => void (isSubmitting || submitValues()) };
}

export function useCodeForm({
  email,
  onSignedIn,
}: {
  email: string;
  onSignedIn: () => void;
}): CodeForm {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const [isResending, setIsResending] = useState(false);
  const { control, formState, handleSubmit, setError, clearErrors, setValue, reset } = useForm({
    defaultValues: { email, code: '' },
    resolver: zodResolver(verifyCodeSchema, { error: () => t('errors.incompleteCode') }),
  });
  const showError = (error: unknown): void => setError('code', { message: t(getErrorKey(error)) });
  const submitValues = handleSubmit((values) =>
    dispatch(signIn(values)).then(onSignedIn, showError),
  );
  const { isSubmitting } = formState;
  const submitForm = (): void => void (isSubmitting || submitValues());

  return {
    control,
    isSubmitting,
    submitForm,
    isResending,
    changeCode(text) {
      const code = text.replace(/\D/g, '');
      setValue('code', code);
      clearErrors();
      if (verifyCodeSchema.shape.code.safeParse(code).success) submitForm();
    },
    resendCode() {
      setIsResending(true);
      void dispatch(requestSignInCode({ email }))
        .then(() => {
          reset();
          dispatch(noticeShown({ message: t('signInScreen.codeResent'), isUrgent: true }));
        }, showError)
        .finally(() => setIsResending(false));
    },
  };
}
