import {
  create as createAxios,
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type {
  PathsWithMethod,
  OperationRequestBodyContent,
  SuccessResponseJSON,
} from 'openapi-typescript-helpers';
import type { ApiError, paths } from '@/types/api.generated';
import { AppError } from '../AppError';
import type { DownloadRequest } from '../device/types';

const REQUEST_TIMEOUT_MS = 30_000;
/** Allows a 20 MB photo on a slow connection. */
const UPLOAD_TIMEOUT_MS = 300_000;

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operation<M extends Method, Path extends keyof paths> = NonNullable<paths[Path][M]>;

interface RequestOptions<M extends Method, Path extends keyof paths> {
  path?: Operation<M, Path>['parameters']['path'];
  query?: Operation<M, Path>['parameters']['query'];
  body?: OperationRequestBodyContent<Operation<M, Path>>;
  /** Sent as multipart/form-data. */
  form?: Record<string, string | Blob | undefined>;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Authorization {
  token: string;
  onUnauthorized: () => void;
}

/** Paths, parameters and responses are checked against the server's OpenAPI file. */
export class HttpClient {
  private readonly axios: AxiosInstance;
  private readonly headers: Record<string, string>;

  constructor(
    baseUrl: string,
    private readonly authorization?: Authorization,
  ) {
    this.headers = authorization ? { Authorization: `Bearer ${authorization.token}` } : {};
    this.axios = createAxios({ baseURL: baseUrl, headers: this.headers });
  }

  /** Rejects with an `AppError`. */
  sendRequest<M extends Method, Path extends PathsWithMethod<paths, M>>(
    method: M,
    template: Path,
    { path, query, body, form }: RequestOptions<M, Path> = {},
  ): Promise<SuccessResponseJSON<Operation<M, Path>>> {
    const content = form
      ? {
          data: toFormData(form),
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
        }
      : { data: body, timeout: REQUEST_TIMEOUT_MS };
    return this.dispatchRequest({
      method,
      url: expandPath(template, path),
      params: query,
      ...content,
    });
  }

  async fetchBytes(
    template: PathsWithMethod<paths, 'get'>,
    path: Record<string, string>,
  ): Promise<Uint8Array> {
    const content = await this.dispatchRequest<ArrayBuffer>({
      url: expandPath(template, path),
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'arraybuffer',
      // An error is still JSON.
      transformResponse: (data: ArrayBuffer, headers): unknown =>
        headers.hasContentType('application/json')
          ? JSON.parse(new TextDecoder().decode(data))
          : data,
    });
    return new Uint8Array(content);
  }

  /** For files, which the platform downloads without passing them through JavaScript. */
  createDownloadRequest<Path extends PathsWithMethod<paths, 'get'>>(
    template: Path,
    { path, query }: RequestOptions<'get', Path>,
  ): DownloadRequest {
    return {
      url: this.axios.getUri({ url: expandPath(template, path), params: query }),
      headers: this.headers,
    };
  }

  private async dispatchRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    const response = await this.axios.request<Data>(config).catch((cause: unknown) => {
      const error = toAppError(cause);
      if (error.status === 401) this.authorization?.onUnauthorized();
      throw error;
    });
    // A captive portal answers every request with 200 and its own page.
    if (typeof response.data === 'string' && response.status !== 204) {
      throw new AppError('network_error', `the response from ${config.url} is not JSON`);
    }
    return response.data;
  }
}

function expandPath(template: string, parameters: Record<string, string> = {}): string {
  return template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(parameters[name]),
  );
}

function toFormData(fields: Record<string, string | Blob | undefined>): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) formData.append(name, value);
  }
  return formData;
}

function toAppError(cause: unknown): AppError {
  if (!isAxiosError<Partial<ApiError> | null>(cause) || !cause.response) {
    return new AppError('network_error', 'the request received no response', { cause });
  }
  // A proxy's error page has no code.
  const { status, data } = cause.response;
  return new AppError(data?.code ?? `http_${status}`, data?.message ?? cause.message, { status });
}
