import { useBreakpoint } from '@/hooks/useBreakpoint';
import type { RecordingGrouping } from '@/models/recordingSections';

export function useColumnCount(grouping: RecordingGrouping): number {
  const { isCompact, isShort, isWide, hasLargeText } = useBreakpoint();
  return isCompact || isShort || isWide || hasLargeText || grouping === 'series' ? 1 : 2;
}
