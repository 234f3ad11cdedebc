/** Late enough for the feed to go first, and early enough to be ready for the first tap. */
const LOAD_AHEAD_AFTER_MS = 500;

// Left by scripts/buildWeb.ts. Expo's development server splits nothing.
const address = document.querySelector<HTMLMetaElement>('meta[name=shared-script]')?.content;
let loading: Promise<void> | undefined;

/** Loads the code that the screens after Feed have in common. None of their own scripts may run before it. */
export function loadSharedScript(): Promise<void> {
  loading ??= new Promise((resolve, reject) => {
    if (!address) return resolve();
    const script = document.createElement('script');
    script.src = address;
    script.onload = () => resolve();
    script.onerror = () => {
      loading = undefined;
      script.remove();
      reject(new Error('Part of the app could not be fetched.'));
    };
    document.head.append(script);
  });
  return loading;
}

// After a failure here, the screen that needs it tries again.
setTimeout(() => void loadSharedScript().catch(() => undefined), LOAD_AHEAD_AFTER_MS);
