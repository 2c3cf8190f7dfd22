import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { RADIUS, SPACING } from '@/constants/layout';

import { Touchable } from './Touchable';

interface LinkButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

/** A text action for a heading. Its touch area extends past the text without taking layout space. */
export function LinkButton({ label, onPress, isDisabled }: LinkButtonProps): ReactNode {
  return (
    <Touchable isDisabled={isDisabled} onPress={onPress} style={styles.button}>
      <AppText variant="label" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { padding: SPACING.md, margin: -SPACING.md, borderRadius: RADIUS.full },
});
