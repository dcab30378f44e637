import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { IconButton } from '@/components/ui/IconButton';
import { CloseIcon, SearchIcon } from '@/components/ui/icons';
import { Input } from '@/components/ui/Input';
import { JOB_STATUSES } from '@/domain/record-types';
import { MAX_ADDRESS_LENGTH } from '@/domain/text-input';

import type { StatusFilter } from './use-job-list';

const STATUS_FILTERS: StatusFilter[] = ['In date', ...JOB_STATUSES];

interface StatusChipsProps {
  statusFilter: StatusFilter | null;
  onChangeStatusFilter: (statusFilter: StatusFilter | null) => void;
}

function StatusChips({ statusFilter, onChangeStatusFilter }: StatusChipsProps): ReactNode {
  return (
    <ChipScroller>
      {STATUS_FILTERS.map((option) => (
        <Chip
          key={option}
          label={option}
          isSelected={option === statusFilter}
          onPress={() => onChangeStatusFilter(option === statusFilter ? null : option)}
        />
      ))}
    </ChipScroller>
  );
}

interface TagFiltersProps extends StatusChipsProps {
  searchText: string;
  onChangeSearchText: (searchText: string) => void;
}

export function TagFilters({
  searchText,
  onChangeSearchText,
  ...statusProps
}: TagFiltersProps): ReactNode {
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Input
            label="Search tags"
            icon={SearchIcon}
            placeholder="Site, client or equipment"
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_ADDRESS_LENGTH}
            value={searchText}
            onChangeText={onChangeSearchText}
          />
        </View>
        {searchText !== '' && (
          <IconButton
            icon={CloseIcon}
            label="Clear search"
            onPress={() => onChangeSearchText('')}
          />
        )}
      </View>
      <StatusChips {...statusProps} />
    </View>
  );
}
