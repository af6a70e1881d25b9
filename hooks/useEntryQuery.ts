import { useEffect, useState } from "react";
import type { EntryReader } from "../store/entryReader";
import { useEntryStore, useStores } from "./useStores";

type QueryState<Result> = {
  /** `undefined` until the first result. The previous result stays while the query runs again. */
  data: Result | undefined;
  hasFailed: boolean;
  retry: () => void;
};

/** Runs `query`, which must be memoised, and runs it again after each change to the entries. */
export const useEntryQuery = <Result>(
  query: (reader: EntryReader) => Promise<Result>,
): QueryState<Result> => {
  const { entryReader } = useStores();
  const revision = useEntryStore((state) => state.revision);
  const [state, setState] = useState<Omit<QueryState<Result>, "retry">>({
    data: undefined,
    hasFailed: false,
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    query(entryReader).then(
      (data) => isCurrent && setState({ data, hasFailed: false }),
      () => isCurrent && setState({ data: undefined, hasFailed: true }),
    );
    return () => {
      isCurrent = false;
    };
  }, [query, entryReader, revision, attemptCount]);

  return { ...state, retry: () => setAttemptCount((count) => count + 1) };
};
