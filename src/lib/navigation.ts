import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** A screen opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Drops the screens behind, so that none of an earlier check's answers is carried over. */
export function openFromHome(href: '/check' | '/announcement' | '/departments'): void {
  goHome();
  router.push(href);
}
