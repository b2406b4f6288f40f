import {transientQueryOptions} from '../account/queryCache';

/** Options of a query that reads the phone's own state, and therefore also runs offline. */
export const deviceQueryOptions = {
  ...transientQueryOptions,
  networkMode: 'always',
} as const;
