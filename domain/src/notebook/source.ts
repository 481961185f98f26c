import { getPatternDetails } from '../projects/pattern-details.ts';
import type { Project } from '../projects/records.ts';
import type { CreateEntryRequest } from './requests.ts';

/** What an entry copies from the project that inspired it, so that it survives that project's deletion. */
export function getSourceFields(project: Project): CreateEntryRequest {
  return {
    ...getPatternDetails(project),
    sourceProjectId: project.id,
    title: project.title,
    heldWeight: project.heldWeight,
    yarns: project.yarns.map(yarn => ({
      weight: yarn.weight,
      colorHex: yarn.colorHex,
      colorName: yarn.colorName,
      name: yarn.name,
      fiber: yarn.fiber,
      heldTogether: yarn.heldTogether,
      yardsNeeded: yarn.yardsNeeded,
    })),
  };
}
