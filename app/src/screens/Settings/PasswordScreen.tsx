import { zodResolver } from '@hookform/resolvers/zod';
import { passwordChangeSchema } from '@releve/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FreshCodePrompt } from '@/account/FreshCodePrompt';
import { changePassword } from '@/api/account';
import { useMe } from '@/api/me';
import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { FormExit } from '@/components/form/FormExit';
import { SubmitBar } from '@/components/form/SubmitBar';
import { TextField } from '@/components/form/TextField';
import { useSubmission } from '@/components/form/useSubmission';
import { ScrollScreen } from '@/components/ScrollScreen';
import type { StackProps } from '@/navigation/routes';
import { unlessBlank } from '@/utils/unlessBlank';

const passwordFormSchema = passwordChangeSchema.extend({
  currentPassword: unlessBlank(passwordChangeSchema.shape.currentPassword.unwrap()),
});

export function PasswordScreen({ navigation }: StackProps<'Password'>) {
  const { t } = useTranslation();
  const { hasPassword } = useMe();
  const form = useForm({
    resolver: zodResolver(passwordFormSchema),
    mode: 'onTouched',
    defaultValues: { currentPassword: '', password: '' },
  });
  const submission = useSubmission(form, changePassword);

  if (submission.isSaved) {
    return (
      <ScrollScreen title={t('password.title')}>
        <EmptyView icon="confirmed" title={t('password.saved')}>
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyView>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('password.title')}
      footer={<SubmitBar label={t('common.save')} submission={submission} />}
    >
      {hasPassword && (
        <TextField
          control={form.control}
          name="currentPassword"
          label={t('password.current')}
          hint={t('password.currentHint')}
          secureTextEntry
          autoComplete="current-password"
        />
      )}
      <TextField
        control={form.control}
        name="password"
        label={t('password.next')}
        hint={`${t('password.rule')} ${t('password.signsOutOthers')}`}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={submission.submit}
      />
      <FreshCodePrompt submission={submission} />
      <FormExit submission={submission} />
    </ScrollScreen>
  );
}
