import { useNavigationState, useRoute } from 'expo-router/react-navigation';

/** The top screen, and the one under it, which shows behind a sheet and during a back swipe. */
export function useIsInSight(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes, index }) => routes.findIndex((route) => route.key === key) >= index - 1,
  );
}
