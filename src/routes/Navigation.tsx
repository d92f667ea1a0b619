import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import type { Schemas } from '../api/types';
import { QueryView } from '../components/QueryView';
import { Screen } from '../components/Screen';
import { UserContext } from '../hooks/useUser';
import { useFormat } from '../i18n/useFormat';
import { NotificationHandler } from '../pages/notifications/NotificationHandler';
import { PasskeyOffer } from '../pages/passkeys/PasskeyOffer';
import { useServices } from '../services/services';
import { useStoreValue } from '../services/store';
import { useTheme } from '../theme/ThemeProvider';
import { RootStack } from './RootStack';

function NavigationRoot({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  return (
    <NavigationContainer theme={theme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}

/** Tells the server the app's language, in which it writes pushes and mail. */
function useLanguageUpload(user: Schemas['User']): void {
  const { api, queryClient } = useServices();
  const { language } = useFormat();
  const { mutate } = api.useMutation('put', '/me/language', {
    onSuccess: () => queryClient.invalidateQueries(api.queryOptions('get', '/me')),
  });

  useEffect(() => {
    if (user.language !== language) mutate({ body: { language } });
  }, [user.language, language, mutate]);
}

function SignedInNavigation({ user }: { user: Schemas['User'] }) {
  const { chat } = useServices();
  useEffect(() => chat.connect(user.id), [chat, user.id]);
  useLanguageUpload(user);

  return (
    <UserContext value={user}>
      <NavigationRoot>
        <RootStack user={user} />
        <NotificationHandler />
        <PasskeyOffer />
      </NavigationRoot>
    </UserContext>
  );
}

function UserLoader() {
  const userQuery = useServices().api.useQuery('get', '/me');
  if (userQuery.data) return <SignedInNavigation user={userQuery.data} />;
  return (
    <Screen offlineMessage={null}>
      <QueryView query={userQuery}>{() => null}</QueryView>
    </Screen>
  );
}

export function Navigation() {
  const token = useStoreValue(useServices().session.token);
  // The key discards every screen's state when another user signs in.
  if (token) return <UserLoader key={token} />;
  return (
    <NavigationRoot>
      <RootStack user={null} />
    </NavigationRoot>
  );
}
