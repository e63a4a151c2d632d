import { zodResolver } from '@hookform/resolvers/zod';
import { hasErrorCode } from '@sootline/api-client';
import type { LoginRequest } from '@sootline/api-client';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { emailSchema, passwordSchema } from '@/components/account/account-schemas';
import { CurrentPasswordField, EmailField } from '@/components/account/credential-fields';
import { SubmitButton } from '@/components/submit-button';
import { Button, Column, Logo, Notice, Screen, Text } from '@/components/ui';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { joinDetails } from '@/lib/format';
import { LANGUAGE_NAMES } from '@/localization';
import { useSession } from '@/stores/session-context';
import { spacing } from '@/theme';

import { FirstPasswordSheet } from './first-password-sheet';
import { RemovedAccountNotice } from './removed-account-notice';
import { SupportCard } from './support-card';

/** The refusals that only an administrator can lift. */
const SUPPORT_ERROR_CODES = ['account_deactivated', 'temporary_password_expired'] as const;

const signInSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const router = useRouter();
  const signIn = useSession((state) => state.signIn);
  const endReason = useSession((state) => state.endReason);
  const expiredEmail = useSession((state) => state.expiredEmail);
  const [temporaryCredentials, setTemporaryCredentials] = useState<LoginRequest | null>(null);
  const [removedCredentials, setRemovedCredentials] = useState<LoginRequest | null>(null);
  const [isSupportOffered, setIsSupportOffered] = useState(false);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    // Not `defaultValues`: deleting an account can expire its session first, then clears the address.
    values: { email: expiredEmail ?? '', password: '' },
  });
  const submit = useFormSubmit(form, async (credentials) => {
    setRemovedCredentials(null);
    setIsSupportOffered(false);
    await signIn(credentials).catch((error: unknown) => {
      setIsSupportOffered(SUPPORT_ERROR_CODES.some((code) => hasErrorCode(error, code)));
      if (hasErrorCode(error, 'password_change_required')) setTemporaryCredentials(credentials);
      else if (hasErrorCode(error, 'account_removed')) setRemovedCredentials(credentials);
      else throw error;
    });
  });

  function openLanguagePicker(): void {
    // The form holds its messages as text, which would stay in the earlier language.
    form.clearErrors();
    router.push('/language');
  }

  return (
    <Screen background="surface">
      <Button
        label={joinDetails(...Object.values(LANGUAGE_NAMES))}
        variant="text"
        icon="language"
        style={styles.language}
        onPress={openLanguagePicker}
      />
      <Column gap="sm" style={styles.brand}>
        <Logo />
        <Text variant="brand" role="heading">
          {t('common:appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('signIn.tagline')}
        </Text>
      </Column>
      {endReason && (
        <Notice
          title={t(`signIn.endReason.${endReason}.title`)}
          message={t(`signIn.endReason.${endReason}.message`)}
        />
      )}
      {removedCredentials && (
        <RemovedAccountNotice
          credentials={removedCredentials}
          onDeleted={() => setRemovedCredentials(null)}
        />
      )}
      <EmailField form={form} name="email" nextField="password" />
      <CurrentPasswordField
        form={form}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submit.submitForm}
      />
      <Column gap="sm" style={styles.submit}>
        <Button
          label={t('signIn.forgotPassword')}
          variant="text"
          style={styles.forgotPassword}
          onPress={() =>
            router.push({
              pathname: '/forgot-password',
              params: { email: form.getValues('email') },
            })
          }
        />
        <SubmitButton label={t('signIn.action')} submit={submit} />
        {isSupportOffered && <SupportCard />}
      </Column>
      <Button
        label={t('register.title')}
        variant="secondary"
        onPress={() => router.push('/register')}
      />
      <Button label={t('signIn.invitation')} variant="text" onPress={() => router.push('/join')} />
      <FirstPasswordSheet
        credentials={temporaryCredentials}
        onClose={() => setTemporaryCredentials(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end' },
  brand: { alignItems: 'center', paddingBottom: spacing.xxl },
  submit: { flexGrow: 1, marginTop: -spacing.sm, paddingBottom: spacing.md },
  forgotPassword: { alignSelf: 'flex-end', marginBottom: -spacing.xs },
});
