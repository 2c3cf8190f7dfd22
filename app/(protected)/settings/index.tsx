import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { StatusChip } from '@/components/feedback/StatusChip';
import { SegmentedField } from '@/components/inputs/SegmentedField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { MemberCard } from '@/components/members/MemberCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';
import { AppText } from '@/components/text/AppText';
import { useUnsentDraftWarning } from '@/hooks/drafts/useDrafts';
import { useLocaleKey } from '@/hooks/useLocale';
import { useProfile } from '@/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { APPEARANCES, settingsChanged } from '@/store/slices/settingsSlice';
import { signOut } from '@/store/thunks/authThunks';
import { LANGUAGE_SETTINGS, t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

export default function SettingsScreen(): ReactNode {
  useLocaleKey();
  const dispatch = useAppDispatch();
  const { member, organisation, openShift } = useProfile();
  const { appearance, language } = useAppSelector((state) => state.settings);
  const draftWarning = useUnsentDraftWarning();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <MemberCard member={member}>
        <StatusChip
          tone="neutral"
          label={joinDetails(t(`common.roles.${member.role}`), organisation.name)}
        />
      </MemberCard>
      {member.role === 'owner' && <OrganisationSection />}
      <AccountSection />
      <SegmentedField
        label={t('settings.language')}
        options={LANGUAGE_SETTINGS}
        getOptionLabel={(option) => t(`settings.languages.${option}`)}
        value={language}
        onChange={(option) => dispatch(settingsChanged({ language: option }))}
      />
      <SegmentedField
        label={t('settings.appearance')}
        options={APPEARANCES}
        getOptionLabel={(option) => t(`settings.appearances.${option}`)}
        value={appearance}
        onChange={(option) => dispatch(settingsChanged({ appearance: option }))}
      />
      <AppText variant="caption" color="textMuted" align="center" style={styles.footnote}>
        {t('settings.privacy')}
      </AppText>
      <Button
        label={t('settings.signOut')}
        icon="logout"
        variant="secondary"
        onPress={() => setIsConfirmingSignOut(true)}
      />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t(openShift ? 'settings.signOutWhileClockedIn' : 'settings.signOutMessage')}
          warningMessage={draftWarning}
          confirmLabel={t('settings.signOut')}
          isDestructive
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: 'auto' },
});
