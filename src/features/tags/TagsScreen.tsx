import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { EmptyState, IconIllustration } from '@/components/ui/EmptyState';
import { PlusIcon, SearchIcon, TagIcon } from '@/components/ui/icons';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ROUTES } from '@/lib/routes';

import { JobList } from './JobList';
import { TagFilters } from './TagFilters';
import { useJobList, type StatusFilter } from './use-job-list';

const NEW_JOB_BUTTON = (
  <Button
    variant="primary"
    icon={PlusIcon}
    label="New Job"
    onPress={() => router.navigate(ROUTES.newJob)}
  />
);

export function TagsScreen(): ReactNode {
  const [searchText, setSearchText] = useState('');
  const [statusFilter, setStatusFilter] = useState<StatusFilter | null>(null);
  const criteria = useMemo(() => ({ searchText, statusFilter }), [searchText, statusFilter]);
  const query = useJobList(criteria);
  const list = query.data;
  const hasNoJobs = list?.items.length === 0 && !list.isFiltered;

  function clearFilters(): void {
    setSearchText('');
    setStatusFilter(null);
  }

  if (hasNoJobs) {
    return (
      <Screen header={<ScreenHeader title="Tags" />}>
        <EmptyState
          illustration={<IconIllustration icon={TagIcon} />}
          title="No access tags yet"
          message="Every job is kept here, with its ground check, inspection and photos."
        >
          {NEW_JOB_BUTTON}
        </EmptyState>
      </Screen>
    );
  }

  const header = (
    <>
      <ScreenHeader title="Tags">{NEW_JOB_BUTTON}</ScreenHeader>
      <TagFilters
        {...criteria}
        onChangeSearchText={setSearchText}
        onChangeStatusFilter={setStatusFilter}
      />
    </>
  );

  return (
    <Screen header={header} isScrollable={false}>
      {list && list.items.length > 0 ? (
        <JobList list={list} onEndReached={query.loadNextPage} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled">
          <Column>
            {list ? (
              <EmptyState
                illustration={<IconIllustration icon={SearchIcon} />}
                title="No tags match"
                message="Search by site, client, method, equipment ID or the reference on a tag."
              >
                <Button label="Show all" onPress={clearFilters} />
              </EmptyState>
            ) : (
              <QueryFallback query={query} />
            )}
          </Column>
        </ScrollView>
      )}
    </Screen>
  );
}
