import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button } from '@/components/buttons/Button';
import { ButtonRow } from '@/components/buttons/ButtonRow';
import { Card } from '@/components/cards/Card';
import { Banner } from '@/components/feedback/Banner';
import { SectionHeader } from '@/components/lists/SectionHeader';
import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/context/ColorSchemeContext';
import { useDevice } from '@/context/DeviceContext';
import { useIsNarrow } from '@/hooks/useLayoutSize';
import { useProfile } from '@/hooks/useProfile';
import type { Store } from '@/types/api';
import { t } from '@/utils/locale';
import { encodeStoreLabel } from '@/utils/scannedCodes';
import { buildStoreLabelFileName, buildStoreLabelHtml } from '@/utils/storeLabel';

const CODE_SIZE = 87;

type ExportMethod = 'print' | 'share';

export function StoreLabelSection({ store }: { store: Store }): ReactNode {
  const colors = useColors();
  const isNarrow = useIsNarrow();
  const { printHtml, shareHtmlAsPdf } = useDevice();
  const { organisation } = useProfile();
  const [pendingMethod, setPendingMethod] = useState<ExportMethod>();
  const [failureMessage, setFailureMessage] = useState<string>();

  async function exportLabel(method: ExportMethod): Promise<void> {
    if (pendingMethod) return;
    setPendingMethod(method);
    setFailureMessage(undefined);
    try {
      const html = await buildStoreLabelHtml(store, organisation.name);
      if (method === 'print') await printHtml(html);
      else await shareHtmlAsPdf(html, buildStoreLabelFileName(store.name));
    } catch {
      setFailureMessage(t('stores.label.failed'));
    }
    setPendingMethod(undefined);
  }

  return (
    <View>
      <SectionHeader title={t('stores.label.title')} />
      <Card>
        <View style={[styles.preview, !isNarrow && styles.row]}>
          <View
            accessible
            role="img"
            aria-label={t('stores.label.codeLabel')}
            style={[
              styles.code,
              { backgroundColor: colors.qrBackground, borderColor: colors.border },
            ]}
          >
            <QRCode
              value={encodeStoreLabel(store.storeCode)}
              size={CODE_SIZE}
              color={colors.qrForeground}
              backgroundColor={colors.qrBackground}
            />
          </View>
          <View style={styles.text}>
            <AppText variant="bodyMedium">{t('stores.label.purpose')}</AppText>
            <AppText variant="caption" color="textMuted">
              {t('stores.label.hint')}
            </AppText>
          </View>
        </View>
        <Banner tone="danger" message={failureMessage} />
        <ButtonRow>
          {(['print', 'share'] as const).map((method) => (
            <Button
              key={method}
              label={t(`stores.label.${method}`)}
              icon={method === 'print' ? 'printer-outline' : 'export-variant'}
              variant="secondary"
              isLoading={pendingMethod === method}
              onPress={() => void exportLabel(method)}
            />
          ))}
        </ButtonRow>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  preview: { alignItems: 'center', gap: SPACING.lg },
  code: { padding: SPACING.md, borderWidth: 1, borderRadius: RADIUS.tile },
  text: { flexShrink: 1, gap: SPACING.xs },
});
