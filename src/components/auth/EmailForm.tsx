import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/TextField';
import type { SignInFlow } from '@/hooks/account/useSignIn';
import { emailFormSchema } from '@/utils/formSchemas';

export function EmailForm({ flow }: { flow: SignInFlow }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: flow.email },
  });
  const submitForm = handleSubmit(({ email }) => flow.requestCode(email));
  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        hint="We'll email you a code. No password needed."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button title="Send code" isLoading={flow.isPending} onPress={() => void submitForm()} />
    </>
  );
}
