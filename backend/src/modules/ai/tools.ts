import type { AiJobRequest, AiResult } from '@dayfarer/core/api';
import { buildItinerary } from './itinerary';
import {
  createLanguageModel,
  proposeSights,
  retellSummary,
  type ModelSettings,
} from './languageModel';
import { generatePackingList } from './packing';
import { summarizeTrip } from './summary';
import type { TripSnapshot } from './tripSnapshot';

/** Takes the share of the work that is done. It rejects when the work should stop. */
export type OnProgress = (share: number) => Promise<void>;

export interface AiTools {
  run(request: AiJobRequest, snapshot: TripSnapshot, onProgress: OnProgress): Promise<AiResult>;
}

/** The built-in tools, helped by a self-hosted language model if there is one. */
export function createAiTools(modelSettings?: ModelSettings): AiTools {
  const model = modelSettings && createLanguageModel(modelSettings);
  return {
    async run(request, snapshot, onProgress) {
      switch (request.kind) {
        case 'itinerary':
          return buildItinerary(snapshot, request.parameters, {
            onProgress,
            proposeSights: model && ((towns) => proposeSights(model, towns)),
          });
        case 'packing':
          return generatePackingList(snapshot, request.parameters);
        case 'journal': {
          const summary = summarizeTrip(snapshot);
          return model ? retellSummary(model, summary) : summary;
        }
      }
    },
  };
}
