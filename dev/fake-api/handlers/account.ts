import { createFieldError } from '../../../server/src/domain/apiError.ts';
import { parseInput } from '../../../server/src/http/problem.ts';
import {
  accountLanguageBodySchema,
  changePasswordBodySchema,
  switchOrganisationBodySchema,
  type MembershipList,
} from '../../../server/src/modules/account/schemas.ts';
import type { AuthTokens } from '../../../server/src/modules/auth/schemas.ts';
import {
  organisationChangesSchema,
  type Organisation,
} from '../../../server/src/modules/organisations/schemas.ts';
import { TEST_PASSWORD } from '../../testLogins.ts';
import { getRecord, type FakeHandlers } from '../handler.ts';
import { issueTokens } from '../tokens.ts';

export const accountHandlers: FakeHandlers = {
  /** The fake stores no passwords, so TEST_PASSWORD stays valid. */
  changePassword({ body }): void {
    if (parseInput(changePasswordBodySchema, body).currentPassword !== TEST_PASSWORD)
      throw createFieldError('WRONG_PASSWORD', 'currentPassword', 'currentPassword is incorrect');
  },

  /** The fake sends no mail, so it only validates the language. */
  setAccountLanguage({ body }): void {
    parseInput(accountLanguageBodySchema, body);
  },

  listMemberships({ state: { organisation }, getCaller }): MembershipList {
    const { id: orgId, name: organisationName } = organisation;
    return { memberships: [{ orgId, organisationName, role: getCaller().role, current: true }] };
  },

  switchOrganisation({ state, body, getCaller }): AuthTokens {
    getRecord([state.organisation], parseInput(switchOrganisationBodySchema, body).orgId);
    return issueTokens(state, getCaller().member);
  },

  editOrganisation({ state, body }): Organisation {
    return Object.assign(state.organisation, parseInput(organisationChangesSchema, body));
  },
};
