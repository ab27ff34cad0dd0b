import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { failureMessage } from '@/lib/api/failure';
import { fetchPlaceKinds, searchPlaces } from '@/lib/api/region';
import { MIN_SEARCH_LENGTH, type PlaceMatch, type PlaceSearch } from '@/lib/domain/places/place';

import { ASKED_ONCE, PUBLIC } from '../server/query-client';

const TYPING_PAUSE_MS = 120;

/** Searches as the traveller types. */
export function usePlaceSearch(): PlaceSearch {
  const [text, setText] = useState('');
  const typed = text.trim();
  const wanted = typed.length >= MIN_SEARCH_LENGTH;
  const { data, error, isFetching, refetch } = useQuery({
    ...ASKED_ONCE,
    queryKey: ['place-search', typed] as const,
    enabled: wanted,
    gcTime: 0,
    async queryFn({ signal }): Promise<PlaceMatch[]> {
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return signal.aborted ? [] : searchPlaces(typed, signal);
    },
    // The last list stays while the next loads, so that rows don't jump under the thumb.
    placeholderData: (last, query) => (wanted && query?.queryKey[1][0] === typed[0] ? last : undefined),
  });
  const kinds = useQuery({ queryKey: [PUBLIC, 'place-kinds'], queryFn: fetchPlaceKinds });
  return {
    text,
    setText,
    status: isFetching ? 'loading' : wanted ? 'done' : 'idle',
    matches: data ?? [],
    kinds: kinds.data ?? null,
    error: error && failureMessage(error),
    retry: () => void refetch(),
  };
}
