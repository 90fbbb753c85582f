import { useCollection } from '../../hooks/useCollection';

/** Returns the saved Song that a draft was opened from, or undefined for a new or deleted one. */
export function useOpenSong({ songId }) {
  return useCollection('songs').records.find(({ id }) => id === songId);
}
