import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/buttons/SegmentedControl';
import { SectionHeader } from '@/components/lists/SectionHeader';

/** A SegmentedControl under a heading that shows its label. */
export function SegmentedField<Value extends string>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <View>
      <SectionHeader title={props.label} />
      <SegmentedControl {...props} />
    </View>
  );
}
