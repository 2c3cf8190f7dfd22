import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { SetPasswordForm } from '@/components/auth/SetPasswordForm';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { EmptyState } from '@/components/feedback/EmptyState';
import { QueryContent } from '@/components/feedback/QueryContent';
import { Skeleton } from '@/components/feedback/Skeleton';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { useInspectEmailLinkQuery, type AuthTokens } from '@/store/api/generatedApi';
import { useAppDispatch } from '@/store/hooks';
import { startAuthSession } from '@/store/thunks/authThunks';
import { getApiFailure } from '@/utils/apiFailure';
import { t } from '@/utils/locale';
import { resetNavigation } from '@/utils/navigation';

/** Opened by the deep link `awning://set-password?token=...`, whether or not someone is signed in. */
export default function SetPasswordScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const [outcome, setOutcome] = useState<'signedIn' | 'savedWithoutMembership'>();
  const linkQuery = useInspectEmailLinkQuery({ body: { token } }, { skip: outcome !== undefined });
  const failure = linkQuery.error && getApiFailure(linkQuery.error);
  const header = <ScreenHeader title={t('common.appName')} />;
  const doneButton = <Button label={t('common.done')} onPress={resetNavigation} />;

  // The protected routes exist only after the render in which the auth session starts.
  useEffect(() => {
    if (outcome === 'signedIn') resetNavigation();
  }, [outcome]);

  function completeSignIn(tokens: AuthTokens | null): void {
    setOutcome(tokens ? 'signedIn' : 'savedWithoutMembership');
    if (tokens) dispatch(startAuthSession(tokens));
  }

  if (outcome === 'savedWithoutMembership') {
    return (
      <Screen header={header} footer={doneButton}>
        <EmptyState
          icon="lock-check-outline"
          tone="success"
          title={t('auth.passwordSavedTitle')}
          message={t('auth.passwordSavedMessage')}
        />
        <Banner tone="warning" message={t('errors.NO_BUSINESS_ACCOUNT')} />
      </Screen>
    );
  }

  if (failure && !failure.isTransient) {
    // The server sends no new link for a deactivated member's invitation.
    const isDeactivated = failure.code === 'NO_BUSINESS_ACCOUNT';
    const newLinkButton = (
      <Button label={t('auth.requestNewLink')} onPress={() => router.replace('/forgot-password')} />
    );
    return (
      <Screen header={header} footer={isDeactivated ? doneButton : newLinkButton}>
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('auth.invalidLinkTitle')}
          message={t(isDeactivated ? 'errors.NO_BUSINESS_ACCOUNT' : 'errors.INVALID_LINK')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <QueryContent query={linkQuery} skeleton={<Skeleton height={320} />}>
        {(link) => <SetPasswordForm token={token} link={link} onPasswordSet={completeSignIn} />}
      </QueryContent>
    </Screen>
  );
}
