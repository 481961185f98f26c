export interface CatalogItem {
  /** Stored with sent gifts, so an item is never removed and its id never changes. */
  id: string;
  name: string;
  tokenCost: number;
  /** SVG elements on a 64 × 64 canvas. */
  iconMarkup: string;
}

export const GIFT_CATALOG: CatalogItem[] = [
  {
    id: 'button',
    name: 'Button',
    tokenCost: 1,
    iconMarkup: `
      <circle cx="32" cy="32" r="22" fill="#D9A066"/>
      <circle cx="32" cy="32" r="16" fill="#C58A4E" stroke="#A66E38" stroke-width="1.5"/>
      <path d="M27 27h0M37 27h0M27 37h0M37 37h0" stroke="#6B4423" stroke-width="5.5"/>
      <path d="M27 27l10 10M37 27l-10 10" stroke="#FBF3E4" stroke-width="2.5"/>`,
  },
  {
    id: 'stitch-marker',
    name: 'Stitch marker',
    tokenCost: 5,
    iconMarkup: `
      <circle cx="32" cy="16" r="10" stroke="#D9A441" stroke-width="3"/>
      <path d="M32 26v14" stroke="#D9A441" stroke-width="2.5"/>
      <circle cx="32" cy="31" r="3.5" fill="#4E9A9A"/>
      <path d="M32 59C12 47 22 31 32 41C42 31 52 47 32 59Z" fill="#D6456F"/>
      <path d="M24.5 44q0-3 3-2.5" stroke="#FFC2D1" stroke-width="2"/>`,
  },
  {
    id: 'yarn-ball',
    name: 'Ball of yarn',
    tokenCost: 10,
    iconMarkup: `
      <path d="M34 50q8 8 15 4t11 2" stroke="#C9365F" stroke-width="3"/>
      <circle cx="30" cy="30" r="22" fill="#C9365F"/>
      <path d="M11 38Q22 18 41 13M15 44Q26 24 46 18M21 48Q31 30 49 24M12 23l5 5M17 16l6 6M24 12l6 5M30 39l7 10M35 34l8 11M41 30l7 9"
        stroke="#FF9DB6" stroke-width="2"/>`,
  },
  {
    id: 'tea',
    name: 'Cup of tea',
    tokenCost: 25,
    iconMarkup: `
      <path d="M22 17q-4-4 0-7t0-5M34 17q-4-4 0-7t0-5" stroke="#9AA5B6" stroke-width="2.5"/>
      <path d="M45 29h3a8 8 0 0 1 0 18h-3" stroke="#4E9A9A" stroke-width="5"/>
      <path d="M10 23h36v25a10 10 0 0 1-10 10H20a10 10 0 0 1-10-10Z" fill="#4E9A9A"/>
      <rect x="8.5" y="31" width="39" height="18" rx="3" fill="#EBC36B"/>
      <path d="M13 35l3 4 3-4m2 0l3 4 3-4m2 0l3 4 3-4m2 0l3 4 3-4M13 41l3 4 3-4m2 0l3 4 3-4m2 0l3 4 3-4m2 0l3 4 3-4"
        stroke="#A8722A" stroke-width="2"/>`,
  },
  {
    id: 'sweater',
    name: 'Sweater',
    tokenCost: 50,
    iconMarkup: `
      <path d="M24 9q8 6 16 0l12 6 9 32-8 2-6-19v26H17V30l-6 19-8-2 9-32Z" fill="#3F78AE"/>
      <path d="M24 10q8 7 16 0M18.5 55h27M5 47l5 1.3M59 47l-5 1.3" stroke="#2A5783" stroke-width="4"/>
      <path d="M12 22l4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4 4 4 4-4" stroke="#FBF3E4" stroke-width="2.5"/>
      <path d="M24 32h0M32 32h0M40 32h0" stroke="#EBC36B" stroke-width="3.5"/>`,
  },
  {
    id: 'golden-fleece',
    name: 'Golden fleece',
    tokenCost: 100,
    iconMarkup: `
      <path d="M26 46v10M44 46v10" stroke="#7A5C48" stroke-width="4"/>
      <path d="M24 26h0M35 22h0M46 25h0M52 34h0M46 42h0M35 44h0M24 42h0M20 34h0M30 33h12" stroke="#EBB844" stroke-width="17"/>
      <path d="M33 29a3 3 0 1 1 4 3M44 34a3 3 0 1 1 4 3M31 40a3 3 0 1 1 4 3" stroke="#B9841F" stroke-width="1.8"/>
      <ellipse cx="14" cy="29" rx="8" ry="10" fill="#7A5C48"/>
      <path d="M8 24l-5 3M20 24l5 3" stroke="#7A5C48" stroke-width="4"/>
      <path d="M10 20h0M14 18h0M18 20h0" stroke="#F5D279" stroke-width="7"/>
      <path d="M11 29h0M17 29h0" stroke="#FBF3E4" stroke-width="2.4"/>
      <path d="M55 5l1.5 4.5L61 11l-4.5 1.5L55 17l-1.5-4.5L49 11l4.5-1.5Z" fill="#EBB844"/>`,
  },
];

export function findCatalogItem(id: string): CatalogItem | undefined {
  return GIFT_CATALOG.find(item => item.id === id);
}
