import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmailForm } from '@/components/auth/EmailForm';
import { Banner } from '@/components/common/Banner';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { AppText, SecondaryText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useSignIn } from '@/hooks/account/useSignIn';
import { getErrorCode } from '@/service/AppError';
import { describeError } from '@/utils/errorMessages';
import logo from '../../../assets/logo.png';

/** Sending the same code again cannot succeed. */
const CODE_REFUSALS = ['code_incorrect', 'code_expired'];

export function SignInScreen(): ReactElement {
  const { colors } = useTheme();
  const flow = useSignIn();
  const { failure } = flow;
  return (
    <LinearGradient colors={[colors.primaryTint, colors.background]} style={styles.fill}>
      <SafeAreaView style={styles.fill}>
        <ScrollScreen>
          <Column gap="xxl" style={styles.content}>
            <Column gap="sm" style={styles.brand}>
              <Image source={logo} style={styles.logo} />
              <AppText variant="display" role="heading">
                Yardlapse
              </AppText>
              <AppText color="textSecondary" style={styles.centered}>
                Watch your garden grow, photo by photo.
              </AppText>
            </Column>
            <Card style={styles.card}>
              {failure && (
                <Banner
                  tone="critical"
                  message={describeError(failure.error)}
                  action={
                    CODE_REFUSALS.includes(getErrorCode(failure.error))
                      ? undefined
                      : { title: 'Retry', onPress: failure.retry }
                  }
                />
              )}
              {flow.step === 'start' && (
                <>
                  <Button title="Sign in" isLoading={flow.isPending} onPress={flow.startSignIn} />
                  <SecondaryText style={styles.centered}>
                    New here? Signing in creates your garden.
                  </SecondaryText>
                </>
              )}
              {flow.step === 'email' && <EmailForm flow={flow} />}
              {flow.step === 'code' && <CodeForm flow={flow} />}
            </Card>
          </Column>
        </ScrollScreen>
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
  logo: { width: 100, height: 100, marginBottom: spacing.sm },
  card: { paddingVertical: spacing.xl },
  centered: { textAlign: 'center' },
});
