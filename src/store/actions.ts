import {createAction} from '@reduxjs/toolkit';

/** The preferences and the stored session have been read. */
export const storeStarted = createAction('app/storeStarted');
