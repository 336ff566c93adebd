import { findHostSetup, type HostSetup, useHosts } from '@/stores/hosts';
import { useSession } from '@/stores/session';

/** Selects from the settings, tools and scripts of the connected host. */
export function useHostSetup<Selected>(selector: (setup: HostSetup) => Selected): Selected {
  const hostId = useSession((session) => session.hostId);
  return useHosts(({ hosts }) => selector(findHostSetup(hosts, hostId)));
}
