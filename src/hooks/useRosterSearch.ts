import { useMemo, useRef, useState, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { searchRoster, type RosterEntry } from '../utils/names';

interface RosterSearch<Entry> {
  query: string;
  /** Also scrolls the list of `listRef` to its first match. */
  changeQuery(query: string): void;
  matches: Entry[];
  listRef: RefObject<FlatList<Entry> | null>;
}

export function useRosterSearch<Entry extends RosterEntry>(
  roster: Entry[],
): RosterSearch<Entry> {
  const listRef = useRef<FlatList<Entry>>(null);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchRoster(roster, query), [roster, query]);

  function changeQuery(newQuery: string): void {
    setQuery(newQuery);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return { query, changeQuery, matches, listRef };
}
