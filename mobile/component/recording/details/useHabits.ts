import { useLocalQuery } from '@/context/useLocalQuery';
import type { Habits } from '@/services/recording/createHistory';

const NONE: Habits = { state: '', streets: [], signs: [] };

export const useHabits = (): Habits =>
  useLocalQuery([], ['habits'], ({ history }) => history.habits()).data ?? NONE;
