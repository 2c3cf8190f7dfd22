import type { ReactNode } from 'react';

import { Section } from '@/components/lists/Section';
import { OptionRow } from '@/components/sheets/OptionRow';
import type { Role } from '@/types/api';
import { t } from '@/utils/locale';

import { RoleTile } from './RoleTile';

const ROLES: Role[] = ['employee', 'manager', 'owner'];

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleField({ value, onChange }: RoleFieldProps): ReactNode {
  return (
    <Section title={t('team.role')}>
      {ROLES.map((role) => (
        <OptionRow
          key={role}
          leading={<RoleTile role={role} />}
          title={t(`common.roles.${role}`)}
          subtitle={t(`team.roleHints.${role}`)}
          isSelected={role === value}
          onPress={() => onChange(role)}
        />
      ))}
    </Section>
  );
}
