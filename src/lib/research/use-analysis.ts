import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ResearchKind, ResearchRecord } from '@/lib/api/generated';
import { CREDITS_QUERY_KEY } from '@/lib/credits/use-credits';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { showToast } from '@/lib/feedback/toast-store';
import { useLocale } from '@/lib/i18n/use-locale';
import { claimPhotos, releasePhotos } from '@/lib/photo-input/use-picked-photos';
import { requestSync } from '@/lib/sync/sync-store';
import { useServices } from '@/services/services';
import type { LocalFile } from '@/services/upload-part';

import { type AnalysisFailure, FailedResearchError, toAnalysisFailure } from './analysis-failure';
import { openResult } from './navigation';
import { usePaidAction } from './use-paid-action';
import { useStoreResearch } from './use-research';
import { useResultHandler } from './use-result-handler';
import { waitForResult } from './wait-for-result';

export const ANALYSIS_MUTATION_KEY = ['analysis'];

interface AnalysisOptions<Fields> {
  kind: ResearchKind;
  send(body: Fields & { researchId: string; photos: Blob[] }): Promise<{ data: ResearchRecord }>;
  /** Runs only if the screen is still open. By default the result replaces the screen. */
  onSuccess?(research: ResearchRecord): void;
  /** Returns a photo that the caller discards itself. All others are discarded on success. */
  retainPhoto?(research: ResearchRecord, photos: LocalFile[]): LocalFile | undefined;
  isFree?: boolean;
  confirmationText?: string;
}

interface AnalysisInput<Fields> {
  fields: Fields;
  photos: LocalFile[];
}

export interface AnalysisState {
  kind: ResearchKind;
  isFree: boolean;
  confirmationText: string;
  isConfirming: boolean;
  isRunning: boolean;
  hasSucceeded: boolean;
  failure: AnalysisFailure | null;
  confirm(): void;
  cancel(): void;
}

export interface Analysis<Fields> extends AnalysisState {
  /** Asks for confirmation, or opens Credits if the balance is used up. */
  start(fields: Fields, photos?: LocalFile[]): void;
  clearFailure(): void;
}

export function useAnalysis<Fields extends object>({
  kind,
  send,
  onSuccess = openResult,
  retainPhoto,
  isFree = false,
  confirmationText,
}: AnalysisOptions<Fields>): Analysis<Fields> {
  const { t } = useLocale();
  const { camera, createUploadPart } = useServices();
  const queryClient = useQueryClient();
  const runPaidAction = usePaidAction();
  const storeResearch = useStoreResearch();
  const [unconfirmedInput, setUnconfirmedInput] = useState<AnalysisInput<Fields> | null>(null);
  // An input keeps its researchId until it has settled, so sending it again cannot charge twice.
  const [researchIdByInput] = useState(() => new Map<string, string>());
  const isScreenOpen = useRef(true);
  useEffect(() => {
    isScreenOpen.current = true;
    return () => {
      isScreenOpen.current = false;
    };
  }, []);

  const mutation = useMutation({
    mutationKey: ANALYSIS_MUTATION_KEY,
    mutationFn: async (input: AnalysisInput<Fields>) => {
      const researchId = researchIdByInput.get(JSON.stringify(input)) ?? randomUUID();
      researchIdByInput.set(JSON.stringify(input), researchId);
      claimPhotos(input.photos);
      const photos = await Promise.all(input.photos.map(createUploadPart));
      return waitForResult(researchId, send({ ...input.fields, researchId, photos }));
    },
    onSuccess: (research, input) => {
      researchIdByInput.delete(JSON.stringify(input));
      storeResearch(research);
      const retainedPhoto = isScreenOpen.current ? retainPhoto?.(research, input.photos) : null;
      for (const photo of input.photos) if (photo !== retainedPhoto) camera.discardPhoto(photo.uri);
      playSuccessHaptic();
      if (!isScreenOpen.current) showToast(t('research.finished'));
    },
    onError: (error, input) => {
      const { code } = toAnalysisFailure(error);
      if (error instanceof FailedResearchError) researchIdByInput.delete(JSON.stringify(input));
      if (isScreenOpen.current) {
        releasePhotos(input.photos);
        if (code === 'insufficient_credits') router.navigate('/credits');
      } else {
        for (const photo of input.photos) camera.discardPhoto(photo.uri);
        showToast(t(`errors.${code}`), 'danger');
      }
    },
    onSettled: () => {
      requestSync();
      void queryClient.invalidateQueries({ queryKey: CREDITS_QUERY_KEY });
    },
  });
  useResultHandler(mutation.data, onSuccess);

  return {
    kind,
    isFree,
    confirmationText: confirmationText ?? t('research.confirmation.description'),
    isConfirming: unconfirmedInput !== null,
    isRunning: mutation.isPending,
    hasSucceeded: mutation.isSuccess,
    failure: mutation.error && toAnalysisFailure(mutation.error),
    start: (fields, photos = []) => {
      Keyboard.dismiss();
      if (isFree) setUnconfirmedInput({ fields, photos });
      else runPaidAction(() => setUnconfirmedInput({ fields, photos }));
    },
    confirm: () => {
      if (unconfirmedInput) mutation.mutate(unconfirmedInput);
      setUnconfirmedInput(null);
    },
    cancel: () => setUnconfirmedInput(null),
    clearFailure: mutation.reset,
  };
}
