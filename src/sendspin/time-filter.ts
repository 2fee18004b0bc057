/** A sample's standard deviation, as a fraction of its error bound. */
const ERROR_BOUND_SCALE = 0.5;
const DRIFT_PROCESS_VARIANCE = 1e-11 ** 2;
const SAMPLE_COUNT_BEFORE_FORGETTING = 100;
const FORGETTING_RESIDUAL_RATIO = 3;
const FORGETTING_VARIANCE_FACTOR = 4;
/** A residual this far beyond the error bound means that a clock stepped, as it does in sleep. */
const CLOCK_STEP_THRESHOLD_US = 100_000;

export interface TimeSample {
  /** Server time minus local time. */
  offsetUs: number;
  /** Half of the round trip. */
  errorBoundUs: number;
  localTimeUs: number;
}

interface Estimate {
  sampleCount: number;
  localTimeUs: number;
  offsetUs: number;
  drift: number;
  offsetVariance: number;
  driftVariance: number;
  covariance: number;
}

function getSampleVariance(sample: TimeSample): number {
  return (ERROR_BOUND_SCALE * sample.errorBoundUs) ** 2;
}

function createFirstEstimate(sample: TimeSample): Estimate {
  return {
    sampleCount: 1,
    localTimeUs: sample.localTimeUs,
    offsetUs: sample.offsetUs,
    drift: 0,
    offsetVariance: getSampleVariance(sample),
    driftVariance: 0,
    covariance: 0,
  };
}

function createSecondEstimate(first: Estimate, sample: TimeSample): Estimate {
  const intervalUs = sample.localTimeUs - first.localTimeUs;
  return {
    ...createFirstEstimate(sample),
    sampleCount: 2,
    drift: (sample.offsetUs - first.offsetUs) / intervalUs,
    driftVariance: (first.offsetVariance + getSampleVariance(sample)) / intervalUs ** 2,
  };
}

function updateEstimate(previous: Estimate, sample: TimeSample): Estimate {
  const intervalUs = sample.localTimeUs - previous.localTimeUs;
  const predictedOffsetUs = previous.offsetUs + previous.drift * intervalUs;
  const residualUs = sample.offsetUs - predictedOffsetUs;
  const shouldForget =
    previous.sampleCount >= SAMPLE_COUNT_BEFORE_FORGETTING &&
    Math.abs(residualUs) > FORGETTING_RESIDUAL_RATIO * sample.errorBoundUs;
  const scale = shouldForget ? FORGETTING_VARIANCE_FACTOR : 1;

  const driftVariance = scale * (previous.driftVariance + DRIFT_PROCESS_VARIANCE * intervalUs);
  const covariance = scale * (previous.covariance + previous.driftVariance * intervalUs);
  const offsetVariance =
    scale *
    (previous.offsetVariance +
      2 * previous.covariance * intervalUs +
      previous.driftVariance * intervalUs ** 2);

  const residualVariance = offsetVariance + getSampleVariance(sample);
  const offsetGain = offsetVariance / residualVariance;
  const driftGain = covariance / residualVariance;
  return {
    sampleCount: previous.sampleCount + 1,
    localTimeUs: sample.localTimeUs,
    offsetUs: predictedOffsetUs + offsetGain * residualUs,
    drift: previous.drift + driftGain * residualUs,
    offsetVariance: offsetVariance * (1 - offsetGain),
    driftVariance: driftVariance - driftGain * covariance,
    covariance: covariance - driftGain * offsetVariance,
  };
}

/** The protocol's Kalman filter over the offset and drift between the server's clock and ours. */
export function createTimeFilter() {
  let estimate: Estimate | null = null;

  /** Returns `serverTimeUs` unchanged before the first sample. */
  function convertToLocalTime(serverTimeUs: number): number {
    if (!estimate) return serverTimeUs;
    const isDriftSignificant = estimate.drift ** 2 > 4 * estimate.driftVariance;
    const drift = isDriftSignificant ? estimate.drift : 0;
    return (serverTimeUs - estimate.offsetUs + drift * estimate.localTimeUs) / (1 + drift);
  }

  function hasClockStepped({ localTimeUs, offsetUs, errorBoundUs }: TimeSample): boolean {
    const residualUs = convertToLocalTime(localTimeUs + offsetUs) - localTimeUs;
    return Math.abs(residualUs) > errorBoundUs + CLOCK_STEP_THRESHOLD_US;
  }

  return {
    convertToLocalTime,
    hasEstimate: () => estimate !== null,
    addSample(sample: TimeSample) {
      if (estimate && sample.localTimeUs <= estimate.localTimeUs) return;
      if (!estimate || hasClockStepped(sample)) estimate = createFirstEstimate(sample);
      else if (estimate.sampleCount === 1) estimate = createSecondEstimate(estimate, sample);
      else estimate = updateEstimate(estimate, sample);
    },
  };
}
