import type { PrivacySettings } from '../../api/schema.generated';
import { useActor } from '../../hooks/useActor';
import { useOutboxActions, useOutboxItems } from '../../hooks/useOutbox';
import type { OutboxItem } from '../../store/outbox/outboxSlice';

type PrivacyChanges = {
  [Name in keyof PrivacySettings]?: PrivacySettings[Name] | null;
};

type PrivacySetting<Value> = {
  value: Value;
  setValue(value: Value): void;
  /** The outbox item that changes this setting. */
  write?: OutboxItem;
};

/** Returns one privacy setting, with its queued changes applied over the server's value. */
export function usePrivacySetting<Name extends keyof PrivacySettings>(
  name: Name,
): PrivacySetting<PrivacySettings[Name]> {
  const savedSettings: PrivacySettings = useActor().profile;
  const { discardWrite, enqueueWrite } = useOutboxActions();
  const write = useOutboxItems('updatePrivacy').find(item => name in item.args);
  const queuedChanges: PrivacyChanges =
    write === undefined || write.status === 'failed' ? {} : write.args;
  const value = queuedChanges[name] ?? savedSettings[name];

  function setValue(nextValue: PrivacySettings[Name]) {
    if (nextValue === value) {
      return;
    }
    // A superseded value must never reach the server: it could expose photos or chats briefly.
    if (write !== undefined) {
      discardWrite(write.id);
    }
    enqueueWrite({ type: 'updatePrivacy', args: { [name]: nextValue } });
  }

  return { value, setValue, write };
}
