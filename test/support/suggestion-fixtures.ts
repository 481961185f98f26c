import { getBody, type ApiClient } from './api-client.ts';

export const BLUE = '#1F4E79';
// These two lie on either side of ΔE 20 from BLUE, each by less than 0.001.
export const JUST_INSIDE_BLUE = '#4D606F';
export const JUST_OUTSIDE_BLUE = '#0D5AA5';

/** Follows the cursor to the end, or for one page of each of `pageSizes`. */
export async function listAllSuggestions(
  user: ApiClient,
  query: Record<string, unknown> = {},
  pageSizes?: number[],
) {
  const parameters = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${value}`);
  const suggestions = [];
  const remainingSizes = pageSizes?.slice();
  let cursor = '';
  do {
    const limit = remainingSizes?.shift() ?? 60;
    const page = await getBody(
      user.get(
        `/stash/suggestions?cursor=${cursor}&limit=${limit}&${parameters.join('&')}`,
      ),
    );
    suggestions.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null && remainingSizes?.length !== 0);
  return suggestions;
}
