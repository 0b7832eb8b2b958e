import { router } from 'expo-router';
import { useEffect } from 'react';

/** A screen opened by a deep link has no history, so it returns to the home screen. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Navigates in an effect, because DiscardGuard blocks until it has rendered the success. */
export function useNavigateBackWhen(isSaved: boolean): void {
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);
}
