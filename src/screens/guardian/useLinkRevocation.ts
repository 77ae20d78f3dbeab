import { useOutboxActions, useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

type Link = { linkId: string; displayName: string };

type LinkRevocation = {
  /** The outbox item that ends the link. */
  write?: OutboxItem;
  revokeLink(): void;
};

export function useLinkRevocation({
  linkId,
  displayName,
}: Link): LinkRevocation {
  const { enqueueWrite, retryWrite } = useOutboxActions();
  const write = useOutboxItems('revokeGuardianLink').find(
    item => item.args.linkId === linkId,
  );

  function revokeLink() {
    if (write === undefined) {
      enqueueWrite({
        type: 'revokeGuardianLink',
        args: { linkId },
        memberName: displayName,
      });
    } else if (write.status === 'failed') {
      retryWrite(write.id);
    }
  }

  return { write, revokeLink };
}
