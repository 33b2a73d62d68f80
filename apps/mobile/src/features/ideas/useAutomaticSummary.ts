import { useEffect, useState } from 'react';
import { useActionRunner } from '../../design-system/useActionRunner.ts';
import { useServices } from '../../device/useServices.ts';
import type { Idea } from '../../domain/idea.ts';
import { summarizeTranscript } from '../../domain/summary/summarizeTranscript.ts';

const DEBOUNCE_MS = 300;

type AutomaticSummary = {
  /** It lags behind the transcript while the user types. */
  latestSummary: string;
  getCurrentSummary: () => Promise<string>;
};

/** Summarizes `transcript` whenever it changes while `isEnabled`. */
export function useAutomaticSummary(idea: Idea, transcript: string, isEnabled: boolean): AutomaticSummary {
  const services = useServices();
  const runAction = useActionRunner();
  const [result, setResult] = useState({
    transcript: idea.isSummaryEdited ? null : idea.transcript,
    summary: idea.summary,
  });
  const isCurrent = result.transcript === transcript;

  useEffect(() => {
    if (!isEnabled || isCurrent) return;
    const controller = new AbortController();
    async function updateResult(): Promise<void> {
      try {
        const { summary } = await summarizeTranscript(services, transcript, idea.locale, controller.signal);
        setResult({ transcript, summary });
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      }
    }
    const timeout = setTimeout(() => runAction(updateResult), DEBOUNCE_MS);
    return () => {
      clearTimeout(timeout);
      controller.abort();
    };
  }, [isEnabled, isCurrent, transcript, idea.locale, services, runAction]);

  return {
    latestSummary: result.summary,
    getCurrentSummary: async () =>
      (isCurrent ? result : await summarizeTranscript(services, transcript, idea.locale)).summary,
  };
}
