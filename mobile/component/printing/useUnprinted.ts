import { useLocalQuery } from '@/context/useLocalQuery';
import type { Unprinted } from '@/services/printing/createServing';

/** Enough to act on, without pushing the rest of Home off the screen. */
const LISTED = 3;

export const useUnprinted = (): Unprinted | undefined =>
  useLocalQuery(['notices'], ['unprinted'], ({ serving }) => serving.unprinted(LISTED)).data;
