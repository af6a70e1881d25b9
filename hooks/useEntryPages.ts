import { useCallback, useRef, useState } from "react";
import { MIN_DATE } from "../constants/limits";
import { addDays } from "../domain/calendar";
import { getEntryKey } from "../domain/entries";
import type { EntryReader } from "../store/entryReader";
import type { Entry, EntryFilter } from "../types/entries";
import { useEntryQuery } from "./useEntryQuery";
import { useFirstVisibleDate } from "./usePlus";
import { useStores } from "./useStores";

const PAGE_SIZE = 40;

type LoadedEntries = {
  filter: EntryFilter;
  entries: Entry[];
  hasMore: boolean;
  lockedEntryCount: number;
};

type EntryPages = {
  /** `undefined` until the first page has loaded. */
  loaded: LoadedEntries | undefined;
  hasFailed: boolean;
  retry: () => void;
  loadNextPage: () => Promise<void>;
};

/** Loads the visible entries, newest first, a page at a time. */
export const useEntryPages = (filter: EntryFilter): EntryPages => {
  const { entryReader } = useStores();
  const startDate = useFirstVisibleDate();
  // After a change, as many entries as were on the list load again, which keeps the scroll position.
  const listSize = useRef({ filter, entryCount: PAGE_SIZE });
  const isLoadingPage = useRef(false);

  const {
    data: firstResult,
    hasFailed,
    retry,
  } = useEntryQuery(
    useCallback(
      async (reader: EntryReader): Promise<LoadedEntries> => {
        if (listSize.current.filter !== filter)
          listSize.current = { filter, entryCount: PAGE_SIZE };
        const limit = listSize.current.entryCount;
        const entries = await reader.listPage(filter, {
          startDate,
          cursor: null,
          limit,
        });
        const lockedEntryCount = await reader.countEntries(filter, {
          startDate: MIN_DATE,
          endDate: addDays(startDate, -1),
        });
        return {
          filter,
          entries,
          hasMore: entries.length === limit,
          lockedEntryCount,
        };
      },
      [filter, startDate],
    ),
  );

  // Later pages extend one result of the query above, and are dropped when it is replaced.
  const [extension, setExtension] = useState<{
    base?: LoadedEntries;
    result: LoadedEntries;
  }>();
  const loaded =
    extension && extension.base === firstResult
      ? extension.result
      : firstResult;

  const loadNextPage = async (): Promise<void> => {
    const lastEntry = loaded?.entries.at(-1);
    if (!loaded?.hasMore || !lastEntry || isLoadingPage.current) return;
    isLoadingPage.current = true;
    try {
      const page = await entryReader.listPage(loaded.filter, {
        startDate,
        cursor: getEntryKey(lastEntry),
        limit: PAGE_SIZE,
      });
      const entries = [...loaded.entries, ...page];
      listSize.current = {
        filter: loaded.filter,
        entryCount: loaded.entries.length + PAGE_SIZE,
      };
      setExtension({
        base: firstResult,
        result: { ...loaded, entries, hasMore: page.length === PAGE_SIZE },
      });
    } catch {
      // Reloading shows the error state if the failure persists.
      retry();
    } finally {
      isLoadingPage.current = false;
    }
  };

  return { loaded, hasFailed, retry, loadNextPage };
};
