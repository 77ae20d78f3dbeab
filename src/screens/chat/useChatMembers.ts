import type { ChatResponse, Gender } from '../../api/schema.generated';
import { useActor } from '../../hooks/useActor';
import { getCardName } from '../../utils/profileCards';

/**
 * The translation values of a sentence about one member. i18next's types accept a required
 * `context` only for keys that have variants in English.
 */
export type MemberValues = { name: string; context?: Gender };

type ChatMembers = {
  isGuardian: boolean;
  candidate: MemberValues;
  otherMember: MemberValues;
};

export function useChatMembers(chat: ChatResponse): ChatMembers {
  const { isGuardian, otherMemberGender, profile } = useActor();

  return {
    isGuardian,
    candidate: { name: profile.displayName, context: profile.gender },
    otherMember: {
      name: getCardName(chat.otherProfile),
      context: otherMemberGender,
    },
  };
}
