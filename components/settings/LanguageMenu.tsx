import { useState, type ReactNode } from 'react';

import { FilterChip } from '@/components/buttons/FilterChip';
import { Card } from '@/components/cards/Card';
import { OptionRow } from '@/components/sheets/OptionRow';
import { Sheet } from '@/components/sheets/Sheet';
import { useLanguage } from '@/hooks/useLocale';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settingsSlice';
import { LANGUAGE_SETTINGS, t } from '@/utils/locale';

/** A chip that names the app's language and opens the language setting. */
export function LanguageMenu(): ReactNode {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const languageSetting = useAppSelector((state) => state.settings.language);
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <FilterChip
        label={t(`settings.languages.${language}`)}
        icon="translate"
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <Card variant="rows">
            {LANGUAGE_SETTINGS.map((option) => (
              <OptionRow
                key={option}
                title={t(`settings.languages.${option}`)}
                isSelected={option === languageSetting}
                onPress={() => {
                  dispatch(settingsChanged({ language: option }));
                  setIsOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
