import type { Dispatch, UnknownAction } from '@reduxjs/toolkit';

interface QueryLifecycle<Result> {
  dispatch: Dispatch;
  queryFulfilled: PromiseLike<{ data: Result }>;
}

/** Creates an `onQueryStarted` handler that dispatches the result. A failure is the caller's to show. */
export function dispatchOnSuccess<Result>(
  createAction: (result: Result) => UnknownAction,
): (argument: unknown, lifecycle: QueryLifecycle<Result>) => Promise<void> {
  return async (_, { dispatch, queryFulfilled }) => {
    const [outcome] = await Promise.allSettled([queryFulfilled]);
    if (outcome.status === 'fulfilled') {
      dispatch(createAction(outcome.value.data));
    }
  };
}
