import type { CsvExportName } from '@sorrel/domain';
import { type AxiosResponseTransformer, HttpStatusCode } from 'axios';
import type { ApiClient } from './apiClient';

const EXPORT_TIMEOUT_MS = 300_000;

/** Leaves an export as text, since parsing years of records would only cost memory. */
const parseErrorBody: AxiosResponseTransformer = (body, headers, status) => {
  const isJsonText =
    typeof body === 'string' &&
    String(headers['content-type']).includes('json');
  return status !== HttpStatusCode.Ok && isJsonText ? JSON.parse(body) : body;
};

async function downloadText(
  api: ApiClient,
  path: string,
  signal?: AbortSignal,
): Promise<string> {
  const response = await api.get<string>(path, {
    signal,
    timeout: EXPORT_TIMEOUT_MS,
    transformResponse: parseErrorBody,
  });
  return response.data;
}

export function getJsonExport(
  api: ApiClient,
  signal?: AbortSignal,
): Promise<string> {
  return downloadText(api, '/me/export', signal);
}

export async function getCsvExport(
  api: ApiClient,
  name: CsvExportName,
  signal?: AbortSignal,
): Promise<string> {
  const text = await downloadText(api, `/me/export/${name}.csv`, signal);
  // Decoding drops the byte order mark, which Excel needs to read UTF-8.
  return text.replace(/^\uFEFF?/, '\uFEFF');
}
