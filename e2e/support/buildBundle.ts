import { PREVIEW_URL } from './environment.ts';

/** Builds the preview's bundle before the first test, and reports a build error once. */
export default async function buildBundle() {
  const response = await fetch(
    `${PREVIEW_URL}/dev/preview/index.bundle?platform=web&dev=false&minify=false`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `the preview bundle failed to build: ${JSON.parse(body).message}`,
    );
  }
}
