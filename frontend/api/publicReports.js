import { useMutation } from '@tanstack/react-query';
import { client } from './client';
import { usePagedList } from './pagedList';

export const usePublicReports = (restaurantId) =>
  usePagedList(
    ['reports', restaurantId],
    `/restaurants/${encodeURIComponent(restaurantId)}/reports`,
  );

/** Flagging again changes nothing, so it counts as done. */
export const useFlagReport = (reportId) =>
  useMutation({
    mutationFn: (reason) =>
      client.post(`/reports/${reportId}/flags`, { reason }).catch((error) => {
        if (error.code !== 'already_flagged') throw error;
      }),
  });
