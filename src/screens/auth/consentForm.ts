import type { MemberRole, RoleChoice } from '../../api/authApi';
import type {
  CandidateRoleRequest,
  GuardianRoleRequest,
} from '../../api/schema.generated';

export type ConsentValues = CandidateRoleRequest & GuardianRoleRequest;

export type Declaration = Exclude<keyof ConsentValues, 'displayName'>;

export const DECLARATIONS_BY_ROLE: Record<MemberRole, Declaration[]> = {
  candidate: [
    'isMuslimSeekingMarriage',
    'acceptsTerms',
    'allowsReligiousDataUse',
  ],
  guardian: ['isAdult', 'acceptsTerms'],
};

export const DEFAULT_CONSENT_VALUES: ConsentValues = {
  displayName: '',
  isAdult: false,
  isMuslimSeekingMarriage: false,
  acceptsTerms: false,
  allowsReligiousDataUse: false,
};

export function buildRoleChoice(
  role: MemberRole,
  { displayName, isAdult, acceptsTerms, ...candidateValues }: ConsentValues,
): RoleChoice {
  return role === 'guardian'
    ? { role, consent: { displayName, isAdult, acceptsTerms } }
    : { role, consent: { ...candidateValues, acceptsTerms } };
}
