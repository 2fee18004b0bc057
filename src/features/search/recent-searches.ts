import * as v from 'valibot';
import { defineSessionService } from '../../connection/session-service';
import { createStoredSetting } from '../../storage/stored-setting';
import { foldText } from '../../text/fold-text';

const MAXIMUM_QUERY_COUNT = 10;

/** The account's queries, newest first. */
export const getRecentSearches = defineSessionService((session) => {
  const setting = createStoredSetting(session.storage, 'recentSearches', {
    version: 1,
    schema: v.array(v.string()),
    defaultValue: [],
  });

  const omitQuery = (query: string) =>
    setting.getState().filter((other) => foldText(other) !== foldText(query));

  return {
    setting,
    addQuery: (query: string) =>
      void setting.setValue([query, ...omitQuery(query)].slice(0, MAXIMUM_QUERY_COUNT)),
    removeQuery: (query: string) => void setting.setValue(omitQuery(query)),
  };
});
