import { Credentials } from '@townbell/contract/accounts';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import bell from '../../../assets/splash.png';
import { useSignIn } from '../../api/accounts';
import { useOnInvitation } from '../../api/inviting';
import { SubmitProblem } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { usePlainForm, useSubmit } from '../../components/forms/use-submit';
import { LightStatusBar } from '../../components/layout/LightStatusBar';
import { OfflineBanner } from '../../components/layout/OfflineBanner';
import { AboveKeyboard } from '../../components/ui/AboveKeyboard';
import { Button, ButtonRow, LinkButton } from '../../components/ui/Button';
import { Gradient } from '../../components/ui/Gradient';
import { Notice } from '../../components/ui/Notice';
import { ScrollArea } from '../../components/ui/ScrollArea';
import { Text } from '../../components/ui/Text';
import { useAppNavigation } from '../../routing/routes';
import { useSessionManager } from '../../session/context';

/** The app's name and, in place of its motto, why the user finds themselves here. */
function Masthead(): ReactNode {
  const notice = useStore(useSessionManager().state, (state) => state.signOutNotice);
  return (
    <View className="grow justify-center gap-2 px-5 py-4">
      <View className="flex-row items-center justify-center gap-2">
        <Image source={bell} style={{ width: 60, height: 60 }} />
        <Text role="heading" variant="hero" color="card">
          Townbell
        </Text>
      </View>
      {notice ? (
        <Notice {...notice} />
      ) : (
        <Text color="brand-soft" className="text-center">
          {'Show up for your ward.\nStand watch over your vote.'}
        </Text>
      )}
    </View>
  );
}

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const form = usePlainForm(Credentials, { phone: '', email: '', password: '' });
  const submission = useSubmit(form, useSignIn());
  const { control, getValues, setFocus } = form;
  useOnInvitation((referralCode) =>
    navigation.navigate('Register', { referralCode }, { pop: true }),
  );

  function openForgotPassword(): void {
    const contact = getValues(['phone', 'email']).find(Boolean) ?? '';
    navigation.navigate('ForgotPassword', { contact });
  }

  return (
    <Gradient className="flex-1" style={{ paddingTop: insets.top }}>
      <LightStatusBar />
      <OfflineBanner />
      <AboveKeyboard>
        <ScrollArea className="grow" bounces={false} contentContainerStyle={{ flexGrow: 1 }}>
          <Masthead />
          <View className="gap-3 rounded-t-xl bg-canvas px-5 pt-5">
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
            <View className="-mt-3 items-end">
              <LinkButton title="Forgot password?" onPress={openForgotPassword} />
            </View>
          </View>
        </ScrollArea>
        <View className="gap-2 bg-canvas px-5 pt-2" style={{ paddingBottom: insets.bottom + 16 }}>
          <SubmitProblem submission={submission} />
          <ButtonRow>
            <Button
              grow
              title="Create account"
              variant="outline"
              onPress={() => navigation.navigate('Register')}
            />
            <Button grow title="Sign in" onPress={submission.submit} />
          </ButtonRow>
        </View>
      </AboveKeyboard>
    </Gradient>
  );
}
