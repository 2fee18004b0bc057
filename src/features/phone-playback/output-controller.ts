import type { AudioOutput, AudioSession } from '../../platform/audio';

/** `interrupted` has no output but keeps the session, through which the interruption's end arrives. */
export type OutputMode = 'open' | 'interrupted' | 'closed';

interface OutputListener {
  getGain: () => number;
  onRefused: () => void;
}

/** Opens and closes the audio session and its output, one step at a time. */
export function createOutputController(audioSession: AudioSession, listener: OutputListener) {
  let mode: OutputMode = 'closed';
  let output: AudioOutput | null = null;
  let isSessionActive = false;
  let transition = Promise.resolve();

  const updateGain = () => output?.setGain(listener.getGain());

  async function openOutput() {
    isSessionActive = true;
    try {
      output = await audioSession.openOutput(listener.getGain());
      updateGain();
    } catch {
      if (mode === 'open') listener.onRefused();
    }
  }

  async function closeOutput() {
    const closingOutput = output;
    output = null;
    await closingOutput?.close();
  }

  async function deactivateSession() {
    if (mode !== 'closed' || !isSessionActive) return;
    isSessionActive = false;
    await audioSession.deactivate();
  }

  function enqueueStep(step: () => Promise<void>) {
    // The system refuses to release a session that it has already taken away.
    transition = transition.then(step).catch(() => undefined);
  }

  return {
    getOutput: () => output,
    updateGain,
    setMode(newMode: OutputMode) {
      if (newMode === mode) return;
      mode = newMode;
      enqueueStep(newMode === 'open' ? openOutput : closeOutput);
      enqueueStep(deactivateSession);
    },
  };
}

export type OutputController = ReturnType<typeof createOutputController>;
