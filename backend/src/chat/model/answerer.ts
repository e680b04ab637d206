import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { dateSchema, LIMITS } from '@astro/contract';
import type { Forecast } from '@astro/jyotish';
import { understand } from '@astro/readings';
import {
  APICallError,
  extractReasoningMiddleware,
  streamText,
  tool,
  wrapLanguageModel,
  zodSchema,
  type ModelMessage,
  type ToolSet,
} from 'ai';
import { z } from 'zod';
import type { Answerer, Call } from '../answerers/answerer';
import { castOf, type Member } from '../cast';
import { AnswerFailure, type Inquiry } from '../inquiry';
import { briefOf, otherDay } from './brief';
import { instructionIn } from './instruction';
import { labelled, marked } from './labels';
import { splitTrailer } from './trailer';

export interface Endpoint {
  baseUrl: string;
  model: string;
  apiKey?: string;
}

export interface Prompt {
  system: string;
  messages: ModelMessage[];
}

/** All that a model is sent for a question, but for the tool. */
export function promptFor(inquiry: Inquiry, cast: Member[] = castOf(inquiry)): Prompt {
  const turns = [...inquiry.history, { role: 'user' as const, text: inquiry.question }];
  const texts = labelled(
    turns.map(({ text }) => text),
    cast,
  );
  const named = cast.filter(({ label }) => texts.some((text) => text.includes(label)));
  return {
    system: `${instructionIn(inquiry.language)}\n\n${briefOf(inquiry, cast, named)}`,
    messages: turns.map(({ role }, at) => ({ role, content: texts[at] ?? '' })),
  };
}

const dayInput = zodSchema(z.object({ date: dateSchema.describe('YYYY-MM-DD') }));
const LAST_DAY = '2100-12-31';

const toolsFor = (forecast: Forecast): ToolSet => ({
  read_day: tool({
    description: 'The periods, transits and colours of the chart of [P1] on any day other than today.',
    inputSchema: dayInput,
    execute: ({ date }) =>
      date >= LIMITS.earliestBirthDate && date <= LAST_DAY
        ? otherDay(forecast, date)
        : 'That day is out of range.',
  }),
});

/** A model without the tool is given the day that the question names. */
function dayAskedAbout({ question, forecast, ...setting }: Inquiry): string {
  const { span } = understand(question, setting);
  return span && span.from === span.to && span.from !== setting.today
    ? `\n\n${otherDay(forecast, span.from)}`
    : '';
}

/** Calls to the model for one answer: two rounds of the tool, then the text. */
const MOST_STEPS = 3;

/** A reply, with its follow-ups, that runs past this is not going to end. */
const LONGEST_REPLY = 2 * LIMITS.answerLength;

function mayRefuseTools(error: unknown): boolean {
  if (!APICallError.isInstance(error) || [401, 403, 429].includes(error.statusCode ?? 401)) return false;
  return (
    error.statusCode === 400 || error.statusCode === 422 || /tool|function/i.test(error.responseBody ?? '')
  );
}

/** Any endpoint that speaks OpenAI's chat-completions protocol. */
export function modelAnswerer({ baseUrl, model: modelId, apiKey }: Endpoint): Answerer {
  const model = wrapLanguageModel({
    model: createOpenAICompatible({ name: 'endpoint', baseURL: baseUrl, apiKey }).chatModel(modelId),
    middleware: extractReasoningMiddleware({ tagName: 'think', separator: '' }),
  });
  let takesTools = true;

  async function* reply(prompt: Prompt, call: Call, tools?: ToolSet): AsyncGenerator<string> {
    const { fullStream } = streamText({
      model,
      ...prompt,
      tools,
      prepareStep: ({ stepNumber }) => (stepNumber === MOST_STEPS - 1 ? { toolChoice: 'none' } : undefined),
      stopWhen: async ({ steps }) => steps.length === MOST_STEPS || !(await call.mayCallAgain()),
      abortSignal: call.signal,
      maxRetries: 0,
      // By default the SDK prints its errors, which hold the prompt.
      onError: () => undefined,
    });
    let length = 0;
    // `textStream` would end in silence on an error or a cut.
    for await (const part of fullStream) {
      if (part.type === 'error') throw part.error;
      if (part.type === 'start-step' && length > 0) yield '\n\n';
      if (part.type === 'text-delta') yield part.text;
      if (part.type === 'text-delta' && (length += part.text.length) > LONGEST_REPLY) break;
      // "other" is an endpoint's own word for the end, such as "eos".
      if (part.type === 'finish' && (part.finishReason === 'stop' || part.finishReason === 'other')) return;
    }
    throw new AnswerFailure('model_failed');
  }

  async function* replyWithAnyTools(prompt: Prompt, call: Call, inquiry: Inquiry): AsyncGenerator<string> {
    let begun = false;
    if (takesTools) {
      try {
        for await (const text of reply(prompt, call, toolsFor(inquiry.forecast))) {
          begun = true;
          yield text;
        }
        return;
      } catch (error) {
        if (begun || !mayRefuseTools(error) || !(await call.mayCallAgain())) throw error;
      }
    }
    yield* reply({ ...prompt, system: prompt.system + dayAskedAbout(inquiry) }, call);
    // Only now is it known that the tool was the cause.
    takesTools = false;
  }

  return {
    source: 'model',
    async *answer(inquiry, call) {
      const cast = castOf(inquiry);
      const prompt = promptFor(inquiry, cast);
      try {
        yield* splitTrailer(marked(replyWithAnyTools(prompt, call, inquiry), cast));
      } catch (error) {
        throw error instanceof AnswerFailure ? error : new AnswerFailure('model_failed', error);
      }
    },
  };
}
