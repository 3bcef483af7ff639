import { summaryOfDay, type Day } from '@hourwell/core';
import { router } from 'expo-router';
import type { PushPayload } from '@/services/pushChannel';
import { useAccount } from '@/stores/useAccount';

/** Goes to what a notification is about. An event has no page but its line in the list. */
export function useOpenSubject(): (payload: PushPayload) => void {
  const { id, selection, commands } = useAccount();

  function openDay(day: Day): void {
    const { choosePractitioner, chooseBranch, showDay } = selection.getState();
    const [first] = summaryOfDay(commands.currentRows(), id, day).sessions;
    choosePractitioner(id);
    if (first) chooseBranch(first.branchId);
    showDay(day);
    router.dismissTo('/');
  }

  function openRequests(): void {
    selection.getState().choosePractitioner(id);
    router.navigate('/requests');
  }

  return ({ kind, refId, day }) => {
    if (day) openDay(day);
    else if (kind === 'courseReminder') router.navigate('/profile');
    else if (refId) router.navigate(`/appointments/${refId}`);
    else if (kind === 'request') openRequests();
    else router.navigate('/notifications');
  };
}
