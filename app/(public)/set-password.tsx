import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { SetPasswordForm } from '@/components/auth/SetPasswordForm';
import { Button } from '@/components/buttons/Button';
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
  const [isComplete, setIsComplete] = useState(false);
  const linkQuery = useInspectEmailLinkQuery({ body: { token } }, { skip: isComplete });
  const failure = linkQuery.error && getApiFailure(linkQuery.error);
  const header = <ScreenHeader title={t('common.appName')} />;

  // The protected routes exist only after the render in which the auth session starts.
  useEffect(() => {
    if (isComplete) resetNavigation();
  }, [isComplete]);

  function completeSignIn(tokens: AuthTokens): void {
    setIsComplete(true);
    dispatch(startAuthSession(tokens));
  }

  if (failure && !failure.isTransient) {
    const message = t(
      failure.code === 'NO_BUSINESS_ACCOUNT' ? 'errors.NO_BUSINESS_ACCOUNT' : 'errors.INVALID_LINK',
    );
    return (
      <Screen
        header={header}
        footer={
          <Button
            label={t('auth.requestNewLink')}
            onPress={() => router.replace('/forgot-password')}
          />
        }
      >
        <EmptyState
          icon="link-variant-off"
          tone="warning"
          title={t('auth.invalidLinkTitle')}
          message={message}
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
