import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { ThreadRow } from './threadRows';

/** Announces to screen readers each message that arrives while the thread is focused. */
export function useMessageAnnouncement(
  rows: ThreadRow[],
  senderName: string,
): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const lastIncomingRow = rows
    .filter(row => row.kind === 'text' && !row.isOutgoing)
    .at(-1);
  const previousIdRef = useRef(lastIncomingRow?.id);

  const announceMessage = useEffectEvent((body: string) => {
    if (isFocused) {
      AccessibilityInfo.announceForAccessibility(
        t('chat.message.withSender', { name: senderName, body }),
      );
    }
  });
  useEffect(() => {
    if (lastIncomingRow && lastIncomingRow.id !== previousIdRef.current) {
      previousIdRef.current = lastIncomingRow.id;
      announceMessage(lastIncomingRow.body);
    }
  }, [lastIncomingRow]);
}
