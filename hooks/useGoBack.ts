import { router, type Href } from "expo-router";

/** A screen opened by a link or a reload has nothing under it, and goes to `fallback`. */
export function useGoBack(fallback: Href = "/"): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
