import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeStep } from '@/components/account/code-step';
import { EmailStep } from '@/components/account/email-step';
import { Banner, Column, Loaded, Screen, Text } from '@/components/ui';
import { ToastHost } from '@/components/ui/toast';
import { useSession } from '@/src/store/account/current';
import { useSignInDefaults, type SignInDetails } from '@/src/store/account/session';
import { space } from '@/src/theme';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const notice = useSession((session) => session.notice);
  const defaults = useSignInDefaults();
  const [details, setDetails] = useState<SignInDetails>();
  const [awaitsCode, setAwaitsCode] = useState(false);

  function onSent(sent: SignInDetails): void {
    setDetails(sent);
    setAwaitsCode(true);
  }

  return (
    <SafeAreaView style={styles.fill}>
      <Screen keyboardGap={80}>
        <Column style={styles.welcome}>
          <Image source={require('@/assets/mark.png')} aria-hidden style={styles.mark} />
          <Text variant="title" role="heading" center>
            {t('common.appName')}
          </Text>
          <Text tone="muted" center>
            {t('account.tagline')}
          </Text>
        </Column>
        {!!notice && <Banner tone="accent" message={notice} />}
        {details && awaitsCode ? (
          <CodeStep details={details} onBack={() => setAwaitsCode(false)} />
        ) : (
          <Loaded query={defaults}>{(saved) => <EmailStep initial={details ?? saved} onSent={onSent} />}</Loaded>
        )}
      </Screen>
      <ToastHost />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  welcome: { alignItems: 'center', paddingHorizontal: space.md, paddingTop: 56, paddingBottom: space.md },
  mark: { width: 128, height: 128 },
});
