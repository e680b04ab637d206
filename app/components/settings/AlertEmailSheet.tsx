import {
  alertEmailConfirmationSchema,
  alertEmailRequestSchema,
  fieldErrors,
  LIMITS,
  type CodeSent,
  type FieldError,
} from '@astro/contract';
import { useState, type ReactElement } from 'react';
import { FailureBanner } from '@/components/shell/banners';
import { Banner, Button, Field, Sheet, Text } from '@/components/ui';
import { useI18n } from '@/i18n';
import { useConfirmAlertEmailMutation, useRequestAlertEmailMutation } from '@/store/api';

interface AlertEmailSheetProps {
  visible: boolean;
  signInAddress: string;
  onClose: () => void;
}

/** An address, then the code that was mailed to it. Closing the sheet keeps the step that was reached. */
export function AlertEmailSheet({ visible, signInAddress, onClose }: AlertEmailSheetProps): ReactElement {
  const { t } = useI18n();
  const [requestCode, requesting] = useRequestAlertEmailMutation();
  const [confirmEmail, confirming] = useConfirmAlertEmailMutation();
  const [email, setEmail] = useState('');
  const [code, setCode] = useState('');
  const [sent, setSent] = useState<CodeSent & { email: string; again: boolean }>();
  const [faults, setFaults] = useState<Record<string, FieldError>>({});
  const [error, setError] = useState<unknown>();

  async function send(): Promise<void> {
    const input = alertEmailRequestSchema.safeParse({ email });
    setFaults(fieldErrors(input.error?.issues ?? []));
    if (!input.success) return;
    const { data, error } = await requestCode(input.data);
    setError(error);
    if (data) setSent({ ...data, ...input.data, again: sent !== undefined });
  }

  function startOver(): void {
    setSent(undefined);
    setCode('');
    setFaults({});
    setError(undefined);
  }

  async function confirm(): Promise<void> {
    const input = alertEmailConfirmationSchema.safeParse({ email, code });
    setFaults(fieldErrors(input.error?.issues ?? []));
    if (!input.success) return;
    const { error } = await confirmEmail(input.data);
    if (error) return setError(error);
    startOver();
    setEmail('');
    onClose();
  }

  return (
    <Sheet visible={visible} title={t('settings.alertEmail')} onClose={onClose}>
      {sent ? (
        <>
          <Text tone="muted">{t('signIn.sent', { email: sent.email, minutes: LIMITS.codeMinutes })}</Text>
          {sent.delivery === 'terminal' && <Banner text={t('signIn.terminal')} />}
          {sent.again && !error && <Banner kind="success" text={t('signIn.resent')} />}
          <Field
            key="code"
            label={t('signIn.code')}
            value={code}
            error={faults.code}
            onChangeText={setCode}
            onSubmitEditing={confirm}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <FailureBanner error={error} />
          <Button label={t('settings.confirmEmail')} busy={confirming.isLoading} onPress={confirm} />
          <Button label={t('signIn.resend')} variant="quiet" busy={requesting.isLoading} onPress={send} />
          <Button label={t('signIn.changeEmail')} variant="quiet" onPress={startOver} />
        </>
      ) : (
        <>
          <Text tone="muted">{t('settings.alertEmailLead', { email: signInAddress })}</Text>
          <Field
            label={t('signIn.email')}
            value={email}
            error={faults.email}
            onChangeText={setEmail}
            onSubmitEditing={send}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FailureBanner error={error} />
          <Button label={t('signIn.sendCode')} busy={requesting.isLoading} onPress={send} />
        </>
      )}
    </Sheet>
  );
}
