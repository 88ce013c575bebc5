import { Credentials } from '@townbell/contract/accounts';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import bell from '../../../assets/splash.png';
import { useSignIn } from '../../api/accounts';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { Button, LinkButton } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../navigation/routes';

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const form = usePlainForm(Credentials, { phone: '', email: '', password: '' });
  const submission = useSubmit(form, useSignIn());
  const { control, setFocus } = form;

  return (
    <Gradient className="flex-1" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <OfflineBanner />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          contentContainerStyle={{ flexGrow: 1 }}
        >
          <View className="grow items-center justify-center gap-1 p-5">
            <Image source={bell} style={{ width: 84, height: 84 }} />
            <Text role="heading" variant="hero" color="card">
              Townbell
            </Text>
            <Text color="brand-soft" className="text-center">
              {'Show up for your ward.\nStand watch over your vote.'}
            </Text>
          </View>
          <View
            className="gap-3 rounded-t-xl bg-canvas p-5"
            style={{ paddingBottom: insets.bottom + 20 }}
          >
            <TextField
              control={control}
              name="phone"
              label="Phone number"
              kind="phone"
              onNext={() => setFocus('password')}
            />
            <TextField
              control={control}
              name="email"
              label="Email"
              kind="email"
              placeholder="Phone or email is enough"
              onNext={() => setFocus('password')}
            />
            <TextField
              control={control}
              name="password"
              label="Password"
              kind="password"
              onDone={() => void submission.submit()}
            />
            <View className="-my-3 items-end">
              <LinkButton
                title="Forgot password?"
                onPress={() => navigation.navigate('ForgotPassword')}
              />
            </View>
            <SubmitButton title="Sign in" submission={submission} />
            <Button
              title="Create account"
              variant="outline"
              onPress={() => navigation.navigate('Register')}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}
