// Converts HDR (ITU-R BT.2100) to BT.709 through a lookup table. Every FFmpeg has `lut3d`, while `zscale` is optional.

type Color = number[];

const TABLE_SIZE = 33;

/** The brightness of white paper in HDR (ITU-R BT.2408), which SDR shows near its maximum. */
const REFERENCE_WHITE_NITS = 203;
/** Light up to this fraction of reference white is kept as it is. Brighter light is compressed. */
const KNEE = 0.5;
const SDR_GAMMA = 2.4;

const BT2020_LUMINANCE = [0.2627, 0.678, 0.0593];
const BT2020_TO_BT709 = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];

function getWeightedSum(weights: number[], color: Color): number {
  return weights.reduce((sum, weight, index) => sum + weight * color[index], 0);
}

/** As shown on the standard's 1,000-nit display. */
function convertHlgToNits(signal: Color): Color {
  const sceneLight = signal.map(value =>
    value <= 0.5
      ? value ** 2 / 3
      : (Math.exp((value - 0.55991073) / 0.17883277) + 0.28466892) / 12,
  );
  const gain = 1000 * getWeightedSum(BT2020_LUMINANCE, sceneLight) ** 0.2;
  return sceneLight.map(value => value * gain);
}

function convertPqToNits(signal: Color): Color {
  return signal.map(value => {
    const power = value ** (1 / 78.84375);
    const ratio =
      Math.max(power - 0.8359375, 0) / (18.8515625 - 18.6875 * power);
    return 10_000 * ratio ** (1 / 0.1593017578125);
  });
}

/** By FFmpeg's name for the transfer function. */
const NITS_CONVERTERS = {
  'arib-std-b67': convertHlgToNits,
  smpte2084: convertPqToNits,
};

type HdrTransfer = keyof typeof NITS_CONVERTERS;

export function isHdrTransfer(name: string = ''): name is HdrTransfer {
  return Object.hasOwn(NITS_CONVERTERS, name);
}

/** Scales the three channels alike, which keeps the hue. */
function compressHighlights(light: Color): Color {
  const peak = Math.max(...light);
  if (peak <= KNEE) {
    return light;
  }
  const excess = (peak - KNEE) / (1 - KNEE);
  const compressedPeak = KNEE + ((1 - KNEE) * excess) / (1 + excess);
  return light.map(value => (value * compressedPeak) / peak);
}

function convertNitsToSdr(nits: Color): Color {
  const light = BT2020_TO_BT709.map(
    row => Math.max(getWeightedSum(row, nits), 0) / REFERENCE_WHITE_NITS,
  );
  return compressHighlights(light).map(value => value ** (1 / SDR_GAMMA));
}

/** Yields a .cube file, one blue level at a time so that writing it does not hold the event loop. */
export function* generateToneMapTable(
  transfer: HdrTransfer,
): Generator<string> {
  const levels = Array.from(
    { length: TABLE_SIZE },
    (_, index) => index / (TABLE_SIZE - 1),
  );
  const formatRow = (signal: Color) =>
    `${convertNitsToSdr(NITS_CONVERTERS[transfer](signal))
      .map(value => value.toFixed(4))
      .join(' ')}\n`;
  yield `LUT_3D_SIZE ${TABLE_SIZE}\n`;
  for (const blue of levels) {
    yield levels
      .flatMap(green => levels.map(red => formatRow([red, green, blue])))
      .join('');
  }
}
