import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { JobFilter, JobPage } from '@/db/store-types';
import type { JobStatus, Timestamp } from '@/domain/record-types';
import { useServices } from '@/lib/services-context';
import { useErrorToast } from '@/lib/use-error-toast';
import { useAppStore } from '@/state/hooks/use-app-store';
import { useFocusedQuery, type Query } from '@/state/hooks/use-query';

const PAGE_SIZE = 12;

export type StatusFilter = JobStatus | 'In date';

export interface ListCriteria {
  searchText: string;
  statusFilter: StatusFilter | null;
}

/** The pages loaded so far, joined. */
export interface LoadedList extends JobPage {
  criteria: ListCriteria;
  isFiltered: boolean;
}

function createFilter({ searchText, statusFilter }: ListCriteria, now: Timestamp): JobFilter {
  return statusFilter === 'In date'
    ? { searchText, status: null, inDateAt: now }
    : { searchText, status: statusFilter, inDateAt: null };
}

/** `criteria` must be memoised. */
export function useJobList(
  criteria: ListCriteria,
): Query<LoadedList> & { loadNextPage: () => void } {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const { queries } = useAppStore();
  const showError = useErrorToast('Could not load older tags. Scroll to try again.');
  // A reload fetches as many rows as were showing, so that the scroll position survives it.
  const loadedExtent = useRef({ criteria, rowCount: PAGE_SIZE });
  const [extension, setExtension] = useState<{ base: LoadedList; list: LoadedList } | null>(null);

  const query = useFocusedQuery(
    useCallback(async (): Promise<LoadedList> => {
      const limit =
        loadedExtent.current.criteria === criteria ? loadedExtent.current.rowCount : PAGE_SIZE;
      const page = await queries.listJobs({
        filter: createFilter(criteria, getCurrentTime()),
        cursor: null,
        limit,
      });
      return {
        ...page,
        criteria,
        isFiltered: criteria.searchText !== '' || criteria.statusFilter !== null,
      };
    }, [queries, criteria, getCurrentTime]),
  );
  const { data: base, reload } = query;
  // The screen is preloaded, and gets its first page without waiting for focus.
  useEffect(() => {
    if (!navigation.isFocused()) reload();
  }, [navigation, reload]);
  const list = extension && extension.base === base ? extension.list : base;

  function loadNextPage(): void {
    // A covered list can measure its rows as empty, and would then ask for every page.
    if (!base || !list?.nextCursor || !navigation.isFocused()) return;
    const filter = createFilter(list.criteria, getCurrentTime());
    queries.listJobs({ filter, cursor: list.nextCursor, limit: PAGE_SIZE }).then((page) => {
      const items = [...list.items, ...page.items];
      loadedExtent.current = { criteria: list.criteria, rowCount: items.length };
      setExtension({ base, list: { ...list, items, nextCursor: page.nextCursor } });
    }, showError);
  }

  return { ...query, data: list, loadNextPage };
}
