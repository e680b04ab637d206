import { codeRequestSchema, fieldErrors, LIMITS, signInSchema, type CodeSent } from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Field, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { failureOf, type Failure } from '@/services/failure';
import { useRequestCodeMutation, useSignInMutation } from '@/store/api';

type Sent = CodeSent & { email: string; again: boolean };

/** Asks for an address, then for the code that was sent to it. */
export function SignInForm(): ReactElement {
  const { t, language } = useI18n();
  const [requestCode, { isLoading: sending }] = useRequestCodeMutation();
  const [signIn, { isLoading: checking }] = useSignInMutation();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<Sent>();
  const [failure, setFailure] = useState<Failure>();

  async function send(): Promise<void> {
    if (sending) return;
    const { data: body, error: invalid } = codeRequestSchema.safeParse({ email, language });
    setFailure(invalid && { code: 'invalid_request', fields: fieldErrors(invalid.issues) });
    if (!body) return;
    const { data, error } = await requestCode(body);
    if (!data) return setFailure(failureOf(error));
    setCode('');
    setSent({ ...data, email: body.email, again: sent !== undefined });
  }

  async function submit(): Promise<void> {
    if (checking) return;
    const { data: body, error: invalid } = signInSchema.safeParse({ email, code, language });
    setFailure(invalid && { code: 'invalid_request', fields: fieldErrors(invalid.issues) });
    if (!body) return;
    const { error } = await signIn(body);
    if (error) setFailure(failureOf(error));
  }

  const refusal = failure && !failure.fields && <Banner kind="error" text={t(`errors.${failure.code}`)} />;

  if (!sent) {
    return (
      <>
        <Text variant="title" heading={2}>
          {t('signIn.title')}
        </Text>
        <Field
          key="email"
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          icon="mail"
          value={email}
          onChangeText={(text) => {
            setEmail(text);
            setFailure(undefined);
          }}
          onSubmitEditing={send}
          error={failure?.fields?.email}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
        />
        {refusal}
        <Button label={t('signIn.sendCode')} busy={sending} onPress={send} />
      </>
    );
  }

  return (
    <>
      <Text variant="title" heading={2}>
        {t('signIn.codeTitle')}
      </Text>
      {sent.delivery === 'terminal' && <Banner text={t('signIn.terminal')} />}
      <Field
        key="code"
        label={t('signIn.code')}
        hint={
          sent.delivery === 'email'
            ? t('signIn.sent', { email: sent.email, minutes: LIMITS.codeMinutes })
            : sent.email
        }
        icon="key"
        value={code}
        onChangeText={(text) => {
          setCode(text);
          setFailure(undefined);
        }}
        onSubmitEditing={submit}
        error={failure?.fields?.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      {refusal || (sent.again && !code && <Banner kind="success" text={t('signIn.resent')} />)}
      <Button label={t('signIn.submit')} busy={checking} onPress={submit} />
      <View style={styles.others}>
        <Button variant="quiet" label={t('signIn.resend')} busy={sending} onPress={send} />
        <Button
          variant="quiet"
          label={t('signIn.changeEmail')}
          onPress={() => {
            setSent(undefined);
            setFailure(undefined);
          }}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
