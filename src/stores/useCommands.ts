import type { Intent } from '@hourwell/core';
import { useMemo } from 'react';
import type { Commands, Preview } from '@/sync/commands';
import { useAccount } from './useAccount';
import { useRowReader } from './useRows';

/** For event handlers. While drawing, use `useRows` and `usePreview`, which follow changes. */
export function useCommands(): Commands {
  return useAccount().commands;
}

/** What the intents would do if they were issued now. */
export function usePreview(intents: Intent[]): Preview {
  const commands = useCommands();
  const rows = useRowReader();
  return useMemo(() => commands.preview(intents, rows), [commands, intents, rows]);
}
