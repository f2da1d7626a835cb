import { useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import BrandHeader from '@/components/auth/BrandHeader';
import SignInBanner from '@/components/auth/SignInBanner';
import AppText from '@/components/ui/AppText';
import Button from '@/components/ui/Button';
import Card from '@/components/ui/Card';
import FormField from '@/components/ui/FormField';
import FormScreen from '@/components/ui/FormScreen';
import Note from '@/components/ui/Note';
import PasswordField from '@/components/ui/PasswordField';
import TextField from '@/components/ui/TextField';
import { useIsTablet } from '@/hooks/ui/useIsTablet';
import { isConnectionError } from '@/services/api/errors';
import { signIn } from '@/services/session';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\s*$/;

export default function SignInScreen() {
  const { t } = useTranslation('auth');
  const isTablet = useIsTablet();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { email: '', password: '' } });
  const { isSubmitting } = useFormState({ control });
  const [signInError, setSignInError] = useState(null);

  const handleSignIn = handleSubmit(({ email, password }) => {
    Keyboard.dismiss();
    setSignInError(null);
    return signIn({ email: email.trim(), password }).catch(setSignInError);
  });

  const actions = (
    <>
      <Button
        label={signInError && isConnectionError(signInError) ? t('tryAgain') : t('signIn')}
        loading={isSubmitting}
        onPress={handleSignIn}
      />
      <Note>{t('accountsNote')}</Note>
    </>
  );

  return (
    <FormScreen centered control={control} footer={!isTablet && actions}>
      <BrandHeader />
      <Card>
        <AppText variant="heading">{t('title')}</AppText>
        <FormField
          as={TextField}
          control={control}
          name="email"
          rules={{ required: t('emailRequired'), pattern: { value: EMAIL_PATTERN, message: t('emailInvalid') } }}
          label={t('email')}
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="next"
          inputMode="email"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          as={PasswordField}
          control={control}
          name="password"
          rules={{ required: t('passwordRequired') }}
          label={t('password')}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={isSubmitting ? undefined : handleSignIn}
        />
        <SignInBanner error={signInError} />
      </Card>
      {isTablet && actions}
    </FormScreen>
  );
}
