import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { NoteIcon } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { ChecklistItem } from '@/domain/catalogue-types';
import type { AnswerValue } from '@/domain/record-types';
import { getTintStyle } from '@/theme/color';
import { usePalette } from '@/theme/ThemeProvider';

import { AnswerButton } from './AnswerButton';
import { NoteInput } from './NoteInput';
import type { DraftEditor } from './use-inspection-draft';

interface ChecklistItemCardProps {
  item: ChecklistItem;
  value: AnswerValue | undefined;
  note: string;
  hasFailedBefore: boolean;
  editor: DraftEditor;
  onOffsetChange: (itemId: string, y: number) => void;
}

export const ChecklistItemCard = memo(function ChecklistItemCard({
  item,
  value,
  note,
  hasFailedBefore,
  editor,
  onOffsetChange,
}: ChecklistItemCardProps): ReactNode {
  const palette = usePalette();
  const [isNoteRequested, setIsNoteRequested] = useState(false);
  const options: AnswerValue[] = hasFailedBefore ? ['Pass', 'Fail'] : ['Pass', 'Fail', 'NA'];

  function handleChangeNote(text: string): void {
    // Keeps the field open when its last character is deleted.
    setIsNoteRequested(true);
    editor.setNote(item.id, text);
  }

  return (
    <Card
      className="gap-2.5 p-3.5"
      style={value === 'Fail' && { borderColor: getTintStyle(palette, 'danger').borderColor }}
      onLayout={({ nativeEvent }) => onOffsetChange(item.id, nativeEvent.layout.y)}
    >
      <View>
        <Text variant="medium">{item.text}</Text>
        {hasFailedBefore && (
          <Text variant="small" tone="danger">
            Failed last time, so it cannot be N/A.
          </Text>
        )}
      </View>
      <View className="-mr-2.5 flex-row items-center gap-0.5">
        <View role="radiogroup" aria-label={item.text} className="flex-1 flex-row gap-2">
          {options.map((option) => (
            <AnswerButton
              key={option}
              value={option}
              isSelected={option === value}
              onPress={() => editor.setAnswer(item.id, option)}
            />
          ))}
        </View>
        <IconButton
          icon={NoteIcon}
          label={`Add a note: ${item.text}`}
          hasBorder={false}
          onPress={() => setIsNoteRequested(!isNoteRequested)}
        />
      </View>
      {(isNoteRequested || note !== '' || value === 'Fail') && (
        <NoteInput
          label={`Note: ${item.text}`}
          placeholder={value === 'Fail' ? 'What is wrong?' : 'Note'}
          autoFocus={isNoteRequested}
          value={note}
          onChangeText={handleChangeNote}
        />
      )}
    </Card>
  );
});
