import { selectUnsentItems } from '../store/outbox/outboxSlice';
import { useAppSelector } from './useAppStore';

export function useUnsentItemCount(): number {
  return useAppSelector(state => selectUnsentItems(state).length);
}
