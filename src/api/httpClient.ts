import axios, { type AxiosResponse } from 'axios';
import { REQUEST_TIMEOUT_MS } from '../constants/network';
import type { RequestResult } from './errors';

export type HttpRequest = {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  params?: object;
  data?: object;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
};

export type HttpClient = {
  sendRequest(request: HttpRequest): Promise<RequestResult>;
};

export function createHttpClient(
  apiUrl: string,
  token: string | null,
): HttpClient {
  const instance = axios.create({
    baseURL: apiUrl,
    headers: token === null ? {} : { Authorization: `Bearer ${token}` },
    // The server reads a list as `sect=a&sect=b`; the default is `sect[]=a`.
    paramsSerializer: { indexes: null },
    // Resolve for every status, so that a rejection always means that no response arrived.
    validateStatus: null,
  });

  async function sendRequest({
    onProgress,
    ...config
  }: HttpRequest): Promise<RequestResult> {
    // The `timeout` option of axios limits the total duration, which would abort a slow upload.
    const controller = new AbortController();
    const startTimer = () =>
      setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    let timer = startTimer();
    try {
      const response = await instance.request({
        ...config,
        signal: controller.signal,
        onUploadProgress({ progress = 0 }) {
          clearTimeout(timer);
          timer = startTimer();
          onProgress?.(progress);
        },
      });
      return parseResponse(response);
    } catch {
      return {
        error: { kind: controller.signal.aborted ? 'timeout' : 'network' },
      };
    } finally {
      clearTimeout(timer);
    }
  }

  return { sendRequest };
}

function parseResponse({ status, data }: AxiosResponse): RequestResult {
  // The API always answers with a JSON object; a proxy or captive portal answers with HTML.
  if (status < 300 && typeof data === 'object') {
    return { data };
  }
  if (Array.isArray(data?.validationErrors)) {
    return { error: { kind: 'response', ...data } };
  }
  return { error: { kind: 'unavailable' } };
}
