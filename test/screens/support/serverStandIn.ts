import axios, { AxiosError, CanceledError } from 'axios';

/** By "METHOD /path". A function gets the request's body. */
export type Answers = Record<string, Answer | ((body) => Answer)>;
type Answer = { status?: number; body?: unknown };

const untilAborted = ({ signal }) =>
  new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new CanceledError())));

const emptyPull = () => ({
  body: {
    records: [],
    removedTripIds: [],
    cursor: 'start',
    more: false,
    clock: new Date().toISOString(),
  },
});

/**
 * Answers the app's calls without a socket. Unless `answers` says otherwise a pull brings nothing,
 * a push stays under way, so that edits remain on the device, and other calls find no connection.
 */
export function standInForServer(answers: Answers) {
  axios.defaults.adapter = async (config) => {
    const call = `${config.method!.toUpperCase()} ${config.url}`;
    const sent =
      typeof config.data === 'string' && config.data.startsWith('{')
        ? JSON.parse(config.data)
        : config.data;
    const answer = { 'POST /sync/pull': emptyPull, ...answers }[call];
    if (sent?.wait || (!answer && call === 'POST /sync/push')) return untilAborted(config);
    if (!answer) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const { status = 200, body } = typeof answer === 'function' ? answer(sent) : answer;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (status >= 400) throw new AxiosError('Refused', undefined, config, undefined, response);
    return response;
  };
}
