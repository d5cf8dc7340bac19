import type { NamedStream } from '@/models/stream';

export interface TargetRowProps {
  stream: NamedStream;
  disabled: boolean;
  /** Called once the target has received `stream`. */
  onSent: () => void;
}
