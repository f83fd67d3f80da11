import type { HistoryPage } from '../../types/api';
import { baseApi, STAFF_DATA_TAG } from './base-api';

const PAGE_SIZE = 20;

interface HistoryArgs {
  gymId: string;
  studentId: string;
}

// The generator emits single-page queries only. An infinite query refetches every loaded page after a change.
export const { useStudentHistoryInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    studentHistory: build.infiniteQuery<
      HistoryPage,
      HistoryArgs,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg: { gymId, studentId }, pageParam }) => ({
        url: `/gyms/${gymId}/students/${studentId}/history`,
        params: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
      providesTags: [STAFF_DATA_TAG],
    }),
  }),
});
