import { useState, type ReactNode } from 'react';

import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { IconTile } from '@/components/icons/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { Section } from '@/components/lists/Section';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { AppText } from '@/components/text/AppText';
import { useShowToast } from '@/context/ToastContext';
import { useProfile } from '@/hooks/useProfile';
import { useEditOrganisationMutation, type Weekday } from '@/store/api/generatedApi';
import { getFailureMessage } from '@/utils/apiFailure';
import { t } from '@/utils/locale';

import { OrganisationNameForm } from './OrganisationNameForm';

/** Indexed by Weekday. */
const WEEKDAY_KEYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const WEEKDAY_OPTIONS: Weekday[] = [1, 2, 3, 4, 5, 6, 0];

function formatWeekday(weekday: Weekday): string {
  return t(`settings.weekdays.${WEEKDAY_KEYS[weekday]}`);
}

function WeekStartSheet({ value, onClose }: { value: Weekday; onClose: () => void }): ReactNode {
  const showToast = useShowToast();
  const [editOrganisation, { isLoading, error, originalArgs }] = useEditOrganisationMutation();
  const pendingWeekday = isLoading ? originalArgs?.organisationChanges.weekStartsOn : undefined;

  async function saveWeekStart(weekStartsOn: Weekday): Promise<void> {
    if (isLoading) return;
    const result = await editOrganisation({ organisationChanges: { weekStartsOn } });
    if (result.error) return;
    showToast(t('common.changesSaved'));
    onClose();
  }

  return (
    <Sheet title={t('settings.weekStart')} onClose={onClose}>
      <AppText variant="note" color="textMuted" align="center">
        {t('settings.weekStartHint')}
      </AppText>
      <Banner tone="danger" message={error && getFailureMessage(error)} />
      <Card variant="rows">
        {WEEKDAY_OPTIONS.map((weekday) => (
          <OptionRow
            key={weekday}
            title={formatWeekday(weekday)}
            subtitle={weekday === pendingWeekday ? t('settings.saving') : undefined}
            isSelected={weekday === value}
            onPress={() => void saveWeekStart(weekday)}
          />
        ))}
      </Card>
    </Sheet>
  );
}

export function OrganisationSection(): ReactNode {
  const { name, weekStartsOn } = useProfile().organisation;
  const [editedField, setEditedField] = useState<'name' | 'weekStartsOn'>();
  const closeSheet = (): void => setEditedField(undefined);

  return (
    <>
      <Section title={t('settings.business')}>
        <ListRow
          leading={<IconTile icon="domain" />}
          title={t('settings.businessName')}
          subtitle={name}
          onPress={() => setEditedField('name')}
        />
        <ListRow
          leading={<IconTile icon="calendar-week-begin-outline" tone="info" />}
          title={t('settings.weekStart')}
          subtitle={formatWeekday(weekStartsOn)}
          onPress={() => setEditedField('weekStartsOn')}
        />
      </Section>
      {editedField === 'name' && (
        <Sheet title={t('settings.renameBusiness')} onClose={closeSheet}>
          <OrganisationNameForm name={name} onSaved={closeSheet} />
        </Sheet>
      )}
      {editedField === 'weekStartsOn' && (
        <WeekStartSheet value={weekStartsOn} onClose={closeSheet} />
      )}
    </>
  );
}
