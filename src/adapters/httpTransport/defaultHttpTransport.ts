import axios from 'axios';

import type {HttpTransport} from './HttpTransport';

/** The transport that axios selects for the runtime: XMLHttpRequest on a phone. */
export const defaultHttpTransport: HttpTransport = axios.getAdapter(
  axios.defaults.adapter,
);
