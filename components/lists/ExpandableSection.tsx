import { useState, type ReactNode } from 'react';

import { Button } from '@/components/buttons/Button';
import { t } from '@/utils/locale';

import { Section } from './Section';
import type { SectionHeaderProps } from './SectionHeader';

interface ExpandableSectionProps extends SectionHeaderProps {
  collapsedRowCount: number;
  children: ReactNode[];
}

/** A Section that shows its first rows, and the others on request. */
export function ExpandableSection({
  collapsedRowCount,
  children,
  ...headerProps
}: ExpandableSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as high as a row, so hiding a single row would save nothing.
  const isCollapsible = children.length > collapsedRowCount + 1;

  return (
    <Section {...headerProps}>
      {isCollapsible && !isExpanded ? children.slice(0, collapsedRowCount) : children}
      {isCollapsible && (
        <Button
          variant="text"
          label={
            isExpanded ? t('common.showFewer') : t('common.showAll', { count: children.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Section>
  );
}
