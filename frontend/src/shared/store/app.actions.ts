import { createAction } from '@reduxjs/toolkit';
import type { ChangeTopic } from '../database/database.types';

export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');

/** Dispatched after commits. Topics of commits that follow each other closely are combined. */
export const databaseChanged = createAction<{ topics: ChangeTopic[] }>('app/databaseChanged');

/** Returns a saga pattern that matches `databaseChanged` actions with one of `topics`. */
export function matchDatabaseChange(...topics: ChangeTopic[]): (action: unknown) => boolean {
  return (action) =>
    databaseChanged.match(action) && action.payload.topics.some((topic) => topics.includes(topic));
}
