import type { Message, Thread } from '@astro/contract';
import { createAction } from '@reduxjs/toolkit';

/** The backend has stored this question and its answer. */
export const exchangeSaved = createAction<{ thread: Thread; messages: Message[] }>('exchangeSaved');
