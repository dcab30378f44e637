import { useLayoutState } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';

import { FLAG_STYLES } from '@/components/flag-styles';
import { QueryFallback } from '@/components/QueryFallback';
import { Icon } from '@/components/ui/Icon';
import { ChevronDownIcon, ChevronUpIcon } from '@/components/ui/icons';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { formatDateTime } from '@/domain/format-date';
import { getTagRoute } from '@/lib/routes';
import { useAppStore } from '@/state/hooks/use-app-store';
import { useFocusedQuery } from '@/state/hooks/use-query';

const PAGE_SIZE = 10;
const ROW_CLASS_NAME =
  'min-h-12 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1 border-t border-divider py-1.5 pl-[58px] pr-3.5';

interface SupersededTagsProps {
  successorJobId: string;
}

function SupersededRows({ successorJobId }: SupersededTagsProps): ReactNode {
  const { queries } = useAppStore();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  // The extra row shows whether there are more.
  const query = useFocusedQuery(
    useCallback(
      () => queries.listSupersededJobs({ successorJobId, limit: rowCount + 1 }),
      [queries, successorJobId, rowCount],
    ),
  );
  if (!query.data) return <QueryFallback query={query} />;

  return (
    <>
      {query.data.slice(0, rowCount).map(({ record, listedAt }) => (
        <Touchable
          key={record.job.id}
          onPress={() => router.navigate(getTagRoute(record.job.id))}
          className={ROW_CLASS_NAME}
        >
          <Text variant="small" tone="body">
            {formatDateTime(listedAt)}
          </Text>
          <Pill {...FLAG_STYLES[record.tag?.reinspectionOutcome?.result ?? 'Superseded']} />
        </Touchable>
      ))}
      {query.data.length > rowCount && (
        <Touchable onPress={() => setRowCount(rowCount + PAGE_SIZE)} className={ROW_CLASS_NAME}>
          <Text variant="label" tone="accent">
            Show more
          </Text>
        </Touchable>
      )}
    </>
  );
}

/** The tags that a re-inspected job replaced, loaded when the user expands them. */
export function SupersededTags(props: SupersededTagsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useLayoutState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className={ROW_CLASS_NAME}
      >
        <Text variant="label" tone="muted" className="flex-1">
          Earlier tags
        </Text>
        <Icon icon={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={20} tone="muted" />
      </Touchable>
      {isExpanded && <SupersededRows {...props} />}
    </>
  );
}
