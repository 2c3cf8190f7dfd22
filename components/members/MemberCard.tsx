import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/cards/Card';
import { Avatar } from '@/components/icons/Avatar';
import { AppText } from '@/components/text/AppText';
import { SPACING } from '@/constants/layout';

interface MemberCardProps {
  member: { displayName: string; email: string };
  /** Status chips below the name. */
  children: ReactNode;
}

export function MemberCard({ member, children }: MemberCardProps): ReactNode {
  return (
    <Card style={styles.card}>
      <Avatar name={member.displayName} variant="hero" />
      <View style={styles.text}>
        <AppText variant="heading" align="center">
          {member.displayName}
        </AppText>
        <AppText variant="note" color="textMuted" align="center">
          {member.email}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  text: { alignSelf: 'stretch' },
});
