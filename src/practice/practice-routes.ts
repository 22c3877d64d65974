const PRACTICE_ROUTE_NAMES = ['player/[id]', 'counter/[id]'];

interface NavigatorState {
  routes: readonly { name: string; state?: NavigatorState }[];
}

/** True if the pooja player or the jaap counter is open at any depth, with or without focus. */
export function hasPracticeRoute(state: NavigatorState | undefined): boolean {
  return (state?.routes ?? []).some(
    (route) => PRACTICE_ROUTE_NAMES.includes(route.name) || hasPracticeRoute(route.state),
  );
}
