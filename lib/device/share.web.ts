import type { ShareOutcome } from './share';

export async function shareText(text: string): Promise<ShareOutcome> {
  try {
    if (typeof navigator.share === 'function') {
      await navigator.share({ text });
      return 'offered';
    }
    await navigator.clipboard.writeText(text);
    return 'copied';
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    return dismissed ? 'offered' : 'unavailable';
  }
}
