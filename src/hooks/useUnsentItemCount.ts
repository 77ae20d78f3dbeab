import { useAppSelector } from './useAppStore';

/** Counts the outbox items that are waiting or have failed. */
export function useUnsentItemCount(): number {
  return useAppSelector(
    state => state.outbox.items.filter(item => item.status !== 'sent').length,
  );
}
