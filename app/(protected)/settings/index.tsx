import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { ConfirmDialog } from '@/components/feedback/ConfirmDialog';
import { StatusChip } from '@/components/feedback/StatusChip';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { MemberCard } from '@/components/members/MemberCard';
import { AccountSection } from '@/components/settings/AccountSection';
import { OrganisationSection } from '@/components/settings/OrganisationSection';
import { AppText } from '@/components/text/AppText';
import { useProfile } from '@/hooks/useProfile';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { APPEARANCES, settingsChanged } from '@/store/slices/settingsSlice';
import { signOut } from '@/store/thunks/authThunks';
import { t } from '@/utils/locale';
import { joinDetails } from '@/utils/text';

export default function SettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { member, organisation, openShift } = useProfile();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Screen
      header={<ScreenHeader title={t('settings.title')} />}
      footer={
        <Button
          label={t('settings.signOut')}
          icon="logout"
          variant="secondary"
          onPress={() => setIsConfirmingSignOut(true)}
        />
      }
    >
      <MemberCard member={member}>
        <StatusChip
          tone="neutral"
          label={joinDetails(t(`common.roles.${member.role}`), organisation.name)}
        />
      </MemberCard>
      {member.role === 'owner' && <OrganisationSection />}
      <AccountSection />
      <View>
        <SectionHeader title={t('settings.appearance')} />
        <SegmentedControl
          label={t('settings.appearance')}
          options={APPEARANCES}
          getOptionLabel={(option) => t(`settings.appearances.${option}`)}
          value={appearance}
          onChange={(option) => dispatch(settingsChanged({ appearance: option }))}
        />
      </View>
      <AppText variant="caption" color="textMuted" align="center" style={styles.footnote}>
        {t('settings.privacy')}
      </AppText>
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('settings.signOutTitle')}
          message={t(openShift ? 'settings.signOutWhileClockedIn' : 'settings.signOutMessage')}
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
