const DEFAULT_RELATIVE_AMPLITUDE = 0.04;

// The weights add up to 1, so a value stays within its amplitude.
const HARMONICS = [
  { periodSeconds: 1130, weight: 0.4 },
  { periodSeconds: 410, weight: 0.3 },
  { periodSeconds: 97, weight: 0.14 },
  { periodSeconds: 11, weight: 0.16 },
];

/** Simulates a process value around `dataset.value`. Elements with equal data attributes show equal values. */
export function sampleSignal(dataset, timeSeconds) {
  const nominalValue = Number(dataset.value);
  const amplitude = Number(dataset.amplitude ?? nominalValue * DEFAULT_RELATIVE_AMPLITUDE);
  const deviation = HARMONICS.reduce(
    (sum, { periodSeconds, weight }, index) =>
      sum + weight * Math.sin((2 * Math.PI * timeSeconds) / periodSeconds + nominalValue * (index + 1)),
    0,
  );
  return nominalValue + amplitude * deviation;
}

/** Formats `value` with as many decimals as `exampleText` has. */
export function formatValue(value, exampleText) {
  const digitCount = exampleText.split('.')[1]?.length ?? 0;
  return value.toLocaleString('en-GB', { minimumFractionDigits: digitCount, maximumFractionDigits: digitCount });
}

export function formatTime(timeSeconds, timeStyle = 'short') {
  return new Date(timeSeconds * 1000).toLocaleTimeString('en-GB', { timeStyle });
}
