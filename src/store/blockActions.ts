import { createAction } from '@reduxjs/toolkit';

/** Dispatched once the server has stored a block. A slice that holds that user's content drops it. */
export const userBlocked = createAction<{ userId: string }>(
  'blocks/userBlocked',
);
