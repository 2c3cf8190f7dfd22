import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { LinkButton } from '@/components/buttons/LinkButton';
import { SPACING } from '@/constants/layout';
import { t } from '@/utils/locale';

/** A new delivery starts at `storeId`, the store to which the board is filtered. */
export function BoardActions({ storeId }: { storeId: string | undefined }): ReactNode {
  return (
    <View style={styles.row}>
      <LinkButton
        label={t('deliveries.board.myDrafts')}
        onPress={() => router.navigate('/my-deliveries')}
      />
      <Button
        label={t('deliveries.board.newDelivery')}
        icon="plus"
        onPress={() => router.navigate({ pathname: '/drafts/new', params: { store: storeId } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
  },
});
