import PQueue from 'p-queue';
import { z } from 'zod';
import type { Config } from '../config/config.ts';

export type InferenceConfig = Pick<
  Config,
  | 'INFERENCE_URL'
  | 'INFERENCE_MODEL'
  | 'INFERENCE_API_KEY'
  | 'INFERENCE_CONCURRENCY'
>;

type InferenceRequest<Schema extends z.ZodType> = {
  schemaName: string;
  /**
   * Constrains generation and validates the reply. llama-server ignores bounds on
   * `number`, so use integers, and bound every string and array.
   */
  schema: Schema;
  systemPrompt: string;
  userPrompt: string;
  jpeg?: Buffer;
  maxTokens: number;
  temperature: number;
  /** Aborts the request whether it is queued or running. The client sets no timeout. */
  signal: AbortSignal;
};

const completionSchema = z.object({
  choices: z.tuple([
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullable() }),
    }),
  ]),
});

/** The message never quotes a prompt or a reply, so it is safe to log. */
class InferenceError extends Error {
  override name = 'InferenceError';
}

function parseJson<Schema extends z.ZodType>(
  text: string,
  schema: Schema,
  schemaName: string,
): z.output<Schema> {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    // The SyntaxError is dropped because its message quotes `text`.
    throw new InferenceError(`${schemaName} is not valid JSON`);
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    const paths = result.error.issues.map(issue => issue.path.join('.'));
    throw new InferenceError(
      `${schemaName} does not match its schema at ${paths.join(', ')}`,
    );
  }
  return result.data;
}

function buildUserContent(text: string, jpeg?: Buffer): object[] {
  const textPart = { type: 'text', text };
  if (!jpeg) {
    return [textPart];
  }
  const url = `data:image/jpeg;base64,${jpeg.toString('base64')}`;
  return [{ type: 'image_url', image_url: { url } }, textPart];
}

/** Calls the chat completions API of the operator's inference server. */
export class InferenceClient {
  private readonly queue: PQueue;

  constructor(private readonly config: InferenceConfig) {
    this.queue = new PQueue({ concurrency: config.INFERENCE_CONCURRENCY });
  }

  /** Rejects with `signal.reason` when aborted, and otherwise with an `InferenceError`. */
  async generateObject<Schema extends z.ZodType>(
    request: InferenceRequest<Schema>,
  ): Promise<z.output<Schema>> {
    const body = await this.queue.add(() => this.postCompletion(request), {
      signal: request.signal,
    });
    const [choice] = parseJson(body, completionSchema, 'completion').choices;
    if (choice.finish_reason === 'length') {
      throw new InferenceError(
        `${request.schemaName} was truncated, with maxTokens ${request.maxTokens}`,
      );
    }
    return parseJson(
      choice.message.content ?? '',
      request.schema,
      request.schemaName,
    );
  }

  private async postCompletion(
    request: InferenceRequest<z.ZodType>,
  ): Promise<string> {
    const { INFERENCE_URL, INFERENCE_API_KEY } = this.config;
    let response: Response;
    let body: string;
    try {
      response = await fetch(`${INFERENCE_URL}/chat/completions`, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/json',
          ...(INFERENCE_API_KEY && {
            Authorization: `Bearer ${INFERENCE_API_KEY}`,
          }),
        },
        body: JSON.stringify(this.buildBody(request)),
        signal: request.signal,
      });
      body = await response.text();
    } catch (cause) {
      request.signal.throwIfAborted();
      throw new InferenceError('connection to INFERENCE_URL failed', { cause });
    }
    if (!response.ok) {
      throw new InferenceError(
        `inference server responded with status ${response.status}`,
      );
    }
    return body;
  }

  private buildBody(request: InferenceRequest<z.ZodType>): object {
    return {
      model: this.config.INFERENCE_MODEL,
      max_tokens: request.maxTokens,
      temperature: request.temperature,
      messages: [
        { role: 'system', content: request.systemPrompt },
        {
          role: 'user',
          content: buildUserContent(request.userPrompt, request.jpeg),
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: {
          name: request.schemaName,
          schema: z.toJSONSchema(request.schema),
        },
      },
    };
  }
}
