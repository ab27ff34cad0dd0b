import { useEffect, useState } from 'react';

import { failureMessage } from '@/lib/api/failure';
import { searchPlaces } from '@/lib/api/region';
import { MIN_SEARCH_LENGTH, type PlaceMatch, type PlaceSearch } from '@/lib/domain/places/place';

import { onReconnect } from './connection';

const TYPING_PAUSE_MS = 120;

interface Reply {
  query: string;
  attempt: number;
  matches: PlaceMatch[];
  error: string | null;
}

/** Searches as the traveller types. A reply to text that has since changed is dropped. */
export function usePlaceSearch(initialText = ''): PlaceSearch {
  const [text, setText] = useState(initialText);
  const [attempt, setAttempt] = useState(0);
  const [reply, setReply] = useState<Reply | null>(null);
  const query = text.trim();
  const wanted = query.length >= MIN_SEARCH_LENGTH;

  useEffect(() => {
    if (!wanted) return;
    const abort = new AbortController();
    const answer = (matches: PlaceMatch[], error: string | null): void => {
      if (!abort.signal.aborted) setReply({ query, attempt, matches, error });
    };
    const timer = setTimeout(() => {
      searchPlaces(query, abort.signal).then(
        (matches) => answer(matches, null),
        (error: unknown) => answer([], failureMessage(error)),
      );
    }, TYPING_PAUSE_MS);
    return () => {
      clearTimeout(timer);
      abort.abort();
    };
  }, [query, wanted, attempt]);

  const current = wanted && reply?.query === query && reply.attempt === attempt;
  const error = current ? reply.error : null;
  useEffect(() => (error ? onReconnect(() => setAttempt(attempt + 1)) : undefined), [error, attempt]);

  return {
    text,
    setText,
    status: current ? 'done' : wanted ? 'loading' : 'idle',
    // The last list stays while the next loads, so that rows don't jump under the thumb.
    matches: wanted && reply?.query[0] === query[0] ? reply.matches : [],
    error,
    retry: () => setAttempt(attempt + 1),
  };
}
