import type { LinkingOptions } from '@react-navigation/native';
import { idSchema } from '@voicematch/protocol';
import type { StackRoutes } from '../constants/routes';

/** The screens that outlast a reload. They are named in the query, since paths are the API's. */
const ADDRESSED = [
  { name: 'Chat', param: 'userId', key: 'chat', tab: 'Friends' },
  { name: 'Thread', param: 'id', key: 'thread', tab: 'Board' },
];

/** Also makes the Back button go back a screen. Every other screen leaves the address as it is. */
export const linking: LinkingOptions<StackRoutes> | undefined = {
  prefixes: [],

  getPathFromState({ routes }) {
    const top = routes.at(-1);
    const screen = ADDRESSED.find(({ name }) => name === top?.name);
    const id = screen && (top?.params as Record<string, string>)[screen.param];
    return screen ? `${location.pathname}?${screen.key}=${id}` : location.pathname;
  },

  getStateFromPath(path) {
    const query = new URLSearchParams(path.split('?')[1]);
    const screen = ADDRESSED.find(({ key }) => idSchema.safeParse(query.get(key)).success);
    // A group of screens that has no tabs ignores this, and opens at its first screen.
    if (!screen) return { routes: [{ name: 'Tabs' }] };
    const { name, param, key, tab } = screen;
    const tabs = { name: 'Tabs', state: { routes: [{ name: tab }] } };
    return { routes: [tabs, { name, params: { [param]: query.get(key) } }] };
  },
};
