import { router, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';
import { placeBehind } from './routes';

export interface WayBack {
  name: string;
  go: () => void;
}

/** Goes back, or to the Agenda when a link opened this screen with nothing under it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function useWayBack(): WayBack | null {
  const { t } = useTranslation();
  const { key } = useRoute();
  const place = useNavigationState(({ routes }) => {
    const depth = routes.findIndex((route) => route.key === key) + 1;
    return placeBehind(routes.slice(0, depth).map(({ name }) => name));
  });
  if (!place) return null;
  return {
    name: t(`places.${place}`),
    go: place === 'signIn' ? () => router.dismissTo('/sign-in') : goBack,
  };
}
