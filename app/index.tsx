import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { TABS_BY_ROLE } from '@/constants/tabs';
import { useAppSelector } from '@/store/hooks';
import { selectIsKiosk } from '@/store/slices/authSlice';

export default function StartRedirect(): ReactNode {
  const role = useAppSelector((state) => state.auth.identity?.role);
  const isKiosk = useAppSelector(selectIsKiosk);
  if (isKiosk) return <Redirect href="/kiosk" />;
  return <Redirect href={role ? `/${TABS_BY_ROLE[role][0]}` : '/sign-in'} />;
}
