import type {AxiosAdapter} from 'axios';

/** Sends the API client's requests. It rejects only when no response arrives. */
export type HttpTransport = AxiosAdapter;
