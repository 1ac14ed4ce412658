import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PushPermission } from '../alerts/types';
import { queryClient } from '../api/queryClient';
import { queryKeys } from '../api/queryKeys';
import { push } from '../platform/push';

const queryKey = queryKeys.pushPermission;

interface PermissionControl {
  permission: UseQueryResult<PushPermission>;
  /** Shows the system's prompt. A browser allows that only in answer to a tap. */
  ask: () => void;
}

export function usePushPermission(): PermissionControl {
  // As a query, it is read again when the member returns from the system's settings.
  const permission = useQuery({ queryKey, queryFn: push.permission });
  const { mutate } = useMutation({
    mutationFn: push.requestPermission,
    onSuccess: (answer) => queryClient.setQueryData(queryKey, answer),
  });
  return { permission, ask: () => mutate() };
}
