import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/common/LightStatusBar';
import { InlineQueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/ScrollScreen';
import { Preferences } from '@/components/settings/Preferences';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/ListRow';
import { brandGradient, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDeleteAccount, useSignOut } from '@/hooks/account/useLeaveAccount';
import { useUnsentPhotoCount } from '@/hooks/sync/useOperations';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { formatCount } from '@/utils/formatting';

export function SettingsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { top } = useSafeAreaInsets();
  const userQuery = useCurrentUser();
  const unsentCount = useUnsentPhotoCount();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <>
      <LightStatusBar />
      <LinearGradient
        colors={brandGradient}
        style={[styles.header, { paddingTop: top + spacing.xl }]}
      >
        <IconBadge icon="account" size={56} />
        <Column fill>
          <AppText variant="title" color="overlay" role="heading">
            Settings
          </AppText>
          <AppText variant="metadata" color="overlay">
            {userQuery.data?.email}
          </AppText>
        </Column>
      </LinearGradient>
      <ScrollScreen>
        <InlineQueryView query={userQuery} skeletonHeight={160}>
          {(user) => <Preferences user={user} />}
        </InlineQueryView>
        <Card>
          <LinkRow
            icon="cctv"
            title="Ring cameras"
            description="An automatic photo every day"
            onPress={() => navigation.navigate('CameraLink')}
          />
          <LinkRow
            icon="cloud-upload-outline"
            title="Uploads"
            description={
              unsentCount > 0
                ? `${formatCount(unsentCount, 'photo')} not uploaded yet`
                : 'All photos are uploaded'
            }
            onPress={() => navigation.navigate('Uploads')}
          />
        </Card>
        <Card>
          <LinkRow
            icon="logout"
            title="Sign out"
            isLoading={signOut.isPending}
            onPress={signOut.mutate}
          />
          <LinkRow
            isDestructive
            icon="account-remove-outline"
            title="Delete account"
            isLoading={deleteAccount.isPending}
            onPress={deleteAccount.mutate}
          />
        </Card>
      </ScrollScreen>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
    borderBottomLeftRadius: 30,
    borderBottomRightRadius: 30,
  },
});
