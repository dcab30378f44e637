import type { ReactNode } from 'react';

import { FooterNote } from '@/components/ui/FooterNote';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getChecklist } from '@/domain/catalogue';
import type { AccessMethod } from '@/domain/catalogue-types';
import { findSubmitBlocker, listUnansweredItems } from '@/domain/inspection-draft';
import type { InspectionDraft } from '@/domain/record-types';

interface SubmitStatusProps {
  draft: InspectionDraft;
  method: AccessMethod;
  onShowItem: (itemId: string) => void;
}

/** Says why Submit is disabled. */
export function SubmitStatus({ draft, method, onShowItem }: SubmitStatusProps): ReactNode {
  if (findSubmitBlocker(draft, method) === 'AllNotApplicable') {
    return <FooterNote>An inspection cannot be N/A throughout.</FooterNote>;
  }

  const unansweredItems = listUnansweredItems(draft, method);
  const [nextItem] = unansweredItems;
  if (!nextItem) return null;
  return (
    <Touchable
      accessibilityHint="Scrolls to that item"
      onPress={() => onShowItem(nextItem.id)}
      style={{ marginVertical: -6 }}
      className="min-h-12 items-center justify-center"
    >
      <FooterNote>
        {unansweredItems.length} of {getChecklist(method.class).length} still to answer
      </FooterNote>
      <Text variant="tag" tone="accent" numberOfLines={1}>
        Next: {nextItem.text}
      </Text>
    </Touchable>
  );
}
