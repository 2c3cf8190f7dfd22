import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Avatar } from '@/components/icons/Avatar';
import { IconTile } from '@/components/icons/IconTile';
import { SearchField } from '@/components/inputs/SearchField';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useListMembersQuery, type Member } from '@/store/api/generatedApi';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

const MAX_OPTION_COUNT = 30;

export interface MemberPickerProps {
  memberId: string | undefined;
  onChange: (member: Member) => void;
  /** Adds the option "Everyone". */
  onClear?: () => void;
}

type MemberPickerSheetProps = MemberPickerProps & { onClose: () => void };

function MemberOptions({
  memberId,
  onChange,
  onClear,
  onClose,
}: MemberPickerSheetProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim().slice(0, MAX_NAME_LENGTH));
  const query = useListMembersQuery({ search, limit: MAX_OPTION_COUNT });
  // Keeps the sheet from shrinking to nothing as the search narrows.
  const minHeight = useWindowDimensions().height / 2;

  function selectMember(member: Member | undefined): void {
    onClose();
    if (member) onChange(member);
    else onClear?.();
  }

  return (
    <View style={{ minHeight, gap: SPACING.md }}>
      <SearchField label={t('team.search')} value={searchText} onChange={setSearchText} />
      <QueryContent query={{ ...query, currentData: query.data }}>
        {({ items, nextCursor }) =>
          items.length === 0 ? (
            <EmptyState
              icon="account-search-outline"
              title={t('team.noMatchesTitle')}
              message={t('shiftEditor.noMembersMessage')}
            />
          ) : (
            <>
              <Card variant="rows">
                {onClear && !search && (
                  <OptionRow
                    title={t('shifts.allMembers')}
                    leading={<IconTile icon="account-group-outline" tone="neutral" />}
                    isSelected={memberId === undefined}
                    onPress={() => selectMember(undefined)}
                  />
                )}
                {items.map((member) => (
                  <OptionRow
                    key={member.id}
                    title={member.displayName}
                    subtitle={
                      member.active
                        ? joinDetails(t(`common.roles.${member.role}`), ...member.storeNames)
                        : t('team.status.deactivated')
                    }
                    leading={<Avatar name={member.displayName} />}
                    isSelected={member.id === memberId}
                    onPress={() => selectMember(member)}
                  />
                ))}
              </Card>
              {nextCursor !== null && (
                <AppText variant="caption" color="textMuted" align="center">
                  {t('shiftEditor.moreMembers')}
                </AppText>
              )}
            </>
          )
        }
      </QueryContent>
    </View>
  );
}

export function MemberPickerSheet(pickerProps: MemberPickerSheetProps): ReactNode {
  return (
    <Sheet title={t('shiftEditor.chooseMember')} onClose={pickerProps.onClose}>
      <MemberOptions {...pickerProps} />
    </Sheet>
  );
}
