import { type ReactNode, useEffect, useState } from 'react';
import { devApi } from '../preview/devServer';

const POLL_INTERVAL_MS = 1500;

async function describeLatestCode(): Promise<string> {
  try {
    const { data } = await devApi.get<{ email: string; code: string } | null>(
      '/email-codes/latest',
    );
    return data
      ? `Sign-in code for ${data.email}: ${data.code}`
      : 'Sign in with any address; its code appears here.';
  } catch {
    return 'The dev server is not answering.';
  }
}

export function AccountSection(): ReactNode {
  const [codeDescription, setCodeDescription] = useState('');
  const [newAccount] = useState(() => `new-${Date.now()}`);

  useEffect(() => {
    const timer = setInterval(
      async () => setCodeDescription(await describeLatestCode()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <section>
      <h2>Accounts</h2>
      <a href="/?account=demo">Six weeks of history</a>
      <a href={`/?account=${newAccount}`}>New account</a>
      <p>{codeDescription}</p>
    </section>
  );
}
