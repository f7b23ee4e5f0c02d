import { APIError, OpenAI } from 'openai';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 45_000;
const MOST_ANSWER_TOKENS = 2000;

export type ModelFailure = 'slow' | 'wrong' | 'down';
export type ModelAnswer<Value> = { value: Value } | { failure: ModelFailure };

interface Question<Value> {
  instructions: string;
  /** Sent as JSON in a message of its own, so that users' text is never part of the instructions. */
  input: object;
  answerSchema: z.ZodType<Value>;
}

export interface LanguageModel {
  /** Never rejects: every caller has a built-in result to fall back on. */
  ask<Value>(question: Question<Value>): Promise<ModelAnswer<Value>>;
}

export interface ModelSettings {
  baseUrl: string;
  model: string;
  timeoutMs?: number;
}

/** How a notice begins, for each way in which the model can fail. */
export const FAILURE_WORDS: Record<ModelFailure, string> = {
  slow: 'The language model took too long',
  wrong: "The language model's answer could not be used",
  down: 'The language model could not be reached',
};

/** A self-hosted model behind the OpenAI-compatible API that llama.cpp and Ollama serve. */
export function createLanguageModel({
  baseUrl,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: ModelSettings): LanguageModel {
  const client = new OpenAI({
    // Throws on an empty address, which the library would replace with its maker's.
    baseURL: new URL(baseUrl).href,
    apiKey: 'unused',
    logLevel: 'off',
    maxRetries: 0,
    // The library builds headers from OPENAI_* variables, so none of its headers are sent.
    fetch: (url, init) =>
      fetch(url, { ...init, headers: { 'content-type': 'application/json' }, redirect: 'error' }),
  });

  return {
    async ask({ instructions, input, answerSchema }) {
      const signal = AbortSignal.timeout(timeoutMs);
      const schema = z.toJSONSchema(answerSchema, { io: 'input' });
      try {
        const completion = await client.chat.completions.create(
          {
            model,
            temperature: 0.2,
            max_tokens: MOST_ANSWER_TOKENS,
            // These servers hold the answer to the schema, but do not show the schema to the model.
            messages: [
              {
                role: 'system',
                content: `${instructions}\nAnswer in JSON that fits this schema: ${JSON.stringify(schema)}`,
              },
              { role: 'user', content: JSON.stringify(input) },
            ],
            response_format: { type: 'json_schema', json_schema: { name: 'answer', schema } },
          },
          { signal }
        );
        return {
          value: answerSchema.parse(JSON.parse(completion.choices[0]?.message.content ?? '')),
        };
      } catch (error) {
        if (signal.aborted) return { failure: 'slow' };
        return { failure: error instanceof APIError ? 'down' : 'wrong' };
      }
    },
  };
}
