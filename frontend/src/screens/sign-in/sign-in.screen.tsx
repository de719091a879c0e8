import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@endleaf/contracts/api/auth';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../shared/components/app-text/app-text.component';
import { Button } from '../../shared/components/button/button.component';
import { ScreenLayout } from '../../shared/components/screen-layout/screen-layout.component';
import { FormTextField } from '../../shared/components/text-field/form-text-field.component';
import { useCloseWhenFinished } from '../../shared/context/close-screen.hooks';
import { useAppSelector } from '../../shared/context/store.hooks';
import { selectNetworkState } from '../../shared/store/network.slice';
import { useCodeForm, useEmailForm } from './sign-in.hooks';
import { useSignInStyles } from './sign-in.styles';

function StepLayout({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation('account');
  const styles = useSignInStyles();
  const { isOnline } = useAppSelector(selectNetworkState);
  return (
    <View style={styles.form}>
      <View style={styles.introduction}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        {!isOnline && (
          <AppText role="alert" color="danger">
            {t('signInScreen.offline')}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

function EmailStep({
  isExpired,
  ...options
}: Parameters<typeof useEmailForm>[0] & { isExpired: boolean }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signInScreen' });
  const { control, isSubmitting, submitForm } = useEmailForm(options);
  return (
    <StepLayout
      title={t(isExpired ? 'expiredTitle' : 'emailTitle')}
      message={t(isExpired ? 'expiredMessage' : 'emailMessage')}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button label={t('sendCode')} isBusy={isSubmitting} onPress={submitForm} />
    </StepLayout>
  );
}

function CodeStep({
  onChangeEmail,
  ...options
}: Parameters<typeof useCodeForm>[0] & { onChangeEmail: () => void }): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'signInScreen' });
  const { control, isSubmitting, submitForm, changeCode, isResending, resendCode } =
    useCodeForm(options);
  return (
    <StepLayout
      title={t('codeTitle')}
      message={t('codeMessage', { email: options.email, minutes: SIGN_IN_CODE_LIFETIME_MINUTES })}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
      />
      <Button label={t('confirm')} isBusy={isSubmitting} onPress={submitForm} />
      <View>
        <Button variant="text" label={t('resendCode')} isBusy={isResending} onPress={resendCode} />
        <Button variant="text" label={t('changeEmail')} onPress={onChangeEmail} />
      </View>
    </StepLayout>
  );
}

/** `expiredEmail` is the account whose session the server has rejected. */
export function SignInScreen({
  route,
}: StaticScreenProps<{ expiredEmail: string } | undefined>): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const expiredEmail = route.params?.expiredEmail;
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [isSignedIn, setIsSignedIn] = useState(false);

  useCloseWhenFinished(isSignedIn);

  function showCodeStep(recipient: string): void {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return (
    <ScreenLayout title={t('signIn')} onBack={() => navigation.goBack()} isScrollable>
      {isCodeSent ? (
        <CodeStep
          email={email}
          onSignedIn={() => setIsSignedIn(true)}
          onChangeEmail={() => setIsCodeSent(false)}
        />
      ) : (
        <EmailStep email={email} isExpired={expiredEmail !== undefined} onCodeSent={showCodeStep} />
      )}
    </ScreenLayout>
  );
}
