import type { InitialState, NavigationState } from '@react-navigation/native';
import { useLocalQuery } from '@/context/useLocalQuery';
import { useServices } from '@/context/useServices';
import type { Routes } from './routes';

const KEY = 'openScreens';
/** The screens worth coming back to. A restart opens neither the camera nor a prompt by itself. */
const RESUMED: string[] = [
  'NoticeDetail',
  'Details',
  'Evidence',
  'Review',
  'Print',
] satisfies (keyof Routes)[];

type SavedScreen = { name: string; params?: object };

interface SavedStack {
  /** Undefined while it is being read. */
  initialState: InitialState | undefined;
  save(state: NavigationState | undefined): void;
}

/** The screens that this user had open, so that a killed app reopens where it was. */
export function useSavedStack(): SavedStack {
  const { preferences } = useServices();
  const { data: saved } = useLocalQuery([], [KEY], async () => {
    return (await preferences.mine.get<SavedScreen[]>(KEY)) ?? [];
  });
  return {
    initialState: saved && { routes: [{ name: 'Tabs' }, ...saved] },
    save(state) {
      const screens = (state?.routes ?? [])
        .filter(({ name }) => RESUMED.includes(name))
        .map(({ name, params }) => ({ name, params }));
      // On a full disk the app must still move between screens.
      preferences.mine.set(KEY, screens).catch(() => undefined);
    },
  };
}
