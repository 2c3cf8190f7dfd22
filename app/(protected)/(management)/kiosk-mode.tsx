import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { KioskIntroCard } from '@/components/kiosks/KioskIntroCard';
import { KioskSection } from '@/components/kiosks/KioskSection';
import { KioskSetupForm } from '@/components/kiosks/KioskSetupForm';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Sheet } from '@/components/sheets/Sheet';
import { NoStoresScreen } from '@/components/stores/NoStoresScreen';
import { AppText } from '@/components/text/AppText';
import { useSelectedStore } from '@/hooks/useStores';
import { t } from '@/utils/locale';

export default function KioskModeScreen(): ReactNode {
  const { store } = useSelectedStore();
  const [isSetupOpen, setIsSetupOpen] = useState(false);
  const header = <ScreenHeader title={t('kiosks.modeTitle')} subtitle={store?.name} />;

  if (!store) return <NoStoresScreen header={header} />;

  return (
    <Screen
      header={header}
      footer={
        !store.archived && <Button label={t('kiosks.setUp')} onPress={() => setIsSetupOpen(true)} />
      }
    >
      <KioskIntroCard />
      <KioskSection storeId={store.id} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('kiosks.placementHint')}
      </AppText>
      {isSetupOpen && (
        <Sheet title={t('kiosks.nameTitle')} onClose={() => setIsSetupOpen(false)}>
          <KioskSetupForm store={store} />
        </Sheet>
      )}
    </Screen>
  );
}
