import { type ReactElement, useActionState } from 'react';

async function importSampleLibrary(): Promise<string> {
  const automation =
    document.querySelector<HTMLIFrameElement>('#app-frame')?.contentWindow?.endleaf;
  if (!automation) return 'The app is still starting. Try again in a moment.';
  return automation.importSampleLibrary().then(() => 'The sample library is loaded.', String);
}

export function SampleLibrarySection(): ReactElement {
  const [message, submitImport, isImporting] = useActionState(
    importSampleLibrary,
    '30 generated books, comics and documents in all five formats.',
  );
  return (
    <section>
      <h2>Sample library</h2>
      <p role="status">{message}</p>
      <form action={submitImport}>
        <button disabled={isImporting}>{isImporting ? 'Loading…' : 'Load sample library'}</button>
      </form>
    </section>
  );
}
